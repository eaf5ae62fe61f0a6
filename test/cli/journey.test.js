import bundled from '@assets/zones.json';

import { installCommand } from './support';
import { newZone } from '../runtime/journey/support';

const command = installCommand();
const journey = (...args) => command.run(['journey', ...args]);

test('--json gives each route’s length, roads, whole zones and partial ones', async () => {
  const { stdout, status } = await journey('София', 'plovdiv', '--json');
  expect(status).toBe(0);
  expect(JSON.parse(stdout)).toEqual({
    routes: [
      {
        km: expect.closeTo(141, -1),
        roads: ['A1'],
        zoneIds: [
          'a1-krushovitsa-vakarel',
          'a1-vakarel-ihtiman',
          'a1-shtarkovo-tsalapitsa',
          'a1-tsalapitsa-radinovo',
        ],
        partialZoneIds: ['a1-radinovo-tsaratsovo'],
      },
    ],
  });
});

test('the table follows the vehicle, the language and a place on the way', async () => {
  const { stdout } = await journey('Sofia', 'Varna', '--via=Burgas', '--vehicle=bus', '--lang=bg');
  const text = stdout.replace(/[^\S\n]+/g, ' ');
  expect(text).toContain('От София до Варна през Бургас');
  // 19,174 m takes 690.26 s at 100 km/h.
  expect(text).toContain('A1 Вакарел – Ихтиман 100 км/ч 19,2 км поне 11 мин 31 с');
});

test.each([
  [['Sofia', 'Plovdif'], /unknown place "Plovdif".*: Plovdiv, /],
  [['Sofia', 'Varna', '--via', 'Burgos'], /unknown place "Burgos".*: Burgas, /],
  [['Sofia', 'София'], /the same place/],
])('%j is refused', async (args, message) => {
  expect(await journey(...args, '--json')).toEqual({
    stdout: '',
    stderr: expect.stringMatching(message),
    status: 1,
  });
});

test('a list’s suspensions are dated, and a zone on an unknown road is never left unsaid', async () => {
  const zones = [
    ...bundled.zones.map((zone) => ({ ...zone, suspended: zone.id === 'a1-vakarel-ihtiman' })),
    newZone('byway', 'III-9999', [42.3, 24], 90),
  ];
  const file = command.write(
    'zones.json',
    JSON.stringify({ ...bundled, dataDate: '2027-03-02', zones }),
  );

  const { stdout: json } = await journey('Sofia', 'Plovdiv', '--zones', file, '--json');
  expect(JSON.parse(json).unplacedZoneIds).toEqual(['byway']);
  const { stdout } = await journey('Sofia', 'Plovdiv', '--zones', file);
  expect(stdout).toMatch(/Ihtiman .* Suspended as of 2 March 2027/);
  expect(stdout).toMatch(/may be incomplete[^]*III-9999 +byway/);
});
