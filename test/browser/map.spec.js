import AxeBuilder from '@axe-core/playwright';

import { leaveSetting, openDrive, openSetting, setOff, startDrive } from './support/app';
import { databaseWith, openOnDatabase } from './support/database';
import { expect, test } from './support/fixtures';
import { createReceiver } from './support/geolocation';
import { LONE_ZONE, PLACES } from './support/journeys';
import { pictureOf, solid, within } from './support/picture';
import { serveFolder } from '../../cli/staticServer';
import { madeUpTrip } from '../../dev/madeUpTrip';
import { simulate } from '../../dev/simulator/journey';
import { angleBetween, bearingOf, HOUR_MS, vectorAt, vectorBetween } from '../../src/engine';
import { themes } from '../../src/look/colors';
import { mapColours } from '../../src/ui/map/style/colours';
import { DAMAGE } from '../ui/map/damage';

const { marks } = themes.light;
const { water, ground, softInk } = mapColours(themes.light);
/** The zone is nearly straight. */
const ZONE_BEARING = bearingOf(vectorBetween(LONE_ZONE.entry, LONE_ZONE.exit));

const mapOf = (page) => page.getByTestId('map').filter({ visible: true });
const button = (page, name) => page.getByRole('button', { name });

/** Takes pictures of the map until one passes. Software WebGL on a busy machine is slow. */
const expectMap = (page, check) =>
  expect(async () => check(await pictureOf(mapOf(page)))).toPass({ timeout: 60_000 });

const expectCountry = (page, sea = water) =>
  expectMap(page, ({ pixelsOf }) => expect(pixelsOf(sea).length).toBeGreaterThan(2000));

const middleOf = ({ width, height }) => ({ x: width / 2, y: height / 2 });
const meanOf = (pixels) => ({
  x: pixels.reduce((sum, { x }) => sum + x, 0) / pixels.length,
  y: pixels.reduce((sum, { y }) => sum + y, 0) / pixels.length,
});

/** The bearing at which a wedge like the arrow's, 16 pixels long, covers the most of its pixels. */
function bearingOfArrow(pixels) {
  const centre = meanOf(pixels);
  const coveredAt = (bearingDeg) => {
    const { east, north } = vectorAt(bearingDeg, 1);
    return pixels.filter((pixel) => {
      const [x, y] = [pixel.x - centre.x, centre.y - pixel.y];
      const fromTip = 11 - (x * east + y * north);
      return fromTip <= 16 && Math.abs(x * north - y * east) <= 0.38 * fromTip;
    }).length;
  };
  const bearings = Array.from({ length: 72 }, (_, step) => step * 5);
  return bearings.reduce((best, next) => (coveredAt(next) > coveredAt(best) ? next : best));
}

function expectArrow({ pixelsOf }, near, colour, bearingDeg) {
  const arrow = within(pixelsOf(ground), near, 13);
  expect(within(pixelsOf(colour), near, 17).length).toBeGreaterThan(550);
  expect(arrow.length).toBeGreaterThan(50);
  expect(angleBetween(bearingOfArrow(arrow), bearingDeg)).toBeLessThan(35);
}

/** The zone fills the map without touching its edges, and the arrow stands at its entry end. */
function expectWholeZone(picture, colour) {
  const pixels = solid(picture.pixelsOf(colour));
  const [xs, ys] = [pixels.map(({ x }) => x), pixels.map(({ y }) => y)];
  const margins = [
    [Math.min(...xs), picture.width - Math.max(...xs)],
    [Math.min(...ys), picture.height - Math.max(...ys)],
  ];
  expect(Math.min(...margins.flat())).toBeGreaterThan(16);
  expect(Math.min(...margins.map((pair) => Math.max(...pair)))).toBeLessThan(64);

  const radians = (ZONE_BEARING * Math.PI) / 180;
  const ahead = { x: Math.sin(radians), y: -Math.cos(radians) };
  const along = ({ x, y }) => x * ahead.x + y * ahead.y;
  const startAlong = Math.min(...pixels.map(along));
  const start = meanOf(pixels.filter((pixel) => along(pixel) < startAlong + 3));
  const entry = { x: start.x + 14 * ahead.x, y: start.y + 14 * ahead.y };
  expectArrow(picture, entry, colour, ZONE_BEARING);
}

