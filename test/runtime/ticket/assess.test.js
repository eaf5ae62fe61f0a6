import { assess, findTrips, tripsOf } from '@/runtime/ticket/assess';

import { submit, ZONE } from './support';
import { madeUpTrip } from '../../../dev/madeUpTrip';
import { launch } from '../../support/launch';
import { saveTrips } from '../../support/stored';

function check(changes, zone) {
  const { data: ticket } = submit(changes, zone);
  return assess(ticket, ticket.claims[0]);
}
const levaOf = ({ fines }) => fines.map((fine) => fine?.leva ?? 0);

test('a ticket whose figures agree has only its own charge', () => {
  expect(check({ entryTime: '10:00:00', limit: '140' })).toMatchObject({
    charge: { measuredKmh: 150, chargedKmh: 145.5, limitKmh: 140, fines: [{ leva: 20 }] },
    onListedLimit: null,
    onTimes: null,
    onRoadLength: null,
  });
});

test('the two times alone give the speed', () => {
  expect(check({ entryTime: '10:00:40', speed: '' }).charge.measuredKmh).toBeCloseTo(180);
});

test('the limit and the table follow the vehicle', () => {
  // 145.5 km/h are 45.5 over a bus's 100.
  expect(levaOf(check({ vehicleClass: 'bus' }).charge)).toEqual([400]);
  expect(levaOf(check({ vehicleClass: 'bus', isPublicOrDangerous: true }).charge)).toEqual([800]);
});

test('a car that was charged at a truck’s limit gets the fine on both limits', () => {
  const { charge, onListedLimit } = check({ speed: '130', limit: '90' });
  expect([levaOf(charge), levaOf(onListedLimit)]).toEqual([[300], [0]]);
});

test('a tolerance that is already deducted is not deducted again', () => {
  const { charge, onTimes } = check({
    speed: '151',
    isToleranceDeducted: true,
    entryTime: '10:00:09',
  });
  expect([charge.chargedKmh, levaOf(charge), onTimes]).toEqual([151, [50], null]);
});

test.each([
  ['144', [0]],
  ['145', [0, 20]],
  ['155', [20, 50]],
  ['156', [50]],
])('%s km/h less 3%% can cost %j leva, however it is rounded', (speed, leva) => {
  expect(levaOf(check({ speed }).charge)).toEqual(leva);
});

// 239 to 241 s give 149.4 to 150.6 km/h.
test.each([
  ['148', 150],
  ['149', undefined],
  ['151', undefined],
  ['152', 150],
])('the arithmetic allows for rounding, and no more: %s km/h in 240 s', (speed, otherKmh) => {
  expect(check({ speed, entryTime: '10:00:00' }).onTimes?.measuredKmh).toBe(otherKmh);
});

test('where the stated length is not the road’s, the figure on the road’s is given', () => {
  const { charge, onRoadLength } = check(
    { speed: '148' },
    { ...ZONE, lengthM: 7526, statedLengthM: 7777 },
  );
  expect(onRoadLength.measuredKmh).toBeCloseTo(143.2, 1);
  expect([levaOf(charge), levaOf(onRoadLength)]).toEqual([[20], [0]]);
  expect(check({}, { ...ZONE, statedLengthM: 10_040 }).onRoadLength).toBeNull();
});

describe('the matching trip', () => {
  /** Each takes five minutes. */
  const tripFrom = (time, zone = ZONE) => madeUpTrip({ zone, entryAt: Date.parse(time) });

  async function matchesOf(records, changes) {
    const { storage, history } = await launch();
    await saveTrips(storage, records);
    const { data: ticket } = submit(changes);
    const found = tripsOf(ticket.claims[0], await findTrips(history, ticket));
    return found.map(({ id }) => records.findIndex(({ trip }) => trip.id === id));
  }

  test('is the one in that zone at that time', async () => {
    const records = [
      tripFrom('2026-09-14T09:00+03:00'),
      tripFrom('2026-09-14T09:59+03:00'),
      tripFrom('2026-09-14T10:04+03:00', { ...ZONE, id: 'the-next' }),
      tripFrom('2026-09-13T09:59+03:00'),
    ];
    expect(await matchesOf(records, {})).toEqual([1]);
  });

  test.each(['+03:00', '+02:00'])('is found in the repeated hour at %s', async (offset) => {
    const records = [tripFrom(`2026-10-25T03:25${offset}`), tripFrom('2026-10-25T03:55+03:00')];
    expect(await matchesOf(records, { day: '25.10.2026', time: '03:30' })).toEqual([0]);
  });
});
