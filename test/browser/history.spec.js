import { readFileSync } from 'node:fs';

import { PNG } from 'pngjs';

import {
  finishWelcome,
  goBack,
  leaveSetting,
  openDrive,
  openSetting,
  startDrive,
  stopDrive,
} from './support/app';
import { databaseWith, openOnDatabase, storedText } from './support/database';
import { expect, test } from './support/fixtures';
import { createReceiver } from './support/geolocation';
import { zoneById } from '../../dev/bundledZones';
import { madeUpTrip } from '../../dev/madeUpTrip';
import { simulate, START_AT } from '../../dev/simulator/journey';
import { HOUR_MS } from '../../src/engine';

/** 2,333 m at a limit of 140, so the least lawful time is 60 s. */
const ZONE = zoneById('a3-balgarchevo-pokrovnik');

const hoursAgo = (hours, plan) => madeUpTrip({ entryAt: START_AT - hours * HOUR_MS, ...plan });
const button = (page, name) => page.getByRole('button', { name, exact: true });
const rowsOf = (page) => page.getByTestId('trip-row');

async function openHistoryWith(page, records, { now = START_AT, ...settings } = {}) {
  await page.clock.setSystemTime(now);
  await openOnDatabase(page, await databaseWith(records, settings));
  await page.getByTestId('open-History').click();
}

async function exportCsv(page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Export CSV').click(),
  ]);
  const lines = readFileSync(await download.path(), 'utf8')
    .trimEnd()
    .split('\r\n');
  return { name: download.suggestedFilename(), lines };
}

async function dragFinger(page, locator, [fromShare, toShare]) {
  const { x, y, width, height } = await locator.boundingBox();
  const devtools = await page.context().newCDPSession(page);
  for (let step = 0; step <= 10; step++) {
    const share = fromShare + ((toShare - fromShare) * step) / 10;
    await devtools.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: x + width * share, y: y + height / 2 }],
    });
  }
  await devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Gives, for a share of the graph's width, the rows of pixels that each part covers there. */
async function readGraph(page) {
  const canvas = page.getByTestId('graph').locator('canvas');
  const { width, height, data } = PNG.sync.read(await canvas.screenshot());
  return (share) => {
    const rowsWhere = (isMatch) =>
      [...Array(height).keys()].filter((y) => {
        const at = 4 * (y * width + Math.round(share * width));
        return isMatch(...data.subarray(at, at + 3));
      });
    return {
      speed: rowsWhere((r, g, b) => Math.max(r, g, b) < 50),
      average: rowsWhere((r, _g, b) => r > 70 && r < 110 && b > r + 10),
      limit: rowsWhere((r, g) => r > 170 && g < 50),
      shade: rowsWhere((r, g) => r > 230 && g > 165 && g < 195),
    };
  };
}

