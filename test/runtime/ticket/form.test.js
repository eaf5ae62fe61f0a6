import fc from 'fast-check';

import { zonesMeantBy } from '@/runtime/ticket/places';

import { errors, submit } from './support';
import { bundledDataset } from '../../../dev/bundledZones';

const exitsOf = (changes) => submit(changes).data.exits.map((at) => new Date(at).toISOString());

describe('the place', () => {
  const idsOf = (text) => zonesMeantBy(text, bundledDataset.zones).map(({ id }) => id);

  test.each([
    ['вакарел-ихтиман', ['a1-vakarel-ihtiman']],
    ['Ihtiman Vakarel, A1', ['a1-ihtiman-vakarel']],
    ['Ихтиман', ['a1-vakarel-ihtiman', 'i-8-mirovo-ihtiman']],
    ['АМ Тракия Ихтиман', ['a1-vakarel-ihtiman']],
    ['Кочериново', ['i-1-slatino-kocherinovo']],
    ['София – Перник', []],
  ])('"%s" means %j', (text, ids) => {
    expect(idsOf(text)).toEqual(ids);
  });

  test('is the one zone of that name, in either script, also if it is withdrawn', () => {
    for (const { id, nameBg, nameEn } of bundledDataset.zones) {
      expect([idsOf(nameBg), idsOf(nameEn)]).toEqual([[id], [id]]);
    }
  });

  test('need not be in the list if the ticket gives the limit', () => {
    expect(submit({ place: 'Elsewhere', limit: '90' }).data.claims).toEqual([
      { zone: null, limitKmh: 90, lengthM: null, measuredKmh: 150 },
    ]);
  });
});

test.each([
  { day: '14.09.2026 г.', time: '10:04:00 ч.' },
  { day: '14/9/2026', time: '10.04' },
  { day: '14092026', time: '100400' },
  { day: ' 2026-09-14 ', time: '10,04,00', speed: '150,0' },
  { sectionLength: '10 000' },
  { sectionLength: '10,000' },
  { sectionLength: '10' },
])('%j is the same ticket', (changes) => {
  expect(submit(changes).data).toEqual(submit({}).data);
  expect(exitsOf(changes)).toEqual(['2026-09-14T07:04:00.000Z']);
});

describe('on 25 October 2026, when 04:00 became 03:00', () => {
  const day = '25.10.2026';

  test('a time in the repeated hour has two readings', () => {
    expect(exitsOf({ day, time: '03:30' })).toEqual([
      '2026-10-25T00:30:00.000Z',
      '2026-10-25T01:30:00.000Z',
    ]);
  });

  test.each([
    ['02:58:00', '03:02:00', ['00:02']],
    ['03:58:00', '03:02:00', ['01:02']],
    ['03:10:00', '03:14:00', ['00:14', '01:14']],
    ['03:58:00', '04:02:00', ['02:02']],
  ])('%s to %s is four minutes, and ends at %j UTC', (entryTime, time, exits) => {
    expect(submit({ day, entryTime, time }).data.durationS).toBe(240);
    expect(exitsOf({ day, entryTime, time }).map((at) => at.slice(11, 16))).toEqual(exits);
  });
});

test('a pass can begin before midnight, or before the clocks go forward', () => {
  expect(submit({ entryTime: '23:58:00', time: '00:02:00' }).data.durationS).toBe(240);
  const inMarch = { day: '29.03.2026', entryTime: '02:58:00', time: '04:02:00' };
  expect(submit(inMarch).data.durationS).toBe(240);
});

test.each([
  ['place', { place: ' ' }, errors.noPlace],
  ['place', { place: 'Atlantis' }, errors.unlisted],
  ['place', { place: 's' }, errors.manyPlaces],
  ['day', { day: '' }, errors.notADay],
  ['day', { day: '31.02.2026' }, errors.notADay],
  ['day', { day: '14.09.26' }, errors.notADay],
  ['day', { day: '14.09.1926' }, errors.tooEarly(2025)],
  ['day', { day: '08.01.2027' }, errors.inFuture],
  ['time', { time: '25:00' }, errors.notATime],
  ['time', { time: '10:61' }, errors.notATime],
  ['time', { day: '29.03.2026', time: '03:30' }, errors.lostHour],
  ['time', { time: '10:04', entryTime: '10:00:00' }, errors.noSeconds],
  ['speed', { speed: 'fast' }, errors.notInRange(20, 400)],
  ['speed', { speed: '-150' }, errors.notInRange(20, 400)],
  ['speed', { speed: '1e2' }, errors.notInRange(20, 400)],
  ['speed', { speed: '1500' }, errors.notInRange(20, 400)],
  ['speed', { speed: '' }, errors.noSpeed],
  ['entryTime', { entryTime: '10:08:00' }, errors.notBeforeExit],
  ['entryTime', { entryTime: '10:04:00' }, errors.notBeforeExit],
  ['entryTime', { entryTime: '10:03:59', speed: '' }, errors.impossibleSpeed],
  ['limit', { limit: '0' }, errors.notInRange(20, 140)],
  ['sectionLength', { sectionLength: 'long' }, errors.notInRange(500, 100_000)],
  ['receivedOn', { receivedOn: '13.09.2026' }, errors.beforeOffence],
  ['receivedOn', { receivedOn: '13.09.2027' }, errors.inFuture],
])('the field %s is refused for %j', (field, changes, message) => {
  expect(submit(changes).error.issues).toMatchObject([{ path: [field], message }]);
});

test('any text gives a ticket with finite figures, or a message that belongs to a field', () => {
  const names = [
    'place',
    'day',
    'time',
    'speed',
    'entryTime',
    'limit',
    'sectionLength',
    'receivedOn',
  ];
  const text = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[\d.:, ]{1,10}$/));
  fc.assert(
    fc.property(fc.constantFrom(...names), text, (name, value) => {
      const { data, error } = submit({ [name]: value });
      const figures = data ? [...data.exits, data.claims[0].measuredKmh] : [];
      expect(figures.filter((figure) => !Number.isFinite(figure))).toEqual([]);
      for (const { path } of error?.issues ?? []) expect(names).toContain(path[0]);
    }),
    { seed: 1, numRuns: 200 },
  );
});
