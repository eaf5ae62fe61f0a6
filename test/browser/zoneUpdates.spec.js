import { finishWelcome, leaveSetting, openDrive, openSetting, startDrive } from './support/app';
import { expect } from './support/fixtures';
import { test } from './support/hosted';
import { bundledDataset, bundledZones } from '../../dev/bundledZones';

const DAY_MS = 86_400_000;
const DATA_AT = Date.parse(`${bundledDataset.dataDate}T12:00Z`);

const button = (page, name) => page.getByRole('button', { name });
const shown = (page, text) => page.getByText(text).filter({ visible: true });

test.use({ serviceWorkers: 'block' });

test('the page asks its own origin for a newer list, and can go back to its own', async ({
  page,
  context,
}) => {
  const methods = new Set();
  page.on('request', (request) => methods.add(request.method()));
  await page.clock.setFixedTime(DATA_AT);
  await openDrive(page);
  await openSetting(page, 'zoneData');
  await button(page, 'Check for updates').click();
  await expect(shown(page, 'The zone list is up to date.')).toBeVisible();
  await expect(button(page, 'Use the built-in list')).toBeHidden();

  const json = { ...bundledDataset, version: '9999', zones: bundledZones.slice(0, 5) };
  await context.route('**/zones.json', (route) => route.fulfill({ json }));
  await button(page, 'Check for updates').click();
  await expect(shown(page, /^5 zones$/)).toBeVisible();

  await page.reload();
  await button(page, 'Use the built-in list').click();
  await expect(shown(page, `${bundledZones.length} zones`)).toBeVisible();
  expect([...methods]).toEqual(['GET']);
});

for (const [days, count] of [
  [90, 0],
  [91, 1],
]) {
  test(`a list of ${days} days has ${count} notices, in Settings and before Start`, async ({
    page,
    context,
  }) => {
    const notice = shown(page, 'over 90 days old');
    await context.grantPermissions(['geolocation']);
    await context.setGeolocation({ latitude: 41.6, longitude: 24.7 });
    await page.clock.setFixedTime(DATA_AT + days * DAY_MS);
    await openDrive(page);
    await openSetting(page, 'zoneData');
    await expect(button(page, 'Check for updates')).toBeVisible();
    await expect(notice).toHaveCount(count);

    await leaveSetting(page);
    await expect(page.getByTestId('start')).toBeVisible();
    await expect(notice).toHaveCount(count);
    await startDrive(page);
    await expect(notice).toHaveCount(0);
  });
}

test.describe('under a sub-path', () => {
  test.use({ hostPath: '/someone/tracker/' });
  test('the page finds the list beside itself', async ({ host, restartBrowser }) => {
    const page = await restartBrowser();
    await page.goto(host.url);
    await finishWelcome(page);
    await openSetting(page, 'zoneData');
    await button(page, 'Check for updates').click();
    await expect(shown(page, 'The zone list is up to date.')).toBeVisible();
  });
});