test('acceptance 7: a pass is in History after a reload, with its figures and graph', async ({
  page,
}) => {
  const journey = simulate({ zones: [ZONE], fromM: -200, speedKmh: (m) => (m < 1100 ? 160 : 100) });
  const average = String(Math.round(journey.passes[0].avgKmh));
  const driveTo = await (await createReceiver(page)).begin(journey);
  await openDrive(page);
  await startDrive(page);
  await page.getByTestId('open-History').click();
  await expect(page.getByText('No trips yet')).toBeVisible();
  await driveTo(2600);
  await expect(rowsOf(page)).toHaveCount(1);
  await goBack(page);
  await stopDrive(page);

  await page.reload();
  await page.getByTestId('open-History').click();
  await expect(rowsOf(page)).toHaveAccessibleName(
    `Balgarchevo – Pokrovnik, 10:00, Average ${average} km/h, Limit 140 km/h, Under`,
  );
  await rowsOf(page).click();
  await expect(page.getByTestId('verdict')).toContainText(average);
  await expect(page.getByTestId('working')).toHaveText(/^Entry10:00:04\.\d.*Length2,333\sm$/);
  await expect(page.getByTestId('facts')).toContainText('Top speed160 km/hLowest speed100 km/h');
  await expect(page.getByTestId('facts')).toContainText(
    'RoadA3DirectionSouthboundVehicleCar or motorcycle',
  );

  await expect(async () => {
    const columnAt = await readGraph(page);
    const [fast, slow] = [columnAt(0.15), columnAt(0.9)];
    expect(fast.limit).not.toEqual([]);
    expect(slow.limit.at(-1)).toBe(fast.limit.at(-1));
    // 20 km/h above the limit, and later 40 below it.
    const [above, below] = [fast.limit[0] - fast.speed[0], slow.speed[0] - slow.limit[0]];
    expect(below / above).toBeCloseTo(2, 0);
    expect(fast.shade.length).toBeGreaterThan(above - 6);
    expect(slow.shade.length).toBeLessThan(3);
    const [averageY] = [0.88, 0.89, 0.9].flatMap((share) => columnAt(share).average);
    expect(averageY).toBeGreaterThan(slow.limit[0]);
    expect(averageY).toBeLessThan(slow.speed[0] - 10);
  }).toPass();

  const csv = await exportCsv(page);
  expect(csv.name).toBe('trip-2026-09-14-100004.csv');
  expect(csv.lines[1]).toMatch(/^0,160,0,0,2026-09-14T10:00:04\+03:00,.*Българчево – Покровник/);

  await button(page, 'Delete').click();
  await expect(page.getByText('No trips yet')).toBeVisible();
  await goBack(page);
  await page.getByTestId('open-History').click();
  await button(page, 'Undo').click();
  await rowsOf(page).click();
  expect(await exportCsv(page)).toEqual(csv);

  await button(page, 'Delete').click();
  await expect(page).toHaveURL(/\/history$/);
  await page.reload();
  await expect(page.getByText('No trips yet')).toBeVisible();
});

test('acceptance 9: choosing one month in Settings purges a trip of four months ago', async ({
  page,
}) => {
  await openHistoryWith(page, [hoursAgo(1), hoursAgo(123 * 24)], { retentionMonths: 6 });
  await expect(page.getByText('14 May 2026')).toBeVisible();
  await goBack(page);
  await openSetting(page, 'retention');
  const oneMonth = page.getByRole('radio', { name: '1 month' });
  await oneMonth.click();
  await expect(page.getByRole('dialog')).toContainText('1 trip will be deleted.');
  await button(page, 'Cancel').click();
  await expect(oneMonth).not.toBeChecked();
  await oneMonth.click();
  await button(page, 'Shorten and delete').click();
  await leaveSetting(page);
  await page.getByTestId('open-History').click();
  await expect(page.getByTestId('history').getByRole('heading')).toHaveText(['Today']);
});

test('History filters and jumps, and a wrong date hides all but a kept trip until it is put right', async ({
  page,
}) => {
  await openHistoryWith(page, [hoursAgo(1), hoursAgo(26, { speedKmh: () => 160 }), hoursAgo(99)]);
  const show = (name) => page.getByRole('radio', { name }).click();
  await show('Over');
  await expect(rowsOf(page)).toHaveText([/08:00/]);
  await rowsOf(page).click();
  await expect(page.getByText('this trip goes on 13 December 2026')).toBeVisible();
  await page.getByRole('switch', { name: 'Keep' }).click();
  await goBack(page);
  await show('Kept');
  await expect(rowsOf(page)).toHaveAccessibleName(/08:00.*Kept$/);

  await show('All');
  await button(page, 'Go to a date').click();
  await page.getByLabel('Trips up to').fill('13.09.2026');
  await expect(rowsOf(page)).toHaveText([/08:00/, /07:00/]);

  for (const [daysAhead, count] of [
    [122, 1],
    [0, 3],
  ]) {
    await page.clock.setSystemTime(START_AT + daysAhead * 24 * HOUR_MS);
    await page.reload();
    await expect(rowsOf(page)).toHaveCount(count);
  }
});

test('with history off, History links to Settings and the summary still opens its pass', async ({
  page,
}) => {
  const journey = simulate({ zones: [ZONE], fromM: -200, speedKmh: 168 });
  const driveTo = await (await createReceiver(page)).begin(journey);
  await openOnDatabase(page, await databaseWith([], { retentionMonths: 0 }));
  await startDrive(page);
  await driveTo(2500);
  await page.getByTestId('summary').click();
  await expect(page.getByText('Not saved: history is off')).toBeVisible();
  await expect(page.getByText('10 s too soon at the exit camera')).toBeVisible();

  await goBack(page);
  await page.getByTestId('open-History').click();
  await expect(page.getByText('History is off')).toBeVisible();
  await button(page, 'Open Settings').click();
  await expect(page.getByRole('radio', { name: '3 months' })).toBeVisible();
});

