import {
  APPROACH,
  driveInto,
  ENTRY,
  EXIT,
  isAndroid,
  journey,
  STARTED,
  startedPhone,
} from './support';
import { createPhone } from '../support/phone';

const without =
  (pattern) =>
  ({ speech }) => {
    speech.voices = speech.voices.filter(({ identifier }) => !pattern.test(identifier));
  };

test('acceptance 12: with the voice in Bulgarian, entering a zone speaks its limit in Bulgarian', async () => {
  const phone = await startedPhone({ voiceLang: 'bg', uiLang: 'en' });
  await phone.toBackground();
  await phone.drive(journey().fixes());

  expect(phone.heard[1]).toBe('Начало на отсечка. Ограничение 140, за два километра.');
  expect(phone.speech.phrases[1]).toMatchObject(
    isAndroid ? { voice: 'bg-bg-x-ifk-local' } : { language: 'bg-BG' },
  );
});

test('on a locked phone, music is ducked for each phrase and restored after it', async () => {
  const phone = await startedPhone();
  await phone.toBackground();
  await driveInto(ENTRY, phone);
  expect(phone.isMusicDucked).toBe(true);

  await phone.wait(4000);
  expect(phone.heard).toEqual([APPROACH, ENTRY]);
  expect(phone.isMusicDucked).toBe(false);
});

test.each([
  ['Stop', ({ drive }) => drive.stop()],
  ['mute', ({ settings }) => settings.update({ voiceOn: false })],
])('%s cuts a phrase short, and nothing follows', async (_, silence) => {
  const phone = await startedPhone();
  const rest = await driveInto(
    ENTRY,
    phone,
    journey({ speedKmh: (alongM) => (alongM < 300 ? 120 : 180) }).fixes(),
  );
  await silence(phone.runtime);
  await phone.settle();
  expect(phone.isMusicDucked).toBe(false);

  await phone.drive(rest);
  expect(phone.heard).toEqual([APPROACH]);
  expect(phone.speech.phrases).toHaveLength(2);
});

test('what came while muted is not said afterwards', async () => {
  const phone = await startedPhone({ voiceOn: false });
  const fixes = journey().fixes();
  await phone.drive(fixes.slice(0, 52));
  await phone.runtime.settings.update({ voiceOn: true });
  await phone.drive(fixes.slice(52));
  expect(phone.heard).toEqual([EXIT]);
});

describe('a late batch', () => {
  async function heardAfterBatch(plan) {
    const phone = await startedPhone();
    await phone.toBackground();
    const [first, ...batch] = journey(plan).fixes();
    await phone.drive([first]);
    await phone.wait(batch.at(-1).at - Date.now());
    await phone.deliver(...batch);
    await phone.wait(30_000);
    return phone.heard;
  }

  test('that ends just past the exit speaks the result and no warning', async () => {
    expect(await heardAfterBatch({ speedKmh: 170, toM: 2500 })).toEqual([
      'Zone ended. Average 170, over the limit.',
    ]);
  });

  test('that ends inside the zone speaks its limit and the speed to hold now', async () => {
    expect(await heardAfterBatch({ speedKmh: 150, toM: 1500 })).toEqual([
      expect.stringMatching(/^Slow to 1[12][05]. Zone started. Limit 140/),
    ]);
  });

  test('that ends long after the zone still ends with the result', async () => {
    expect((await heardAfterBatch({ speedKmh: 170, toM: 5000 })).at(-1)).toMatch(/Average 170/);
  });
});

test('a device clock that is ten minutes fast silences nothing', async () => {
  const phone = await startedPhone();
  for (const fix of journey({ startAt: Date.now() - 600_000 }).fixes()) {
    await phone.wait(1000);
    await phone.deliver(fix);
  }
  expect(phone.heard).toEqual([APPROACH, ENTRY, EXIT]);
});

test('a phrase that never ends is given up though timers are frozen, and the next is heard', async () => {
  const phone = await startedPhone();
  await phone.toBackground();
  const fixes = journey().fixes();
  phone.speech.fault = 'hangs';
  await phone.drive(fixes.slice(0, 42));
  expect(phone.isMusicDucked).toBe(false);

  phone.speech.fault = null;
  await phone.drive(fixes.slice(42));
  expect(phone.heard).toEqual([ENTRY, EXIT]);
  expect(phone.runtime.voice.state.getState().isFailing).toBe(false);
});

test('with no Bulgarian voice on the device it speaks English, until one is installed', async () => {
  const phone = createPhone({ languageTag: 'bg-BG' });
  const { voices } = phone.speech;
  without(/Daria|bg-bg.*local/)(phone);
  const { drive, voice } = await phone.launch();
  expect(voice.state.getState().missing).toEqual(['bg']);

  await drive.start();
  const rest = await driveInto(ENTRY, phone);
  await phone.toBackground();
  phone.speech.voices = voices;
  await phone.toForeground();
  await phone.drive(rest);

  expect(voice.state.getState().missing).toEqual([]);
  expect(phone.heard).toEqual([
    STARTED,
    APPROACH,
    ENTRY,
    expect.stringMatching(/^Край на отсечката.* 120/),
  ]);
});

describe('the sound check', () => {
  test('speaks once, even when muted, after half a second for Bluetooth to wake', async () => {
    const phone = createPhone();
    const { settings, voice } = await phone.launch();
    await settings.update({ voiceOn: false });
    const askedAt = Date.now();
    await Promise.all([voice.soundCheck(), voice.soundCheck(), phone.wait(10_000)]);

    expect(phone.heard).toEqual([expect.stringMatching(/^Sound check/)]);
    expect(phone.speech.phrases).toMatchObject([{ at: askedAt + 500, wasDucked: true }]);
  });

  test('is not cut short by a return to the app', async () => {
    const phone = createPhone();
    const checked = (await phone.launch()).voice.soundCheck();
    await phone.wait(1000);
    await phone.toForeground();
    await Promise.all([checked, phone.wait(10_000)]);
    expect(phone.heard).toHaveLength(1);
  });

  test('gives way to an alert', async () => {
    const phone = await startedPhone();
    const { fixes, passes } = journey();
    await phone.drive(fixes().slice(0, 48));
    const checked = phone.runtime.voice.soundCheck();
    await phone.drive(fixes().slice(48, 60));
    await checked;

    expect(phone.heard).toEqual([APPROACH, ENTRY]);
    expect(phone.speech.phrases.at(-1).at - passes[0].entryAt).toBeLessThanOrEqual(5000);
    expect(phone.isMusicDucked).toBe(false);
  });

  test('fails on a device with no voice at all', async () => {
    const phone = createPhone();
    without(/./)(phone);
    const { voice } = await phone.launch();
    await expect(voice.soundCheck()).rejects.toThrow('could not be spoken');
    expect(voice.state.getState().missing).toEqual(expect.arrayContaining(['bg', 'en']));
  });
});
