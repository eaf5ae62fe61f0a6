import { MINUTE_MS } from '@/engine';

import { collect, feed, fixesOf, play, startSession } from './support';

/** The seconds after the last fix at which the driver hears that the app is blind. */
function blindAfterS(fixes) {
  const session = startSession();
  feed(session, fixes);
  const seconds = Array.from({ length: 600 }, (_, index) => index + 1);
  return seconds.filter((second) =>
    collect(session.send({ type: 'tick', at: fixes.at(-1).at + second * 1000 })).kinds.includes(
      'blind',
    ),
  );
}

describe('blindness is spoken', () => {
  test.each([
    ['in a zone', 5000, 90],
    ['just before one', -1500, 90],
    ['elsewhere', -20_000, 180],
  ])('once, %s (at %d m), after %d s', (_, toM, afterS) => {
    expect(blindAfterS(fixesOf({ speedKmh: 108, fromM: toM - 6000, toM }))).toEqual([afterS]);
  });

  test('not to a car that is parked far from any zone', () => {
    const fixes = fixesOf({
      speedKmh: 50,
      fromM: -21_000,
      toM: -19_000,
      stop: { atM: -20_000, forS: 600 },
    });

    expect(blindAfterS(fixes.filter(({ at }) => at < fixes[0].at + 5 * MINUTE_MS))).toEqual([]);
  });

  test.each([
    ['entry', -1000, 0],
    ['exit', 9000, 10_000],
  ])('at once when poor fixes show the %s going by', (_, poorFromM, cameraM) => {
    const fixes = fixesOf({ speedKmh: 108 }).map((fix) =>
      fix.alongM > poorFromM ? { ...fix, accuracyM: 70 } : fix,
    );
    const blind = play(fixes).alerts.filter(({ cause }) => cause === 'blind');

    expect(blind.map(({ at }) => fixes.find((fix) => fix.at === at).alongM - cameraM)).toEqual([
      expect.closeTo(45, -2),
    ]);
  });
});

test('a sparse log that ends on its first fix after a gap over the exit is not silent', () => {
  const sparse = fixesOf({ speedKmh: 108, toM: 12_100 }).filter((_, second) => second % 30 === 0);

  expect(play(sparse.toSpliced(-3, 2)).kinds.at(-1)).toBe('blind');
});

test('a jammer that outlasts all patience does not end the blindness', () => {
  const fixes = fixesOf({ speedKmh: 108, fromM: -9000 }).map((fix, second) =>
    second > 20 ? { ...fix, lon: fix.lon + 9 } : fix,
  );

  expect(play(fixes).kinds).toEqual(['blind']);
});

test('spells of poor fixes on a street beside a zone are not worth a word', () => {
  const fixes = fixesOf({ speedKmh: 30, fromM: 200, toM: 2200, offsetM: () => 100 });

  expect(
    play(fixes.map((fix, second) => (second % 45 > 30 ? { ...fix, accuracyM: 120 } : fix))).kinds,
  ).toEqual([]);
});

test('a pass that only poor fixes see to its end is ended aloud', () => {
  const { kinds, views } = play(
    fixesOf({ speedKmh: 108 }).map((fix) => (fix.alongM > 3000 ? { ...fix, accuracyM: 70 } : fix)),
  );

  expect(kinds).toEqual(['approach', 'entry', 'blind', 'exitUnseen']);
  expect(views.at(-1).state).not.toBe('inZone');
});

describe('the zone ahead', () => {
  test.each([60, 110, -150])('is not announced on a street %d m beside its road', (asideM) => {
    expect(play(fixesOf({ speedKmh: 90, toM: 0, offsetM: () => asideM })).kinds).toEqual([]);
  });

  test('is announced later on a road that bends into it', () => {
    // On a radius of 500 m the road is 45 m aside 212 m out, which is 8.5 s at 90.
    const offsetM = (alongM) => Math.min(0, alongM) ** 2 / 1000;
    const { alerts, trips } = play(fixesOf({ speedKmh: 90, fromM: -600, offsetM }));

    expect(alerts[0].kind).toBe('approach');
    expect((trips[0].entryAt - alerts[0].at) / 1000).toBeCloseTo(8, 0);
  });
});
