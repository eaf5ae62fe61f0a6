import { createPhone } from '../../support/phone';

jest.mock('expo-constants', () => ({
  expoConfig: { extra: { zonesUrl: 'http://localhost/repository.json' } },
}));

afterEach(() => delete process.env.EXPO_PUBLIC_ZONES_URL);

test.each([
  ['', 'http://localhost/repository.json'],
  ['http://localhost/chosen.json', 'http://localhost/chosen.json'],
])('a build from a repository, given the address "%s", asks %s', async (given, asked) => {
  process.env.EXPO_PUBLIC_ZONES_URL = given;
  const phone = createPhone();
  const network = require('@react-native-community/netinfo').system;
  network.isConnected = false;
  const { zoneUpdates } = await phone.launch();
  globalThis.fetch = jest.fn(async (url) => ({ url, status: 404 }));
  network.isConnected = true;
  await zoneUpdates.check();

  expect(globalThis.fetch.mock.calls).toEqual([[asked, expect.anything()]]);
});