const passAt = (speedKmh) => simulate({ zones: [LONE_ZONE], speedKmh, fromM: -200 });

async function openFromZones(page) {
  await page.getByTestId('open-Zones').click();
  await page.getByRole('searchbox').fill('Balgarchevo');
  await button(page, new RegExp(`^${LONE_ZONE.nameEn}`)).click();
}

test('before a drive the map shows the country, its zones, the sea and the credit', async ({
  page,
}) => {
  await openDrive(page);
  await expectMap(page, ({ pixelsOf, width, height }) => {
    const acrossTheMiddle = pixelsOf(water).filter(({ y }) => Math.abs(y - height / 2) < 20);
    expect(acrossTheMiddle.length).toBeGreaterThan(1000);
    expect(meanOf(acrossTheMiddle).x).toBeGreaterThan(0.75 * width);
    expect(pixelsOf(softInk).length).toBeGreaterThan(100);
  });
  await expect(page.getByText('© OpenStreetMap')).toBeInViewport({ ratio: 1 });

  await page.emulateMedia({ colorScheme: 'dark' });
  await expectCountry(page, mapColours(themes.dark).water);
});

test('the first screen does not load the map', async ({ page }) => {
  const requested = [];
  page.on('request', (request) => requested.push(request.url()));
  const mapFiles = () => requested.filter((url) => /pmtiles|maplibre|browserRenderer/.test(url));
  await page.goto('/');
  await expect(page.getByTestId('welcome-next')).toBeVisible();
  expect(mapFiles()).toEqual([]);

  await openDrive(page);
  await expect.poll(() => new Set(mapFiles()).size).toBe(3);
});

test('the map follows the driver, a drag frees it, and the button brings it back', async ({
  page,
}) => {
  const { driveTo } = await setOff(page, passAt(110));
  const isFollowing = (picture) => {
    expectArrow(picture, middleOf(picture), marks.practice, ZONE_BEARING);
    expect(within(picture.pixelsOf(marks.safe), middleOf(picture), 30).length).toBeGreaterThan(60);
  };
  await driveTo(700);
  await expectMap(page, isFollowing);
  await mapOf(page).click();
  await expect(button(page, 'Recentre the map')).toBeHidden();

  const box = await mapOf(page).boundingBox();
  await page.mouse.move(box.x + 200, box.y + box.height / 2);
  await page.mouse.down();
  await driveTo(800);
  await page.mouse.move(box.x + 120, box.y + box.height / 2, { steps: 8 });
  await driveTo(1200);
  await page.mouse.up();
  await expectMap(page, (picture) => {
    const arrowAt = meanOf(picture.pixelsOf(marks.practice));
    expect(arrowAt.x).toBeLessThan(picture.width / 2 - 30);
    expectArrow(picture, arrowAt, marks.practice, ZONE_BEARING);
  });

  expect(await button(page, 'Recentre the map').boundingBox()).toMatchObject({
    width: 56,
    height: 56,
  });
  await button(page, 'Recentre the map').click();
  await expectMap(page, isFollowing);
});

for (const [title, speedKmh, word, colour] of [
  [
    'acceptance 8: a trip that ended over is drawn red, with an arrow at the entry',
    180,
    'Over',
    marks.over,
  ],
  ['a trip that ended under is drawn green', 130, 'Under', marks.safe],
]) {
  test(title, async ({ page }) => {
    const { driveTo } = await setOff(page, passAt(speedKmh));
    await driveTo(LONE_ZONE.lengthM + 200);
    await page.getByTestId('summary').click();
    await button(page, 'Show on map').click();

    await expectMap(page, (picture) => expectWholeZone(picture, colour));
    await expect(page.getByTestId('map-focus').getByText(word, { exact: true })).toBeVisible();
    expect(
      (await new AxeBuilder({ page }).include('[data-testid=map-focus]').analyze()).violations,
    ).toEqual([]);
  });
}

