import { openDrive } from './support/app';
import { databaseWith, openOnDatabase } from './support/database';
import { expect, test } from './support/fixtures';
import { createReceiver } from './support/geolocation';
import { LONE_ZONE, SPEEDING } from './support/journeys';
import { madeUpTrip } from '../../dev/madeUpTrip';
import { HOUR_MS } from '../../src/engine';

test.use({ hasSpacedClicks: false, hasTouch: true, viewport: { width: 320, height: 568 } });

const GAP_S = 0.25;

/**
 * A finger whose taps carry times of its own, so that a slow machine cannot part a double tap.
 * `tap` comes at leisure; `tapAgain` a quarter of a second later, and a little to the side.
 */
async function createFinger(page) {
  const devtools = await page.context().newCDPSession(page);
  let timestamp = Date.now() / 1000;
  let point;
  const touch = async (afterS) => {
    timestamp += afterS;
    const send = (type, touchPoints) =>
      devtools.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
    await Promise.all([send('touchStart', [point]), send('touchEnd', [])]);
  };
  return {
    /** `across` is the place on the control, from 0 at its left to 1 at its right. */
    async tap(control, across = 0.5) {
      await control.tap({ trial: true });
      const { x, y, width, height } = await control.boundingBox();
      point = { x: x + width * across, y: y + height / 2 };
      await touch(2);
    },
    /** Waits until `control` is under the finger, so that the tap is sure to meet it. */
    async tapAgain(control) {
      point = { ...point, x: point.x + 3 };
      const isUnder = (element, { x, y }) =>
        element.contains(globalThis.document.elementFromPoint(x, y));
      await expect.poll(() => control.evaluate(isUnder, point)).toBe(true);
      await touch(GAP_S);
      // An ignored tap gives no sign, so one that counts is given time to show.
      await page.waitForTimeout(300);
    },
  };
}

const button = (page, name) => page.getByRole('button', { name, exact: true });
const oneTrip = () =>
  databaseWith([
    madeUpTrip({ zone: LONE_ZONE, entryAt: Date.now() - HOUR_MS, speedKmh: () => 120 }),
  ]);

test('Start stays started, and Stop stays stopped', async ({ page, context }) => {
  await context.grantPermissions(['geolocation']);
  await openOnDatabase(page, await databaseWith([]));
  const finger = await createFinger(page);
  const [start, stop] = [page.getByTestId('start'), page.getByTestId('stop')];

  await finger.tap(start);
  await finger.tapAgain(stop);
  await expect(stop).toBeVisible();
  await finger.tap(stop);
  await finger.tapAgain(start);
  await expect(start).toBeVisible();
});

test('Stop in mid-zone leaves its question standing, and the answer opens nothing', async ({
  page,
}) => {
  const driveTo = await (await createReceiver(page)).begin(SPEEDING);
  await openOnDatabase(page, await databaseWith([]));
  await page.getByTestId('start').press('Enter');
  await driveTo(300);

  // The receiver's clock also stamps events, so these are a mouse's clicks at their real times.
  await page.getByTestId('stop').dblclick();
  await page.getByTestId('stop-anyway').dblclick();
  await expect(page.getByTestId('start')).toBeVisible();
  await expect(page).toHaveURL('/');
});

test('the welcome skips no step, and does not start tracking', async ({ page, context }) => {
  await context.grantPermissions(['geolocation']);
  await page.goto('/');
  const finger = await createFinger(page);
  const next = page.getByTestId('welcome-next');

  for (const isVehicleStep of [false, true]) {
    await finger.tap(next);
    await finger.tapAgain(next);
    await expect(page.getByRole('radio', { name: /^Truck/ })).toBeVisible({
      visible: isVehicleStep,
    });
  }
  await finger.tap(next, 0.2);
  await finger.tapAgain(page.getByTestId('start'));
  await expect(page.getByTestId('start')).toBeVisible();
});

test('turning history off does not answer its own question', async ({ page }) => {
  await openOnDatabase(page, await oneTrip());
  const finger = await createFinger(page);
  await finger.tap(page.getByTestId('open-Settings'));
  await finger.tap(page.getByTestId('open-retention'));
  const off = page.getByRole('radio', { name: 'Off' });
  const confirm = page.getByRole('dialog').getByRole('button').last();

  // Moves Off to where the answer that deletes will appear.
  await finger.tap(off);
  const answer = await confirm.boundingBox();
  await finger.tap(button(page, 'Cancel'));
  await off.evaluate((element, { y }) => {
    element.style.marginTop = `${y - element.getBoundingClientRect().top}px`;
  }, answer);

  await finger.tap(off);
  await finger.tapAgain(confirm);
  await finger.tap(button(page, 'Cancel'));
  await expect(page.getByRole('radio', { name: '3 months' })).toBeChecked();
});

for (const [name, across] of [
  ['Undo', 0.65],
  ['Dismiss', 0.88],
]) {
  test(`deleting a trip does not press ${name}`, async ({ page }) => {
    await openOnDatabase(page, await oneTrip());
    const finger = await createFinger(page);
    await finger.tap(page.getByTestId('open-History'));
    await finger.tap(page.getByTestId('trip-row'));
    const remove = page.getByTestId('delete-trip');
    await remove.evaluate((element) => element.scrollIntoView({ block: 'end' }));

    await finger.tap(remove, across);
    await finger.tapAgain(button(page, name));
    await expect(page.getByTestId('undo')).toBeVisible();
    await expect(page.getByTestId('trip-row')).toBeHidden();
  });
}

test('a stepper and mute take every tap', async ({ page }) => {
  await page.goto('/practice');
  const finger = await createFinger(page);
  await expect(page.getByTestId('set-speed')).toHaveText('120');
  await finger.tap(button(page, 'Slower'));
  await finger.tapAgain(button(page, 'Slower'));
  await finger.tapAgain(button(page, 'Slower'));
  await expect(page.getByTestId('set-speed')).toHaveText('90');

  const voice = page.getByRole('switch', { name: 'Voice alerts' });
  await finger.tap(voice);
  await expect(voice).not.toBeChecked();
  await finger.tapAgain(voice);
  await expect(voice).toBeChecked();
});

test('the keyboard is never held back', async ({ page, context }) => {
  await context.grantPermissions(['geolocation']);
  await openDrive(page);
  await page.getByTestId('start').press('Enter');
  await page.getByTestId('stop').press('Space');
  await page.getByTestId('open-History').press('Enter');
  await expect(page).toHaveURL('/history');
  await page.goBack();
  await expect(page.getByTestId('start')).toBeVisible();
});
