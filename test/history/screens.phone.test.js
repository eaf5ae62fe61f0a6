import { zoneById } from '../../dev/bundledZones';
import { madeUpTrip } from '../../dev/madeUpTrip';
import { simulate } from '../../dev/simulator/journey';
import { createPhone } from '../support/phone';
import { saveTrips } from '../support/stored';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Testing Library would otherwise swap the phone's fake timers for its own as it loads.
process.env.RNTL_SKIP_AUTO_DETECT_FAKE_TIMERS = 'true';

let library;
afterEach(() => library.cleanup());

async function launch() {
  const phone = createPhone();
  const runtime = await phone.launch();
  require('react-native-gesture-handler/jestSetup');
  library = require('@testing-library/react-native/pure');
  const { createElement, Profiler } = require('react');
  const { RuntimeContext } = require('@/ui/hooks/useRuntime');
  const navigation = { navigate: jest.fn(), setOptions: jest.fn() };
  const onRender = jest.fn();

  const act = (happen) => library.act(async () => void (await happen(), await phone.settle()));
  const show = (Screen, params) => {
    const screen = createElement(
      Profiler,
      { id: 'screen', onRender },
      createElement(Screen, { navigation, route: { params } }),
    );
    library.render(createElement(RuntimeContext, { value: runtime }, screen));
    return act(() => {});
  };
  return {
    ...runtime,
    phone,
    navigation,
    onRender,
    act,
    press: (name) =>
      act(() => library.fireEvent.press(library.screen.getByRole('button', { name }))),
    showHistory: () => show(require('@/ui/screens/history/HistoryScreen').HistoryScreen),
    showTrip: ({ trip }) =>
      show(require('@/ui/screens/trip/TripDetailScreen').TripDetailScreen, { tripId: trip.id }),
  };
}

const rows = () => library.screen.queryAllByTestId('trip-row');
const text = (words) => library.screen.queryByText(words);
const deleteByScreenReader = () =>
  library.fireEvent(rows()[0], 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });

test('History draws nothing in the background, and has the new trip on return', async () => {
  const { phone, drive, showHistory, act, onRender } = await launch();
  await drive.start();
  await showHistory();
  await act(() => phone.toBackground());
  onRender.mockClear();

  const journey = simulate({ zones: [zoneById('a3-balgarchevo-pokrovnik')], speedKmh: 120 });
  await act(() => phone.drive(journey.fixes()));
  expect(onRender).not.toHaveBeenCalled();
  await act(() => phone.toForeground());
  expect(rows()).toHaveLength(1);
});

test('a screen reader can delete a trip, and a failure says so and keeps it', async () => {
  const { storage, showHistory, act, press } = await launch();
  await saveTrips(storage, [madeUpTrip()]);
  await showHistory();

  jest.spyOn(storage, 'write').mockRejectedValueOnce(new Error('disk I/O error'));
  await act(deleteByScreenReader);
  expect(text('Could not delete')).not.toBeNull();
  expect(rows()).toHaveLength(1);

  await act(deleteByScreenReader);
  expect(text('Could not delete')).toBeNull();
  expect(rows()).toHaveLength(0);
  await press('Undo');
  expect(rows()).toHaveLength(1);
});

test('a practice trip is labelled, stays when a newer pass ends, and opens on the map', async () => {
  const { history, showTrip, act, press, navigation } = await launch();
  const record = madeUpTrip({ speedKmh: () => 168 });
  history.recent = { ...record, isPractice: true };
  await showTrip(record);
  history.recent = { ...madeUpTrip({ entryAt: 0 }), isPractice: false };
  await act(() => history.noteChange());

  expect(text('Practice drive: simulated, not saved')).not.toBeNull();
  expect(text('168')).not.toBeNull();
  expect(text(/Export|Delete/)).toBeNull();
  await press('Show on map');
  expect(navigation.navigate).toHaveBeenCalledWith('MapFocus', {
    zoneId: record.trip.zoneId,
    result: 'over',
  });
});

test('a pass that is not saved yet says so until it is', async () => {
  const { history, storage, showTrip, act } = await launch();
  const record = madeUpTrip();
  history.recent = { ...record, isPractice: false };
  await showTrip(record);
  expect(text('Not saved yet')).not.toBeNull();

  await saveTrips(storage, [record]);
  await act(() => history.noteChange());
  expect(text('Not saved yet')).toBeNull();
});
