import { formats } from '@/i18n/format';
import { findPlace, nameOf, nearestPlaces, PLACES, suggestPlaces } from '@/runtime/journey/places';
import { readStops } from '@/runtime/journey/query';
import { createSearch } from '@/runtime/zones/search';

import { placement } from './support';
import { bundledZones } from '../../../dev/bundledZones';

const idsOf = (items) => [...items].map(({ id }) => id);

test.each([
  ['Sofia', ['София', 'SOFIA', 'Sofya', 'Sofija', ' sofiya ']],
  ['Ruse', ['Русе', 'Russe', 'Rousse', 'Rusçuk']],
  ['Shumen', ['Şumen', 'Šumen', 'Schumen']],
  ['Vratsa', ['Vrața', 'Vratza']],
  ['Pazardzhik', ['Pazardjik', 'Pazardžik', 'PAZARCIK']],
  ['Plovdiv', ['Plowdiw', 'FİLİBE']],
  ['Veliko Tarnovo', ['Veliko Târnovo', 'Tarnovo', 'В. Търново']],
  ['Ruse border', ['Giurgiu', 'Гюргево', 'Ruse-Giurgiu', 'Дунав мост', 'România', 'Rumänien']],
  ['Kapitan Andreevo border', ['Kapıkule', 'KAPIKULE', 'kapikule', 'Türkiye', 'TÜRKİYE', 'Турция']],
  ['Kulata border', ['Kulata', 'Promachonas', 'Greece', 'Grecia', 'Yunanistan', 'Griechenland']],
  ['Gyueshevo border', ['Deve Bair', 'Macedonia', 'Македония']],
  ['Kardam border', ['Negru Voda', 'Negru Voda\u0306']],
  [undefined, ['', ' ', 'Paris', 'Plov', 'Veliko', 'Zagora', 'border', '.*', 'constructor']],
])('%s is found as %j', (id, names) => {
  expect(names.map((name) => findPlace(name)?.id)).toEqual(names.map(() => id));
});

test('every place is found by the name that it is shown under', () => {
  const lost = Object.values(formats).flatMap((format) =>
    PLACES.filter((place) => readStops(`Sofia ${nameOf(place, format)}`).to !== place),
  );
  expect(idsOf(lost)).toEqual([]);
});

test('a country suggests its crossings, the busiest first', () => {
  expect(idsOf(suggestPlaces('Turk'))).toEqual([
    'Kapitan Andreevo border',
    'Lesovo border',
    'Malko Tarnovo border',
  ]);
});

test('a place stays among the suggestions at every letter of its name', () => {
  for (const name of ['Pazardzhik', 'Targovishte', 'Sunny Beach', 'Gotse Delchev']) {
    for (let length = 1; length <= name.length; length++) {
      expect(idsOf(suggestPlaces(name.slice(0, length)))).toContain(name);
    }
  }
});

test.each([
  ['Plovdif', 'Plovdiv'],
  ['Бургаз', 'Burgas'],
  ['Giurgu', 'Ruse border'],
])('%s is nearest to %s', (name, id) => {
  expect(nearestPlaces(name)[0].id).toBe(id);
});

