import { APPROACH, ENTRY, EXIT, journey, parked, startedPhone } from './support';

test('tracking never pauses by itself, and has no filter that would let the app be suspended', async () => {
  const phone = await startedPhone();
  const stop = jest.spyOn(require('expo-task-manager').registrations, 'delete');
  await phone.toBackground();
  await phone.drive(parked(3, 1));

  expect(phone.runtime.drive.session.view.gpsIntervalS).toBe(30);
  expect(phone.tracking).toEqual({
    accuracy: 6,
    activityType: 2,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
  });
  expect(stop).not.toHaveBeenCalled();
});

test('far from a zone, a fix a second is not a write a second', async () => {
  const phone = await startedPhone();
  const write = jest.spyOn(phone.runtime.storage, 'write');
  await phone.drive(parked(120, 1));
  expect(write).toHaveBeenCalledTimes(120 / 30);
});

test.each([
  ['the audio session is refused', { refusal: new Error('Insufficient priority.') }],
  ['the lead-in never plays', { isPlayerBroken: true }],
])('phrases are still spoken when %s', async (_, fault) => {
  const phone = await startedPhone();
  Object.assign(phone.audio, fault);
  await phone.toBackground({ freezeTimers: false });
  await phone.drive(journey().fixes());

  expect(phone.heard).toEqual([APPROACH, ENTRY, EXIT]);
  expect(phone.isMusicDucked).toBe(false);
});

test('Stop during the lead-in says nothing and restores the music', async () => {
  const phone = await startedPhone();
  const fixes = journey().fixes();
  while (!phone.isMusicDucked) await phone.drive([fixes.shift()]);
  await phone.runtime.drive.stop();
  await phone.wait(1000);

  expect(phone.speech.phrases).toEqual([]);
  expect(phone.isMusicDucked).toBe(false);
});

test('a call that interrupts a phrase does not leave the music low when it ends', async () => {
  const phone = await startedPhone();
  const fixes = journey().fixes();
  while (!phone.isMusicDucked) await phone.drive([fixes.shift()]);
  while (phone.isMusicDucked) await phone.drive([fixes.shift()]);
  require('expo-audio').endCall();
  expect(phone.isMusicDucked).toBe(false);

  await phone.drive(fixes);
  expect(phone.speech.phrases.map(({ wasDucked }) => wasDucked)).toEqual([true, true, true]);
});