test('days are Bulgarian ones, also when the clocks go back', async ({ page }) => {
  // 25 October has 25 hours in Sofia.
  const times = ['24T23:50+03:00', '25T00:10+03:00', '25T23:50+02:00', '26T00:10+02:00'];
  const records = times.map((time) => madeUpTrip({ entryAt: Date.parse(`2026-10-${time}`) }));
  await openHistoryWith(page, records, { now: Date.parse('2026-10-26T00:30+02:00') });
  await expect(page.getByTestId('history')).toHaveText(
    /Today.*00:10.*Yesterday.*23:50.*00:10.*24 October 2026.*23:50/,
  );
});

test('a long history scrolls to its end, exports whole, and asks before it is deleted', async ({
  page,
}) => {
  await openHistoryWith(
    page,
    Array.from({ length: 80 }, (_, day) => hoursAgo(24 * day)),
  );
  expect((await exportCsv(page)).lines).toHaveLength(81);

  const scrollTo = (top) =>
    page.getByTestId('history').evaluate((list, y) => (list.scrollTop = y), top);
  await expect(async () => {
    await scrollTo(1e6);
    await expect(page.getByText('27 June 2026')).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });

  await scrollTo(0);
  await button(page, 'Delete all').click();
  await button(page, 'Cancel').click();
  await expect(rowsOf(page).first()).toBeVisible();
  await button(page, 'Delete all').click();
  await button(page.getByRole('dialog'), 'Delete all').click();
  await expect(page.getByText('No trips yet')).toBeVisible();
});

test('a mouse can swipe a trip away without opening it', async ({ page }) => {
  await openHistoryWith(page, [hoursAgo(1), hoursAgo(2)]);
  const { y } = await rowsOf(page).first().boundingBox();
  for (const toX of [290, 100]) {
    await rowsOf(page)
      .first()
      .hover({ position: { x: 350, y: 20 } });
    await page.mouse.down();
    await page.mouse.move(toX, y + 20, { steps: 8 });
    await page.mouse.up();
  }
  await expect(page.getByText('Balgarchevo – Pokrovnik 14.09.2026, 09:00')).toBeVisible();
  await expect(rowsOf(page)).toHaveText([/08:00/]);
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a long swipe deletes a trip, and a short one does not', async ({ page }) => {
    await openHistoryWith(page, [hoursAgo(1), hoursAgo(2)]);
    await dragFinger(page, rowsOf(page).last(), [0.9, 0.7]);
    await dragFinger(page, rowsOf(page).first(), [0.9, 0.2]);
    await expect(rowsOf(page)).toHaveText([/08:00/]);
    await button(page, 'Undo').click();
    await expect(rowsOf(page)).toHaveText([/09:00/, /08:00/]);
  });

  test('the graph leaves a gap empty, and is read by finger, mouse and keys', async ({ page }) => {
    // 1,000 m at 50 m/s and then 1,333 m at 25 m/s take 73.3 s.
    const speedKmh = (second) => (second < 20 ? 180 : 90);
    await openHistoryWith(page, [hoursAgo(1, { speedKmh, isGap: (s) => s >= 50 && s < 60 })]);
    await rowsOf(page).click();
    const [graph, readout] = [page.getByTestId('graph'), page.getByTestId('readout')];
    await expect(async () => {
      const columnAt = await readGraph(page);
      expect(columnAt(45 / 73.3).speed).not.toEqual([]);
      expect(columnAt(55 / 73.3).speed).toEqual([]);
    }).toPass();

    await dragFinger(page, graph, [0.1, 40 / 73.3]);
    await expect(readout).toHaveText('40 s1.5 kmSpeed90 km/hAverage135 km/h');
    const { width } = await graph.boundingBox();
    await graph.hover({ position: { x: (width * 48) / 73.3, y: 50 } });
    await expect(readout).toContainText('48 s1.7 km');
    await graph.press('ArrowRight');
    await expect(graph).toHaveAttribute('aria-valuetext', /^52\ss, 1.8\skm, Speed, No GPS/);
    await expect(
      page.getByText('You were above the limit for 20 s out of 1 min 13 s.'),
    ).toBeVisible();
  });
});

