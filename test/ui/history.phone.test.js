import { zoneById } from '../../dev/bundledZones';
import { madeUpTrip } from '../../dev/madeUpTrip';
import { simulate } from '../../dev/simulator/journey';
import { createPhone } from '../support/phone';
import { renderApp } from '../support/renderApp';
import { query, saveTrips } from '../support/stored';

/** Ends just past the exit camera, while the summary still stands. */
const PASS = simulate({
  zones: [zoneById('a3-balgarchevo-pokrovnik')],
  speedKmh: 168,
  fromM: -300,
  toM: 2500,
}).fixes();

const fire = (...args) => require('@testing-library/react-native/pure').fireEvent(...args);

test('History draws nothing in the background, and has the new trip on return', async () => {
  const phone = createPhone();
  const { screen, act, press, onRender } = await renderApp(phone);
  await press('Start');
  await press('History');
  await act(() => phone.toBackground());
  onRender.mockClear();

  await act(() => phone.drive(PASS));
  expect(onRender).not.toHaveBeenCalled();
  await act(() => phone.toForeground());
  expect(screen.getAllByTestId('trip-row')).toHaveLength(1);
});

test('a screen reader can delete a trip, and a failure says so and keeps it', async () => {
  const { runtime, screen, act, press } = await renderApp(createPhone());
  const row = () => screen.queryByTestId('trip-row');
  const deleteRow = () =>
    fire(row(), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await saveTrips(runtime.storage, [madeUpTrip()]);
  await press('History');

  jest.spyOn(runtime.storage, 'write').mockRejectedValueOnce(new Error('disk I/O error'));
  await act(deleteRow);
  expect(screen.queryByText('Could not delete')).not.toBeNull();

  await act(deleteRow);
  expect(screen.queryByText('Could not delete')).toBeNull();
  expect(row()).toBeNull();
  await press('Undo');
  expect(row()).not.toBeNull();
});

test('a pass that could not be saved opens from its summary, and says so until it is', async () => {
  const phone = createPhone();
  const { runtime, screen, act, press } = await renderApp(phone);
  await press('Start');
  const write = jest.spyOn(runtime.storage, 'write').mockRejectedValue(new Error('disk I/O error'));
  await act(() => phone.drive(PASS));
  await act(() => fire(screen.getByTestId('summary'), 'press'));
  expect(screen.queryByText('Not saved yet')).not.toBeNull();

  write.mockRestore();
  await act(() => runtime.drive.stop());
  expect(screen.queryByText('Not saved yet')).toBeNull();
  expect(screen.queryByText('Delete')).not.toBeNull();
});

test('History says that a trip waits for disk space, and opens it for printing', async () => {
  const phone = createPhone();
  const { runtime, screen, act, press } = await renderApp(phone);
  const { history, storage } = runtime;
  const save = () => history.saveWith(async () => {}).catch(() => {});
  await press('History');
  await query(storage, 'PRAGMA max_page_count = 1');
  history.add(madeUpTrip({ speedKmh: () => 6 }));
  await act(save);
  expect(screen.queryByText(/storage is full/)).not.toBeNull();
  // A write that needs no room succeeds meanwhile.
  await act(() => runtime.retention.purge());
  expect(screen.queryByText('1 trip is not saved yet')).not.toBeNull();

  await press('Open the latest');
  await press('In Bulgarian');
  expect(require('expo-print').system.printed).toEqual([expect.stringContaining('Българчево')]);
  expect(screen.queryByText('Could not make the record')).toBeNull();

  await query(storage, 'PRAGMA max_page_count = 100000');
  await act(save);
  expect(screen.queryByText(/not saved yet/i, { includeHiddenElements: true })).toBeNull();
});

test('a kept trip that is past its time is let go only after a question', async () => {
  const { runtime, screen, act, press } = await renderApp(createPhone());
  const record = madeUpTrip({ entryAt: Date.UTC(2026, 0) });
  await saveTrips(runtime.storage, [record]);
  await runtime.history.keep(record.trip.id, true);
  await press('History');
  await act(() => fire(screen.getByTestId('trip-row'), 'press'));

  await press('Kept', 'switch');
  expect(await runtime.history.list(9)).toMatchObject([{ isKept: true }]);
  await press('Stop keeping');
  expect(await runtime.history.list(9)).toEqual([]);
});

test('a ticket for a withdrawn section is checked with no saved trip', async () => {
  const { screen, act, press } = await renderApp(createPhone());
  await press('History');
  await press('Check a ticket');
  const type = (label, text) => act(() => fire(screen.getByLabelText(label), 'changeText', text));
  await type('Section or its end point', 'kocher');
  await press('Slatino – Kocherinovo');
  await type('Date', '1.8.2026');
  await type('Time at the end camera', '9:30');
  await type('Average speed, km/h', '100');
  await press('Truck', 'radio');
  await press('Check');

  // 97 km/h are 17 over a truck's 80.
  expect(screen.queryByText('€25.56')).not.toBeNull();
  expect(screen.queryByText(/No saved trip/)).not.toBeNull();
  expect(screen.queryByText(/this section is withdrawn/)).not.toBeNull();
});

test('a practice trip is labelled, and stays on screen when a newer pass ends', async () => {
  const phone = createPhone();
  const { runtime, screen, act } = await renderApp(phone);
  await act(() => fire(screen.getByTestId('open-Practice'), 'press'));
  for (let waitedS = 0; waitedS < 900 && !screen.queryByTestId('summary'); waitedS += 5) {
    await act(() => phone.wait(5000));
  }
  await act(() => fire(screen.getByTestId('summary'), 'press'));
  runtime.history.recent = { ...madeUpTrip(), isPractice: false };
  await act(() => runtime.history.noteChange());

  expect(screen.queryByText('Practice drive: simulated, not saved')).not.toBeNull();
  expect(screen.queryByText('Speed over time')).not.toBeNull();
  expect(screen.queryByText(/Export|Delete|Print|Keep$/)).toBeNull();
});
