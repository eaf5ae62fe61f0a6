import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';

import { fromGeojsonVt } from '@maplibre/vt-pbf';
import { Compression } from 'pmtiles';
import which from 'which';

import { checkArchive } from '@/ui/map/archive';

import { writeExtract } from './extract';
import { encodeArchive } from '../../../tools/map/encodeArchive';
import { BASE_MAP_FILE } from '../../../tools/map/files';
import { writePackage } from '../../../tools/map/writePackage';
import { newFolder } from '../../support/disk';
import { contentsOf, openArchive, tileAt } from '../../support/tiles';

jest.setTimeout(180_000);

const BURGAS = [42.5, 27.47];
const near = (north, east) => [BURGAS[0] + north, BURGAS[1] + east];
const shore = near(0.002, -0.002);
const EXTRACT = writeExtract({
  places: [{ at: BURGAS, tags: { place: 'city', name: 'Бургас' } }],
  ways: [
    {
      line: [near(0, 0), near(0.03, 0.01)],
      tags: { highway: 'motorway', ref: 'А 1', name: 'АМ „Тракия“' },
    },
    { line: [near(0, 0.001), near(0.03, 0)], tags: { highway: 'footway' } },
    { line: [shore, near(0.02, -0.002), near(0.02, 0.02), shore], tags: { natural: 'water' } },
  ],
});

/** CI installs tilemaker. Elsewhere, the tests that need it run where it is installed. */
const withTilemaker =
  process.env.CI || which.sync('tilemaker', { nothrow: true }) ? describe : describe.skip;

