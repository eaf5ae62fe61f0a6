import path from 'node:path';

import { HOUR_MS } from '@/engine';
import { createHttpsSource } from '@/platform/zones/httpsSource';
import { ZoneSourceError } from '@/runtime/zones/port';

import { FOURTH, launchWith, list, SECOND, SHORT, THIRD } from './lists';
import { serveFolder } from '../../../cli/staticServer';
import { bundledDataset, bundledZones } from '../../../dev/bundledZones';
import { START_AT } from '../../../dev/simulator/journey';
import { launch } from '../../support/launch';
import { settle } from '../../support/timers';

const WEEK_MS = 7 * 24 * HOUR_MS;

describe('a check on request', () => {
  test.each([
    ['2026.10.1', 'updated', '2026.10.1'],
    ['2026.9.2.1', 'updated', '2026.9.2.1'],
    ['2027', 'updated', '2027'],
    ['2026.9.2', 'upToDate', '2026.9.2'],
    ['2026.09.2.0', 'upToDate', '2026.9.2'],
    ['2026.8.10', 'older', '2026.9.2'],
    ['999.12.1', 'older', '2026.9.2'],
  ])('finds %s against 2026.9.2: %s', async (version, kind, inForce) => {
    const { zoneUpdates, zones } = await launchWith({ answer: list(version, THIRD) });

    expect(await zoneUpdates.check()).toMatchObject({ kind });
    expect(zones.current.version).toBe(inForce);
  });

  test('counts zones added, changed and removed, and one switched off as removed', async () => {
    const slower = { ...SHORT, limits: { ...SHORT.limits, truck: 70 } };
    const fresh = ['x', 'y', 'z'].map((id) => ({ ...THIRD, id }));
    const { zoneUpdates, zones } = await launchWith({
      bundled: list('1', SHORT, SECOND, THIRD, FOURTH),
      answer: list('2', FOURTH, ...fresh, slower, { ...SECOND, active: false }),
    });

    expect((await zoneUpdates.check()).changes).toEqual({ added: 3, changed: 1, removed: 2 });
    expect(zones.current.zones).toHaveLength(5);
  });

  test('acceptance 10: offline, asks nothing of the server and keeps the zones', async () => {
    const { zoneUpdates, zones, server } = await launchWith({ isOnline: false });

    expect(await zoneUpdates.check()).toEqual({ kind: 'offline' });
    expect(server.requests).toBe(0);
    expect(zones.index.get(SHORT.id)).toBeDefined();
  });

  test('reports the source’s failure, keeps the list and does not count as a check', async () => {
    const failure = { kind: 'refused', status: 500 };
    const { zoneUpdates, zones, settings } = await launchWith({
      answer: new ZoneSourceError(failure),
    });
    await zoneUpdates.check();

    expect(zoneUpdates.state.getState()).toEqual({ isChecking: false, outcome: failure });
    expect(zones.current.source).toBe('bundled');
    expect(settings.values.lastUpdateCheck).toBeNull();
  });

  test('changes nothing while the list cannot be stored', async () => {
    const { zoneUpdates, zones, database } = await launchWith({ answer: list('2027', THIRD) });
    database.failOn = /^INSERT.* zones$/;
    expect(await zoneUpdates.check()).toEqual({ kind: 'notSaved' });
    expect(zones.latest.source).toBe('bundled');

    database.failOn = null;
    expect(await zoneUpdates.check()).toMatchObject({ kind: 'updated' });
  });

  test('takes the published list from a real server, and has it after a restart', async () => {
    const server = await serveFolder(path.join(__dirname, '../../../assets'));
    const port = {
      readBundled: () => list('1', SHORT),
      source: createHttpsSource(`${server.url}/zones.json`),
    };
    const device = { zones: port, isForeground: false, now: Date.parse(bundledDataset.dataDate) };
    const { zoneUpdates, database } = await launch(device);
    const { changes } = await zoneUpdates.check().finally(server.close);
    expect(changes).toEqual({ added: bundledZones.length - 1, changed: 0, removed: 0 });

    const { zones } = await launch({ ...device, database });
    expect(zones.current.zones).toEqual(bundledZones);
  });

  test('makes one request for a double tap', async () => {
    const { zoneUpdates, server } = await launchWith({ answer: list('2027', THIRD) });
    await Promise.all([zoneUpdates.check(), zoneUpdates.check()]);

    expect(server.requests).toBe(1);
    expect(zoneUpdates.state.getState().outcome.kind).toBe('updated');
  });
});

describe('the weekly check', () => {
  async function reopen({ fake }, afterMs) {
    fake.now += afterMs;
    fake.comeToForeground();
    await settle();
  }

  test.each([
    ['7 days later', WEEK_MS, 0],
    ['over 7 days later', WEEK_MS + 1, 1],
    ['after the clock was set back', -WEEK_MS, 1],
  ])('at a launch %s', async (_, afterMs, requests) => {
    const { database, server } = await launchWith({ isForeground: true });
    expect(server.requests).toBe(1);

    const next = await launchWith({ isForeground: true, database, now: START_AT + afterMs });
    expect(next.server.requests).toBe(requests);
  });

  test('waits until an app that was launched unseen is opened, and then reports its news', async () => {
    const app = await launchWith({ answer: list('2027', THIRD) });
    expect(app.server.requests).toBe(0);

    await reopen(app, 0);
    expect(app.zoneUpdates.state.getState().outcome.kind).toBe('updated');
  });

  test('is not made while the time of the last one cannot be read', async () => {
    const { database } = await launchWith({ isForeground: true });
    database.failOn = /./;
    expect((await launchWith({ isForeground: true, database })).server.requests).toBe(0);
  });

  test('stays due while offline', async () => {
    const app = await launchWith({ isForeground: true, isOnline: false });
    expect(app.zoneUpdates.state.getState().outcome).toBeNull();

    app.server.isOnline = true;
    await reopen(app, 1000);
    expect(app.server.requests).toBe(1);
  });

  test('fails quietly, and is tried again at most once an hour', async () => {
    const app = await launchWith({
      isForeground: true,
      answer: new ZoneSourceError({ kind: 'timeout' }),
    });
    await reopen(app, HOUR_MS);
    expect(app.server.requests).toBe(1);

    await reopen(app, 1);
    expect(app.server.requests).toBe(2);
    expect(app.zoneUpdates.state.getState().outcome).toBeNull();
  });
});
