import { goBack, leaveSetting, openDrive, openSetting } from './support/app';
import { expect, test } from './support/fixtures';
import { bundledZones } from '../../dev/bundledZones';

const row = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}`) });
const rows = (page) => page.getByRole('button', { name: /Show on map|Покажи на картата/ });

async function openZones(page, query) {
  await openDrive(page);
  await page.getByTestId('open-Zones').click();
  await page.getByRole('searchbox').fill(query);
}

test('a road lists each direction in driving order, and marks shared cameras', async ({ page }) => {
  await openZones(page, '');
  await page.getByRole('checkbox', { name: 'A4' }).click();

  await expect(page.getByRole('heading', { name: 'Maritsa' })).toHaveText([
    /Eastbound/,
    /Westbound/,
  ]);
  await expect(rows(page)).toContainText([
    'Harmanli – Lyubimets',
    'Lyubimets – Momkovo',
    'Momkovo – Svilengrad',
    'Svilengrad – Momkovo',
    'Momkovo – Lyubimets',
    'Lyubimets – Harmanli',
  ]);
  await expect(row(page, 'Lyubimets – Momkovo')).toHaveAccessibleName(/next zone starts/);
  await expect(row(page, 'Momkovo – Svilengrad')).not.toHaveAccessibleName(/next zone starts/);
});

test('the limit and the least time, rounded up, follow the vehicle', async ({ page }) => {
  await openZones(page, '');
  // 19,174 m takes 493.05 s at 140 km/h, and 690.26 s at 100.
  const zone = row(page, 'Vakarel – Ihtiman');
  await expect(zone).toHaveText('140Vakarel – Ihtiman19.2 kmat least 8 min 14 s');

  await goBack(page);
  await openSetting(page, 'vehicle');
  await page.getByRole('radio', { name: /^Bus/ }).click();
  await leaveSetting(page);
  await page.getByTestId('open-Zones').click();
  await expect(zone).toHaveText('100Vakarel – Ihtiman19.2 kmat least 11 min 31 s');
});

for (const [locale, query, found] of [
  ['en-GB', 'а-1 ВАКАРЕЛ-ихтиман', ['Vakarel – Ihtiman', 'Ihtiman – Vakarel']],
  ['bg-BG', 'vakarel iht', ['Вакарел – Ихтиман19,2 км', 'Ихтиман – Вакарел']],
]) {
  test.describe(locale, () => {
    test.use({ locale });
    test('a search in the other script finds the zone', async ({ page }) => {
      await openZones(page, query);
      await expect(rows(page)).toHaveCount(2);
      await expect(rows(page)).toContainText(found);
    });
  });
}

test('a road names the cities that it joins, in driving order', async ({ page }) => {
  await openZones(page, 'Trakia');
  await expect(page.getByRole('heading', { name: 'Trakia' })).toHaveText([
    /Sofia – Plovdiv – Burgas/,
    /Burgas – Plovdiv – Sofia/,
  ]);
});

test('a search with no result offers the way back', async ({ page }) => {
  await openZones(page, 'Paris');
  await expect(page.getByText('No zone found')).toBeVisible();
  await page.getByRole('button', { name: 'Show all zones' }).click();

  await expect(page.getByRole('searchbox')).toHaveValue('');
  await expect(row(page, bundledZones[0].nameEn)).toBeVisible();
});

test('typing in the room that a keyboard leaves keeps the focus and shows the first result', async ({
  page,
}) => {
  await openZones(page, '');
  await page.setViewportSize({ width: 320, height: 330 });
  await rows(page).nth(7).scrollIntoViewIfNeeded();
  await page.getByRole('searchbox').click();
  await page.keyboard.type('trakia', { delay: 100 });

  await expect(page.getByRole('searchbox')).toHaveValue('trakia');
  await expect(rows(page).first()).toBeInViewport();
});

test('a zone opens on the map, and as a practice drive', async ({ page }) => {
  await openZones(page, 'Kazanlak');
  const name = page.getByText('Kazanlak – Yagoda').filter({ visible: true }).first();
  await row(page, 'Kazanlak – Yagoda').click();
  await expect(page.getByRole('searchbox')).toBeHidden();
  await expect(name).toBeVisible();

  await page.getByRole('button', { name: 'Practice drive' }).click();
  await expect(page.getByTestId('map-focus')).toBeHidden();
  await expect(name).toBeVisible();
});

test('a zone’s page gives the stated length only where it is over 0.5% off', async ({ page }) => {
  await openZones(page, 'A3');
  await row(page, 'Sofia – Malo Buchino').click();
  await expect(page.getByTestId('map-focus')).toContainText('The agency states 7777 m');
  await goBack(page);
  await row(page, 'Balgarchevo – Pokrovnik').click();
  await expect(page.getByTestId('map-focus')).toContainText('Balgarchevo – Pokrovnik');
  await expect(page.getByTestId('map-focus')).not.toContainText('The agency states');
});
