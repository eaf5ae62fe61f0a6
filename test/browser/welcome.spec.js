import { expect, test } from './support/fixtures';
import { forEachLanguage } from './support/languages';

test.use({ viewport: { width: 320, height: 568 }, permissions: ['geolocation'] });

test('on the smallest phone a truck driver sees their class without scrolling, and its limits', async ({
  page,
}) => {
  await page.goto('/');
  await page.getByTestId('welcome-next').click();
  await page.getByTestId('welcome-next').click();

  const truck = page.getByRole('radio').last();
  await forEachLanguage(page, (language) => expect(truck, language).toBeInViewport({ ratio: 0.5 }));
  await truck.click();
  await expect(page.getByTestId('limits').getByRole('img')).toHaveText(['90', '90', '80']);
});
