import { SECOND_MS } from '@/engine';
import { createRuntime } from '@/runtime/runtime';
import { StorageError } from '@/runtime/storage/problem';

import { zoneById } from '../../../dev/bundledZones';
import { createFakeDevice } from '../../../dev/fakePorts';
import { simulate } from '../../../dev/simulator/journey';
import { flakyDatabase } from '../../support/flakyDatabase';
import { freezeTimers, settle } from '../../support/timers';

const PASS = simulate({ zones: [zoneById('a3-balgarchevo-pokrovnik')], speedKmh: 120 }).fixes();
const OFF_SCREEN = expect.stringContaining('Keep the app on screen');

/** The app in a make-believe page, which notes how many trips were stored at each reload. */
async function openPage({ wasUsed = false, database = flakyDatabase() } = {}) {
  freezeTimers();
  const page = { tripsAtReload: [] };
  const port = {
    onStatus: (listener) => (page.report = listener),
    onHidden: (listener) => {
      page.hide = () => listener((fake.isForeground = false));
    },
    onOnline: () => {},
    wasUsed: () => wasUsed,
    keepOffline: async () => {},
    activateUpdate: jest.fn(async () => {}),
    reload: async () =>
      page.tripsAtReload.push(
        (await database.sqlite.getAllAsync('SELECT * FROM trips', [])).length,
      ),
  };
  const fake = createFakeDevice({ database, webApp: port });
  return { ...createRuntime(fake.ports), fake, database, port, page };
}

describe('an update', () => {
  test.each([
    ['reloads a page that nobody has touched', false, 1],
    ['leaves a page that is in use alone', true, 0],
  ])('%s', async (_, wasUsed, reloads) => {
    const { page } = await openPage({ wasUsed });
    page.report({ hasUpdate: true });
    await settle();
    expect(page.tripsAtReload).toHaveLength(reloads);
  });

  test('waits until a trip whose write failed has been stored', async () => {
    const { webApp, drive, database, fake, port, page } = await openPage();
    await drive.start();
    database.failOn = /INTO trips/;
    for (const fix of PASS) await fake.deliver(fix);
    await drive.stop();
    await webApp.update();
    expect(port.activateUpdate).not.toHaveBeenCalled();

    database.failOn = null;
    await jest.advanceTimersByTimeAsync(60 * SECOND_MS);
    await webApp.update();
    await settle();
    expect(page.tripsAtReload).toEqual([1]);
  });

  test('is not let through by another write that succeeds meanwhile', async () => {
    const { webApp, drive, storage, database, fake, page } = await openPage();
    await drive.start();
    database.failOn = /INTO trips/;
    for (const fix of PASS) await fake.deliver(fix);
    await drive.stop();
    await storage.write(async () => {});
    await webApp.update();
    await settle();
    expect(page.tripsAtReload).toEqual([]);
  });

  test('is left to the tab that has the database, where a drive may be running', async () => {
    const open = () => Promise.reject(new StorageError('otherTab', 'In use.'));
    const { webApp, port } = await openPage({ database: { ...flakyDatabase(), open } });
    await webApp.update();
    expect(port.activateUpdate).not.toHaveBeenCalled();
  });

  test('does not reload a drive that began while it was taking over', async () => {
    const { webApp, drive, port, page } = await openPage();
    port.activateUpdate.mockImplementation(() => drive.start());
    await webApp.update();
    await settle();
    expect([drive.isRunning, page.tripsAtReload]).toEqual([true, []]);
  });
});

describe('a hidden page', () => {
  test('says at once and on its return that it cannot measure, until Stop', async () => {
    const { webApp, drive, fake, page } = await openPage();
    await drive.start();
    await settle();
    fake.spoken = [];

    page.hide();
    await jest.advanceTimersByTimeAsync(2 * SECOND_MS);
    expect(fake.spoken).toEqual([OFF_SCREEN]);
    fake.comeToForeground();
    await settle();
    expect(fake.spoken).toEqual([OFF_SCREEN, OFF_SCREEN]);
    expect(webApp.state.getState().wasHidden).toBe(true);

    await drive.stop();
    expect(webApp.state.getState().wasHidden).toBe(false);
  });

  test('says nothing when no drive is running', async () => {
    const { webApp, fake, page } = await openPage();
    page.hide();
    await jest.advanceTimersByTimeAsync(2 * SECOND_MS);
    fake.comeToForeground();
    await settle();
    expect([fake.spoken, webApp.state.getState().wasHidden]).toEqual([[], false]);
  });
});
