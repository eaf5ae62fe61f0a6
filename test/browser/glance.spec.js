import { leaveSetting, openDrive, openSetting, setOff, startDrive } from './support/app';
import { databaseWith, openOnDatabase } from './support/database';
import { expect, test } from './support/fixtures';
import { createReceiver } from './support/geolocation';
import { CHAIN, SPEEDING } from './support/journeys';
import { findBrokenWords, forEachLanguage } from './support/languages';
import { pictureOf } from './support/picture';
import { TOURS } from './support/tours';
import { bundledDataset, bundledZones } from '../../dev/bundledZones';
import { simulate } from '../../dev/simulator/journey';
import { themes } from '../../src/look/colors';
import { mapColours } from '../../src/ui/map/style/colours';

// Headless Chromium has no voice, so Drive always has a notice to show.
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
  const overlap = (a, b) =>
    !a.element.contains(b.element) &&
    Math.min(a.right - b.left, b.right - a.left, a.bottom - b.top, b.bottom - a.top) > SLACK;
  return parts.flatMap((part, index) => [
    ...(isCutOff(part) ? [`${nameOf(part.element)} is cut off`] : []),
    ...parts
      .slice(index + 1)
      .filter((other) => overlap(part, other))
      .map((other) => `${nameOf(part.element)} meets ${nameOf(other.element)}`),
  ]);
}

const findFaults = async (page) => [
  ...(await page.evaluate(findCollisions)),
  ...(await page.evaluate(findBrokenWords)),
];

async function expectFit(page, state) {
  const usual = page.viewportSize();
  for (const size of SIZES) {
    await page.setViewportSize(size);
    await forEachLanguage(page, async (language) => {
      const message = `${state} in ${language} at ${size.width}×${size.height}`;
      await expect
        .configure({ soft: true })
        .poll(() => findFaults(page), { message, timeout: 5000 })
        .toEqual([]);
    });
  }
  await page.setViewportSize(usual);
}

for (const name of ['denied', 'road', 'approach', 'zone', 'practice']) {
  test(`nothing collides or is cut off in the ${name} tour`, ({ page }) =>
    TOURS[name](page, (state) => expectFit(page, state)));
}

test('a long notice keeps its last line, and so does the question that Stop asks', async ({
  page: otherTab,
  context,
}) => {
  await openDrive(otherTab);
  const page = await context.newPage();
  await (await setOff(page, SPEEDING)).driveTo(300);
  await expect(page.getByTestId('notice')).toContainText('в друг раздел');
  await expectFit(page, 'notice');
  await page.getByTestId('stop').click();
  await expectFit(page, 'question');
});

test('a suspended zone is measured and labelled with the list’s date, beside the recording mark', async ({
  page,
  context,
}) => {
  const zones = bundledZones.slice(1).map((zone) => ({ ...zone, suspended: true }));
  const json = { ...bundledDataset, version: '9999', zones };
  await context.route('**/zones.json', (route) => route.fulfill({ json }));
  const startAt = Date.parse(`${json.dataDate}T12:00Z`);
  const journey = simulate({ zones: CHAIN, fromM: -200, speedKmh: 128, startAt });
  const driveTo = await (await createReceiver(page)).begin(journey);
  await openOnDatabase(page, await databaseWith([], { recorder: 'armed' }));
  await expect(page.getByTestId('panel')).toContainText(`${zones.length} отсечки`);
  await startDrive(page);
  await driveTo(300);

  await expect(page.getByTestId('average')).toHaveText('128');
  const date = new Date(startAt).toLocaleDateString('bg', { dateStyle: 'long' });
  await expect(page.getByText(`Спрян контрол към ${date}`)).toBeVisible();
  await expect(page.getByTestId('recording-mark')).toBeVisible();
  await expectFit(page, 'suspended');
});

test('a chosen theme overrules the system’s, on the map and in the browser’s bar too', async ({
  page,
}) => {
  async function expectTheme(theme) {
    const { ground } = theme.tones.plain;
    for (const meta of await page.locator('meta[name=theme-color]').all()) {
      await expect(meta).toHaveAttribute('content', ground);
    }
    await expect(async () => {
      const { pixelsOf } = await pictureOf(page.getByTestId('drive-screen'));
      for (const colour of [ground, mapColours(theme).water]) {
        expect(pixelsOf(colour).length).toBeGreaterThan(1000);
      }
    }).toPass({ timeout: 60_000 });
  }
  async function choose(name) {
    await openSetting(page, 'theme');
    await page.getByRole('radio', { name }).click();
    await leaveSetting(page);
  }

  await openOnDatabase(page, await databaseWith([], { theme: 'dark' }));
  await expectTheme(themes.dark);
  await page.emulateMedia({ colorScheme: 'dark' });
  await choose('Светла');
  await expectTheme(themes.light);
  await choose('Системна');
  await expectTheme(themes.dark);
});
