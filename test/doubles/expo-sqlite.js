/** Real SQLite on the make-believe phone's disk, so that a relaunched app finds its data. */
import { mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';

import { openNodeDatabase } from '../../dev/nodeDatabase';
import { native } from '../support/device';
import { appFolder } from '../support/disk';

const connections = (globalThis.sqliteConnections ??= []);

function closeConnections() {
  for (const connection of connections.splice(0)) connection.closeAsync().catch(() => {});
}

// Being loaded again means that the last process is dead, and its locks with it.
closeConnections();

export const defaultDatabaseDirectory = path.join(appFolder('document'), 'SQLite');

export const openDatabaseAsync = native((name, _options, folder = defaultDatabaseDirectory) => {
  mkdirSync(folder, { recursive: true });
  const connection = openNodeDatabase(path.join(folder, name));
  connections.push(connection);
  return Object.fromEntries(
    Object.entries(connection).map(([method, call]) => [method, native(call)]),
  );
});

/** For tests: what uninstalling the app does. */
export function eraseDatabases() {
  closeConnections();
  rmSync(defaultDatabaseDirectory, { recursive: true, force: true });
}
