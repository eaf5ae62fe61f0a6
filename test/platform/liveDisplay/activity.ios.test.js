import { driveTo, lastWords, ongoing, parked, startedPhone } from '../../support/drives';

const HOUR_S = 3600;
const IDLE = /^No zone nearby/;

async function lockedFor(phone, seconds) {
  await phone.toBackground();
  await phone.drive(parked(seconds, 60));
}

async function open(phone) {
  await phone.wait(2000);
  await phone.toForeground();
}

test('an update that iOS draws 15 s late is not yet stale', async () => {
  const phone = await startedPhone();
  await phone.drive(driveTo(500));
  const lives = phone.lockScreen.updates.map(({ at, staleAt }) => staleAt - at);
  expect(Math.min(...lives)).toBeGreaterThan(15_000);
});

test('opening the app starts the 8 hours afresh', async () => {
  const phone = await startedPhone({ autoStopHours: null });
  await lockedFor(phone, 4.5 * HOUR_S);
  await open(phone);
  await lockedFor(phone, 4.5 * HOUR_S);
  expect(phone.lockScreen.showing).toEqual(ongoing(IDLE));
  expect(phone.lockScreen.system.activities).toHaveLength(2);
});

test('an app that stays on screen never reaches the limit', async () => {
  const phone = await startedPhone({ autoStopHours: null });
  await phone.drive(parked(9 * HOUR_S, 60));
  expect(phone.lockScreen.showing).toEqual(ongoing(IDLE));
});

test('left locked, it says goodbye before iOS freezes it, and returns with the app', async () => {
  const phone = await startedPhone({ autoStopHours: null });
  await lockedFor(phone, 8 * HOUR_S - 60);
  expect(phone.lockScreen.showing).toEqual(lastWords(/^Live display ended · Tracking goes on/));

  await open(phone);
  expect(phone.lockScreen.showing).toEqual(ongoing(IDLE));
  expect(phone.logged).toEqual([]);
});

test('swiped away, it is not started from the background, and returns with the app', async () => {
  const phone = await startedPhone();
  await lockedFor(phone, 60);
  phone.lockScreen.system.activities[0].state = 'dismissed';
  await lockedFor(phone, 120);
  expect(phone.lockScreen.showing).toEqual([]);

  await open(phone);
  expect(phone.lockScreen.showing).toEqual(ongoing(IDLE));
  expect(phone.logged).toEqual([]);
});

test('one of unknown age is replaced when the app is launched on screen', async () => {
  const phone = await startedPhone();
  await lockedFor(phone, 120);
  phone.kill();
  await phone.launch();
  expect(phone.lockScreen.system.activities.map(({ state }) => state)).toEqual([
    'dismissed',
    'active',
  ]);
});