test('a trip’s map keeps its own limit after the vehicle has changed', async ({ page }) => {
  const record = madeUpTrip({
    zone: LONE_ZONE,
    entryAt: Date.now() - HOUR_MS,
    speedKmh: () => 120,
  });
  await openOnDatabase(page, await databaseWith([record], { vehicleClass: 'truck' }));
  await page.getByTestId('open-History').click();
  await page.getByTestId('trip-row').click();
  await button(page, 'Show on map').click();
  await expect(page.getByTestId('map-focus')).toContainText(
    /Under120\skm\/h.*140Car or motorcycle/,
  );
});

test('18 km before a zone the map is wide enough to show it', async ({ page }) => {
  await (await createReceiver(page)).place(PLACES.farZone);
  await openDrive(page);
  await startDrive(page);
  await expectMap(page, (picture) => {
    expectArrow(picture, middleOf(picture), marks.practice, PLACES.farZone.headingDeg);
    const ahead = solid(picture.pixelsOf(softInk)).filter(({ x }) => x > picture.width / 2);
    expect(ahead.length).toBeGreaterThan(30);
  });
});

test('a zone from the list is drawn grey, with its facts and a practice drive', async ({
  page,
}) => {
  await openDrive(page);
  await openFromZones(page);
  await expectMap(page, (picture) => expectWholeZone(picture, marks.neutral));
  await expect(page.getByTestId('map-focus')).toContainText('A3 · Southbound · 2.3 km');

  await page.setViewportSize({ width: 844, height: 390 });
  await expectMap(page, (picture) => expectWholeZone(picture, marks.neutral));

  await button(page, 'Practice drive').click();
  await expectMap(page, (picture) =>
    expect(within(picture.pixelsOf(marks.practice), middleOf(picture), 17).length).toBeGreaterThan(
      550,
    ),
  );
});

const testWithOwnServer = test.extend({
  server: async ({ browserName: _ }, run) => {
    const { url, close } = await serveFolder('dist/web');
    let closing;
    const stop = () => (closing ??= close());
    await run({ url, stop });
    await stop();
  },
  baseURL: ({ server }, run) => run(server.url),
});

testWithOwnServer(
  'acceptance 10: offline and with the server gone, the map still works',
  async ({ page, context, server }) => {
    await openDrive(page);
    await expectCountry(page);
    await server.stop();
    await context.setOffline(true);

    await openSetting(page, 'zoneData');
    await button(page, 'Check for updates').click();
    await expect(page.getByText('No connection, using data from')).toBeVisible();
    await leaveSetting(page);

    // A second map, with tiles and icons that were never drawn while the server was there.
    await openFromZones(page);
    await expectMap(page, (picture) => expectWholeZone(picture, marks.neutral));
    await mapOf(page).locator('canvas').focus();
    await expectMap(page, async ({ pixelsOf }) => {
      await page.keyboard.press('Shift+Minus');
      expect(pixelsOf(mapColours(themes.light).abroad).length).toBeGreaterThan(2000);
    });
  },
);

async function expectFiguresWithoutMap(page) {
  const { driveTo } = await setOff(page, passAt(110));
  await driveTo(600);
  await expect(page.getByText('Map unavailable')).toBeVisible({ timeout: 60_000 });
  await expect(page.getByTestId('average')).toHaveText(/^(109|110|111)$/);
}

for (const kind of ['missing', 'one byte short', 'corrupt in one tile']) {
  test(`a map file that is ${kind} leaves the figures working`, async ({ page }) => {
    await page.route('**/*.pmtiles', async (route) => {
      const body = DAMAGE[kind](await (await route.fetch()).body());
      await route.fulfill(body ? { body } : { status: 404 });
    });
    await expectFiguresWithoutMap(page);
  });
}

for (const [script, url] of [
  ['script', '**/browserRenderer-*'],
  ['worker', '**/maplibre-gl-worker.mjs'],
]) {
  test(`a map whose ${script} cannot be loaded leaves the figures working`, async ({ page }) => {
    await page.route(url, (route) => route.fulfill({ status: 404 }));
    await expectFiguresWithoutMap(page);
  });
}

test('a browser without WebGL still shows the figures', async ({ page }) => {
  await page.addInitScript(() => {
    const { prototype } = globalThis.HTMLCanvasElement;
    const { getContext } = prototype;
    prototype.getContext = function (kind, ...rest) {
      return kind.startsWith('webgl') ? null : getContext.call(this, kind, ...rest);
    };
  });
  await expectFiguresWithoutMap(page);
});
