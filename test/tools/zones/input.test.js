import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { truncateSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';

import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';

import { DRAWINGS, FIRST, SECTIONS, writeKml, writeKmz } from './agencyMap';
import { createProject } from './support';
import { InputError } from '../../../cli/inputError';
import { projectPath } from '../../../tools/paths';
import { planUpdate } from '../../../tools/zones/update/update';

const kml = writeKml(DRAWINGS);
const kmz = writeKmz(kml);

function expectRefusal(result, message) {
  expect(result).toMatchObject({ status: 2, text: '', errors: [expect.stringMatching(message)] });
}

describe('a map that cannot be used gets one line and status 2', () => {
  test.each([
    [/it is empty/, ''],
    [/not a KML or a KMZ/, '<!doctype html><html><body>Sign in<br></body></html>'],
    [/not UTF-8/, Buffer.from(`\ufeff${kml}`, 'utf16le')],
    [/damaged or cut short: line \d+/, kml.slice(0, kml.lastIndexOf('<Placemark>'))],
    [/cannot be unzipped/, kmz.slice(0, -500)],
    [/no KML file/, zipSync({ 'icon.png': strToU8('x') })],
    [/no section is drawn/, writeKml([])],
    [/undefined entity/, '<!DOCTYPE kml [<!ENTITY a "aaaa">]><kml>&a;</kml>'],
  ])('%s', async (message, map) => {
    expectRefusal(await createProject().check(map), message);
  });

  test('a missing file', async () => {
    expectRefusal(await createProject().run('check', 'absent.kmz'), /absent.kmz: cannot be read/);
  });

  test('a file over 50 MB', async () => {
    const project = createProject();
    project.write('huge', '');
    truncateSync(path.join(project.folder, 'huge'), 50_000_001);
    expectRefusal(await project.run('check', 'huge'), /limit of 50 MB/);
    expectRefusal(await project.check(kml, '--cameras', 'huge'), /limit of 50 MB/);
  });

  test('a KMZ that unzips to over 50 MB', async () => {
    const huge = zipSync({ 'doc.kml': new Uint8Array(50_000_001) }, { level: 1 });
    expectRefusal(await createProject().check(huge), /cannot be unzipped: .*limit of 50 MB/);
  });

  test.each([
    [['--unknown'], /unknown option/],
    [['second.kml'], /too many arguments/],
    [['--timeout', 'soon'], /number of seconds/],
  ])('the arguments %j', async (flags, message) => {
    expectRefusal(await createProject().check(kml, ...flags), message);
  });
});

describe('so does any other file', () => {
  const point = '{"type":"Feature","geometry":{"type":"Point","coordinates":[23.7,42.55]}}';

  test.each([
    ['data/corrections.json', /\]\s*$/, ',]', /corrections.json: not JSON/],
    [
      'data/corrections.json',
      '[]',
      '[{"kind":"name","official":"А","corrected":"Б"}]',
      /corrections.json: 0.reason/,
    ],
    ['data/sections.json', '"car":140', '"car":"140"', /sections.json: sections.0.limits.car/],
    [
      'data/sections.json',
      '"a1-breznik-lipovo"',
      '"a1-lipovo-breznik"',
      /sections.json: .*duplicate id/,
    ],
    ['cameras.json', '23.7,42.55', '42.55,23.7', /cameras.json: .*longitude first/],
    ['cameras.json', 'Feature', 'Topology', /cameras.json: .*not a GeoJSON/],
  ])('%s with %s as %s', async (file, right, wrong, message) => {
    const project = createProject();
    project.write('cameras.json', point);
    project.write(file, project.read(file).replace(right, wrong));
    expectRefusal(await project.check(kml, '--cameras', 'cameras.json'), message);
  });
});

describe('with no file, the map is downloaded', () => {
  async function checkFrom(respond, ...flags) {
    const server = createServer((request, response) => respond(response, request));
    await once(server.listen(0, '127.0.0.1'), 'listening');
    const url = `http://127.0.0.1:${server.address().port}/map`;
    const result = await createProject().run('check', '--url', url, ...flags);
    server.close().closeAllConnections();
    return result;
  }

  test('through a redirect', async () => {
    const result = await checkFrom((response, { url }) =>
      url === '/map'
        ? response.writeHead(302, { location: '/export' }).end()
        : response.end(writeKmz(writeKml(DRAWINGS.slice(1)))),
    );
    expect(result).toMatchObject({ status: 1, rows: [`removed ${FIRST.name}`] });
  });

  test.each([
    [/status 503/, (response) => response.writeHead(503).end(kmz)],
    [/not a KML/, (response) => response.end('<html>Before you continue</html>')],
    [/cannot be downloaded/, (response) => response.destroy()],
    [/limit of 50 MB/, (response) => response.write(Buffer.alloc(50_000_001))],
  ])('and refused: %s', async (message, respond) => {
    expectRefusal(await checkFrom(respond), message);
  });

  test('within a deadline that covers the body', async () => {
    const stall = (response) => response.write(kmz.slice(0, 100));
    expectRefusal(await checkFrom(stall, '--timeout', '0.3'), /no whole answer within 0.3 s/);
  });
});

test('npm run zones:check reads paths from the folder that it is called in, and passes on the status', () => {
  const project = createProject();
  project.write('map.kml', writeKml(DRAWINGS.slice(1)));
  const command = `npm --prefix "${projectPath()}" run -s --ignore-scripts zones:check -- map.kml --project .`;
  const { status, stdout } = spawnSync(command, {
    cwd: project.folder,
    shell: true,
    encoding: 'utf8',
  });
  expect(stdout).toMatch(/^removed +Липово - Брезник/m);
  expect(status).toBe(1);
});

test('a mistyped map is refused as input, or gives a list that it then agrees with', () => {
  const source = { version: '1', dataDate: '2026-08-31', sections: SECTIONS };
  function changesAfterImport(bytes) {
    try {
      const { sections } = planUpdate(bytes, source, []);
      return planUpdate(bytes, { ...source, sections }, []).changes;
    } catch (error) {
      if (error instanceof InputError) return [];
      throw error;
    }
  }

  const text = fc.constantFrom('', '-', ' ', ',', '.', '<br>', 'я', ...'0123456789');
  const edit = fc.tuple(fc.noBias(fc.nat(kml.length)), fc.nat(2), text);
  fc.assert(
    fc.property(fc.array(edit, { minLength: 1, maxLength: 3 }), (edits) => {
      const mistyped = edits.reduce(
        (each, [at, cut, put]) => each.slice(0, at) + put + each.slice(at + cut),
        kml,
      );
      expect(changesAfterImport(Buffer.from(mistyped))).toEqual([]);
    }),
    { seed: 6, numRuns: 300 },
  );
});
