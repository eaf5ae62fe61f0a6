import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import Papa from 'papaparse';

import { goBack, leaveSetting, openDrive, openSetting, startDrive, stopDrive } from './support/app';
import { expect, test } from './support/fixtures';
import { createReceiver } from './support/geolocation';
import { LONE_ZONE } from './support/journeys';
import { zoneById } from '../../dev/bundledZones';
import { simulate } from '../../dev/simulator/journey';
import { createRandom } from '../../dev/simulator/random';
import { createNoise } from '../../dev/simulator/receiver';

const WAY_BACK = zoneById('a3-pokrovnik-balgarchevo');
const reach = { fromM: -200, toM: 2600 };
const there = simulate({ zones: [LONE_ZONE], speedKmh: 156, ...reach });
const back = simulate({
  zones: [WAY_BACK],
  speedKmh: 132,
  startAt: there.startAt + 300_000,
  ...reach,
});
const FIXES = [...there.fixes(), ...back.fixes()]
  .map(createNoise(createRandom(1)))
  .map((fix) => ({ ...fix, at: Math.round(fix.at) }));

const button = (page, name) => page.getByRole('button', { name, exact: true });

async function download(page, name) {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, name).click()]);
  return file.path();
}

test('a recorded drive survives a reload, replays to the same trips and goes with the history', async ({
  page,
}) => {
  const mark = page.getByTestId('recording-mark');
  const receiver = await createReceiver(page);
  await receiver.place(FIXES[0]);
  await openDrive(page);
  await expect(mark).toBeHidden();
  await openSetting(page, 'recorder');
  await button(page, 'Record my next drive').click();
  await leaveSetting(page);
  await expect(mark).toContainText('Will record');

  await startDrive(page);
  await receiver.drive(FIXES.slice(1, 30));
  await page.reload();
  await expect(page.getByTestId('stop')).toBeVisible();
  await expect(mark).toBeVisible();
  await receiver.drive(FIXES.slice(30));
  await stopDrive(page);
  await expect(mark).toBeHidden();

  await openSetting(page, 'recorder');
  const command = ['scripts/cli.mjs', 'replay', '--json', await download(page, 'Share recording')];
  const { stdout, stderr } = spawnSync(process.execPath, command, { encoding: 'utf8' });
  expect(stderr).toBe('');
  const replayed = JSON.parse(stdout).trips.map((trip) => [
    trip.zoneId,
    ...[trip.avgKmh, trip.maxKmh, trip.minKmh].map(Math.round),
    ...[trip.entryAt, trip.exitAt].map((time) => Math.floor(Date.parse(time) / 1000)),
  ]);

  await leaveSetting(page);
  await page.getByTestId('open-History').click();
  const csv = readFileSync(await download(page, 'Export CSV'), 'utf8');
  const rows = Papa.parse(csv, { header: true, dynamicTyping: true, skipEmptyLines: true }).data;
  const stored = rows
    .reverse()
    .map((row) => [
      row.zone_id,
      ...[row.average_kmh, row.top_kmh, row.lowest_kmh],
      ...[row.entry_time, row.exit_time].map((time) => Math.floor(Date.parse(time) / 1000)),
    ]);
  expect(replayed).toEqual(stored);
  expect(stored.map((trip) => trip.slice(0, 2))).toEqual([
    [LONE_ZONE.id, 156],
    [WAY_BACK.id, 132],
  ]);

  await page.getByTestId('delete-all').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete all' }).click();
  await expect(page.getByTestId('trip-row')).toHaveCount(0);
  await goBack(page);
  await openSetting(page, 'recorder');
  await expect(button(page, 'Record my next drive')).toBeVisible();
  await expect(button(page, 'Share recording')).toBeHidden();
});
