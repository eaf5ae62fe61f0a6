import { MINUTE_MS, SECOND_MS, VEHICLE_CLASSES } from '@/engine';
import { Practice } from '@/runtime/practice/practice';
import { chooseRoute } from '@/runtime/practice/route';
import { createRuntime } from '@/runtime/runtime';

import { bundledZones } from '../../../dev/bundledZones';
import { createFakeDevice } from '../../../dev/fakePorts';
import { freezeTimers } from '../../support/timers';

beforeEach(() => void freezeTimers());
afterEach(() => jest.useRealTimers());

const wait = (ms) => jest.advanceTimersByTimeAsync(ms);

async function launch(settings = {}) {
  const show = jest.fn(async () => 'shown');
  const fake = createFakeDevice({ liveDisplay: { show, end: async () => {} } });
  fake.ports.device.now = () => Date.now();
  const runtime = createRuntime(fake.ports);
  await runtime.ready;
  await runtime.settings.update(settings);
  const routeFrom = (zoneId) => chooseRoute(bundledZones, runtime.zones.index, zoneId);
  const begin = (zoneId) => {
    const practice = new Practice(runtime, routeFrom(zoneId));
    return { practice, pause: practice.play() };
  };
  return { fake, runtime, show, routeFrom, begin };
}

const tripsOf = (practice) => practice.state.getState().passes.map(({ trip }) => trip);

describe('the lesson', () => {
  /** Plays it to its end. `act` is the viewer, who is told of each new hint. */
  async function takeLesson(settings, act = () => {}) {
    const { fake, begin } = await launch(settings);
    const { practice } = begin();
    const hints = [];
    for (let second = 0; second < 90 && tripsOf(practice).length === 0; second++) {
      const { hint } = practice.state.getState();
      if (hint !== hints.at(-1)) act(hint, practice);
      hints.push(hint);
      await wait(SECOND_MS);
    }
    return { hints, spoken: fake.spoken, results: tripsOf(practice).map(({ result }) => result) };
  }

  test.each(VEHICLE_CLASSES)(
    'leads a %s through Safe, Watch and obeying to Under in about a minute, unaided',
    async (vehicleClass) => {
      const { hints, spoken, results } = await takeLesson({ vehicleClass });
      const steps = hints.filter((hint, index) => hint !== hints[index - 1]);
      expect(steps).toEqual(['ahead', 'safe', 'overtaking', 'slowDown', 'obeying']);
      const secondsToRead = steps.map((step) => hints.filter((hint) => hint === step).length);
      expect(Math.min(...secondsToRead)).toBeGreaterThanOrEqual(4);
      expect(spoken.filter((phrase) => /^Slow to \d+[05]\.$/.test(phrase))).toHaveLength(1);
      expect(hints.length).toBeLessThanOrEqual(70);
      expect(results).toEqual(['under']);
    },
  );

  test.each([
    ['brakes', -4, 'under'],
    ['speeds on', 1, 'over'],
  ])('leaves the wheel to a viewer who %s at the warning', async (_, steps, result) => {
    const act = (hint, practice) => hint === 'slowDown' && practice.changeSpeed(steps);
    expect((await takeLesson({}, act)).results).toEqual([result]);
  });
});

test.each([true, false])('its mute is its own, with the real voice on: %s', async (voiceOn) => {
  const { fake, runtime, begin } = await launch({ voiceOn });
  const { practice } = begin();
  await wait(SECOND_MS);
  expect(fake.spoken.splice(0)).toHaveLength(voiceOn ? 1 : 0);

  practice.toggleMute();
  await wait(20 * SECOND_MS);
  expect(fake.spoken.length > 0).toBe(!voiceOn);
  expect(runtime.settings.values.voiceOn).toBe(voiceOn);
});

test('a zone that is not in the list has no route', async () => {
  expect((await launch()).routeFrom('gone')).toBeNull();
});

