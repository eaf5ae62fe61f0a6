import { expect, test } from './support/fixtures';
import { TOURS } from './support/tours';

// The longest words. Headless Chromium has no voice, so Drive always has a notice to show.
test.use({ locale: 'bg-BG' });

/** The smallest phone both ways up, and a third of a split screen. */
const SIZES = [
  { width: 320, height: 568 },
  { width: 568, height: 320 },
  { width: 390, height: 280 },
];

/** Runs in the page. Gives the words and controls that are cut off, or that lie on one another. */
function findCollisions() {
  const { document, getComputedStyle } = globalThis;
  const SLACK = 1.5;
  const nameOf = (element) => element.ariaLabel ?? element.textContent;
  // Before Start the driver is parked, and may scroll the panel.
  const isDriving = document.querySelector('[data-testid=stop], [data-testid=set-speed]');
  const skipped = `[data-testid=map] *${isDriving ? '' : ', [data-testid=panel] *'}`;
  const parts = [...document.querySelectorAll('[dir=auto], button, [role=switch], [role=img]')]
    .filter((element) => element.checkVisibility() && !element.matches(skipped))
    .map((element) => {
      const { left, right, top, bottom } = element.getBoundingClientRect();
      // A glyph does not fill its line.
      const air = element.dir ? parseFloat(getComputedStyle(element).fontSize) / 6 : 0;
      const side = element.ariaHidden ? air : 0;
      return {
        element,
        left: left + side,
        right: right - side,
        top: top + air,
        bottom: bottom - air,
      };
    });

  const isCutOff = (part, frame = part.element.parentElement) => {
    if (!frame) return false;
    const { left, right, top, bottom } = frame.getBoundingClientRect();
    const beyond = Math.max(
      left - part.left,
      part.right - right,
      top - part.top,
      part.bottom - bottom,
    );
    const clips = getComputedStyle(frame).overflowY !== 'visible';
    return (clips && beyond > SLACK) || isCutOff(part, frame.parentElement);
  };
  const breaksWord = ({ element: { firstChild: text } }) =>
    [...(text?.data ?? '').matchAll(/[\p{L}\d]+/gu)].some(({ 0: word, index }) => {
      const range = document.createRange();
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      return range.getClientRects().length > 1;
    });
  const overlap = (a, b) =>
    !a.element.contains(b.element) &&
    Math.min(a.right - b.left, b.right - a.left, a.bottom - b.top, b.bottom - a.top) > SLACK;
  return parts.flatMap((part, index) => [
    ...(isCutOff(part) || breaksWord(part) ? [`${nameOf(part.element)} is cut off`] : []),
    ...parts
      .slice(index + 1)
      .filter((other) => overlap(part, other))
      .map((other) => `${nameOf(part.element)} meets ${nameOf(other.element)}`),
  ]);
}

for (const name of ['denied', 'road', 'approach', 'zone', 'practice']) {
  test(`nothing collides or is cut off in the ${name} tour`, ({ page }) =>
    TOURS[name](page, async (state) => {
      const usual = page.viewportSize();
      for (const size of SIZES) {
        await page.setViewportSize(size);
        const message = `${state} at ${size.width}×${size.height}`;
        await expect
          .configure({ soft: true })
          .poll(() => page.evaluate(findCollisions), { message, timeout: 3000 })
          .toEqual([]);
      }
      await page.setViewportSize(usual);
    }));
}