let folder, output, server, answer, downloads;
beforeEach(async () => {
  folder = newFolder();
  output = path.join(folder, 'map.pmtiles');
  downloads = 0;
  answer = (response) => response.end(EXTRACT);
  server = createServer((_, response) => {
    downloads++;
    answer(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
});
afterEach(() => void server.close());

function run(command, args = [], env = process.env) {
  const url = `http://127.0.0.1:${server.address().port}/bulgaria.osm.pbf`;
  const all = [
    '--import',
    'tsx',
    'tools/map/cli.ts',
    command,
    '--url',
    url,
    '--output',
    output,
    ...args,
  ];
  return new Promise((resolve) =>
    execFile(process.execPath, all, { env }, (error, stdout, stderr) =>
      resolve({ status: error?.code ?? 0, stdout, stderr }),
    ),
  );
}

function save(name, bytes) {
  writeFileSync(path.join(folder, name), bytes);
  return path.join(folder, name);
}

/** A tile set of one tile, in which each feature is a point with the given properties. */
function readyTiles(layers) {
  const tile = Object.entries(layers).map(([name, features]) => [
    name,
    { features: features.map((tags) => ({ type: 1, geometry: [[9, 9]], tags })) },
  ]);
  const read = async () => fromGeojsonVt(Object.fromEntries(tile));
  return encodeArchive({ addresses: [tileAt(BURGAS, 12)], read }, {});
}

async function expectRefusal(running, message) {
  const { status, stderr } = await running;
  expect({ status, stderr }).toEqual({ status: 1, stderr: expect.stringContaining(message) });
  expect(existsSync(output)).toBe(false);
}

withTilemaker('from an OpenStreetMap extract', () => {
  test('a download becomes a map with roads, water, names in both scripts and the sea', async () => {
    expect(await run('ensure')).toMatchObject({
      status: 0,
      stdout: expect.stringMatching(/MB of/),
    });
    checkArchive(readFileSync(output));

    const archive = openArchive(output);
    expect(await archive.getHeader()).toMatchObject({
      internalCompression: Compression.None,
      tileCompression: Compression.Gzip,
    });
    expect(await contentsOf(archive, tileAt(BURGAS, 12))).toMatchObject({
      sea: [{}],
      water: [{ class: 'lake' }],
      place: [{ class: 'city', 'name:bg': 'Бургас', 'name:en': 'Burgas' }],
      transportation: [{ class: 'motorway' }],
      transportation_name: expect.arrayContaining([
        { class: 'motorway', ref: 'A1' },
        expect.objectContaining({ 'name:bg': 'АМ "Тракия"' }),
      ]),
    });
  });

  test('a local extract needs no download', async () => {
    const { status } = await run('build', ['--from', save('my extract.osm.pbf', EXTRACT)]);
    expect({ status, downloads }).toEqual({ status: 0, downloads: 0 });
  });

  test.each([
    ['the server answered 503', (response) => response.writeHead(503).end()],
    [
      'The download failed',
      (response) =>
        response.writeHead(200, { 'Content-Length': 9999 }).write('half', () => response.destroy()),
    ],
    ['tilemaker failed', (response) => response.end(EXTRACT.subarray(0, -30))],
  ])('a bad download says "%s"', async (message, respond) => {
    answer = respond;
    await expectRefusal(run('build'), message);
  });
});

test.each([
  ['tilemaker', () => ({ PATH: folder })],
  ['the download', () => process.env],
])('without %s, a test build is left the base map and no damaged one', async (_, env) => {
  answer = (response) => response.writeHead(503).end();
  save('map.pmtiles', readFileSync(BASE_MAP_FILE).subarray(0, -1));
  const { status, stderr } = await run('try', [], env());
  expect({ status, stderr }).toEqual({ status: 0, stderr: expect.stringContaining('base map') });
  expect(existsSync(output)).toBe(false);
});

test('a missing tilemaker is named before anything is downloaded', async () => {
  await expectRefusal(run('build', [], { PATH: folder }), 'tilemaker is not installed');
  expect(downloads).toBe(0);
});

test('ready tiles get the sea and Latin names, and lose what is not drawn', async () => {
  const tiles = await readyTiles({
    place: [
      { class: 'suburb', 'name:latin': 'Илиянци' },
      { class: 'hamlet', name: 'Махала' },
    ],
    transportation: [{ class: 'trunk', oneway: 1 }, { class: 'rail' }],
    poi: [{ class: 'cafe' }],
  });
  save('map.pmtiles', 'A damaged map is built again.');
  expect(await run('ensure', ['--from', save('ready.pmtiles', tiles)])).toMatchObject({
    status: 0,
  });

  const { abroad: _, ...layers } = await contentsOf(openArchive(output), tileAt(BURGAS, 12));
  expect(layers).toEqual({
    sea: [{}],
    place: [{ class: 'suburb', 'name:bg': 'Илиянци', 'name:en': 'Iliyantsi' }],
    transportation: [{ class: 'trunk' }],
  });
});

test('a path is meant from the folder where the command was typed', async () => {
  save('a.mbtiles', '');
  const running = run('build', ['--from', 'a.mbtiles'], { ...process.env, INIT_CWD: folder });
  await expectRefusal(running, 'a.mbtiles is neither');
});

test('a sound map is left alone', async () => {
  const sound = readFileSync(BASE_MAP_FILE);
  save('map.pmtiles', sound);
  expect(await run('ensure')).toMatchObject({ status: 0 });
  expect(readFileSync(output).equals(sound)).toBe(true);
});

test.each([
  ['is not a PMTiles archive', 'a.pmtiles', () => 'text'.repeat(99)],
  ['is truncated', 'a.pmtiles', () => readFileSync(BASE_MAP_FILE).subarray(0, -1)],
  ['OpenMapTiles schema', 'a.pmtiles', () => readyTiles({ roads: [{ kind: 'highway' }] })],
  ['neither .osm.pbf nor .pmtiles', 'a.mbtiles', () => ''],
])('a source is refused with "%s"', async (message, name, content) => {
  await expectRefusal(run('build', ['--from', save(name, await content())]), message);
});

test('a map over the size limit leaves the old one as it was', async () => {
  jest.spyOn(console, 'log').mockImplementation(() => {});
  save('map.pmtiles', 'old');
  const tiles = { addresses: [[3, 4, 2]], read: async () => randomBytes(1.1e6) };
  await expect(writePackage(output, { layers: [], maxBytes: 1e6, tiles })).rejects.toThrow(
    '1.1 MB, over the limit of 1.0 MB',
  );
  expect(readdirSync(folder)).toEqual(['map.pmtiles']);
  expect(readFileSync(output, 'utf8')).toBe('old');
});
