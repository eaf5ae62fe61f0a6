import AxeBuilder from '@axe-core/playwright';

import { setColorScheme } from './support/app';
import { expect, test } from './support/fixtures';
import { findBrokenWords, forEachLanguage } from './support/languages';
import { TOURS } from './support/tours';

const WCAG = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

test.describe.configure({ timeout: 360_000 });
// The smallest screen.
test.use({ locale: 'bg-BG', viewport: { width: 320, height: 568 } });

/** Runs in the page. Gives the words that run off the screen, and the controls too small to hit. */
function findMisfits() {
  const { document, getComputedStyle, innerWidth } = globalThis;
  const scrollsSideways = (element) =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  const where = (selector, isMisfit) =>
    [...document.querySelectorAll(selector)]
      .filter(
        (element) =>
          element.checkVisibility() && isMisfit(element.getBoundingClientRect(), element),
      )
      .map((element) => element.ariaLabel ?? element.textContent);
  return [
    ...where(
      '[dir=auto]',
      ({ left, right }, text) =>
        ((left < 0 || right > innerWidth) && !scrollsSideways(text)) ||
        text.scrollWidth > text.clientWidth + 4,
    ),
    ...where(
      'button, [role=radio], [role=switch]',
      ({ width, height }) => Math.min(width, height) < 44,
    ),
  ];
}

for (const [name, tour] of Object.entries(TOURS)) {
  test(`the ${name} tour passes axe, and fits in every language`, ({ page }) =>
    tour(page, async (state) => {
      for (const colorScheme of ['dark', 'light']) {
        await setColorScheme(page, colorScheme);
        const { violations } = await new AxeBuilder({ page }).withTags(WCAG).analyze();
        const faults = violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
        expect.soft(faults, `${state}, ${colorScheme}`).toEqual([]);
      }
      await forEachLanguage(page, async (language) => {
        for (const find of [findMisfits, findBrokenWords]) {
          expect.soft(await page.evaluate(find), `${state} in ${language}`).toEqual([]);
        }
      });
    }));
}
