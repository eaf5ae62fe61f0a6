import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { truncateSync } from 'node:fs';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import { zoneById } from '../../../dev/bundledZones';
import { toCsv, toGpx } from '../../../dev/driveLogs';
import { simulate } from '../../../dev/simulator/journey';
import expected from '../../fixtures/drives/expected.json';
import { installCommand, outcomeOf, ROOT } from '../support';

const DRIVES = path.join(ROOT, 'test/fixtures/drives');
const CHAIN = path.join(DRIVES, 'simulated/chain.csv');
const ISO_TIME = expect.stringMatching(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/);

const zone = zoneById('a3-balgarchevo-pokrovnik');
const fixes = simulate({ zones: [zone], speedKmh: 108 }).fixes();

const { run, start, write } = installCommand();
const linesOf = (output) => output.split('\n').slice(0, -1);
const reportsIn = ({ stdout }) => linesOf(stdout).map((line) => JSON.parse(line));
const replay = async (args, env) => reportsIn(await run(['replay', '--json', ...args], env));

beforeAll(() => {
  write('drive.csv', toCsv(fixes));
});

describe('the sample drives, through npm from their own folder', () => {
  let outcome, reports;
  beforeAll(async () => {
    const files = expected.map(({ file }) => file).join(' ');
    outcome = await outcomeOf(
      spawn(`npm run -s replay -- --json --ticks ${files}`, { cwd: DRIVES, shell: true }),
    );
    reports = reportsIn(outcome);
  });

  test('are all read, with a warning only where something was assumed or lost', () => {
    expect(linesOf(outcome.stderr).filter((line) => /\.(csv|gpx)/.test(line))).toEqual([
      expect.stringContaining('exiftool.csv: warning: the speeds were read as km/h'),
      expect.stringContaining('cut-short.gpx: warning: the file is cut short'),
    ]);
    expect(outcome.status).toBe(0);
  });

  test.each(expected)('$file: $about', (answer) => {
    const { withinKmh = 0.5, neverSays = [] } = answer;
    const { trips, alerts, ticks } = reports.find(({ file }) => file === answer.file);
    const said = alerts.map(({ kind }) => kind);
    const isExcused =
      answer.orSaysNotMeasured && trips.length === 0 && said.includes('notMeasured');
    const due = isExcused ? [] : answer.trips;

    expect(trips.map(({ zoneId }) => zoneId)).toEqual(due.map(({ zoneId }) => zoneId));
    for (const [index, { avgKmh }] of due.entries()) {
      expect(Math.abs(trips[index].avgKmh - avgKmh)).toBeLessThanOrEqual(withinKmh);
    }
    expect(said.filter((kind) => neverSays.includes(kind))).toEqual([]);
    const inZone = ticks.filter(({ state }) => state === 'inZone');
    expect(answer.neverWarned && inZone.some(({ status }) => status !== 'safe')).toBe(false);
    expect(answer.neverEnters && inZone.length > 0).toBe(false);
  });
});

