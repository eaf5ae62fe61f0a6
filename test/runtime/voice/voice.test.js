import { MINUTE_MS, SECOND_MS } from '@/engine';
import { createRuntime } from '@/runtime/runtime';

import { createFakeDevice } from '../../../dev/fakePorts';
import { freezeTimers } from '../../support/timers';

beforeEach(() => void freezeTimers());
afterEach(() => jest.useRealTimers());

const PHRASE_MS = 4 * SECOND_MS;
const wait = (ms) => jest.advanceTimersByTimeAsync(ms);

const ROAD = { state: 'idle' };
const UNMEASURED = { state: 'notMeasured', zone: {}, limitKmh: 140, remainingM: 6200 };
const inZone = (status, holdKmh, remainingM = 8400) => ({
  state: 'inZone',
  zone: {},
  limitKmh: 140,
  figures: {
    status,
    avgKmh: 131.6,
    remainingM,
    advice: holdKmh ? { kind: 'hold', speedKmh: holdKmh } : { kind: 'keepToLimit' },
  },
});
const SAFE = inZone('safe');

const entry = { kind: 'entry', limitKmh: 140, lengthM: 10_900 };
const watch = (holdKmh) => ({ kind: 'watch', holdKmh });
const exit = (avgKmh) => ({ kind: 'exit', avgKmh, result: avgKmh > 140 ? 'over' : 'under' });
const unknown = (cause) => ({ kind: 'notMeasured', cause });
const ENTRY = 'Zone started. Limit 140, for 11 kilometres.';

/** The real voice, on a speaker that takes four seconds for each phrase. */
async function listen(chosen = {}) {
  const begun = [];
  const fake = createFakeDevice();
  fake.ports.speech.speak = (text) => {
    begun.push(text);
    return new Promise((resolve) => setTimeout(resolve, PHRASE_MS));
  };
  const { voice, settings, ready } = createRuntime(fake.ports);
  await ready;
  await settings.update(chosen);

  /** One fix with its alerts, and the second that follows it. */
  const fix = (view, ...alerts) => {
    const at = Date.now();
    voice.observe({
      now: at,
      view: { signal: 'live', fixAt: at, ...view },
      effects: alerts.map((alert) => ({ type: 'alert', alert: { at, ...alert } })),
    });
    return wait(SECOND_MS);
  };
  /** Each step has time to be spoken. Gives all that was. */
  const drive = async (...steps) => {
    for (const step of steps) await fix(...step).then(() => wait(PHRASE_MS));
    return begun;
  };
  const cruise = async (view, minutes) => {
    for (let second = 0; second < minutes * 60; second++) await fix(view);
    return begun;
  };
  return { voice, settings, begun, fix, drive, cruise };
}

test.each([
  ['en', 'Average-speed zone ahead.', ENTRY, 'Slow to 125.', /Your average is unknown/],
  [
    'bg',
    'Наближавате отсечка за средна скорост.',
    'Начало на отсечка. Ограничение 140, за 11 километра.',
    'Намалете до 125.',
    /Средната ви скорост е неизвестна/,
  ],
])('in %s, only the entry names the limit', async (voiceLang, ahead, entered, slow, unsure) => {
  const { drive } = await listen({ voiceLang });
  const heard = await drive(
    [ROAD, { kind: 'approach' }],
    [SAFE, entry],
    [inZone('watch', 125), watch(125)],
    [UNMEASURED, unknown('entryUnseen')],
  );
  expect(heard).toEqual([ahead, entered, slow, expect.stringMatching(unsure)]);
  expect(heard[3]).not.toMatch(/\d/);
});

describe('a speed to hold', () => {
  const FAST_ENTRY = `Slow to 125. ${ENTRY} No faster than 125.`;

  test('opens and ends the phrase of a fast entry', async () => {
    const { drive } = await listen();
    expect(await drive([inZone('watch', 125), entry, watch(125)])).toEqual([FAST_ENTRY]);
  });

  test('cuts into the entry phrase at once, which is then said again', async () => {
    const { fix, begun } = await listen();
    await fix(SAFE, entry);
    await fix(inZone('watch', 125), watch(125));
    expect(begun).toEqual([ENTRY, FAST_ENTRY]);
  });

  test('at a shared camera is not followed by "zone ended"', async () => {
    const { drive } = await listen();
    const next = 'New zone. Limit 140, for 11 kilometres.';
    expect(
      await drive(
        [inZone('watch', 130), exit(138), entry, watch(130)],
        [inZone('watch', 125), { kind: 'zoneEnd' }, entry, watch(125)],
      ),
    ).toEqual([`Slow to 130. Previous zone: average 138. ${next} No faster than 130.`, FAST_ENTRY]);
  });

  test('goes before a notice, which is not lost', async () => {
    const { voice, fix, begun } = await listen();
    await fix(SAFE);
    voice.announce('slowRate');
    await fix(SAFE);
    await fix(inZone('watch', 125), watch(125));
    expect(begun[1]).toBe('Slow to 125.');
    await wait(MINUTE_MS);
    expect(begun).toEqual([begun[0], 'Slow to 125.', begun[0]]);
  });

  test.each([
    [inZone('watch', 110), ['Slow to 110.']],
    [inZone('watch'), ['Average too high. Keep to the limit.']],
    [inZone('over'), ['Average over the limit. Keep to the limit.']],
    [SAFE, []],
    [ROAD, []],
  ])('that comes a minute late says what the screen shows now (%#)', async (view, heard) => {
    const { drive } = await listen();
    expect(await drive([view, { ...watch(135), at: Date.now() - MINUTE_MS }])).toEqual(heard);
  });
});

