import fc from 'fast-check';

import { translate, vectorAt } from '@/engine';
import { placeZones } from '@/runtime/journey/placement';
import { isOld } from '@/runtime/zones/age';
import { groupByRoad, roadTitle } from '@/runtime/zones/roads';
import { createSearch } from '@/runtime/zones/search';

import { sections } from '../../../data/sections.json';
import { bundledZones, zoneById } from '../../../dev/bundledZones';

test.each([
  ['en', 'A1 · Trakia motorway', 'Road I-5'],
  ['bg', 'A1 · АМ „Тракия“', 'Път I-5'],
  ['ro', 'A1 · Autostrada Trakia', 'Drumul I-5'],
  ['tr', 'A1 · Trakia otoyolu', 'I-5 karayolu'],
])('roads are named in %s', (language, ...titles) => {
  const roads = groupByRoad(['a1-vakarel-ihtiman', 'i-5-shipka-kran'].map(zoneById));
  expect(roads.map((road) => roadTitle(road, language))).toEqual(titles);
});

describe('driving order', () => {
  const metresOf = ({ kmPost }) => Number(kmPost.replace('+', ''));
  /** By road and name: the entry's kilometre post, negated where the posts count down. */
  const progress = new Map(
    sections
      .filter(({ from, to, status }) => from.kmPost && to.kmPost && !status.includes('withdrawn'))
      .flatMap(({ road, from, to }) => [
        [road, from, to],
        [road, to, from],
      ])
      .map(([road, entry, exit]) => [
        `${road} ${entry.nameEn} – ${exit.nameEn}`,
        metresOf(entry) * Math.sign(metresOf(exit) - metresOf(entry)),
      ]),
  );
  const progressOf = ({ road, nameEn }) => progress.get(`${road} ${nameEn}`);
  const posted = bundledZones.filter((zone) => progressOf(zone) !== undefined);

  function expectOrderOfPosts(zones) {
    const posts = groupByRoad(zones).map((group) => group.zones.map(progressOf));
    expect(posts.flat()).toHaveLength(zones.length);
    expect(posts).toEqual(posts.map((each) => each.toSorted((a, b) => a - b)));
  }

  test('follows the kilometre posts on every road, both ways', () => {
    expect(posted).toHaveLength(progress.size);
    expectOrderOfPosts(posted);
  });

  test('does so for any part of the list, in any order', () => {
    expect.hasAssertions();
    fc.assert(fc.property(fc.shuffledSubarray(posted), expectOrderOfPosts), {
      seed: 1,
      numRuns: 300,
    });
  });

  test('goes round a ring road, which no compass direction does', () => {
    const at = (bearingDeg) => translate({ lat: 42.7, lon: 23.3 }, vectorAt(bearingDeg, 9000));
    const ring = [0, 60, 120, 180, 240].map((deg) => ({
      road: 'II-18',
      direction: 'E',
      entry: at(deg),
      exit: at(deg + 40),
    }));
    expect(groupByRoad(ring.toReversed())[0].zones).toEqual(ring);
  });

  test('lists roads by class and then by number', () => {
    const roads = ['A1', 'A2', 'A10', 'I-1', 'I-9', 'II-18', 'II-55', 'III-866', 'III-1002'];
    const zones = roads.toReversed().map((road) => ({ ...bundledZones[0], road }));
    expect(groupByRoad(zones).map(({ road }) => road)).toEqual(roads);
  });
});

describe('search', () => {
  const TRAKIA = 'a1-vakarel-ihtiman';
  const HEMUS = 'a2-gorni-bogrov-churek';
  const I_1 = 'i-1-zheglitsa-sratsimirovo';
  const I_5 = 'i-5-kazanlak-yagoda';
  const I_8 = 'i-8-ihtiman-mirovo';
  const II_55 = 'ii-55-kilifarevo-vaglevtsi';
  const ALL = [TRAKIA, HEMUS, I_1, I_5, I_8, II_55];
  const zones = ALL.map(zoneById);
  const search = createSearch(zones, placeZones(zones));
  const find = (query) => [...search(query).zones].map(({ id }) => id);

  test.each([
    [['', '  ', '-'], ALL],
    [
      ['ihtiman', 'ИХТИМАН', 'ихт', ' Iht '],
      [TRAKIA, I_8],
    ],
    [['Вакарел-Ихтиман', 'vakarel — ihtiman', 'ihtiman вакарел', 'a1 ихтиман'], [TRAKIA]],
    [['A1', 'a-1', 'A 1', '\u04101', '\u0430–1'], [TRAKIA]],
    [['Trakia', 'тракия', 'АМ "Тракия"', 'AM Trakia', 'магистрала Тракия'], [TRAKIA]],
    [['bogrov', 'горни богров', 'Hemus motorway'], [HEMUS]],
    [['I-1', 'i1', 'път \u0406-1'], [I_1]],
    [['I-5', 'road i 5'], [I_5]],
    [['II-55', 'ii55', '55'], [II_55]],
    [['Paris', 'A1 Mirovo', '.*', '[', '\\'], []],
  ])('%j', (queries, ids) => {
    expect(queries.map(find)).toEqual(queries.map(() => ids));
  });
});

test('a list of 31 August is over 90 days old from 30 November', () => {
  expect(isOld('2026-08-31', new Date(2026, 10, 29, 23, 59).getTime())).toBe(false);
  expect(isOld('2026-08-31', new Date(2026, 10, 30).getTime())).toBe(true);
});
