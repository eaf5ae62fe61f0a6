import fc from 'fast-check';

import { distanceBetween } from '@/engine';
import { JUNCTIONS } from '@/runtime/journey/atlas/junctions';
import { bestWay, carriageways, keyOf, pointOf } from '@/runtime/journey/network';
import { placeZones } from '@/runtime/journey/placement';
import { PLACES } from '@/runtime/journey/places';
import { planRoutes } from '@/runtime/journey/plan';

import { newZone, placement, plan } from './support';
import { bundledZones } from '../../../dev/bundledZones';

/** The zones from each camera to the next. */
const chain = (road, ...cameras) =>
  cameras.slice(1).map((exit, index) => ({ road, entry: cameras[index], exit }));
const there = ({ road, entry, exit }) => `${road}-${entry}-${exit}`;
const back = ({ road, entry, exit }) => `${road}-${exit}-${entry}`;

const TO_PLOVDIV = [
  ...chain('a1', 'krushovitsa', 'vakarel', 'ihtiman'),
  ...chain('a1', 'shtarkovo', 'tsalapitsa', 'radinovo'),
];
const TO_OPALCHENETS = [
  ...TO_PLOVDIV,
  ...chain('a1', 'radinovo', 'tsaratsovo', 'trilistnik', 'opalchenets'),
];
const TO_VODENICHANE = [
  ...TO_OPALCHENETS,
  ...chain('a1', 'opalchenets', 'chirpan', 'pamukchii'),
  ...chain('a1', 'zagore', 'polsko-padarevo', 'kabile', 'vodenichane'),
];
const FROM_RUSE = chain('i-5', 'odyalanik', 'trastenik', 'obretenik');
const TO_PLEVEN = [...FROM_RUSE, ...chain('i-3', 'peychinovo', 'gorna-studena')];
const TO_KULATA = [
  ...chain('a2', 'churek', 'gorni-bogrov'),
  ...chain('a6', 'chepintsi', 'iliyantsi'),
  ...chain('a3', 'sofia', 'malo-buchino'),
  ...chain('a3', 'yazovir-dyakovo', 'dyakovo'),
  ...chain('a3', 'balgarchevo', 'pokrovnik'),
  ...chain('a3', 'dolna-gradeshnitsa', 'sandanski', 'damyanitsa', 'marikostinovo'),
];
const [SHUMEN, VARNA] = [
  ...chain('a2', 'belokopitovo', 'kaspichan'),
  ...chain('a2', 'devnya', 'ignatievo'),
];

