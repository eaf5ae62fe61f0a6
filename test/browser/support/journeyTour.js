import { openDrive } from './app';
import { expect } from './fixtures';

export async function openJourney(page, query = '') {
  await openDrive(page);
  await page.getByTestId('open-Zones').click();
  await page.getByRole('searchbox').fill(query);
  await page.getByTestId('open-Journey').click();
}

export async function choosePlace(page, stop, query) {
  await page.getByTestId(`stop-${stop}`).click();
  await page.getByRole('searchbox').fill(query);
  await page.keyboard.press('Enter');
}

export async function journey(page, visit) {
  await openJourney(page);
  await visit('empty');
  await page.getByTestId('stop-to').click();
  await page.getByRole('searchbox').fill('Greece');
  await visit('places');
  await page.keyboard.press('Enter');
  await choosePlace(page, 'from', 'Plovdiv');
  await choosePlace(page, 'to', 'Varna');
  await expect(page.getByRole('radio')).toHaveCount(2);
  await visit('routes');
  await page.getByRole('button', { name: /^(Devnya|Девня)/ }).scrollIntoViewIfNeeded();
  await visit('zones');
}
