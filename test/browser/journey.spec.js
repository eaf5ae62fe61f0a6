import { goBack } from './support/app';
import { expect, test } from './support/fixtures';
import { choosePlace, openJourney } from './support/journeyTour';

const rows = (page) => page.getByRole('button', { name: /Show on map/ });
const button = (page, name) => page.getByRole('button', { name, exact: true });

test('a search hands two places to Journey, which one tap reverses and a reload keeps', async ({
  page,
}) => {
  await openJourney(page, 'от София до Пловдив');
  await expect(page.getByText('4 zones, and 1 in part').last()).toBeVisible();
  await expect(rows(page)).toContainText([
    'Krushovitsa – Vakarel',
    'Vakarel – IhtimanA1 · 19.2 kmat least 8 min 14 s',
    'Shtarkovo – Tsalapitsa',
    'Tsalapitsa – Radinovo',
    /Radinovo – Tsaratsovo.*you turn off/,
  ]);

  await button(page, 'Reverse the journey').click();
  await expect(rows(page).first()).toHaveText(/Tsaratsovo – Radinovo.*you join/);
  await expect(page).toHaveURL(/from=Plovdiv/);
  await page.reload();
  await expect(rows(page).last()).toContainText('Vakarel – Krushovitsa');
});

test('places are chosen by name, and each usual way has its own zones and map', async ({
  page,
}) => {
  await openJourney(page);
  await choosePlace(page, 'from', 'sof');
  await page.getByTestId('stop-to').click();
  await page.getByRole('searchbox').fill('Varma');
  await expect(page.getByText('No such place')).toBeVisible();
  await button(page, 'Varna').click();

  await expect(page.getByRole('radio')).toHaveText([/A2, I/, /A1, II/]);
  await expect(rows(page).first()).toContainText('Gorni Bogrov – Churek');
  await page.getByRole('radio').last().click();
  await button(page, 'Enlarge the map').click();
  await expect(page.getByTestId('journey-map').locator('canvas')).toBeVisible();
  await goBack(page);
  await expect(rows(page).first()).toContainText('Krushovitsa – Vakarel');

  await button(page, 'Add a place on the way').click();
  await button(page, 'Burgas').click();
  await expect(rows(page).last()).toContainText('Krastina – Vetren');
  await button(page, 'Remove the place on the way').click();
  await expect(page.getByRole('radio').first()).toBeChecked();
  await goBack(page);
  await expect(page.getByTestId('open-Journey')).toBeVisible();
});
