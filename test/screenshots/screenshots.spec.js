/** `npm run screenshots` shoots everything; `npm run screenshots -- -g "zone bg"` one tour. */
import { catalogues, LANGUAGES } from '../../src/i18n/language';
import { setColorScheme } from '../browser/support/app';
import { test } from '../browser/support/fixtures';
import { TOURS } from '../browser/support/tours';

const SIZES = [
  { width: 320, height: 568 },
  { width: 568, height: 320 },
  { width: 390, height: 280 },
  { width: 844, height: 390 },
  { width: 1280, height: 800 },
  { width: 390, height: 844 },
];
/** For the map, which gives no sign when it has drawn itself again. */
const SETTLE_MS = 500;

for (const language of LANGUAGES) {
  test.describe(() => {
    test.use({ locale: catalogues[language].language.locale });
    for (const [tourName, tour] of Object.entries(TOURS)) {
      test(`${tourName} ${language}`, ({ page }) =>
        tour(page, async (state) => {
          await page.mouse.move(0, 0);
          for (const colorScheme of ['dark', 'light']) {
            await setColorScheme(page, colorScheme);
            for (const size of SIZES) {
              await page.setViewportSize(size);
              await page.waitForTimeout(SETTLE_MS);
              const folder = `screenshots/${size.width}x${size.height}/${language}-${colorScheme}`;
              await page.screenshot({ path: `${folder}/${tourName}-${state}.png` });
            }
          }
        }));
    }
  });
}