test('the first zone is announced, and measured within ten seconds', async () => {
  const { fake, begin } = await launch({ vehicleClass: 'truck' });
  const { practice } = begin('a1-tsaratsovo-radinovo');
  await wait(10 * SECOND_MS);
  expect(practice.session.view).toMatchObject({ state: 'inZone', limitKmh: 90 });
  expect(practice.session.view.figures.avgKmh).toBeCloseTo(80, 0);
  expect(fake.spoken).toEqual([
    'Average-speed zone ahead.',
    'Zone started. Limit 90, for 4 kilometres.',
  ]);
});

test.each([
  ['the lowest', -20, 20, bundledZones.filter(({ lengthM }) => lengthM < 5000)],
  ['the highest', 20, 200, bundledZones],
])('zones can be driven to the end at %s speed', async (_, steps, speedKmh, zones) => {
  const { begin } = await launch({ voiceOn: false });
  for (const { id } of zones) {
    const { practice, pause } = begin(id);
    practice.changeSpeed(steps);
    practice.toggleFastForward();
    jest.advanceTimersByTime(10 * MINUTE_MS);
    pause();

    const trips = tripsOf(practice);
    expect([trips[0].zoneId, practice.session.view.state]).toEqual([id, 'off']);
    // The car is still changing speed at the first camera.
    expect(Math.abs(trips.at(-1).avgKmh - speedKmh)).toBeLessThan(3);
  }
});

test('holding the advised speed ends the pass under the limit', async () => {
  const { practice } = (await launch()).begin('a1-vakarel-ihtiman');
  practice.changeSpeed(4);
  await wait(2 * MINUTE_MS);
  const { status, advice } = practice.session.view.figures;
  expect([status, advice.kind]).toEqual(['watch', 'hold']);

  practice.changeSpeed(Math.floor((advice.speedKmh - 170) / 10));
  await wait(10 * MINUTE_MS);
  expect(tripsOf(practice)).toMatchObject([{ result: 'under' }]);
});

describe('under fast-forward', () => {
  test('a summary stands for ten real seconds', async () => {
    const { practice } = (await launch()).begin('a1-tsaratsovo-radinovo');
    practice.toggleFastForward();
    while (tripsOf(practice).length === 0) await wait(100);

    await wait(9.5 * SECOND_MS);
    expect(practice.state.getState().summary.trip.avgKmh).toBeCloseTo(130, 0);
    await wait(SECOND_MS);
    expect(practice.state.getState().summary).toBeNull();
  });

  test('the cameras are spoken, and reminders are not', async () => {
    const { fake, begin } = await launch();
    const { practice } = begin('a1-vakarel-ihtiman');
    practice.changeSpeed(2);
    await wait(15 * SECOND_MS);
    practice.toggleFastForward();
    await wait(MINUTE_MS);
    expect(fake.spoken.filter((phrase) => phrase.includes('Slow to'))).toHaveLength(1);
    expect(fake.spoken.at(-1)).toMatch(/Zone ended. Average 150/);
  });
});

test('nothing reaches the history, the live display or the location service', async () => {
  const { fake, runtime, show, begin } = await launch();
  const { practice } = begin();
  await wait(10 * MINUTE_MS);
  const [first] = tripsOf(practice);
  practice.present(first);

  expect(runtime.history.recent).toMatchObject({ trip: first, isPractice: true });
  expect(await runtime.storage.read((db) => db.getAllAsync('SELECT id FROM trips', []))).toEqual(
    [],
  );
  expect(show).not.toHaveBeenCalled();
  expect(fake.intervalS).toBeNull();
});

test.each([
  ['off screen', ({ pause }) => pause()],
  ['in the background', ({ fake }) => void (fake.isForeground = false)],
  ['while a real session runs', ({ runtime }) => runtime.drive.start()],
])('it stands still and is silent %s', async (_, interrupt) => {
  const { fake, runtime, begin } = await launch();
  const { practice, pause } = begin();
  await wait(20 * SECOND_MS);
  await interrupt({ fake, runtime, pause });
  await wait(0);

  const before = [practice.session.view, [...fake.spoken]];
  await wait(MINUTE_MS);
  expect([practice.session.view, fake.spoken]).toEqual(before);
});