describe('--json', () => {
  test('gives the trips and the alerts, and nothing else', async () => {
    const kmh = expect.closeTo(108, 0);
    expect(await replay(['drive.csv'])).toEqual([
      {
        file: 'drive.csv',
        trips: [
          {
            zoneId: zone.id,
            entryAt: ISO_TIME,
            exitAt: ISO_TIME,
            lengthM: 2333,
            limitKmh: 140,
            avgKmh: kmh,
            maxKmh: kmh,
            minKmh: kmh,
            result: 'under',
          },
        ],
        alerts: [
          { at: ISO_TIME, kind: 'approach', text: expect.stringContaining('zone ahead') },
          { at: ISO_TIME, kind: 'entry', text: expect.stringContaining('Limit 140') },
          { at: ISO_TIME, kind: 'exit', text: expect.stringContaining('108') },
        ],
      },
    ]);
  });

  test('has a tick for each accepted fix, with null for what does not apply', async () => {
    write('repeats.csv', toCsv(fixes.flatMap((fix) => [fix, fix])));
    const [{ ticks }] = await replay(['--ticks', 'repeats.csv']);
    expect(ticks.map(({ at }) => Date.parse(at))).toEqual(fixes.map(({ at }) => at));
    expect(ticks[20]).toEqual({
      at: ISO_TIME,
      state: 'approaching',
      zoneId: null,
      status: null,
      avgKmh: null,
      maxToEndKmh: null,
      remainingM: null,
      gpsIntervalS: 1,
    });
    // 20 s in: 1,733 m are left, and 40 s of the least lawful time.
    expect(ticks[70]).toEqual({
      at: ISO_TIME,
      state: 'inZone',
      zoneId: zone.id,
      status: 'safe',
      avgKmh: expect.closeTo(108, 0),
      maxToEndKmh: expect.closeTo(156, 0),
      remainingM: expect.closeTo(1733, -1),
      gpsIntervalS: 1,
    });
  });

  test('gives an exit and a complete entry at a shared camera', async () => {
    const [{ alerts }] = await replay([CHAIN]);
    const [, , exit, entry] = alerts;
    expect(exit.kind).toBe('exit');
    expect(entry).toEqual({
      at: exit.at,
      kind: 'entry',
      text: expect.stringMatching(/^Zone started. Limit 140/),
    });
  });

  test('follows --vehicle and --lang', async () => {
    const [{ trips, alerts }] = await replay(['--vehicle', 'truck', '--lang', 'bg', 'drive.csv']);
    expect(trips).toMatchObject([{ limitKmh: 90, result: 'over' }]);
    expect(alerts[1].text).toContain('Ограничение 90');
  });

  test('gives the speed that a warning names, and why a zone was not measured', async () => {
    write('fast.csv', toCsv(simulate({ zones: [zone], speedKmh: 160 }).fixes()));
    write('late.csv', toCsv(fixes.slice(70)));
    const [fast, late] = await replay(['fast.csv', 'late.csv']);

    const { holdKmh, text: phrase } = fast.alerts.find(({ kind }) => kind === 'watch');
    expect(holdKmh).toBeLessThan(140);
    expect(phrase).toBe(`Slow to ${holdKmh}.`);
    expect(late.alerts).toMatchObject([
      { kind: 'notMeasured', cause: 'entryUnseen' },
      { kind: 'zoneEnd' },
    ]);
  });
});

test('--ticks without --json lists each fix with what was spoken', async () => {
  const { stdout } = await run(['replay', '--ticks', 'drive.csv']);
  expect(stdout.match(/^\d\d:\d\d:\d\d +(No zone|Approaching|Safe)/gm)).toHaveLength(fixes.length);
  expect(stdout).toMatch(/Safe +108 .*Limit 140/);
});

test('the same drive gives the same result in every format, encoding and time zone', async () => {
  const marked = `\uFEFF${toCsv(fixes)}`;
  const files = [
    write('drive.gpx', toGpx(fixes)),
    write('gpx by another name.txt', toGpx(fixes)),
    write('marked.csv', marked),
    write('little-endian.csv', Buffer.from(marked.replaceAll(',', '\t'), 'utf16le')),
    write('big-endian.csv', Buffer.from(marked, 'utf16le').swap16()),
    write('no-zone.csv', toCsv(fixes).replaceAll('Z', '')),
  ];
  const [clean] = await replay(['drive.csv'], { TZ: 'UTC' });
  expect(await replay(files, { TZ: 'Pacific/Auckland' })).toEqual(
    files.map((file) => ({ ...clean, file })),
  );
});

test('reads standard input', async () => {
  const child = start(['replay', '--json', '-']);
  child.stdin.end(toGpx(fixes));
  expect(reportsIn(await outcomeOf(child))).toMatchObject([{ trips: [{ zoneId: zone.id }] }]);
});

test('each unusable file gets one line, and the others are still processed', async () => {
  write('broken.gpx', toGpx(fixes).replace('</trkseg>', ''));
  truncateSync(write('huge.csv', toCsv(fixes)), 200_000_001);
  const outcome = await run([
    'replay',
    '--json',
    '--ticks',
    'absent.csv',
    'broken.gpx',
    'drive.csv',
    'huge.csv',
    'dist',
  ]);

  expect(reportsIn(outcome).map(({ file }) => file)).toEqual(['drive.csv']);
  expect(linesOf(outcome.stderr)).toEqual([
    'absent.csv: no such file or directory',
    expect.stringMatching(/^broken.gpx: broken XML on line/),
    'huge.csv: larger than the limit of 200 MB',
    'dist: a folder, not a file',
  ]);
  expect(outcome.status).toBe(1);
});

