import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { finishWelcome, goBack, startDrive, stopDrive } from './support/app';
import { expect } from './support/fixtures';
import { createReceiver } from './support/geolocation';
import { test } from './support/hosted';
import { LONE_ZONE } from './support/journeys';
import { pictureOf } from './support/picture';
import { simulate } from '../../dev/simulator/journey';
import { themes } from '../../src/look/colors';

const { marks } = themes.light;
const READY = /Ready to work offline/;
const PASS = simulate({ zones: [LONE_ZONE], fromM: -200, speedKmh: 130 });
const PAST_EXIT_M = LONE_ZONE.lengthM + 200;

const button = (page, name) => page.getByRole('button', { name });
const shown = (page, text) => page.getByText(text).filter({ visible: true });

const expectDrawn = (locator, colour) =>
  expect
    .poll(async () => (await pictureOf(locator)).pixelsOf(colour).length, { timeout: 60_000 })
    .toBeGreaterThan(100);

/** Headless Chromium has no voice, and that notice would stand before the others. */
const muteVoice = (page) => page.getByRole('switch', { name: 'Voice alerts' }).click();

async function visitOnce(page, host) {
  await page.goto(host.url);
  await finishWelcome(page);
  await muteVoice(page);
  await expect(page.getByTestId('notice')).toContainText(READY);
}

async function expectTripWithGraphAndMap(page) {
  await page.getByTestId('open-History').click();
  await page.getByTestId('trip-row').click();
  await expect(page.getByTestId('verdict')).toContainText('130');
  await expectDrawn(page.getByTestId('graph').locator('canvas'), marks.over);
  await button(page, 'Show on map').click();
  await expectDrawn(page.getByTestId('map').filter({ visible: true }), marks.safe);
}

for (const hostPath of ['/', '/someone/tracker/']) {
  test.describe(`hosted at ${hostPath}`, () => {
    test.use({ hostPath });

    test('after one visit it can be installed, and measures and draws a pass with no server', async ({
      host,
      restartBrowser,
    }) => {
      const first = await restartBrowser();
      await visitOnce(first, host);
      await expect(first).toHaveURL(host.url);
      const devtools = await first.context().newCDPSession(first);
      expect(await devtools.send('Page.getInstallabilityErrors')).toEqual({
        installabilityErrors: [],
      });
      expect(await devtools.send('Page.getAppManifest')).toMatchObject({
        errors: [],
        manifest: { startUrl: host.url, scope: host.url },
      });

      host.stop();
      const page = await restartBrowser();
      const driveTo = await (await createReceiver(page)).begin(PASS);
      await page.goto(host.url);
      await startDrive(page);
      await driveTo(PAST_EXIT_M);
      await stopDrive(page);
      await expect(shown(page, READY)).toBeHidden();
      await expectTripWithGraphAndMap(page);

      expect(page.url().replace(host.url, '')).toMatch(/^history\/[\w-]+\/map$/);
      await page.reload();
      await expectDrawn(page.getByTestId('map').filter({ visible: true }), marks.safe);
      await page.goto(`${host.url}settings`);
      await expect(shown(page, READY)).toBeVisible();
    });
  });
}

test('a first visit may begin at a screen’s address', async ({ host, restartBrowser }) => {
  const page = await restartBrowser();
  await page.goto(`${host.url}zones/${LONE_ZONE.id}`);
  await expect(page.getByTestId('map-focus')).toContainText(LONE_ZONE.nameEn);
  await goBack(page);
  await finishWelcome(page);
  await expect(page).toHaveURL(host.url);
  await page.getByTestId('open-Settings').click();
  await expect(shown(page, READY)).toBeVisible();
});

test('a download that broke off is not called ready, and is tried again once online', async ({
  host,
  restartBrowser,
}) => {
  host.refused.add('vendor/canvaskit.wasm');
  const page = await restartBrowser();
  await page.goto(host.url);
  await finishWelcome(page);
  await page.getByTestId('open-Settings').click();
  await expect.poll(() => host.asked).toContain('vendor/canvaskit.wasm');
  await expect(shown(page, 'Not ready to work offline.')).toBeVisible();

  host.refused.clear();
  await page.evaluate(() => globalThis.dispatchEvent(new Event('online')));
  await expect(shown(page, READY)).toBeVisible();
});

test('the published zone list always comes from the host', async ({ host, restartBrowser }) => {
  const page = await restartBrowser();
  await visitOnce(page, host);
  const fetchList = () =>
    page.evaluate(async () => (await fetch('zones.json', { cache: 'no-store' })).json());
  expect((await fetchList()).zones.map(({ id }) => id)).toContain(LONE_ZONE.id);

  writeFileSync(path.join(host.folder, 'zones.json'), '"newer"');
  expect(await fetchList()).toBe('newer');
  const tab = await page.context().newPage();
  expect(await (await tab.goto(`${host.url}zones.json`)).json()).toBe('newer');
  host.stop();
  await expect(fetchList()).rejects.toThrow('Failed to fetch');
});

test('a page that has just been opened becomes the newest version by itself', async ({
  host,
  restartBrowser,
}) => {
  const page = await restartBrowser();
  await visitOnce(page, host);
  await host.publishUpdate();
  await page.reload();
  await expect(page.getByTestId('updated').getByTestId('start')).toBeVisible();
});

test('an update in mid-pass waits for Stop and a tap, and nothing is lost', async ({
  host,
  restartBrowser,
}) => {
  const page = await restartBrowser();
  const driveTo = await (await createReceiver(page)).begin(PASS);
  await visitOnce(page, host);
  await startDrive(page);
  await driveTo(800);

  // A resumed page and a second tab are both untouched, which is when an update may act alone.
  await host.publishUpdate();
  await page.reload();
  await expect
    .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state))
    .toBe('installed');
  const otherTab = await page.context().newPage();
  await otherTab.goto(host.url);
  await finishWelcome(otherTab);
  await expect(otherTab.getByTestId('notice')).toContainText('tab');
  await otherTab.close();

  await driveTo(PAST_EXIT_M);
  await expect(shown(page, 'A new version')).toBeHidden();
  await stopDrive(page);
  await expectTripWithGraphAndMap(page);
  await expect(page.getByTestId('updated')).toHaveCount(0);

  host.stop();
  for (let screens = 3; screens > 0; screens--) await goBack(page);
  await button(page, 'A new version is ready.').click();
  await expect(page.getByTestId('updated')).toBeVisible();
  await expectTripWithGraphAndMap(page);
});
