import { openDrive, setOff, startDrive } from './support/app';
import { expect, test } from './support/fixtures';
import { createReceiver, denyLocation } from './support/geolocation';
import { CHAIN, LONE_ZONE, PLACES, SPEEDING, TURNING_OFF } from './support/journeys';
import { bundledZones } from '../../dev/bundledZones';
import { simulate } from '../../dev/simulator/journey';
import { SECOND_MS } from '../../src/engine';

/** Waits until the number in an element is this close to the truth. */
async function expectFigure(page, testId, truth, tolerance) {
  await expect(async () => {
    const [shown] = (await page.getByTestId(testId).innerText()).match(/[\d.]+/);
    expect(Math.abs(shown - truth), `${shown} against ${truth}`).toBeLessThanOrEqual(tolerance);
  }).toPass({ timeout: 15_000 });
}

/** Runs in the page. */
function nameLargestFigure(panel) {
  const sizeOf = (text) => parseFloat(globalThis.getComputedStyle(text).fontSize);
  const [largest] = [...panel.querySelectorAll('[dir=auto]')]
    .filter((text) => /\d/.test(text.textContent))
    .sort((a, b) => sizeOf(b) - sizeOf(a));
  return largest.closest('[data-testid]').dataset.testid;
}

const status = (page) => page.getByTestId('status');
const panel = (page) => page.getByTestId('panel');

test('the figures on screen are those of the physics, through a shared camera', async ({
  page,
}) => {
  const [first, second] = SPEEDING.passes;
  const { lengthM } = CHAIN[0];
  const { driveTo } = await setOff(page, SPEEDING);
  const boxes = new Set();

  for (const [alongM, word, largest] of [
    [900, 'Safe', 'average'],
    [2500, 'Watch', 'hold'],
    [3900, 'Watch', 'keep-to-limit'],
    [4040, 'Over', 'keep-to-limit'],
  ]) {
    const { at, speedMps } = await driveTo(alongM);
    const elapsedH = (at - first.entryAt) / 3_600_000;
    const leftKm = lengthM / 1000 - first.runningAvgKmh(at) * elapsedH;
    await expectFigure(page, 'remaining', leftKm, 0.06);
    await expectFigure(page, 'average', first.runningAvgKmh(at), 0.6);
    await expectFigure(page, 'speed', speedMps * 3.6, 0.6);
    await expect(status(page)).toHaveText(word);
    await expect(page.getByRole('img', { name: /^Limit 140/ })).toBeVisible();
    expect(await panel(page).evaluate(nameLargestFigure)).toBe(largest);

    const maxToEndKmh = leftKm / (lengthM / 1000 / 140 - elapsedH);
    if (largest === 'average') await expectFigure(page, 'max-to-end', maxToEndKmh - 0.5, 1);
    if (largest === 'hold') {
      await expect(page.getByTestId('hold')).toHaveText(/[05]$/);
      // Below max-to-end, by what 7 s and the braking cost.
      await expectFigure(page, 'hold', maxToEndKmh - 15, 15);
    }
    const bar = page.getByRole('progressbar');
    boxes.add(JSON.stringify([await panel(page).boundingBox(), await bar.boundingBox()]));
  }
  expect([...boxes], 'nothing moves as the figures change').toHaveLength(1);

  const { at } = await driveTo(4400);
  await expectFigure(page, 'final-average', first.avgKmh, 0.6);
  await expect(page.getByTestId('summary')).toContainText('Over');
  await expect(page.getByTestId('zone-name')).toContainText(CHAIN[1].nameEn);
  await expectFigure(page, 'average', second.runningAvgKmh(at), 1);
  const [figures, summary] = [
    await panel(page).boundingBox(),
    await page.getByTestId('summary').boundingBox(),
  ];
  expect(summary.y).toBeGreaterThanOrEqual(figures.y + figures.height);

  await driveTo(4600);
  await expect(page.getByTestId('summary')).toBeHidden();
});

test('a lawful pass is announced, stays safe to the end, and opens from its summary', async ({
  page,
}) => {
  const journey = simulate({ zones: [LONE_ZONE], fromM: -700, speedKmh: 120 });
  const { driveTo } = await setOff(page, journey);
  await driveTo(-490);
  await expect(status(page)).toHaveText('Zone ahead');
  await expect(page.getByTestId('zone-name')).toHaveText(`A3 · ${LONE_ZONE.nameEn}`);
  await expect(page.getByTestId('to-entry')).toHaveText('0.5');
  await expect(page.getByRole('img', { name: /^Limit/ })).toBeHidden();

  await driveTo(50);
  await expect(status(page)).toHaveText('Checking the road');
  await driveTo(2200);
  await expect(status(page)).toHaveText('Safe');
  await expect(page.getByTestId('advice')).toHaveText('Keep to the limit');

  await driveTo(2500);
  await expectFigure(page, 'final-average', journey.passes[0].avgKmh, 0.6);
  await page.getByTestId('summary').click();
  await expect(page.getByRole('heading', { name: 'Trip', exact: true })).toBeVisible();
});

