import { createPhone } from './phone';
import { bundledZones } from '../../dev/bundledZones';
import { simulate, START_AT } from '../../dev/simulator/journey';

/** The shortest motorway zone of over 5 km. Its limit is 140. */
export const [zone] = bundledZones
  .filter(({ limits, lengthM }) => limits.car === 140 && lengthM > 5000)
  .sort((a, b) => a.lengthM - b.lengthM);

/** From 300 m before the zone's entry, starting a second from now. */
export const driveTo = (toM, speedKmh = 120) =>
  simulate({ zones: [zone], speedKmh, fromM: -300, toM, startAt: Date.now() + 1000 }).fixes();

/** Standing in Silistra, which is far from every zone. */
export const parked = (forS, everyS) =>
  Array.from({ length: forS / everyS }, (_, index) => ({
    lat: 44.11,
    lon: 27.26,
    at: Date.now() + (index + 1) * everyS * 1000,
    speedMps: 0,
    headingDeg: null,
    accuracyM: 5,
  }));

const START_PHRASE_MS = 3500;

/** Tracking is on, and the phrase that says so is over and forgotten. */
export async function startedPhone(settings = {}, prepare = () => {}) {
  const phone = createPhone({ now: START_AT - START_PHRASE_MS });
  const runtime = await phone.launch();
  await runtime.settings.update(settings);
  prepare(phone);
  await runtime.drive.start();
  await phone.wait(START_PHRASE_MS);
  phone.speech.phrases = [];
  return phone;
}

export const ongoing = (pattern) => [{ text: expect.stringMatching(pattern), isOngoing: true }];
export const lastWords = (pattern) => [{ text: expect.stringMatching(pattern), isOngoing: false }];
