/** The voice on the real engine, as a driver who only listens hears it. */
import { SECOND_MS, toKmh } from '@/engine';
import { driveOneSecond, fixOf } from '@/runtime/practice/car';
import { chooseRoute } from '@/runtime/practice/route';
import { createRuntime } from '@/runtime/runtime';

import { bundledDataset, zoneById } from '../../../dev/bundledZones';
import { createFakeDevice } from '../../../dev/fakePorts';
import { freezeTimers } from '../../support/timers';

beforeEach(() => void freezeTimers());
afterEach(() => jest.useRealTimers());

/** The shortest zone, and two that share a camera. */
const ZONES = ['a3-balgarchevo-pokrovnik', 'a1-tsaratsovo-radinovo', 'a1-radinovo-tsalapitsa'].map(
  zoneById,
);

/** A slow voice, after half a second for Bluetooth to wake. A digit stands for a word. */
const msToSay = (text) => 500 + 70 * text.replace(/\d/g, 'seven ').length;
const REACTION_MS = 4 * SECOND_MS;
const BRAKING_KMH_PER_S = toKmh(1);

/** Holds `speedKmh`, and brakes for each "Slow to" that is heard to the end of its number. */
async function driveByEar(zoneId, speedKmh, chosen = {}) {
  const fake = createFakeDevice();
  fake.ports.zones.readBundled = () => ({ ...bundledDataset, zones: ZONES });
  const heard = [];
  const timers = [];
  let wantedKmh = speedKmh;
  const shownAndSaid = [];
  Object.assign(fake.ports.speech, {
    speak: (text) =>
      new Promise((resolve) => {
        timers.push(setTimeout(() => resolve(void heard.push(text)), msToSay(text)));
        const [upToNumber, number] = /^.*?(?:Slow to|Намалете до) (\d+)/.exec(text) ?? [];
        if (!number) return;
        shownAndSaid.push([drive.session.view.figures.advice.speedKmh, Number(number)]);
        const react = () => setTimeout(() => (wantedKmh = Number(number)), REACTION_MS);
        timers.push(setTimeout(react, msToSay(upToNumber)));
      }),
    stop: async () => timers.forEach(clearTimeout),
  });
  const { drive, settings, zones, ready } = createRuntime(fake.ports);
  await ready;
  await settings.update(chosen);
  await drive.start();

  const { chain } = chooseRoute(ZONES, zones.index, zoneId);
  const { lengthM } = chain[0].facts;
  const cars = [{ at: fake.now, alongM: -800, speedKmh }];
  while (cars.at(-1).alongM < lengthM + 700) {
    cars.push(
      driveOneSecond(cars.at(-1), Math.max(wantedKmh, cars.at(-1).speedKmh - BRAKING_KMH_PER_S)),
    );
    await fake.deliver(fixOf(cars.at(-1), chain));
    await jest.advanceTimersByTimeAsync(SECOND_MS);
  }
  const secondAt = (cameraM) => {
    const past = cars.findIndex(({ alongM }) => alongM > cameraM);
    return past - (cars[past].alongM - cameraM) / (cars[past].alongM - cars[past - 1].alongM);
  };
  return { heard, shownAndSaid, avgKmh: toKmh(lengthM / (secondAt(lengthM) - secondAt(0))) };
}

describe.each(['en', 'bg'])('in %s', (voiceLang) => {
  test.each([150, 160, 170, 180])(
    'entering the shortest zone at %i and doing as told ends under',
    async (speedKmh) => {
      const { avgKmh, shownAndSaid } = await driveByEar('a3-balgarchevo-pokrovnik', speedKmh, {
        voiceLang,
      });
      expect(avgKmh).toBeLessThan(140.5);
      expect(shownAndSaid.filter(([shown, said]) => shown !== said)).toEqual([]);
    },
  );
});

test('a lawful truck hears Start, the zone ahead and the cameras, and nothing else', async () => {
  const { heard } = await driveByEar('a1-tsaratsovo-radinovo', 85, { vehicleClass: 'truck' });
  expect(heard).toEqual([
    'Tracking is on, for a truck.',
    'Average-speed zone ahead.',
    expect.stringMatching(/^Zone started. Limit 90, for \d+ kilometres.$/),
    expect.stringMatching(/^Zone ended. Average 85. New zone. Limit 90, for \d+ kilometres.$/),
  ]);
});

test('with warnings only, the end of a warned pass does not hide that another zone begins', async () => {
  const { heard } = await driveByEar('a1-tsaratsovo-radinovo', 150, { voiceAmount: 'warnings' });
  expect(heard[0]).toBe('Tracking is on, for a car or motorcycle.');
  expect(heard[1]).toMatch(/^Slow to 135/);
  expect(heard.at(-1)).toMatch(/^Zone ended. Average 13\d. New zone/);
});