test('the graph is drawn again when the phone is turned, and after the map', async ({ page }) => {
  await openHistoryWith(page, [hoursAgo(1, { isGap: (second) => second > 30 && second < 40 })]);
  await rowsOf(page).click();
  const expectGapInMiddle = () =>
    expect(async () => {
      const columnAt = await readGraph(page);
      const hasSpeed = [0.35, 0.5, 0.65, 0.95].map((share) => columnAt(share).speed.length > 0);
      expect(hasSpeed).toEqual([true, false, true, true]);
    }).toPass();

  await expectGapInMiddle();
  await page.setViewportSize({ width: 844, height: 390 });
  await expect
    .poll(async () => (await page.getByTestId('graph').locator('canvas').boundingBox()).width)
    .toBeGreaterThan(500);
  await expectGapInMiddle();
  await button(page, 'Show on map').click();
  await expect(page.getByTestId('graph')).toBeHidden();
  await goBack(page);
  await expectGapInMiddle();
});

test('the figures are still shown when the graph cannot be loaded', async ({ page }) => {
  await page.route('**/SkiaPlot-*.js', (route) => route.abort());
  await openHistoryWith(page, [hoursAgo(1)]);
  await rowsOf(page).click();
  await expect(page.getByText('The graph cannot be drawn here')).toBeVisible();
  await expect(page.getByTestId('verdict')).toContainText('120');
});

test('a trip through a zone that has left the list cannot be shown on the map', async ({
  page,
}) => {
  await openHistoryWith(page, [hoursAgo(1, { zone: { ...ZONE, id: 'removed' } })]);
  await rowsOf(page).click();
  await expect(button(page, 'Show on map Zone no longer in list')).toBeDisabled();
});

test('a second tab says why it has no history, and takes over when the first closes', async ({
  page,
  context,
}) => {
  await openHistoryWith(page, [hoursAgo(1)]);
  const second = await context.newPage();
  await openDrive(second);
  await expect(second.getByText('The app is open in another tab')).toBeVisible();
  await second.getByTestId('open-History').click();
  await expect(second.getByText('History cannot be read')).toBeVisible();

  await page.close();
  await expect(async () => {
    if (await button(second, 'Try again').isVisible())
      await button(second, 'Try again').click({ timeout: 1000 });
    await expect(rowsOf(second)).toHaveCount(1, { timeout: 2000 });
  }).toPass();
});

test('a database that cannot be opened is kept until "Delete all", and a new one is used', async ({
  page,
}) => {
  await openOnDatabase(page, Buffer.from('not a database '.repeat(500)));
  await finishWelcome(page);
  await expect(page.getByText('The history file was damaged')).toBeVisible();
  await page.getByTestId('open-History').click();
  await expect(page.getByText('No trips yet')).toBeVisible();

  await page.goto('/');
  await expect(page.getByTestId('drive-screen')).toBeVisible();
  await expect(page.getByText('The history file was damaged')).toBeHidden();
  expect(await storedText(page)).toContain('not a database '.repeat(500));

  await page.getByTestId('open-History').click();
  const notice = page.getByText('Earlier trips may have been lost');
  await expect(notice).toBeVisible();
  await button(page, 'Delete all').click();
  await button(page.getByRole('dialog'), 'Delete all').click();
  await expect(notice).toBeHidden();
  expect(await storedText(page)).not.toContain('not a database');
});

test('a bad page costs only the trip that was on it', async ({ page }) => {
  const slow = hoursAgo(1, { speedKmh: () => 7.1 });
  const bytes = await databaseWith([hoursAgo(2), slow]);
  const midway = Buffer.alloc(8);
  midway.writeDoubleBE(slow.samples[601].distanceM);
  const pageStart = bytes.indexOf(midway) & ~4095;
  await page.clock.setFixedTime(START_AT);
  await openOnDatabase(page, bytes.fill(0xff, pageStart, pageStart + 4096));

  await page.getByTestId('open-History').click();
  await rowsOf(page).first().click();
  await expect(page.getByText('This trip is gone')).toBeVisible();
  await goBack(page);
  await expect(rowsOf(page)).toHaveText([/08:00/]);
  await expect(page.getByText('1 trip was lost')).toBeVisible();
});
