import { goBack, openDrive, openSetting, startDrive } from './support/app';
import { databaseWith, openOnDatabase } from './support/database';
import { expect, test } from './support/fixtures';
import { denyLocation } from './support/geolocation';
import { LONE_ZONE } from './support/journeys';
import { madeUpTrip } from '../../dev/madeUpTrip';
import { HOUR_MS } from '../../src/engine';

test.use({ viewport: { width: 1000, height: 640 } });

const SOFIA = { latitude: 42.69, longitude: 23.32 };
const heading = (page, name) => page.getByRole('heading', { name, exact: true });
const button = (page, name) => page.getByRole('button', { name });

test('Back, Forward and reload move between the screens', async ({ page }) => {
  const record = madeUpTrip({
    zone: LONE_ZONE,
    entryAt: Date.now() - HOUR_MS,
    speedKmh: () => 120,
  });
  await openOnDatabase(page, await databaseWith([record]));
  await page.getByTestId('open-History').click();
  await expect(page).toHaveTitle('History · Average Speed Tracker');
  await page.getByTestId('trip-row').click();
  await expect(heading(page, 'Trip')).toBeVisible();

  await page.goBack();
  await expect(heading(page, 'History')).toBeVisible();
  await page.goForward();
  await page.reload();
  await expect(page.getByTestId('verdict')).toContainText(LONE_ZONE.nameEn);
  await page.goBack();
  await expect(heading(page, 'History')).toBeVisible();
  await goBack(page);
  await expect(page.getByTestId('start')).toBeVisible();
  await expect(page).toHaveURL('/');
});

test('no address skips the welcome, and a wrong one leads home', async ({ page }) => {
  await page.goto('/settings');
  await expect(page.getByTestId('welcome-next')).toBeVisible();
  await openOnDatabase(page, await databaseWith([]));

  for (const [address, title] of [
    ['/zones/nowhere', 'Zone no longer in list'],
    ['/practice/nowhere', 'Zone no longer in list'],
    ['/history/nothing/map', 'This trip is gone'],
  ]) {
    await page.goto(address);
    await expect(heading(page, title)).toBeVisible();
    await goBack(page);
    await expect(page.getByTestId('start')).toBeVisible();
  }
  for (const address of ['/start', '/settings/nothing']) {
    await page.goto(address);
    await expect(heading(page, 'Tracking is off')).toBeVisible();
  }
});

test('the keyboard changes the vehicle, which Drive names before and after Start', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['geolocation']);
  await openDrive(page);
  await button(page, 'Car or motorcycle').press('Enter');
  await page.getByRole('radio', { name: /^Truck/ }).press('Enter');
  await expect(page.getByRole('radio', { name: /^Truck/ })).toBeChecked();
  await page.keyboard.press('Shift+Tab');
  await page.keyboard.press('Space');
  await page.goBack();

  await expect(button(page, 'Bus, minibus or with trailer')).toBeVisible();
  await startDrive(page);
  await expect(page.getByTestId('panel')).toContainText('Bus, minibus or with trailer');
});

test('Enter pressed twice does not switch history off', async ({ page }) => {
  await openDrive(page);
  await openSetting(page, 'retention');
  await page.getByRole('radio', { name: 'Off' }).press('Enter');
  await expect(button(page, 'Cancel')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('radio', { name: '3 months' })).toBeChecked();
});

test('Start says that it waits for an answer, and a late consent is taken', async ({
  page,
  context,
}) => {
  await page.addInitScript(() => {
    navigator.geolocation.getCurrentPosition = (consent) => (globalThis.consent = consent);
  });
  await openDrive(page);
  await page.getByTestId('start').click();
  await expect(page.getByRole('alert')).toContainText('Waiting for your permission');

  await context.grantPermissions(['geolocation']);
  await page.evaluate(() => globalThis.consent());
  await expect(page.getByTestId('stop')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
});

test('trying again with location still blocked says so', async ({ page }) => {
  await denyLocation(page);
  await openDrive(page);
  await button(page, 'Try again').click();
  await expect(page.getByRole('alert')).toContainText('Still blocked');
});

test('a computer that knows only roughly where it is is pointed to the practice drive', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ ...SOFIA, accuracy: 900 });
  await openDrive(page);
  await startDrive(page);
  await expect(page.getByTestId('panel')).toContainText('Tap Stop, then Practice drive');
});
