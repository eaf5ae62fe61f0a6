import { readFileSync } from 'node:fs';

import { goBack, openDrive } from './support/app';
import { expect, test } from './support/fixtures';
import { bytesBeforeDrive, FIRST_LOAD_BUDGET_BYTES } from '../../tools/bench/firstScreen';

const LETTERS = {
  bg: 'АБВГДЕЖЗИЙКЛМНОПРСТУФХЦЧШЩЪЬЮЯЍ абвгдежзийклмнопрстуфхцчшщъьюяѝ „“№€',
  en: 'The quick brown fox jumps over a lazy dog – 0123456789 ’“”…·©',
  ro: 'ĂÂÎȘȚŞŢ ăâîșțşţ «»',
  tr: 'ÇĞİÖŞÜ çğıöşü fi',
  de: 'ÄÖÜ äöüß',
  'sr-Latn': 'ČĆĐŠŽ čćđšž',
};

test('Drive is usable after at most 1.2 MB, compressed', async ({ page, baseURL }) => {
  const bytes = await bytesBeforeDrive(page, baseURL);
  console.log(`${bytes} bytes before Drive is usable`);
  expect(bytes).toBeGreaterThan(FIRST_LOAD_BUDGET_BYTES / 2);
  expect(bytes).toBeLessThanOrEqual(FIRST_LOAD_BUDGET_BYTES);
});

test('a screen that has not arrived says so, and opens once it can', async ({ page }) => {
  await page.route('**/parkedScreens-*', (route) => route.abort());
  await openDrive(page);
  await page.getByTestId('open-History').click();
  await expect(page.getByRole('alert')).toContainText('Open the app while online');

  await page.unrouteAll();
  await goBack(page);
  await page.getByTestId('open-History').click();
  await expect(page.getByText('No trips yet')).toBeVisible();
});

test('the cut-down fonts draw each language and tabular digits as the whole ones do', async ({
  page,
}) => {
  await page.goto('/');
  await page.getByTestId('welcome-next').waitFor();
  const lines = Object.entries(LETTERS).map(([lang, text]) => `<p lang="${lang}">${text}</p>`);
  const body = page.locator('body');
  await body.evaluate((element, html) => (element.innerHTML = html), lines.join(''));

  async function pictureIn(family) {
    const style = `font: 24px ${family}; font-variant-numeric: tabular-nums; overflow-wrap: anywhere;
      text-rendering: geometricPrecision`;
    await body.evaluate((element, css) => element.setAttribute('style', css), style);
    await page.evaluate(() => globalThis.document.fonts.ready);
    return body.screenshot();
  }

  for (const weight of ['500Medium', '700Bold', '800ExtraBold']) {
    const file = require.resolve(
      `@expo-google-fonts/montserrat/${weight}/Montserrat_${weight}.ttf`,
    );
    const source = `url(data:font/ttf;base64,${readFileSync(file, 'base64')})`;
    await page.addStyleTag({
      content: `@font-face { font-family: Whole${weight}; src: ${source} }`,
    });
    const whole = await pictureIn(`Whole${weight}`);
    expect((await pictureIn(`Montserrat_${weight}`)).equals(whole), weight).toBe(true);
  }
});
