import {
  APPROACH,
  chain,
  ENTRY,
  EXIT,
  journey,
  MID_ZONE,
  NOT_MEASURED,
  parked,
  query,
  startedPhone,
  stateOf,
  storedAverages,
} from './support';
import { START_AT } from '../../dev/simulator/journey';
import { createRandom } from '../../dev/simulator/random';
import { createNoise } from '../../dev/simulator/receiver';

const HOUR_S = 3600;

describe('a drive from inside one zone through the next two', () => {
  /** Too fast and then slow enough in the first zone, and too fast to the end of the second. */
  const speedKmh = (alongM) => (alongM < 1500 || alongM > chain[0].lengthM ? 165 : 115);

  async function record(atFix) {
    const phone = await startedPhone();
    const { fixes, passes } = journey({ zones: chain, speedKmh });
    for (const [index, fix] of fixes()
      .map(createNoise(createRandom(1)))
      .entries()) {
      await atFix[index]?.(phone);
      await phone.drive([fix]);
    }
    return {
      passes: passes.map(({ avgKmh }) => avgKmh),
      trips: await query(phone, 'SELECT * FROM trips'),
      samples: await query(phone, 'SELECT * FROM tripSamples'),
      phrases: phone.speech.phrases,
      heard: phone.heard,
      updates: phone.lockScreen.updates,
      logged: phone.logged,
    };
  }

  const lock = (phone) => phone.toBackground();
  let onScreen;
  beforeAll(async () => {
    onScreen = await record({});
  });

  test('on screen, it is measured, spoken and shown', () => {
    expect(onScreen.trips.map(({ avgKmh }) => avgKmh)).toEqual(
      onScreen.passes.map((avgKmh) => expect.closeTo(avgKmh, 0)),
    );
    expect(onScreen.heard).toContain(NOT_MEASURED);
    expect(onScreen.heard.join('\n')).toMatch(
      /^Slow to 13[05]\..*^Your average is safe again\.\nZone ended\. Average 12\d\. New zone\. Limit 140/ms,
    );
    expect(onScreen.heard.at(-1)).toMatch(/Average 16[45], over the limit.$/);
    expect(onScreen.updates.length).toBeGreaterThan(100);
    expect(onScreen.logged).toEqual([]);
  });

  test('with no screen and frozen timers, all of it is the same', async () => {
    expect(await record({ 0: lock })).toEqual(onScreen);
  });

  test('killed in mid-zone and opened again, all of it is the same', async () => {
    const reopen = async (phone) => {
      expect(stateOf(phone)).toBe('inZone');
      phone.kill();
      await phone.launch();
      await phone.toBackground();
    };
    // A new process draws at once, to take the display over. At the moment of a redraw that is a
    // repeat, and leaves the two-second rhythm where it was.
    const nextFix = (onScreen.updates[60].at - START_AT) / 1000;
    const reopened = await record({ 0: lock, [nextFix]: reopen });
    expect(reopened).toEqual({
      ...onScreen,
      updates: onScreen.updates.toSpliced(60, 0, onScreen.updates[60]),
    });
  });

  test('killed six times and relaunched with no screen, it gives the same trips and repeats no phrase', async () => {
    const relaunch = async (phone) => {
      phone.kill();
      await phone.launch({ headless: true });
    };
    // Before the first camera, while its crossing is being confirmed, and around the shared one.
    const kills = [30, 34, 35, 100, 202, 204].map((index) => [index, relaunch]);
    const { trips, samples, phrases } = await record({ 0: lock, ...Object.fromEntries(kills) });

    expect({ trips, samples }).toEqual({ trips: onScreen.trips, samples: onScreen.samples });
    expect(onScreen.phrases).toEqual(
      expect.arrayContaining(phrases.map(({ at }) => expect.objectContaining({ at }))),
    );
    expect(phrases.at(-1).text).toBe(onScreen.heard.at(-1));
  });
});