test('names each format that GPSBabel can convert, with the command', async () => {
  const files = [
    write(
      'my drive.log',
      '@Sonygps/ver3.0/wgs-84\n$GNRMC,073015.00,A,4230.000,N,02345.000,E,48.6,90.5,140926,,,A*49',
    ),
    write('a.kml', '<?xml version="1.0"?><kml><Document/></kml>'),
    write('a.tcx', '<TrainingCenterDatabase/>'),
    write('a.fit', Buffer.from([14, 32, 0xeb, 7, 0x94, 0xc2, 0, 0, ...Buffer.from('.FIT'), 0, 0])),
    write('$HOME.csv', 'utc_d,utc_t,y_pos,x_pos'),
  ];
  const { stderr } = await run(['replay', ...files.map((file) => path.basename(file))]);
  expect(linesOf(stderr)).toEqual([
    'my drive.log: NMEA, not GPX or CSV. To convert it: gpsbabel -i nmea -f "my drive.log" -o gpx -F "my drive.log.gpx"',
    expect.stringMatching(/^a.kml: KML.*gpsbabel -i kml /),
    expect.stringMatching(/^a.tcx: TCX.*gpsbabel -i gtrnctr /),
    expect.stringMatching(/^a.fit: FIT.*gpsbabel -i garmin_fit /),
    expect.stringMatching(/names the columns.*gpsbabel -t -i unicsv -f "FILE" /),
  ]);
});

test('a damaged row is a warning, with no control character of its own', async () => {
  write('damaged.csv', `${toCsv(fixes)}\x1B[31mnoon\x07,42,23,,,`);
  const { stderr, status } = await run(['replay', 'damaged.csv']);
  expect(stderr).toMatch(
    /^damaged.csv: warning: skipped 1 point, on line \d+: the time " \[31mnoon ".*\n$/,
  );
  expect(status).toBe(0);
});

test('ends quietly when its reader closes the pipe', async () => {
  const child = start(['replay', '--json', '--ticks', CHAIN, CHAIN]);
  child.stdout.once('data', () => child.stdout.destroy());
  const [stderr, [status]] = await Promise.all([text(child.stderr), once(child, 'close')]);
  expect({ stderr, status }).toEqual({ stderr: '', status: 0 });
});

describe('--zones', () => {
  const list = (change) =>
    JSON.stringify({ version: '1', dataDate: '2026-09-01', zones: [{ ...zone, ...change }] });

  test('replaces the bundled list', async () => {
    write('zones.json', `\uFEFF${list({ id: 'mine' })}`);
    expect(await replay(['--zones', 'zones.json', 'drive.csv', CHAIN])).toMatchObject([
      { trips: [{ zoneId: 'mine' }] },
      { trips: [] },
    ]);
  });

  test.each([
    ['not valid JSON', list().slice(0, -1)],
    [`zone ${zone.id}: limits.bus: missing limit`, list({ limits: { car: 140, truck: 90 } })],
    ['larger than the limit of 5 MB', list().padEnd(5_000_001)],
  ])('stops before any drive, saying: %s', async (cause, content) => {
    const outcome = await run(['replay', '--zones', write('bad.json', content), 'drive.csv']);
    expect(outcome).toEqual({ stdout: '', stderr: expect.stringContaining(cause), status: 2 });
  });

  test('keeps to its limit on a pipe too', async () => {
    const child = start(['replay', '--zones', '-', 'drive.csv']);
    child.stdin.end(' '.repeat(5_000_001));
    expect((await outcomeOf(child)).stderr).toBe('-: larger than the limit of 5 MB\n');
  });
});

test.each([
  [['--vehicle', 'tractor', 'drive.csv'], 'car, bus, truck'],
  [['--jsno', 'drive.csv'], 'Did you mean --json?'],
  [[], "missing required argument 'file'"],
])('wrong usage %j has status 2', async (args, hint) => {
  expect(await run(['replay', ...args])).toEqual({
    stdout: '',
    stderr: expect.stringContaining(hint),
    status: 2,
  });
});
