import { Blob } from 'node:buffer';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { bundledDataset, bundledZones, zoneById } from '../../dev/bundledZones';
import { simulate } from '../../dev/simulator/journey';
import { createPhone } from '../support/phone';

const ZONE = zoneById('a3-balgarchevo-pokrovnik');
const NEWER = {
  version: '9999',
  dataDate: '2026-09-10',
  zones: bundledZones.filter((zone) => zone !== ZONE),
};

let phone;
let network;
let fetch;
let screen;
let act;

// Otherwise it replaces the phone's fake timers with its own.
process.env.RNTL_SKIP_AUTO_DETECT_FAKE_TIMERS = '1';

beforeEach(() => {
  process.env.EXPO_PUBLIC_ZONES_URL = 'http://localhost/zones.json';
  phone = createPhone();
  network = require('@react-native-community/netinfo').system;
  network.isConnected = false;
});

afterEach(() => {
  screen.unmount();
  delete process.env.EXPO_PUBLIC_ZONES_URL;
});

function answer(text, status = 200) {
  network.isConnected = true;
  fetch.mockImplementation(async (url) => ({ url, status, body: new Blob([text]).stream() }));
}

async function open(name = 'SettingsScreen') {
  const runtime = await phone.launch();
  const library = require('@testing-library/react-native/pure');
  const { createElement } = require('react');
  const { SafeAreaInsetsContext } = require('react-native-safe-area-context');
  const { RuntimeContext } = require('@/ui/hooks/useRuntime');
  const { [name]: Screen } = require(`@/ui/screens/settings/${name}`);
  const insets = { top: 0, right: 0, bottom: 0, left: 0 };
  // Not before: Expo installs its own `fetch` as it loads.
  fetch = globalThis.fetch = jest.fn();
  act = library.act;
  screen = library.render(
    createElement(
      RuntimeContext,
      { value: runtime },
      createElement(SafeAreaInsetsContext, { value: insets }, createElement(Screen)),
    ),
  );
  await act(phone.settle);

  return async function press(label) {
    library.fireEvent.press(screen.getAllByLabelText(label).at(-1));
    await act(phone.settle);
  };
}

const expectText = (text) => expect(screen.getByText(text)).toBeTruthy();

test('acceptance 10: in airplane mode a check says so, and nothing is requested', async () => {
  const press = await open();
  await press('Check for updates');

  expectText(/^No connection, using data from \d+ \w+ \d{4}$/);
  expect(fetch).not.toHaveBeenCalled();
});

test('a check names neither the phone nor its language, and probes no other address', async () => {
  const press = await open();
  answer('');
  await press('Check for updates');

  expect(fetch).toHaveBeenCalledTimes(1);
  expect(fetch.mock.lastCall[1].headers).toMatchObject({
    'Accept-Language': '*',
    'User-Agent': 'average-speed-tracker',
  });
  expect(network.probed).toEqual([]);
});

test('each answer that brings no new list has its own message', async () => {
  const press = await open();
  for (const [message, ...response] of [
    [/up to date/, JSON.stringify(bundledDataset)],
    [/older than yours/, JSON.stringify({ ...NEWER, version: '1' })],
    [/HTTP 404/, 'Not found', 404],
    [/cut short/, '{"version":'],
    [/web page/, '<html>'],
    [/over 5 MB/, ' '.repeat(5_000_001)],
    [/zones: the list is empty/, JSON.stringify({ ...NEWER, zones: [] })],
  ]) {
    answer(...response);
    await press('Check for updates');
    expectText(message);
    expectText(`${bundledZones.length} zones`);
  }
});

test('an update in mid-zone gives its counts, and shows once the pass has ended', async () => {
  const press = await open();
  const fixes = simulate({ zones: [ZONE], speedKmh: 120 }).fixes();
  await act(() => phone.runtime.drive.start());
  await act(() => phone.drive(fixes.splice(0, fixes.length / 2)));
  answer(JSON.stringify(NEWER));
  await press('Check for updates');
  expectText('Zones updated: 0 added, 0 changed, 1 removed.');
  expectText(/takes effect when the pass in progress ends/);
  expectText(`${bundledZones.length} zones`);

  await act(() => phone.drive(fixes));
  expectText(`${bundledZones.length - 1} zones`);
  expectText('Data from 10 September 2026');
  expect(screen.queryByText(/takes effect/)).toBeNull();
});

test('the sound check speaks the chosen language', async () => {
  const press = await open();
  await press('Български');
  await press('Sound check');
  await act(() => phone.wait(10_000));

  expect(phone.heard).toEqual([expect.stringMatching(/[а-я]/)]);
});

test('without a Bulgarian voice, choosing it says that English is spoken', async () => {
  phone.speech.voices = phone.speech.voices.filter(({ language }) => !language.startsWith('bg'));
  const press = await open();
  expect(screen.queryByText(/no offline/)).toBeNull();

  await press('Български');
  expectText(/no offline Bulgarian voice, so alerts are spoken in English/);
});

test('an optional permission is offered until it is granted', async () => {
  phone.location.permission = 'whileUsing';
  const press = await open();
  await press('Allow always');

  expect(phone.location.permission).toBe('always');
  expect(screen.queryByText('Permissions')).toBeNull();
});

test('a permission that is refused leads to the system settings', async () => {
  Object.assign(phone.location, { permission: 'whileUsing', answer: 'whileUsing' });
  const press = await open();
  await press('Allow always');
  await press('Open system settings');

  expect(phone.openedSettings).toEqual(['app']);
});

test('a choice that cannot be stored is reported until it is', async () => {
  const press = await open();
  const setReadOnly = (value) =>
    phone.runtime.storage.read((database) => database.execAsync(`PRAGMA query_only = ${value}`));
  await setReadOnly(true);
  await press('Never');
  expectText('Your changes are not saved yet');

  await setReadOnly(false);
  await press('Try again');
  expect(screen.queryByText('Your changes are not saved yet')).toBeNull();
});

test('the screen follows the system’s language on return', async () => {
  await open();
  await act(() => phone.toBackground());
  require('react-native-localize').system.languageTags = ['bg-BG'];
  await act(() => phone.toForeground());

  expectText('Гласови известия');
});

test('the licence on screen is the project’s own', async () => {
  await open('LicencesScreen');
  const licence = readFileSync(path.join(__dirname, '../../LICENSE'), 'utf8');
  for (const paragraph of licence.split(/\r?\n\r?\n/)) expectText(paragraph);
});
