import { HOUR_MS } from '@/engine';
import { parseDownload } from '@/platform/zones/parseDownload';
import { writeDocument } from '@/runtime/storage/documents';

import { launchWith, list, SECOND, THIRD } from './lists';
import { START_AT } from '../../../dev/simulator/journey';

const CODE_PAGE = new TextDecoder('windows-1251').decode(Uint8Array.from(Array(256).keys()));
const inWindows1251 = (text) => Uint8Array.from(text, (letter) => CODE_PAGE.indexOf(letter));

/** Today is 14 September 2026, and the bundled list is of the 1st. */
const offer = (changes) => JSON.stringify({ ...list('2027', THIRD), ...changes });

const BAD_LISTS = [
  ['saved as Windows-1251', new TextDecoder().decode(inWindows1251(offer())), 'encoding'],
  ['with every zone inactive', offer({ zones: [{ ...THIRD, active: false }] }), 'noActiveZone'],
  ['dated the day after tomorrow', offer({ dataDate: '2026-09-16' }), 'datedAhead'],
  ['dated before the present one', offer({ dataDate: '2026-08-31' }), 'datedBefore'],
];

function check({ fake, zoneUpdates }, text) {
  fake.ports.zones.source.fetchDataset = async () => parseDownload(text);
  return zoneUpdates.check();
}

describe.each(BAD_LISTS)('a list %s', (_, text, kind) => {
  test('is refused with its cause, and the present download stays', async () => {
    const app = await launchWith();
    await check(app, JSON.stringify(list('2026.10', SECOND)));

    expect(await check(app, text)).toMatchObject({ kind });
    expect(app.zones.current.version).toBe('2026.10');
    const restarted = await launchWith({ database: app.database });
    expect(restarted.zones.current.version).toBe('2026.10');
  });

  test.each([
    ['in force', { inUse: text, next: null }, '2026.9.2'],
    ['waiting', { inUse: JSON.stringify(list('2026.10', SECOND)), next: text }, '2026.10'],
  ])(
    'that an earlier release left %s is passed over, and bars no update',
    async (_, stored, version) => {
      const { storage, database } = await launchWith();
      await storage.write((connection) => writeDocument(connection, 'zones', stored));
      const app = await launchWith({ database });
      expect(app.zones.current.version).toBe(version);

      expect(await check(app, offer({ version: '2026.11' }))).toMatchObject({ kind: 'updated' });
    },
  );
});

test.each([
  ['the same day as the present one', '2026-09-01'],
  ['tomorrow, which it may be in another time zone', '2026-09-15'],
])('a list dated %s is taken', async (_, dataDate) => {
  expect(await check(await launchWith(), offer({ dataDate }))).toMatchObject({ kind: 'updated' });
});

describe('going back to the built-in list', () => {
  const ABSURD = list('9999', THIRD);

  async function launchWithAbsurd() {
    const app = await launchWith({ answer: ABSURD });
    await app.zoneUpdates.check();
    return app;
  }

  async function eightDaysAfterReverting(answer) {
    const { zoneUpdates, zones, database } = await launchWithAbsurd();
    await zoneUpdates.revert();
    expect(zones.current.source).toBe('bundled');
    return launchWith({ answer, database, isForeground: true, now: START_AT + 8 * 24 * HOUR_MS });
  }

  test('is not undone by the weekly check, but by one on request', async () => {
    const { zones, zoneUpdates, server } = await eightDaysAfterReverting(ABSURD);
    expect([server.requests, zones.current.source]).toEqual([1, 'bundled']);

    await zoneUpdates.check();
    expect(zones.current.version).toBe('9999');
  });

  test('lets the weekly check take the next list, even of a lower version', async () => {
    const { zones } = await eightDaysAfterReverting(list('2026.10', SECOND));
    expect(zones.current.version).toBe('2026.10');
  });

  test('says so if it cannot be stored, and changes nothing', async () => {
    const { zoneUpdates, zones, database } = await launchWithAbsurd();
    database.failOn = /^INSERT.* zones$/;
    await zoneUpdates.revert();

    expect(zoneUpdates.state.getState().outcome).toEqual({ kind: 'notSaved' });
    expect(zones.current.version).toBe('9999');
  });
});
