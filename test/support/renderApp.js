jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Testing Library would otherwise swap the phone's fake timers for its own as it loads.
process.env.RNTL_SKIP_AUTO_DETECT_FAKE_TIMERS = 'true';

let unmount;
afterEach(() => unmount?.());

/**
 * Launches the app on a phone from `createPhone`, with its screens. Whatever is done to the phone
 * afterwards belongs inside `act`.
 */
export async function renderApp(phone, settings = { hasFinishedWelcome: true }) {
  const runtime = await phone.launch();
  await runtime.settings.update(settings);

  require('react-native-gesture-handler/jestSetup');
  const { createElement, Profiler } = require('react');
  const library = require('@testing-library/react-native/pure');
  const { App } = require('@/ui/App');

  const act = (happen) =>
    library.act(async () => {
      await happen();
      await phone.settle();
    });
  const onRender = jest.fn();
  library.render(createElement(Profiler, { id: 'app', onRender }, createElement(App, { runtime })));
  unmount = library.cleanup;
  await act(() => {});

  const { screen, fireEvent } = library;
  return {
    runtime,
    screen,
    act,
    /** Called each time that anything is drawn. */
    onRender,
    press: (name, role = 'button') => act(() => fireEvent.press(screen.getByRole(role, { name }))),
  };
}
