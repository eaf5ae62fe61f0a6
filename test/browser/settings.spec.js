import { goBack, leaveSetting, openDrive, openSetting } from './support/app';
import { expect, test } from './support/fixtures';
import { bundledDataset, bundledZones } from '../../dev/bundledZones';
import { version } from '../../package.json';

const DATA_AT = Date.parse(`${bundledDataset.dataDate}T12:00Z`);
const DATA_DATE = new Date(DATA_AT).toLocaleDateString('en-GB', {
  dateStyle: 'long',
  timeZone: 'UTC',
});
const ZONE_COUNT = `${bundledZones.length} zones`;

const option = (page, group, name) =>
  page.getByRole('radiogroup', { name: group }).getByRole('radio', { name });
const button = (page, name) => page.getByRole('button', { name });
const shown = (page, text) => page.getByText(text).filter({ visible: true });

async function openSettings(page, topic) {
  await openDrive(page);
  await openSetting(page, topic);
}

test('choices take effect at once and outlive a reload', async ({ page }) => {
  await openDrive(page);
  await page.getByTestId('open-Settings').click();
  await expect(page.getByTestId('open-retention')).toContainText('3 months');
  for (const [topic, ...choice] of [
    ['vehicle', 'Vehicle', /^Truck/],
    ['voice', 'How much is said', 'Off'],
    ['voice', 'Voice language', 'English'],
    ['retention', 'Keep trips for', '6 months'],
    ['autoStop', 'Auto-stop', 'Never'],
    ['language', 'Interface language', 'Български'],
  ]) {
    await page.getByTestId(`open-${topic}`).click();
    await option(page, ...choice).click();
    await goBack(page);
  }
  const rows = page.getByRole('button');
  const expected = ['Камион', 'Изключени', 'Никога', 'Български', '6 месеца'];
  await expect(rows).toContainText(expected);

  // History is read after whatever was waiting to be stored.
  await goBack(page);
  await page.getByTestId('open-History').click();
  await expect(shown(page, 'Още няма преминавания')).toBeVisible();
  await page.goto('/');
  await page.getByTestId('open-Settings').click();
  await expect(rows).toContainText(expected);
  await page.goto('/settings/voice');
  await expect(page.getByRole('radio', { checked: true })).toContainText(['Изключени', 'English']);
});

test('switching history off asks first', async ({ page }) => {
  await openSettings(page, 'retention');
  const off = option(page, 'Keep trips for', 'Off');
  await off.click();
  await button(page, 'Cancel').click();
  await expect(option(page, 'Keep trips for', '3 months')).toBeChecked();

  await off.click();
  await button(page, 'Turn off and delete').click();
  await expect(off).toBeChecked();
});

test('acceptance 10: offline, a check says so and the zones still work', async ({
  page,
  context,
}) => {
  await openSettings(page, 'zoneData');
  await context.setOffline(true);
  await button(page, 'Check for updates').click();
  await expect(page.getByRole('status')).toContainText(
    `No connection, using data from ${DATA_DATE}`,
  );

  await leaveSetting(page);
  await page.getByTestId('open-Zones').click();
  await expect(shown(page, ZONE_COUNT)).toBeVisible();
  await expect(shown(page, 'Vakarel – Ihtiman')).toBeVisible();
});

for (const timezoneId of ['Pacific/Honolulu', 'Pacific/Kiritimati']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });
    test('the count stands beside the data date, which does not shift', async ({ page }) => {
      await openSettings(page, 'zoneData');
      await expect(shown(page, `${ZONE_COUNT}Data from ${DATA_DATE}`)).toBeVisible();
    });
  });
}

test('the version, the disclaimer and the credits are shown', async ({ page }) => {
  await openSettings(page, 'about');
  await expect(shown(page, `Average Speed Tracker ${version}`)).toBeVisible();
  await expect(shown(page, 'does not replace safe driving')).toBeVisible();
  await button(page, 'Licences').click();

  for (const credit of ['© OpenStreetMap', 'OpenMapTiles', 'GeoNames', 'BG TOLL', 'MIT License']) {
    await expect(shown(page, credit).first()).toBeVisible();
  }
});
