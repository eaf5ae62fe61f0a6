import { fromAfar, INTERRUPTED, parked, startedPhone, storedAverages } from './support';

const ratesOf = ({ location }) =>
  location.requests
    .map(({ timeInterval }) => timeInterval / 1000)
    .filter((rate, index, all) => rate !== all[index - 1]);

/** Delivers fixes only as often as the system has been asked to. */
async function follow(phone, { fixAt, endAt }, isDone = () => false) {
  while (Date.now() < endAt - 1000 && !isDone()) {
    await phone.drive([fixAt(Date.now() + phone.tracking.timeInterval)]);
  }
}

test('with "always", each rate reaches the system in the background, and the service lives on', async () => {
  const phone = await startedPhone();
  await phone.toBackground();
  await follow(phone, fromAfar());

  expect(ratesOf(phone)).toEqual([1, 30, 5, 1]);
  expect(phone.location.hasService).toBe(true);
  expect(await storedAverages(phone)).toEqual([90]);
  for (const options of phone.location.requests) {
    expect(options).toMatchObject({ accuracy: 6, distanceInterval: 0 });
  }
  expect(phone.logged).toEqual([]);
});

test('on screen, a change of rate keeps the service', async () => {
  const phone = await startedPhone();
  await phone.drive(parked(3, 1));
  expect(ratesOf(phone)).toEqual([1, 30]);
  expect(phone.location.hasService).toBe(true);
});

test('without "always" it never slows down, since it could not speed up again', async () => {
  const phone = await startedPhone({}, ({ location }) => (location.permission = 'whileUsing'));
  await phone.drive(parked(3, 1));
  expect(ratesOf(phone)).toEqual([1]);
  expect(phone.runtime.drive.state.getState().problem).toBeNull();
});

test('relaunched with no screen and without "always", it says that it cannot track', async () => {
  const phone = await startedPhone({}, ({ location }) => (location.permission = 'whileUsing'));
  phone.kill();
  const { drive } = await phone.launch({ headless: true });
  expect(phone.speech.phrases).toMatchObject([{ text: INTERRUPTED }]);

  await phone.toForeground();
  expect([drive.state.getState().problem, phone.location.hasService]).toEqual([null, true]);
});

test('a refusal to speed up is said once and shown, and the request is repeated', async () => {
  const phone = await startedPhone();
  const problem = () => phone.runtime.drive.state.getState().problem;
  const way = fromAfar();
  await phone.toBackground();
  await follow(phone, way, () => phone.tracking.timeInterval === 30_000);
  phone.location.refusal = new Error('No.');
  await follow(phone, way, () => way.alongAt(Date.now()) > -5000);
  expect(problem()).toBe('slowRate');
  expect(phone.heard).toEqual([expect.stringContaining('may miss a zone')]);

  phone.location.refusal = null;
  await follow(phone, way);
  expect(problem()).toBeNull();
  expect(await storedAverages(phone)).toEqual([90]);
});

test('a refusal to slow down troubles nobody', async () => {
  const phone = await startedPhone();
  phone.location.refusal = new Error('No.');
  await phone.drive(parked(10, 1));
  expect([phone.runtime.drive.state.getState().problem, phone.heard]).toEqual([null, []]);
});

test("the service's notice follows the interface language", async () => {
  const phone = await startedPhone();
  await phone.runtime.settings.update({ uiLang: 'bg' });
  await phone.settle();
  expect(phone.tracking.foregroundService.notificationTitle).toMatch(/средна скорост/);
});
