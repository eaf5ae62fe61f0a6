import { feed, fixesOf, play, startSession } from './support';

test('acceptance 2: a steady 120 in a 130 zone is safe, with 141.8 to spare at half-way', () => {
  const { statuses, viewAt, trips } = play(fixesOf({ speedKmh: 120 }));

  expect(statuses).toEqual(['safe']);
  expect(viewAt(5000).figures).toMatchObject({
    avgKmh: expect.closeTo(120, 1),
    maxToEndKmh: expect.closeTo(141.8, 1),
    remainingM: expect.closeTo(5000, 0),
    advice: { kind: 'upTo', speedKmh: 141 },
  });
  expect(trips).toMatchObject([
    { zoneId: 'north', avgKmh: expect.closeTo(120, 2), result: 'under' },
  ]);
});

test('acceptance 3: after 5 km at 150 the status is watch, and 114.7 is the most to the end', () => {
  const { viewAt } = play(fixesOf({ speedKmh: 150 }));

  expect(viewAt(5000).figures).toMatchObject({
    status: 'watch',
    maxToEndKmh: expect.closeTo(114.7, 1),
    // 7 s more at 150 and braking at 1 m/s² bring that down to 111.3.
    advice: { kind: 'hold', speedKmh: 110 },
  });
});

test('acceptance 4: changing to truck in mid-zone switches to the truck limit at once', () => {
  const session = startSession();
  const fixes = fixesOf({ speedKmh: 120 });
  const firstHalf = fixes.filter(({ alongM }) => alongM < 5001);
  feed(session, firstHalf);

  const options = { vehicleClass: 'truck', autoStopHours: null };
  const effects = session.send({ type: 'configure', at: firstHalf.at(-1).at, options });

  // 400 s are due at 90 and 150 s have gone, which leaves 250 s for 5 km.
  expect(session.view).toMatchObject({
    limitKmh: 90,
    figures: { status: 'watch', maxToEndKmh: expect.closeTo(72, 1) },
  });
  const { trips } = feed(session, fixes.slice(firstHalf.length));
  expect(effects).toMatchObject([{ alert: { kind: 'watch', holdKmh: 65 } }]);
  expect(trips).toMatchObject([{ vehicleClass: 'truck', limitKmh: 90, result: 'over' }]);
});

test.each([60, -60])('acceptance 5: a parallel road %d m to the right is no entry', (asideM) => {
  const { states, trips } = play(fixesOf({ speedKmh: 90, offsetM: () => asideM }));

  expect(new Set(states)).toEqual(new Set(['approaching', 'idle']));
  expect(trips).toEqual([]);
});

test('acceptance 6: a session started in mid-zone is not measured, and saves no trip', () => {
  const { viewAt, trips, alerts } = play(fixesOf({ speedKmh: 120, fromM: 4000 }));

  expect(viewAt(5000)).toMatchObject({
    state: 'notMeasured',
    zone: { id: 'north' },
    limitKmh: 130,
    remainingM: expect.closeTo(5000, 0),
  });
  expect(viewAt(5000)).not.toHaveProperty('figures');
  expect(viewAt(10_100)).toMatchObject({ state: 'approaching', summary: null });
  expect(alerts).toMatchObject([
    { kind: 'notMeasured', cause: 'entryUnseen' },
    { kind: 'zoneEnd' },
  ]);
  expect(trips).toEqual([]);
});
