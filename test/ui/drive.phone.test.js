import { HOUR_MS, SECOND_MS } from '@/engine';

import { zoneById } from '../../dev/bundledZones';
import { simulate } from '../../dev/simulator/journey';
import { createPhone } from '../support/phone';
import { renderApp } from '../support/renderApp';

const ZONE = zoneById('a3-balgarchevo-pokrovnik');

/** The app, running, 500 m into a zone whose limit is 140. */
async function inZone(speedKmh = 120) {
  const phone = createPhone();
  const app = await renderApp(phone);
  const journey = simulate({ zones: [ZONE], speedKmh, fromM: -300, toM: ZONE.lengthM + 200 });
  const fixes = journey.fixes();
  const count = fixes.findIndex(({ at }) => journey.alongAt(at) > 500);
  await app.press('Start');
  await app.act(() => phone.drive(fixes.slice(0, count)));
  return { ...app, phone, rest: fixes.slice(count) };
}

const startButton = (screen, disabled) => screen.queryByRole('button', { name: 'Start', disabled });

describe('permissions', () => {
  test('acceptance 1: denied location shows a banner with a settings link, and disables Start', async () => {
    const phone = createPhone({ location: { permission: 'denied' } });
    const { screen, press } = await renderApp(phone);

    expect(screen.getByText('Location is not allowed')).toBeTruthy();
    expect(startButton(screen, true)).toBeTruthy();
    await press('Open settings');
    expect(phone.openedSettings).toEqual(['app']);
  });

  test.each([
    ['Location is only approximate', 'isPrecise'],
    ['Location is switched off', 'isSwitchedOn'],
  ])('"%s" stands until the driver comes back having put it right', async (title, setting) => {
    const phone = createPhone({ location: { [setting]: false } });
    const { screen, act } = await renderApp(phone);
    expect(screen.getByText(title)).toBeTruthy();
    expect(startButton(screen, true)).toBeTruthy();

    await act(() => phone.toBackground());
    phone.location[setting] = true;
    await act(() => phone.toForeground());
    expect(screen.queryByText(title)).toBeNull();
    expect(startButton(screen, false)).toBeTruthy();
  });

  test('Start asks for a permission that was skipped', async () => {
    const phone = createPhone({ location: { permission: 'notAsked' } });
    const { screen, press } = await renderApp(phone);
    await press('Start');
    expect(phone.tracking).not.toBeNull();
    expect(screen.getByText('Waiting for GPS')).toBeTruthy();
  });

  test('a start that the system refuses is shown, until one succeeds', async () => {
    const phone = createPhone({ location: { refusal: new Error('Refused') } });
    const { screen, press } = await renderApp(phone);
    await press('Start');
    expect(screen.getByText(/refused to start/)).toBeTruthy();

    phone.location.refusal = null;
    await press('Start');
    expect(screen.queryByText(/refused to start/)).toBeNull();
    expect(phone.tracking).not.toBeNull();
  });
});

describe('Stop in mid-zone', () => {
  test('asks first, and withdraws the question by itself', async () => {
    const { screen, press, act, phone, rest } = await inZone();
    await press('Stop');
    expect(screen.getByText('Stop anyway')).toBeTruthy();

    await act(() => phone.drive(rest.slice(0, 7)));
    expect(screen.queryByText('Stop anyway')).toBeNull();
    expect(screen.getByText('Safe')).toBeTruthy();
  });

  test('stops when the driver means it', async () => {
    const { screen, press, phone } = await inZone();
    await press('Stop');
    await press('Stop anyway');
    expect(screen.getByText('Tracking is off')).toBeTruthy();
    expect(phone.tracking).toBeNull();
  });
});

describe('in the background', () => {
  test('nothing renders, and the screen has caught up on return', async () => {
    const { screen, act, onRender, phone, rest } = await inZone();
    await act(() => phone.toBackground({ freezeTimers: false }));
    onRender.mockClear();
    await act(() => phone.drive(rest));
    expect(onRender).not.toHaveBeenCalled();

    await act(() => phone.toForeground());
    expect(screen.getByTestId('final-average').props.children).toBe(120);
  });

  test('an auto-stop is explained on return', async () => {
    const phone = createPhone();
    const { screen, act, press } = await renderApp(phone);
    await press('Start');
    await act(() => phone.toBackground());
    const parked = { lat: 41.6, lon: 24.7, speedMps: 0, headingDeg: null, accuracyM: 5 };
    const fixes = [0, 1, 2, 3.1].map((hours) => ({ ...parked, at: Date.now() + hours * HOUR_MS }));
    await act(() => phone.drive(fixes));

    await act(() => phone.toForeground());
    expect(screen.getByText('Stopped automatically')).toBeTruthy();
    expect(startButton(screen, false)).toBeTruthy();
  });
});