// The fastest routes on the roads of December 2026, with the sections of 1 January 2027.
describe.each([
  [
    'Sofia',
    'Plovdiv',
    [{ km: 141, whole: TO_PLOVDIV, leaves: chain('a1', 'radinovo', 'tsaratsovo') }],
  ],
  [
    'Sofia',
    'Burgas',
    [{ km: 382, whole: [...TO_VODENICHANE, ...chain('a1', 'krastina', 'vetren')] }],
  ],
  [
    'Kalotina',
    'Kapitan Andreevo',
    [
      {
        km: 350,
        whole: [
          ...chain('a6', 'iliyantsi', 'chepintsi'),
          ...TO_OPALCHENETS,
          ...chain('a4', 'harmanli', 'lyubimets', 'momkovo', 'svilengrad'),
        ],
        leaves: chain('a1', 'opalchenets', 'chirpan'),
      },
    ],
  ],
  [
    'Ruse',
    'Makaza',
    [
      {
        km: 368,
        whole: [
          ...FROM_RUSE,
          ...chain('i-5', 'polski-trambesh', 'polikraishte', 'samovodene'),
          ...chain('ii-55', 'kilifarevo', 'vaglevtsi'),
        ],
        joins: chain('i-5', 'kazanlak', 'yagoda'),
      },
    ],
  ],
  [
    'Ruse',
    'Kulata',
    [
      { km: 493, whole: [...TO_PLEVEN, ...TO_KULATA] },
      { km: 493, whole: [...TO_PLEVEN, ...chain('i-3', 'dolni-dabnik', 'telish'), ...TO_KULATA] },
    ],
  ],
  [
    'Sofia',
    'Varna',
    [
      {
        km: 443,
        whole: [
          ...chain('a2', 'gorni-bogrov', 'churek'),
          ...chain('i-4', 'sopot', 'golets'),
          ...chain('i-4', 'ryahovtsite', 'bogatovo', 'momin-sbor'),
          ...chain('i-4', 'moravitsa', 'omurtag', 'prolaz'),
          SHUMEN,
          VARNA,
        ],
      },
      { km: 524, whole: [...TO_VODENICHANE, VARNA], joins: [SHUMEN] },
    ],
  ],
])('%s and %s', (from, to, expected) => {
  const zonesOf = (routes) => routes.map(({ whole, partial }) => ({ whole, partial }));

  test('have their zones in driving order, and their length to 2%', () => {
    const routes = plan(from, to);
    expect(zonesOf(routes)).toEqual(
      expected.map(({ whole, joins = [], leaves = [] }) => ({
        whole: whole.map(there),
        partial: [
          ...joins.map((zone) => `joins ${there(zone)}`),
          ...leaves.map((zone) => `leaves ${there(zone)}`),
        ],
      })),
    );
    routes.forEach(({ km }, index) =>
      expect(Math.abs(km / expected[index].km - 1)).toBeLessThan(0.02),
    );
  });

  test('have the same sections on the way back', () => {
    expect(zonesOf(plan(to, from))).toEqual(
      expected.map(({ whole, joins = [], leaves = [] }) => ({
        whole: whole.map(back).reverse(),
        partial: [
          ...joins.map((zone) => `leaves ${back(zone)}`),
          ...leaves.map((zone) => `joins ${back(zone)}`),
        ],
      })),
    );
  });
});

test('a route is named by its main roads', () => {
  expect(plan('Sofia', 'Varna').map(({ roads }) => roads)).toEqual([
    ['A2', 'I-4'],
    ['A1', 'II-73', 'A2'],
  ]);
});

test('two routes never go by the same roads', () => {
  const namesakes = ['Sofia', 'Plovdiv', 'Ruse']
    .flatMap((from) => PLACES.map(({ id }) => [from, id]))
    .filter((ends) => {
      const [first, second] = plan(...ends).map(({ roads }) => roads.toSorted().join());
      return first === second;
    });
  expect(namesakes).toEqual([]);
});

// The published kilometre posts of the turn, and of the cameras on either side of it.
test.each([
  ['Sofia', 'Pazardzhik', 'a1-shtarkovo-tsalapitsa'], // 82 < 91 < 108
  ['Sofia', 'Sliven', 'a1-polsko-padarevo-kabile'], // 245 < 276 < 281
  ['Varna', 'Shumen', 'a2-kaspichan-belokopitovo'], // 362 > 350 > 340
  ['Ruse', 'Gorna Oryahovitsa', 'i-5-polikraishte-samovodene'], // 90.0 < 90.9 < 96.5
])('from %s to %s the way turns off inside %s', (from, to, id) => {
  expect(plan(from, to)[0].partial).toEqual([`leaves ${id}`]);
});

test('Stara Zagora’s exit, at km 208, lies between the zones that end at 205 and 211', () => {
  expect(['Sofia', 'Burgas'].flatMap((from) => plan(from, 'Stara Zagora')[0].partial)).toEqual([]);
});

test('a place on the way changes the route', () => {
  const [{ whole }] = plan('Ruse', 'Stara Zagora', { via: 'Gabrovo' });
  expect(whole.slice(-2)).toEqual(['i-5-shipka-kran', 'i-5-kazanlak-yagoda']);
});

test('a zone is whole if the way leaves it for a town and comes back, since the cameras keep timing', () => {
  const [{ whole }] = plan('Sofia', 'Burgas', { via: 'Pazardzhik' });
  expect(whole).toEqual(plan('Sofia', 'Burgas')[0].whole);
});

