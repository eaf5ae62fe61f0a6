import { Blob } from 'node:buffer';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { bundledDataset, bundledZones, zoneById } from '../../dev/bundledZones';
import { simulate } from '../../dev/simulator/journey';
import { createPhone } from '../support/phone';

const ZONE = zoneById('a3-balgarchevo-pokrovnik');
const NEWER = { version: '9999', dataDate: '2026-09-10', zones: bundledZones.filter((zone) => zone !== ZONE) };

let phone;
let fetch;
let screen;
let act;

beforeEach(() => {
  process.env.EXPO_PUBLIC_ZONES_URL = 'https://zones.example/zones.json';
  fetch = globalThis.fetch = jest.fn().mockRejectedValue(new Error('No route'));
  phone = createPhone();
});

afterEach(() => {
  screen.unmount();
  delete process.env.EXPO_PUBLIC_ZONES_URL;
});

const answer = (text, status = 200) =>
  fetch.mockImplementation(async (url) => ({ url, status, body: new Blob([text]).stream() }));

async function open(name = 'SettingsScreen') {
  const runtime = await phone.launch();
  const library = require('@testing-library/react-native/pure');
  const { createElement } = require('react');
  const { SafeAreaInsetsContext } = require('react-native-safe-area-context');
  const { RuntimeContext } = require('@/ui/hooks/useRuntime');
  const { [name]: Screen } = require(`@/ui/screens/settings/${name}`);
  const insets = { top: 0, right: 0, bottom: 0, left: 0 };
  act = library.act;
  screen = library.render(
    createElement(RuntimeContext, { value: runtime },
      createElement(SafeAreaInsetsContext, { value: insets }, createElement(Screen))),
  );
  await act(phone.settle);

  return async function press(label) {
    library.fireEvent.press(screen.getAllByLabelText(label).at(-1));
    await act(phone.settle);
  };
}

const expectText = (text) => expect(screen.getByText(text)).toBeTruthy();

test('acceptance 10: in airplane mode a check says so, and nothing is requested', async () => {
  require('@react-native-community/netinfo').system.isConnected = false;
  const press = await open();
  await press('Check for updates');

  expectText(/^No connection, using data from \d+ \w+ \d{4}$/);
  expect(fetch).not.toHaveBeenCalled();
});

test('a check names neither the phone nor its language, and probes no other address', async () => {
  await open();

  expect(fetch).toHaveBeenCalledTimes(1);
  expect(fetch.mock.lastCall[1].headers).toMatchObject({
    'Accept-Language': '*',
    'User-Agent': 'average-speed-tracker',
  });
  expect(require('@react-native-community/netinfo').system.probed).toEqual([]);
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