test('the screen stays awake only while Drive shows a running session', async () => {
  const { press } = await renderApp(createPhone());
  const { locks } = require('expo-keep-awake').system;
  const held = [locks.size];
  for (const button of ['Start', 'Stop', 'Start', 'Settings']) {
    await press(button);
    held.push(locks.size);
  }
  expect(held).toEqual([0, 1, 0, 1, 0]);
});

test.each([
  [120, 'Safe', 'light'],
  [160, 'Watch', 'dark'],
])('at %i km/h the status is "%s" under a %s status bar', async (speedKmh, status, style) => {
  const { screen } = await inZone(speedKmh);
  expect(screen.getByText(status)).toBeTruthy();
  const bars = screen.UNSAFE_getAllByType(require('react-native').StatusBar);
  expect(bars.at(-1).props.barStyle).toBe(`${style}-content`);
});

test('one tap mutes the voice', async () => {
  const { press, act, phone, rest } = await inZone();
  await act(() => phone.drive(rest.splice(0, 10)));
  const heard = phone.heard;
  expect(heard).not.toEqual([]);

  await press('Voice alerts', 'switch');
  await act(() => phone.drive(rest));
  await act(() => phone.wait(10 * SECOND_MS));
  expect(phone.heard).toEqual(heard);
});

test('a practice drive gives way to a real session', async () => {
  const { screen, press, act, runtime } = await renderApp(createPhone());
  await press('Practice drive');
  expect(screen.getByText('Zone ahead')).toBeTruthy();

  await act(() => runtime.drive.start());
  expect(screen.queryByTestId('practice-screen')).toBeNull();
  expect(screen.getByText('Tracking is on')).toBeTruthy();
});

test.each([
  ['voice', { missing: ['bg'] }, /No voice for your language, so alerts are in English/],
  ['voice', { missing: ['bg', 'en'] }, /alerts are not spoken/],
  ['storage', { isFailing: true, problem: 'full' }, /storage is full/],
  ['liveDisplay', { problem: 'disabled' }, /Lock Screen figures are off/],
])('%s in the state %j has a notice, which can be dismissed', async (part, state, words) => {
  const settings = { hasFinishedWelcome: true, voiceLang: 'bg' };
  const { screen, press, act, runtime } = await renderApp(createPhone(), settings);
  await act(() => runtime[part].state.setState(state));
  expect(screen.getByText(words)).toBeTruthy();

  await press('Dismiss');
  expect(screen.queryAllByText(words)).toHaveLength(0);
});

test('several notices take turns, and a dismissed one returns only with its cause', async () => {
  const { screen, press, act, runtime } = await renderApp(createPhone());
  const fillStorage = (problem) => act(() => runtime.storage.state.setState({ problem }));
  await fillStorage('full');
  await act(() => runtime.liveDisplay.state.setState({ problem: 'disabled' }));
  const shown = () => [/storage is full/, /Lock Screen/].map((text) => !!screen.queryByText(text));
  expect(shown()).toEqual([true, false]);

  await press('Dismiss');
  expect(shown()).toEqual([false, true]);
  await fillStorage(null);
  await fillStorage('full');
  expect(shown()).toEqual([true, false]);
});

test('a chosen theme reaches the system’s bars, and System hands them back', async () => {
  const { screen, act, runtime } = await renderApp(createPhone());
  const { Appearance, StatusBar } = require('react-native');
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  const inks = () => [
    screen.UNSAFE_getAllByType(StatusBar).at(-1).props.barStyle,
    screen.UNSAFE_getByType(require('expo-navigation-bar').NavigationBar).props.style,
  ];

  await act(() => runtime.settings.update({ theme: 'dark' }));
  expect(inks()).toEqual(['light-content', 'light']);
  await act(() => runtime.settings.update({ theme: 'system' }));
  expect(inks()).toEqual(['dark-content', 'dark']);
  expect(setColorScheme.mock.calls).toEqual([['dark'], ['unspecified']]);
});

test('a double tap is told by the touches’ own times, however late the second is handled', async () => {
  const phone = createPhone();
  const { screen, act } = await renderApp(phone);
  const { fireEvent } = require('@testing-library/react-native/pure');
  const touch = (testID, timestamp) =>
    act(() =>
      fireEvent.press(screen.getByTestId(testID), {
        timeStamp: Date.now(),
        nativeEvent: { pageX: 80, pageY: 700, timestamp },
      }),
    );

  await touch('start', 5000);
  await act(() => phone.wait(2 * SECOND_MS));
  await touch('stop', 5200);
  expect(screen.queryByText('Tracking is off')).toBeNull();
  await touch('stop', 6000);
  expect(screen.getByText('Tracking is off')).toBeTruthy();
});
