import { isAndroid, stateOf } from './support';
import { createPhone } from '../support/phone';
import { renderApp } from '../support/renderApp';

const START = 'averagespeed://start';
const STOP = 'averagespeed://stop';

async function openApp({ url, settings, location } = {}) {
  const phone = createPhone({ location });
  const app = await renderApp({ ...phone, launch: () => phone.launch({ url }) }, settings);
  return { ...app, phone, send: (link) => app.act(() => phone.sendLink(link)) };
}

test('a link that launches the app starts a session, and one that reaches it stops that', async () => {
  const { phone, send } = await openApp({ url: START });
  expect(stateOf(phone)).toBe('idle');
  expect(phone.lockScreen.showing).toHaveLength(1);

  await send(STOP);
  expect([stateOf(phone), phone.tracking]).toEqual(['off', null]);
});

test('it brings Drive on screen', async () => {
  const { phone, screen, press, send } = await openApp();
  await press('Settings');
  expect(screen.queryByTestId('drive-screen')).toBeNull();

  await send('AverageSpeed://Start/?from=car');
  expect(screen.getByTestId('drive-screen')).toBeTruthy();
  expect(stateOf(phone)).toBe('idle');
});

test.each([
  [5, 'idle'],
  [600, 'off'],
])(
  'sent to a locked phone that is unlocked after %s s, it leaves the session %s',
  async (waitS, state) => {
    const { phone, act, send } = await openApp();
    await act(() => phone.toBackground());
    await send(START);
    await act(() => phone.wait(waitS * 1000));
    expect(phone.location.requests).toEqual([]);

    await act(() => phone.toForeground());
    expect(stateOf(phone)).toBe(state);
  },
);

test('before the welcome is finished it does nothing, then or later', async () => {
  const { phone, runtime, act, send } = await openApp({ url: START, settings: {} });
  await send(START);
  await act(() => runtime.settings.update({ hasFinishedWelcome: true }));
  await act(() => phone.toForeground());
  expect(phone.location.requests).toEqual([]);
});

test.each([
  ['the screens are rebuilt', 0, 'off'],
  ['a new window reports it, which only on Android makes it new', 11, isAndroid ? 'idle' : 'off'],
])('the launch link acts once when %s', async (_, rootTag, state) => {
  const { phone, runtime, act } = await openApp({ url: START });
  await act(() => runtime.drive.stop());

  const { cleanupAsync, render } = require('@testing-library/react-native/pure');
  await cleanupAsync();
  const { createElement } = require('react');
  const { Provider } = require('react-native').RootTagContext;
  const root = createElement(require('@/app/Root').Root);
  const rebuilt = render(createElement(Provider, { value: rootTag }, root));
  await act(() => {});
  await act(() => phone.toForeground());
  expect(rebuilt.getByTestId('drive-screen')).toBeTruthy();
  expect(stateOf(phone)).toBe(state);
});

test('other links do nothing', async () => {
  const { phone, send } = await openApp();
  for (const link of ['averagespeed://', 'averagespeed://started', 'https://start', `x${START}`]) {
    await send(link);
  }
  expect(phone.location.requests).toEqual([]);
});

test('with location denied it starts nothing, and Drive says why', async () => {
  const { phone, screen } = await openApp({ url: START, location: { permission: 'denied' } });
  expect(stateOf(phone)).toBe('off');
  expect(screen.getByText('Location is not allowed')).toBeTruthy();
});