test.each([
  ['Ruse Kulata', { from: 'Ruse', to: 'Kulata border' }],
  ['Kalotina Kapitan Andreevo', { from: 'Kalotina border', to: 'Kapitan Andreevo border' }],
  ['Sofia Plovdiv', { from: 'Sofia', to: 'Plovdiv' }],
  ['Sofia-Varna', { from: 'Sofia', to: 'Varna' }],
  ['Sofia to Burgas', { from: 'Sofia', to: 'Burgas' }],
  ['от София до Бургас', { from: 'Sofia', to: 'Burgas' }],
  ['to Burgas from Sofia', { from: 'Sofia', to: 'Burgas' }],
  ['Stara Zagora Nova Zagora', { from: 'Stara Zagora', to: 'Nova Zagora' }],
  ['Ruse Byala', { from: 'Ruse', to: 'Byala (Ruse)' }],
  ['Sofia Plov', { from: 'Sofia', to: 'Plovdiv' }],
  ['Ruse Gabrovo Makaza', { from: 'Ruse', via: 'Gabrovo', to: 'Makaza border' }],
  ['София Варна през Бургас', { from: 'Sofia', via: 'Burgas', to: 'Varna' }],
  ['zones between Sofia and Varna by way of Ruse', { from: 'Sofia', via: 'Ruse', to: 'Varna' }],
  ['de la Giurgiu până în Grecia', { from: 'Ruse border', to: 'Kulata border' }],
  ['București Salonic', { from: 'Ruse border', to: 'Kulata border' }],
  ['din Craiova spre Thassos', { from: 'Vidin border', to: 'Makaza border' }],
  ['von Belgrad nach İstanbul', { from: 'Kalotina border', to: 'Kapitan Andreevo border' }],
  ['от Констанца до Скопие', { from: 'Durankulak border', to: 'Gyueshevo border' }],
  ['spre Makaza din Ruse prin Gabrovo', { from: 'Ruse', via: 'Gabrovo', to: 'Makaza border' }],
  ['von Serbien in die Türkei', { from: 'Kalotina border', to: 'Kapitan Andreevo border' }],
  ['nach Warna ab Sofia über Burgas', { from: 'Sofia', via: 'Burgas', to: 'Varna' }],
  ["Sırbistan'dan Kapıkule'ye", { from: 'Kalotina border', to: 'Kapitan Andreevo border' }],
  ['KAPIKULE’YE SIRBİSTAN’DAN', { from: 'Kalotina border', to: 'Kapitan Andreevo border' }],
  ['Filibe üzerinden Sofya’dan Burgaz’a', { from: 'Sofia', via: 'Plovdiv', to: 'Burgas' }],
  ['Sofia to', { from: 'Sofia' }],
  ['to Greece', { to: 'Kulata border' }],
  ['Sofia Paris', {}],
  ['A1', {}],
])('the search "%s" names %j', (query, stops) => {
  const found = Object.entries(readStops(query)).map(([stop, { id }]) => [stop, id]);
  expect(Object.fromEntries(found)).toEqual(stops);
});

describe('the search for zones', () => {
  const search = createSearch(bundledZones, placement);

  test.each([
    ['Pazardzhik', ['a1-shtarkovo-tsalapitsa', 'a1-tsalapitsa-shtarkovo'], 'a1-vakarel-ihtiman'],
    ['Giurgiu', ['i-5-odyalanik-trastenik'], 'i-5-shipka-kran'],
    ['Kapıkule', ['a4-svilengrad-momkovo'], 'a1-opalchenets-chirpan'],
    ['Sofia', ['a3-sofia-malo-buchino', 'a6-iliyantsi-chepintsi'], 'a1-krastina-vetren'],
    [
      'E79',
      ['i-1-zheglitsa-sratsimirovo', 'a2-gorni-bogrov-churek', 'a3-sandanski-damyanitsa'],
      'a2-devnya-ignatievo',
    ],
    [
      '\u0415-80',
      ['a6-iliyantsi-chepintsi', 'a1-ihtiman-vakarel', 'a4-harmanli-lyubimets'],
      'a1-krastina-vetren',
    ],
    ['e 85', ['i-5-shipka-kran', 'i-5-yagoda-kazanlak'], 'ii-55-kilifarevo-vaglevtsi'],
    ['E83', ['i-3-dolni-dabnik-telish'], 'i-5-odyalanik-trastenik'],
    ['E772', ['i-4-sopot-golets', 'i-4-prolaz-omurtag'], 'a2-gorni-bogrov-churek'],
  ])('finds %s', (query, some, stranger) => {
    const ids = idsOf(search(query).zones);
    expect(ids).toEqual(expect.arrayContaining(some));
    expect(ids).not.toContain(stranger);
  });

  test.each(['Ruse Kulata', 'Kalotina Kapitan Andreevo', 'Sofia Plovdiv', 'Sofia Varna'])(
    'leaves "%s" to Journey, and lists no part of it',
    (query) => {
      expect(idsOf(search(query).zones)).toEqual([]);
    },
  );
});
