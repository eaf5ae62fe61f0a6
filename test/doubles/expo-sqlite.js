/**
 * Real SQLite on temporary files. They outlive `jest.resetModules`, as a phone's outlive the
 * process, so an app that is killed and launched again finds its data.
 */
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { openNodeDatabase } from '../../dev/nodeDatabase';

const disk = (globalThis.sqliteDisk ??= {
  folder: mkdtempSync(path.join(tmpdir(), 'tracker-sqlite-')),
  connections: [],
});

function closeConnections() {
  for (const connection of disk.connections.splice(0)) connection.closeAsync().catch(() => {});
}

// Being loaded again means that the last process is dead, and its locks with it.
closeConnections();

export const defaultDatabaseDirectory = disk.folder;

export async function openDatabaseAsync(name, _options, directory = defaultDatabaseDirectory) {
  mkdirSync(directory, { recursive: true });
  const connection = openNodeDatabase(path.join(directory, name));
  disk.connections.push(connection);
  return connection;
}

/** For tests: what uninstalling the app does. */
export function eraseDatabases() {
  closeConnections();
  rmSync(disk.folder, { recursive: true, force: true });
}
