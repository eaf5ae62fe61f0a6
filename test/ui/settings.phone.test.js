import { Blob } from 'node:buffer';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { bundledDataset, bundledZones, zoneById } from '../../dev/bundledZones';
import { simulate } from '../../dev/simulator/journey';
import { createPhone } from '../support/phone';
import { renderApp } from '../support/renderApp';

const ZONE = zoneById('a3-balgarchevo-pokrovnik');
const TODAY = Date.parse(bundledDataset.dataDate);
const NEWER = {
  version: '9999',
  dataDate: bundledDataset.dataDate,
  zones: bundledZones.filter((zone) => zone !== ZONE),
};

let phone;
let network;
let fetch;
let screen;
let act;

beforeEach(() => {
  process.env.EXPO_PUBLIC_ZONES_URL = 'http://localhost/zones.json';
  phone = createPhone({ now: TODAY });
  network = require('@react-native-community/netinfo').system;
  network.isConnected = false;
});

afterEach(() => {
  delete process.env.EXPO_PUBLIC_ZONES_URL;
});

function answer(text, status = 200) {
  network.isConnected = true;
  fetch.mockImplementation(async (url) => ({ url, status, body: new Blob([text]).stream() }));
}

async function open(topic, name = 'Settings') {
  const app = await renderApp(phone);
  ({ screen, act } = app);
  // Not before: Expo installs its own `fetch` as it loads.
  fetch = globalThis.fetch = jest.fn();
  await app.press(name);
  if (topic) await app.press(new RegExp(`^${topic}`));
  return app.press;
}

const expectText = (text) => expect(screen.getByText(text)).toBeTruthy();

test('acceptance 10: in airplane mode a check says so, and nothing is requested', async () => {
  const press = await open('Zone data');
  await press('Check for updates');

  expectText(/^No connection, using data from \d+ \w+ \d{4}$/);
  expect(fetch).not.toHaveBeenCalled();
});

test('a check names neither the phone nor its language, and probes no other address', async () => {
  const press = await open('Zone data');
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
  const press = await open('Zone data');
  for (const [message, ...response] of [
    [/up to date/, JSON.stringify(bundledDataset)],
    [/older than yours/, JSON.stringify({ ...NEWER, version: '1' })],
    [/HTTP 404/, 'Not found', 404],
    [/cut short/, '{"version":'],
    [/web page/, '<html>'],
    [/over 5 MB/, ' '.repeat(5_000_001)],
    [/not a zone list/, 'Service paused'],
    [/no active zone/, JSON.stringify({ ...NEWER, zones: [{ ...ZONE, active: false }] })],
    [/not saved as UTF-8/, JSON.stringify({ ...NEWER, zones: [{ ...ZONE, nameBg: '\uFFFD' }] })],
    [/pokrovnik: road: empty/, JSON.stringify({ ...NEWER, zones: [{ ...ZONE, road: '' }] })],
    [/in the future \(2 March 2099\)/, JSON.stringify({ ...NEWER, dataDate: '2099-03-02' })],
    [/2 March 2020, earlier than yours/, JSON.stringify({ ...NEWER, dataDate: '2020-03-02' })],
  ]) {
    answer(...response);
    await press('Check for updates');
    expectText(message);
    expectText(`${bundledZones.length} zones`);
  }
});

test('an update in mid-zone gives its counts, and shows once the pass has ended', async () => {
  const press = await open('Zone data');
  const fixes = simulate({ zones: [ZONE], speedKmh: 120, startAt: TODAY }).fixes();
  await act(() => phone.runtime.drive.start());
  await act(() => phone.drive(fixes.splice(0, fixes.length / 2)));
  answer(JSON.stringify(NEWER));
  await press('Check for updates');
  expectText('Zones updated: 0 added, 0 changed, 1 removed.');
  expectText(/takes effect when the pass in progress ends/);
  expectText(`${bundledZones.length} zones`);

  await press('Check for updates');
  expectText('The newest list is already downloaded.');
  expectText(/takes effect when the pass in progress ends/);

  await act(() => phone.drive(fixes));
  expectText(`${bundledZones.length - 1} zones`);
  expectText('List 9999, downloaded');
  expect(screen.queryByText(/takes effect/)).toBeNull();
});

test('a build with no address says so, and offers no check', async () => {
  process.env.EXPO_PUBLIC_ZONES_URL = '';
  await open('Zone data');

  expectText(/This build has no update address/);
  expect(screen.queryByText('Check for updates')).toBeNull();
});

test('the sound check speaks the chosen language', async () => {
  const press = await open('Voice alerts');
  await press('Български', 'radio');
  await press('Sound check');
  await act(() => phone.wait(10_000));

  expect(phone.heard).toEqual([expect.stringMatching(/[а-я]/)]);
});

test('without a Bulgarian voice, choosing it says that English is spoken', async () => {
  phone.speech.voices = phone.speech.voices.filter(({ language }) => !language.startsWith('bg'));
  const press = await open('Voice alerts');
  expect(screen.queryByText(/no offline/)).toBeNull();

  await press('Български', 'radio');
  expectText(/no offline voice for this language, so alerts are spoken in English/);
});

test('Off is the mute of Drive, and choosing an amount lifts it', async () => {
  const press = await open('Voice alerts');
  await press(/^Detailed/, 'radio');
  await press('Off', 'radio');
  expect(phone.runtime.settings.values).toMatchObject({ voiceOn: false, voiceAmount: 'reports' });

  await press(/^Warnings only/, 'radio');
  expect(phone.runtime.settings.values).toMatchObject({ voiceOn: true, voiceAmount: 'warnings' });
});

const ASK_ALWAYS = require('react-native').Platform.OS === 'ios' ? 'Continue' : 'Allow always';

test('an optional permission is offered until it is granted', async () => {
  phone.location.permission = 'whileUsing';
  const press = await open();
  await press(ASK_ALWAYS);

  expect(phone.location.permission).toBe('always');
  expect(screen.queryByText('Permissions')).toBeNull();
});

test('a permission that is refused leads to the system settings', async () => {
  Object.assign(phone.location, { permission: 'whileUsing', answer: 'whileUsing' });
  const press = await open();
  await press(ASK_ALWAYS);
  await press('Open system settings');

  expect(phone.openedSettings).toEqual(['app']);
});

test('a choice that cannot be stored is reported until it is', async () => {
  const press = await open('Auto-stop');
  const setReadOnly = (value) =>
    phone.runtime.storage.read((database) => database.execAsync(`PRAGMA query_only = ${value}`));
  await setReadOnly(true);
  await press('Never', 'radio');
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

  expectText('Гласови съобщения');
});

test('the licence on screen is the project’s own', async () => {
  const press = await open('About');
  await press('Licences');
  const licence = readFileSync(path.join(__dirname, '../../LICENSE'), 'utf8');
  for (const paragraph of licence.split(/\r?\n\r?\n/)) expectText(paragraph);
});

test('the Zones screen finds a zone by its Bulgarian name', async () => {
  await open(null, 'Zones');
  const { fireEvent } = require('@testing-library/react-native/pure');
  await act(() =>
    fireEvent.changeText(screen.getByLabelText('Search by place or road'), 'покровник'),
  );

  expectText(`2 of ${bundledZones.length} zones`);
  expectText(ZONE.nameEn);
});
