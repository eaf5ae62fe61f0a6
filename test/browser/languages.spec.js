import { readFileSync } from 'node:fs';

import { expect, test } from './support/fixtures';
import { setBrowserLanguages } from './support/languages';
import { catalogues, LANGUAGES } from '../../src/i18n/language';

test('the app takes the first of the browser’s languages that it has', async ({ page }) => {
  await page.goto('/');
  for (const [tags, next] of [
    [['en-US', 'de'], 'Continue'],
    [['hu-HU', 'ro-MD', 'en'], 'Continuă'],
    [['tr-DE', 'de-DE'], 'Devam'],
    [['de-AT', 'tr'], 'Weiter'],
    [['el-GR'], 'Continue'],
  ]) {
    await setBrowserLanguages(page, tags);
    await expect(page.getByTestId('welcome-next')).toHaveText(next);
  }
});

test('the app’s own fonts draw every letter of every language', async ({ page, context }) => {
  await page.goto('/');
  await page.getByTestId('welcome-next').waitFor();
  const chromium = await context.newCDPSession(page);
  await chromium.send('DOM.enable');
  await chromium.send('CSS.enable');

  async function countBorrowed(text, family) {
    await page.locator('body').evaluate(
      async (body, [textContent, fontFamily]) => {
        Object.assign(body, { textContent }).style.fontFamily = fontFamily;
        await globalThis.document.fonts.load(`1em ${fontFamily}`);
      },
      [text, family],
    );
    const { root } = await chromium.send('DOM.getDocument');
    const body = await chromium.send('DOM.querySelector', { ...root, selector: 'body' });
    const { fonts } = await chromium.send('CSS.getPlatformFontsForNode', body);
    return fonts.reduce((sum, font) => sum + (font.isCustomFont ? 0 : font.glyphCount), 0);
  }

  expect(await countBorrowed('Θεσσαλονίκη', 'Montserrat_700Bold')).toBeGreaterThan(0);
  for (const language of LANGUAGES) {
    const { locale } = catalogues[language].language;
    const months = Array.from({ length: 12 }, (_, month) =>
      new Date(2027, month).toLocaleDateString(locale, { dateStyle: 'long' }),
    );
    const source = readFileSync(`src/i18n/catalogues/${language}.ts`, 'utf8');
    const letters = [...new Set(source + months)].join('');
    for (const weight of ['500Medium', '700Bold', '800ExtraBold']) {
      expect(await countBorrowed(letters, `Montserrat_${weight}`), language).toBe(0);
    }
  }
});

test('the page and its manifest have every language before any script runs', async ({
  request,
}) => {
  const page = await (await request.get('/')).text();
  expect(page).toContain('<p lang="tr">Bu uygulama için JavaScript gerekir.</p>');
  const manifest = await (await request.get('/manifest.json')).json();
  expect(Object.keys(manifest.description_localized).sort()).toEqual(LANGUAGES);
  expect(manifest.short_name_localized.ro).toBe('Viteză medie');
});