test('acceptance 1: denied location shows a banner that says how to allow it, and disables Start', async ({
  page,
}) => {
  await denyLocation(page);
  await openDrive(page);
  await expect(page.getByRole('alert')).toContainText(/Location is not allowed.*address bar/);
  await expect(page.getByRole('button', { name: 'Start' })).toBeDisabled();
  await expect(page.getByRole('button', { name: 'Practice drive' })).toBeEnabled();
  await expect(panel(page)).toContainText(`${bundledZones.length} zones`);
});

test('acceptance 6: a session started in mid-zone is not measured, and saves no trip', async ({
  page,
}) => {
  const { driveTo } = await setOff(
    page,
    simulate({ zones: [LONE_ZONE], fromM: 1200, speedKmh: 120 }),
  );
  await driveTo(1900);
  await expect(status(page)).toHaveText('Not measured');
  await expect(page.getByTestId('average')).toHaveText('—');
  await expect(page.getByRole('img', { name: /^Limit 140/ })).toBeVisible();
  await expectFigure(page, 'remaining', (LONE_ZONE.lengthM - 1900) / 1000, 0.09);

  await driveTo(2550);
  await expect(status(page)).toHaveText('No zone nearby');
  await expect(page.getByTestId('summary')).toBeHidden();
  await page.getByRole('button', { name: 'History' }).click();
  await expect(page.getByText('No trips yet')).toBeVisible();
});

test('figures go grey without a signal, and a gap over the exit gives no result', async ({
  page,
}) => {
  const journey = simulate({ zones: [LONE_ZONE], fromM: -200, toM: 4000, speedKmh: 120 });
  const { receiver, driveTo } = await setOff(page, journey);
  const { at } = await driveTo(400);
  await expect(panel(page)).toHaveCSS('background-color', 'rgb(7, 94, 54)');

  await page.clock.setFixedTime(at + 10 * SECOND_MS);
  await expect(status(page)).toHaveText('No GPS signal');
  await expect(panel(page)).toHaveCSS('background-color', 'rgb(71, 77, 87)');
  await expect(panel(page)).toContainText('Last known average');
  await expect(page.getByTestId('speed')).toHaveText('—');

  await receiver.drive(
    journey
      .fixes()
      .filter((fix) => journey.alongAt(fix.at) > 3000)
      .slice(0, 4),
  );
  await expect(page.getByRole('alert')).toContainText('No signal at the exit');
});

test('turning off the road ends the pass with no result', async ({ page }) => {
  const { driveTo } = await setOff(page, TURNING_OFF);
  await driveTo(1450);
  await expect(page.getByRole('alert')).toContainText('You left the zone');
});

for (const [where, fix, words] of [
  ['18 km before a zone', PLACES.farZone, /No zone nearby.*96.*Next in 18.0\skm.*Devnya/],
  ['far from any zone', PLACES.noZone, /No zone nearby.*96.*You will be told/],
  ['before it has moved', PLACES.parked, /direction is not known/],
  ['in Greece', PLACES.abroad, /Outside coverage: no zones detected/],
]) {
  test(`a car ${where} is told so`, async ({ page }) => {
    await (await createReceiver(page)).place(fix);
    await openDrive(page);
    await startDrive(page);
    await expect(panel(page)).toHaveText(words);
  });
}

test('a second tab says why it cannot save', async ({ page, context }) => {
  await openDrive(page);
  const second = await context.newPage();
  await openDrive(second);
  await expect(second.getByText(/open in another tab/)).toBeVisible();
});

test('Bulgarian has a decimal comma, and the page says what language it is in', async ({
  page,
}) => {
  await page.goto('/');
  await expect(page.locator('html')).toHaveAttribute('lang', 'en');
  await page.getByRole('button', { name: 'Language: English' }).click();
  await page.getByRole('radio', { name: 'Български' }).click();
  await expect(page.locator('html')).toHaveAttribute('lang', 'bg');

  await page.getByRole('button', { name: 'Пробно каране' }).click();
  await expect(panel(page)).toContainText(/\d,\d\sкм/);
});
