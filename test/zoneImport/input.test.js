import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { truncateSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';

import { strToU8, zipSync } from 'fflate';

import { createProject, drawing, drawings, VAKAREL } from './support';
import { shapeOf, writeKml, writeKmz } from '../../dev/agencyMap';
import { projectPath } from '../../tools/paths';

const kml = writeKml(drawings);
const kmz = writeKmz(kml);
const { line } = drawing(VAKAREL);
const withLines = (...pieces) =>
  kml.replace(
    shapeOf('LineString', line),
    pieces.map((piece) => shapeOf('LineString', piece)).join(''),
  );

function expectRefusal(result, message) {
  expect(result).toMatchObject({ status: 2, text: '', errors: [expect.stringMatching(message)] });
}

describe('a map that cannot be used gets one line and status 2', () => {
  test.each([
    [/empty/, ''],
    [/not a KML or a KMZ/, 'road,start,end'],
    [/a web page, not a map/, '<!doctype html><html><body>Sign in<br></body></html>'],
    [/not UTF-8/, Buffer.from(`\ufeff${kml}`, 'utf16le')],
    [/damaged or cut short: line \d+/, kml.slice(0, kml.lastIndexOf('<Placemark>'))],
    [/a damaged KMZ/, kmz.slice(0, -500)],
    [/no KML file/, zipSync({ 'icon.png': strToU8('x') })],
    [/no section is drawn/, writeKml([])],
    [/only a link/, '<kml><NetworkLink><Link><href>other.kml</href></Link></NetworkLink></kml>'],
    [/undefined entity/, '<!DOCTYPE kml [<!ENTITY a "aaaa">]><kml>&a;</kml>'],
    [/nested over 100 deep/, `<kml>${'<Folder>'.repeat(10_000)}`],
    [/"Вакарел - Ихтиман": its description lacks the road/, kml.replace('Път   A-1', '')],
    [/cannot read the road \(Път\) from "E80"/, kml.replace('A-1', 'E80')],
    [/cannot read the length \(Дължина\) from "19 км"/, kml.replace('  19163', '  19 км')],
    [/cannot read the length \(Дължина\) from "-19163"/, kml.replace('  19163', '  -19163')],
    [/lacks the truck limit/, kml.replace('Категория C и CE', 'Камиони')],
    [/cannot read the car limit .* from "- 140\/120 km\/h"/, kml.replace('- 140', '- 140/120')],
    [/cannot read the car limit .* from ""/, kml.replace('- 140 km/h', '')],
    [/cannot read the truck limit .* from "- забранено"/, kml.replace('- 90 km/h', '- забранено')],
    [/the bus limit .* as both 90 and 100/, kml.replace('BE,C1,C1E,', 'BE - 90<br>Категория ')],
    [/"Вакарел": its name is not two cameras/, kml.replace(`<name>${VAKAREL}`, '<name>Вакарел')],
    [/"Вакарел - Ихтиман": it has no line/, withLines()],
    [/over 500000 XML elements/, `<kml>${'<a/>'.repeat(500_000)}</kml>`],
    [
      /name or its description is too long/,
      kml.replace('<name>Вакарел', `<name>${'я'.repeat(201)}`),
    ],
    [
      /over 10000 bends/,
      withLines(Array.from({ length: 10_500 }, (_, at) => [42 + (at % 2) * 5e-5, 25 + at * 1e-4])),
    ],
    [/a line of 0 m/, withLines([line[0]])],
    [/a gap of \d+ m/, withLines(line.slice(0, 40), line.slice(50))],
    [/outside Bulgaria/, withLines(line.map(([lat, lon]) => [lon, lat]))],
    [/cannot read the coordinates "NaN,42,0"/, withLines(line.with(3, [42, NaN]))],
    [
      /drawn twice, and the two differ/,
      writeKml([...drawings, { ...drawings[0], statedLengthM: 19000 }]),
    ],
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

  test('a KMZ that unzips to over 50 MB, whatever size it declares', async () => {
    const bomb = Buffer.from(zipSync({ 'doc.kml': new Uint8Array(50_000_001) }, { level: 1 }));
    for (const sizeAt of [22, bomb.lastIndexOf('PK\x01\x02') + 24]) bomb.writeUInt32LE(100, sizeAt);
    expectRefusal(await createProject().check(bomb), /limit of 50 MB when unzipped/);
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
    ['data/corrections.json', /"reason": ".*"/, '"reason": " "', /corrections.json: 0.reason/],
    ['data/sections.json', '"car":140', '"car":"140"', /sections.json: sections.0.limits.car/],
    [
      'data/sections.json',
      '"a1-ihtiman-vakarel"',
      '"a1-vakarel-ihtiman"',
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
        : response.end(writeKmz(writeKml(drawings.slice(1)))),
    );
    expect(result).toMatchObject({ status: 1, rows: [`removed ${VAKAREL}`] });
  });

  test.each([
    [/status 503/, (response) => response.writeHead(503).end(kmz)],
    [/a web page/, (response) => response.end('<html>Before you continue</html>')],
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
  project.write('map.kml', writeKml(drawings.slice(1)));
  const command = `npm --prefix "${projectPath()}" run -s --ignore-scripts zones:check -- map.kml --project .`;
  const { status, stdout } = spawnSync(command, {
    cwd: project.folder,
    shell: true,
    encoding: 'utf8',
  });
  expect(stdout).toMatch(/^removed +Вакарел - Ихтиман/m);
  expect(status).toBe(1);
});
