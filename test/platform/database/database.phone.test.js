import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';

import { zoneById } from '../../../dev/bundledZones';
import { simulate } from '../../../dev/simulator/journey';
import { createPhone } from '../../support/phone';

async function driveInBackground(phone) {
  await (await phone.launch()).drive.start();
  await phone.toBackground();
  await phone.drive(
    simulate({ zones: [zoneById('a3-balgarchevo-pokrovnik')], speedKmh: 120 }).fixes(),
  );
}

test('a trip saved in the background is there after a kill', async () => {
  const phone = createPhone();
  await driveInBackground(phone);
  phone.kill();
  expect(await (await phone.launch()).history.list(9)).toMatchObject([{ result: 'under' }]);
});

test('a damaged database is renamed in its own folder', async () => {
  const phone = createPhone();
  const folder = require('expo-sqlite').defaultDatabaseDirectory;
  const garbage = 'not a database '.repeat(100);
  mkdirSync(folder);
  writeFileSync(`${folder}/tracker.db`, garbage);
  await driveInBackground(phone);

  expect(readFileSync(`${folder}/tracker.db.damaged-1`, 'utf8')).toBe(garbage);
  expect(await phone.runtime.history.list(9)).toHaveLength(1);
});

test('an export reaches the share sheet only when asked for, and is gone after the next launch', async () => {
  const phone = createPhone();
  const { shared } = require('expo-sharing').system;
  await driveInBackground(phone);
  await phone.toForeground();
  expect(shared).toEqual([]);

  await phone.runtime.exporter.exportAll('bg');
  await phone.runtime.exporter.exportAll('bg');
  const sheet = { mimeType: 'text/csv', text: expect.stringContaining('Българчево') };
  expect(shared).toMatchObject([sheet, sheet]);
  expect(existsSync(shared[1].file)).toBe(true);

  phone.kill();
  await phone.launch();
  expect(existsSync(shared[1].file)).toBe(false);
});