test('a way between two ramps of one zone passes neither camera', () => {
  expect(plan('Karlovo', 'Rakovski')[0].partial).toEqual(['both a1-tsaratsovo-trilistnik']);
});

describe('the atlas', () => {
  const legs = carriageways().flat();

  test('joins every place to every other', () => {
    const cutOff = PLACES.slice(1).filter(
      ({ id }) => bestWay([PLACES[0].id, id]).at(-1)?.to !== id,
    );
    expect(cutOff).toEqual([]);
  });

  test('has each place once, and no junction that no road reaches', () => {
    const names = [...PLACES.map(({ id }) => id), ...Object.keys(JUNCTIONS)];
    expect(names.toSorted()).toEqual([...new Set(legs.map(({ from }) => from))].toSorted());
  });

  test('has no leg shorter than a straight line, or over three times as long', () => {
    const odd = legs.filter(({ from, to, km }) => {
      const straightKm = distanceBetween(pointOf(from), pointOf(to)) / 1000;
      return km < straightKm - 1.5 || km > 3 * straightKm + 1.5;
    });
    expect(odd).toEqual([]);
  });

  test('gives a shared stretch one length', () => {
    const lengths = new Map(legs.map((leg) => [keyOf(leg), leg.km]));
    expect(legs.filter((leg) => lengths.get(keyOf(leg)) !== leg.km)).toEqual([]);
  });

  test('has every zone on some journey', () => {
    const ends = [
      'Vidin',
      'Ihtiman',
      'Lukovit',
      'Gabrovo',
      'Ruse',
      'Varna',
      'Burgas',
      'Kulata',
      'Kapitan Andreevo',
    ];
    const met = ends
      .flatMap((from) => ends.flatMap((to) => plan(from, to)))
      .flatMap(({ passages }) => passages.map(({ zone }) => zone));
    expect(bundledZones.filter((zone) => !met.includes(zone)).map(({ id }) => id)).toEqual([]);
  });

  test('gives any journey the same cameras both ways', () => {
    const place = fc.constantFrom(...PLACES);
    const camerasOf = (from, to) =>
      planRoutes({ from, to }, placement)[0].passages.flatMap(
        ({ zone, passesEntry, passesExit }) => [
          [zone.entry, passesEntry],
          [zone.exit, passesExit],
        ],
      );
    fc.assert(
      fc.property(place, place, (from, to) => {
        expect(camerasOf(to, from)).toEqual(camerasOf(from, to).reverse());
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});

describe('a zone from a later list', () => {
  test('takes its place by road and position, in its own direction only', () => {
    const zones = [
      newZone('second', 'I-2', [43.74, 26.07], 135),
      newZone('return', 'I-2', [43.74, 26.07], 315),
      newZone('first', 'I-2', [43.79, 26], 135),
      newZone('elsewhere', 'II-23', [43.8, 26.05], 90),
    ];
    expect(plan('Ruse', 'Razgrad', { zones })[0].whole).toEqual(['first', 'second']);
    expect(plan('Razgrad', 'Ruse', { zones })[0].whole).toEqual(['return']);
  });

  test('is met under either number of a shared stretch, however the number is written', () => {
    const zones = [newZone('shared', '\u0406 6', [42.615, 25.42], 105, 3000)];
    expect(plan('Kazanlak', 'Stara Zagora', { zones })[0].whole).toEqual(['shared']);
  });

  test.each([
    ['on an unknown road', newZone('new', 'III-9999', [43.2, 25], 90)],
    ['on a stretch not yet open', newZone('new', 'A2', [43.27, 25.2], 90)],
    ['that runs past its road’s end', newZone('new', 'A2', [43.12, 24.29], 80, 9000)],
  ])('is reported %s', (_, zone) => {
    expect(placeZones([...bundledZones, zone]).unplaced).toEqual([zone]);
  });
});
