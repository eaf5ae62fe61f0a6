import {
  APPROACH,
  chain,
  driveInto,
  ENTRY,
  EXIT,
  journey,
  MID_ZONE,
  startedPhone,
  storedAverages,
} from './support';
import { createPhone } from '../support/phone';

const SAMSUNG = { engine: 'com.samsung.SMT', identifier: 'en-GB-SMTf00', language: 'en-GBR' };

const killEngine = () => require('@modules/in-car').killEngine();
const shown = ({ lockScreen }) => lockScreen.showing[0].text;

async function lockedPhone() {
  const phone = await startedPhone();
  await phone.toBackground();
  return phone;
}

describe('a speech engine that dies in mid-zone', () => {
  test('between phrases costs none of them', async () => {
    const phone = await lockedPhone();
    const fixes = journey().fixes();
    await phone.drive(fixes.slice(0, MID_ZONE));
    killEngine();
    await phone.drive(fixes.slice(MID_ZONE));

    expect(phone.heard).toEqual([APPROACH, ENTRY, EXIT]);
    expect(phone.logged).toEqual([]);
  });

  test('during a phrase has that phrase said again within seconds', async () => {
    const phone = await lockedPhone();
    const rest = await driveInto(ENTRY, phone);
    const diedAt = Date.now();
    killEngine();
    await phone.drive(rest);

    expect(phone.heard).toEqual([APPROACH, ENTRY, EXIT]);
    expect(phone.speech.phrases.at(-2).at - diedAt).toBeLessThanOrEqual(3000);
    expect(phone.isMusicDucked).toBe(false);
  });

  test('and stays away shows on the live display, stops no measuring, and is used once back', async () => {
    const phone = await lockedPhone();
    const { voices } = phone.speech;
    const rest = await driveInto(ENTRY, phone);
    phone.speech.voices = [];
    killEngine();
    await phone.drive(rest.splice(0, 10));
    expect(shown(phone)).toMatch(/Average 120 km\/h · Voice not working/);

    // A look at the app finds no voices at all, which must not silence it for good.
    await phone.toForeground();
    await phone.toBackground();
    phone.speech.voices = voices;
    await phone.drive(rest);
    expect(phone.heard).toEqual([APPROACH, EXIT]);
    expect(shown(phone)).not.toMatch(/Voice/);
    expect(await storedAverages(phone)).toEqual([120]);
  });

  test('and is uninstalled gives way to another', async () => {
    const phone = await lockedPhone();
    const rest = await driveInto(ENTRY, phone);
    phone.speech.voices = [SAMSUNG];
    killEngine();
    await phone.drive(rest);
    expect(phone.heard).toEqual([APPROACH, ENTRY, EXIT]);
  });
});

test.each([
  ['en', [], 'en-gb-x-gba-local'],
  ['en', [SAMSUNG], 'en-GB-SMTf00'],
  ['bg', [SAMSUNG], 'bg-bg-x-ifk-local'],
])('%s is spoken by the chosen engine %j if it can: %s', async (voiceLang, chosen, voice) => {
  const phone = createPhone();
  phone.speech.voices = [...chosen, ...phone.speech.voices];
  const runtime = await phone.launch();
  await runtime.settings.update({ voiceLang });
  await Promise.all([runtime.voice.soundCheck(), phone.wait(10_000)]);
  expect(phone.speech.phrases).toMatchObject([{ voice, wasHeard: true }]);
});

test('a phone call is not spoken over, and the live display says that the voice is out', async () => {
  const phone = await lockedPhone();
  const fixes = journey().fixes();
  phone.inCar.isInCall = true;
  await phone.drive(fixes.slice(0, MID_ZONE));
  expect(shown(phone)).toContain('Voice not working');

  phone.inCar.isInCall = false;
  await phone.drive(fixes.slice(MID_ZONE));
  expect(phone.heard).toEqual([EXIT]);
});

test('a warning that fell in a phone call is spoken within seconds of its end, and once', async () => {
  const phone = await lockedPhone();
  const fixes = journey({ zones: [chain[0]], speedKmh: 150 }).fixes();
  phone.inCar.isInCall = true;
  while (!/Slow to/.test(shown(phone))) await phone.drive([fixes.shift()]);
  await phone.drive(fixes.splice(0, 12));

  phone.inCar.isInCall = false;
  await phone.drive(fixes.splice(0, 8));
  expect(phone.heard).toEqual([expect.stringMatching(/^Slow to/)]);
  await phone.drive(fixes.splice(0, 12));
  expect(phone.heard).toHaveLength(1);
});

test('an engine that refuses to be asked hides no other', async () => {
  const phone = createPhone();
  phone.speech.voices = [SAMSUNG, ...phone.speech.voices];
  phone.inCar.forbiddenEngine = SAMSUNG.engine;
  const { voice } = await phone.launch();
  await Promise.all([voice.soundCheck(), phone.wait(10_000)]);
  expect(phone.speech.phrases).toMatchObject([{ voice: 'en-gb-x-gba-local', wasHeard: true }]);
});