describe('deliveries', () => {
  test('batches in any order, each with a cached fix and a repeat, give the true average', async () => {
    const phone = await startedPhone();
    await phone.toBackground();
    const fixes = journey().fixes();
    await phone.drive(fixes.slice(0, 5));
    for (let index = 5; index < fixes.length; index += 5) {
      const batch = fixes.slice(index, index + 5);
      await phone.wait(batch.at(-1).at - Date.now());
      await phone.deliver(...batch.toReversed(), fixes[0], batch[0]);
    }

    expect(await storedAverages(phone)).toEqual([120]);
    expect(phone.heard).toEqual([APPROACH, ENTRY, EXIT]);
  });

  test("yesterday's cached position inside a zone starts nothing", async () => {
    const phone = await startedPhone();
    const fixes = journey().fixes();
    await phone.deliver({ ...fixes[MID_ZONE], at: Date.now() - 24 * HOUR_S * 1000 });
    expect(phone.runtime.drive.session.view.signal).toBe('waiting');

    await phone.drive(fixes);
    expect(phone.heard).toEqual([APPROACH, ENTRY, EXIT]);
  });

  test("the system's way of saying that speed and heading are unknown is understood", async () => {
    const phone = await startedPhone();
    await phone.drive(
      journey()
        .fixes()
        .map((fix) => ({ ...fix, speedMps: null, headingDeg: null })),
    );

    const [trip] = await query(phone, 'SELECT * FROM trips');
    expect(trip.avgKmh).toBeCloseTo(120, 0);
    expect(trip.minKmh).toBeGreaterThan(115);
  });

  test('a position that the system marks invalid is not used', async () => {
    const phone = await startedPhone();
    await phone.drive(parked(3, 1).map((fix) => ({ ...fix, accuracyM: -1 })));
    expect(phone.runtime.drive.session.view.position).toBeNull();
  });

  test('when fixes stop, the figures go stale on time and nothing is said', async () => {
    const phone = await startedPhone();
    await phone.drive(journey().fixes().slice(0, MID_ZONE));
    await phone.wait(5000);
    expect(phone.runtime.drive.session.view.signal).toBe('stale');

    await phone.wait(60_000);
    expect(phone.heard).toEqual([APPROACH, ENTRY]);
  });
});

describe('auto-stop', () => {
  test('acceptance 11: three hours parked stop the session and end the live display', async () => {
    const phone = await startedPhone({ autoStopHours: 3 });
    await phone.toBackground();
    await phone.drive(parked(3 * HOUR_S - 30, 30));
    expect(stateOf(phone)).toBe('idle');
    expect(phone.lockScreen.showing).toMatchObject([{ isOngoing: true }]);

    await phone.drive(parked(120, 30));
    expect(phone.runtime.drive.session.view).toEqual({ state: 'off', wasAutoStopped: true });
    expect(phone.lockScreen.showing).toMatchObject([{ isOngoing: false }]);
    expect(phone.tracking).toBeNull();
  });

  test('it is heard to the end before tracking stops, though fixes keep coming', async () => {
    const phone = await startedPhone({ autoStopHours: 3 });
    await phone.toBackground();
    await phone.drive(parked(3 * HOUR_S, 60));
    while (stateOf(phone) !== 'off') await phone.drive(parked(1, 1));
    expect(phone.tracking).not.toBeNull();

    await phone.drive(parked(6, 1));
    expect(phone.heard).toEqual([expect.stringContaining('tracking has stopped')]);
    expect(phone.tracking).toBeNull();
  });

  test('speech that hangs does not keep tracking on', async () => {
    const phone = await startedPhone({ autoStopHours: 3 });
    phone.speech.fault = 'hangs';
    await phone.toBackground();
    await phone.drive(parked(3 * HOUR_S + 180, 60));
    expect(phone.tracking).toBeNull();
  });

  test.each([
    [6, 5.5, 'idle'],
    [6, 6.5, 'off'],
    [null, 12, 'idle'],
  ])('changed to %s hours in mid-session, after %s hours it is %s', async (hours, after, state) => {
    const phone = await startedPhone({ autoStopHours: 3 });
    await phone.runtime.settings.update({ autoStopHours: hours });
    await phone.toBackground();
    await phone.drive(parked(after * HOUR_S, 300));
    expect(stateOf(phone)).toBe(state);
  });

  test('with no fixes at all, as in a garage, it happens on return to the app', async () => {
    const phone = await startedPhone({ autoStopHours: 3 });
    await phone.drive(parked(60, 30));
    await phone.toBackground();
    await phone.wait(4 * HOUR_S * 1000);
    await phone.toForeground();
    expect(stateOf(phone)).toBe('off');
  });
});

describe.each(['fails', 'hangs'])('measuring goes on', (fault) => {
  test(`when speech ${fault}`, async () => {
    const phone = await startedPhone();
    phone.speech.fault = fault;
    await phone.toBackground();
    await phone.drive(journey().fixes());

    expect(await storedAverages(phone)).toEqual([120]);
    expect(phone.runtime.voice.state.getState().isFailing).toBe(true);
    expect(phone.isMusicDucked).toBe(false);
  });

  test(`when the live display ${fault}`, async () => {
    const phone = await startedPhone({}, ({ lockScreen }) => (lockScreen.system.fault = fault));
    await phone.toBackground();
    await phone.drive(journey().fixes());

    expect(await storedAverages(phone)).toEqual([120]);
    expect(phone.heard).toEqual([APPROACH, ENTRY, EXIT]);
  });
});
