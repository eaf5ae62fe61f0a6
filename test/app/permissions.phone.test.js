import {
  APPROACH,
  ENTRY,
  EXIT,
  INTERRUPTED,
  isAndroid,
  journey,
  MID_ZONE,
  STARTED,
  startedPhone,
  stateOf,
  storedAverages,
} from './support';
import { createPhone } from '../support/phone';

const problemOf = ({ runtime }) => runtime.permissions.state.getState().problem;

const OBSTACLES = [
  ['denied', { permission: 'denied' }],
  ['approximate', { isPrecise: false }],
  ['servicesOff', { isSwitchedOn: false }],
];
const ALLOWED = { permission: 'always', isPrecise: true, isSwitchedOn: true };

test('acceptance 1: with location denied, nothing starts and the settings can be opened', async () => {
  const phone = createPhone({ location: { permission: 'notAsked', answer: 'denied' } });
  const { drive, permissions } = await phone.launch();
  await drive.start();
  await phone.drive(journey().fixes());

  expect(problemOf(phone)).toBe('denied');
  expect(stateOf(phone)).toBe('off');
  expect(phone.location.requests).toEqual([]);
  await permissions.openSettings();
  expect(phone.openedSettings).toEqual(['app']);
});

test('"while using" is enough for a whole drive on a locked phone', async () => {
  const phone = createPhone({ location: { permission: 'notAsked', answer: 'whileUsing' } });
  await (await phone.launch()).drive.start();
  await phone.toBackground();
  await phone.drive(journey({ fromM: -4000 }).fixes());

  expect(await storedAverages(phone)).toEqual([120]);
  expect(phone.heard).toEqual([STARTED, APPROACH, ENTRY, EXIT]);
  expect(phone.logged).toEqual([]);
});

test("with location switched off, the settings open at Android's own switch", async () => {
  const phone = createPhone({ location: { isSwitchedOn: false } });
  await (await phone.launch()).permissions.openSettings();
  expect(phone.openedSettings).toEqual([
    isAndroid ? 'android.settings.LOCATION_SOURCE_SETTINGS' : 'app',
  ]);
});

describe.each(OBSTACLES)('%s', (problem, obstacle) => {
  test('keeps a session from starting until the driver comes back from the settings', async () => {
    const phone = createPhone({ location: obstacle });
    const { drive } = await phone.launch();
    await drive.start();
    expect([problemOf(phone), stateOf(phone), phone.tracking]).toEqual([problem, 'off', null]);

    await phone.toBackground();
    await phone.changeLocation(ALLOWED);
    await phone.toForeground();
    expect([problemOf(phone), phone.tracking]).toEqual([null, null]);
    await drive.start();
    expect(stateOf(phone)).toBe('idle');
  });

  test('in mid-zone on a locked phone is said once, and the pass goes on when it is mended', async () => {
    const phone = await startedPhone();
    await phone.toBackground();
    const fixes = journey().fixes();
    await phone.drive(fixes.slice(0, 60));
    await phone.changeLocation(obstacle);
    await phone.drive(fixes.slice(60, 100));
    expect(problemOf(phone)).toBe(problem);
    expect(phone.heard.slice(2)).toEqual([INTERRUPTED]);

    await phone.changeLocation(ALLOWED);
    await phone.drive(fixes.slice(100));
    expect(problemOf(phone)).toBeNull();
    expect(await storedAverages(phone)).toEqual([120]);
  });
});

test('a session resumed while location is off gets its fixes once it is on again', async () => {
  const phone = await startedPhone();
  const fixes = journey().fixes();
  await phone.drive(fixes.slice(0, MID_ZONE));
  phone.kill();
  phone.location.isSwitchedOn = false;
  await phone.launch();
  await phone.wait(10_000);
  expect(phone.heard.slice(2)).toEqual([INTERRUPTED]);

  await phone.changeLocation(ALLOWED);
  await phone.drive(fixes.slice(MID_ZONE + 10));
  expect(await storedAverages(phone)).toEqual([120]);
});

test('a start that the system refuses is reported until one succeeds', async () => {
  const phone = await startedPhone({}, ({ location }) => (location.refusal = new Error('No.')));
  const { drive } = phone.runtime;
  await phone.toForeground();
  expect(drive.state.getState().problem).toBe('trackingRefused');
  expect([stateOf(phone), phone.lockScreen.showing]).toEqual(['off', []]);

  phone.location.refusal = null;
  await drive.start();
  expect([stateOf(phone), drive.state.getState().problem]).toEqual(['idle', null]);
});

test('two taps on Start and the return from a system dialog start tracking once', async () => {
  const phone = createPhone();
  const { drive } = await phone.launch();
  await Promise.all([drive.start(), phone.toForeground(), drive.start()]);
  expect(phone.location.requests).toHaveLength(1);
  expect(phone.tracking).not.toBeNull();
});

test('Stop straight after Start leaves nothing running', async () => {
  const phone = createPhone();
  const { drive } = await phone.launch();
  await Promise.all([drive.start(), drive.stop()]);
  expect([stateOf(phone), phone.tracking]).toEqual(['off', null]);
});