test('the end of a pass is spoken however late, without what led to it', async () => {
  const { drive } = await listen();
  const late = [{ kind: 'approach' }, entry, watch(125), unknown('blind'), exit(150)];
  const at = Date.now() - 5 * MINUTE_MS;
  expect(await drive([ROAD, ...late.map((alert) => ({ ...alert, at }))])).toEqual([
    'Zone ended. Average 150, over the limit.',
  ]);
});

test.each([
  [inZone('watch', 120), ['Slow to 120.']],
  [inZone('over'), ['Average over the limit. Keep to the limit.']],
  [UNMEASURED, ['In a zone. Your average is unknown.']],
  [SAFE, []],
])('unmuting speaks a warning that stands, and nothing else (%#)', async (view, heard) => {
  const { settings, drive } = await listen({ voiceOn: false });
  expect(await drive([SAFE, entry], [inZone('watch', 130), watch(130)], [view])).toEqual([]);
  await settings.update({ voiceOn: true });
  expect(await drive([view])).toEqual(heard);
});

describe('warnings only', () => {
  const AHEAD_AND_IN = [
    [ROAD, { kind: 'approach' }],
    [SAFE, entry],
  ];
  const LAWFUL_PASS = [...AHEAD_AND_IN, [ROAD, exit(130)]];
  const heardOn = async (...steps) => (await listen({ voiceAmount: 'warnings' })).drive(...steps);

  test('is silent on a lawful pass, with a stop for fuel too', async () => {
    const stop = [
      [ROAD, unknown('left')],
      [SAFE, { kind: 'resumed' }],
    ];
    expect(await heardOn(...AHEAD_AND_IN, ...stop, [ROAD, exit(130)])).toEqual([]);
  });

  test.each([
    [exit(138), 'Zone ended. Average 138.'],
    [unknown('left'), 'You have left the zone.'],
  ])('tells how a warned pass ends, and is silent again after it (%#)', async (end, words) => {
    expect(
      await heardOn(
        ...AHEAD_AND_IN,
        [inZone('watch', 125), watch(125)],
        [SAFE, { kind: 'recovered' }],
        [ROAD, end],
        ...LAWFUL_PASS,
      ),
    ).toEqual(['Slow to 125.', 'Your average is safe again.', words]);
  });

  test('is never silent when the app cannot know', async () => {
    expect(
      await heardOn(
        [UNMEASURED, unknown('entryUnseen')],
        [ROAD, { kind: 'zoneEnd' }],
        ...AHEAD_AND_IN,
        [ROAD, unknown('exitUnseen')],
        [ROAD, unknown('blind')],
        [ROAD, { kind: 'resumed' }],
        ...LAWFUL_PASS,
      ),
    ).toEqual([
      'In a zone. Your average is unknown.',
      'Zone ended.',
      'Zone ended. Your average is unknown.',
      'No GPS signal. I cannot warn you.',
      'Tracking again.',
    ]);
  });
});

describe('reports', () => {
  test.each([
    [SAFE, 'Average 132. 8 kilometres of the zone left.'],
    [inZone('watch', 125), 'Average 132. 8 kilometres of the zone left. No faster than 125.'],
    [UNMEASURED, '6 kilometres of the zone left.'],
  ])('come after each three minutes of silence (%#)', async (view, report) => {
    const { cruise } = await listen({ voiceAmount: 'reports' });
    expect(await cruise(view, 2.9)).toEqual([]);
    expect(await cruise(view, 4)).toEqual([report, report]);
  });

  test.each([
    ['by default', {}, SAFE],
    ['while muted', { voiceAmount: 'reports', voiceOn: false }, SAFE],
    ['outside a zone', { voiceAmount: 'reports' }, ROAD],
    ['from stale figures', { voiceAmount: 'reports' }, { ...SAFE, signal: 'stale' }],
    ['just before the exit', { voiceAmount: 'reports' }, inZone('safe', null, 600)],
  ])('do not come %s', async (_, chosen, view) => {
    expect(await (await listen(chosen)).cruise(view, 4)).toEqual([]);
  });
});
