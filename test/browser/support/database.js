import { readFileSync } from 'node:fs';

import { expect, test } from './fixtures';
import { nodeDatabase } from '../../../dev/nodeDatabase';
import { insertTrip } from '../../../src/runtime/history/tripTable';
import { writeSettings } from '../../../src/runtime/settings/settingsTable';
import { Storage } from '../../../src/runtime/storage/storage';

/** The bytes of a database that is past the welcome and holds these trips. */
export async function databaseWith(records, settings = {}) {
  const file = test.info().outputPath('tracker.db');
  const storage = new Storage(nodeDatabase());
  await storage.write(async (database) => {
    await writeSettings(database, { hasFinishedWelcome: true, ...settings });
    for (const record of records) await insertTrip(database, record, record.trip.exitAt);
  });
  await storage.read((database) => database.runAsync('VACUUM INTO ?', [file]));
  return readFileSync(file);
}

/** Runs in the page. expo-sqlite keeps a database behind a header that names it. */
async function overwriteDatabase(base64) {
  const HEADER_BYTES = 4096;
  const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
  for (const handle of await Array.fromAsync(folder.values())) {
    const header = await (await handle.getFile()).slice(0, HEADER_BYTES).arrayBuffer();
    const isDatabase = new TextDecoder().decode(header).includes('.db\0');
    const content = Uint8Array.from(atob(isDatabase ? base64 : ''), (byte) => byte.charCodeAt(0));
    await new Blob([header, content]).stream().pipeTo(await handle.createWritable());
  }
}

/** Opens the app on these bytes. */
export async function openOnDatabase(page, bytes) {
  await page.goto('/');
  await page.getByTestId('welcome-next').waitFor();
  await page.route('/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/blank');
  // The app's worker holds the files for a moment after its page has gone.
  await expect(() => page.evaluate(overwriteDatabase, bytes.toString('base64'))).toPass();
  await page.goto('/');
}

/** All that the app has stored in the browser, as text. */
export const storedText = (page) =>
  page.evaluate(async () => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    const files = Array.fromAsync(folder.values(), async (each) => (await each.getFile()).text());
    return [...(await files), JSON.stringify([localStorage, sessionStorage])].join();
  });
