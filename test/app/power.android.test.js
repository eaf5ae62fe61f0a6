import { BLIND, journey, MID_ZONE, parked, startedPhone, storedAverages } from './support';
import { createPhone } from '../support/phone';

const holdsWakeLock = () => require('@modules/in-car').holdsWakeLock();

test('the wake lock is held while fixes come, and neither in a garage nor after Stop', async () => {
  const phone = await startedPhone();
  await phone.toBackground();
  await phone.drive(parked(1800, 30));
  expect(holdsWakeLock()).toBe(true);

  await phone.wait(600_000);
  expect(holdsWakeLock()).toBe(false);

  await phone.drive(parked(30, 30));
  expect(holdsWakeLock()).toBe(true);
  await phone.runtime.drive.stop();
  expect(holdsWakeLock()).toBe(false);
});

test("with its service killed and no fixes, the notification's timeouts wake the app to say so", async () => {
  const phone = await startedPhone();
  await phone.drive(journey().fixes().slice(0, MID_ZONE));
  phone.kill();
  await phone.wait(5000);
  await phone.launch({ headless: true });
  await phone.wait(100_000);
  expect(phone.speech.phrases.at(-1).text).toBe(BLIND);
});

test('the build for Google Play, which cannot even ask about "always", measures when locked', async () => {
  const phone = createPhone({ location: { permission: 'whileUsing', isPlayBuild: true } });
  const { drive, permissions } = await phone.launch();
  await drive.start();
  await phone.toBackground();
  await phone.drive(journey().fixes());

  expect(permissions.state.getState()).toMatchObject({ problem: null, hasAlways: null });
  expect(await storedAverages(phone)).toEqual([120]);
  expect(phone.logged).toEqual([]);
});
