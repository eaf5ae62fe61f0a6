import { File } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';

import type { DatabasePort } from '@/runtime/storage/port';
import { setFilesAside } from '@/runtime/storage/setAside';

const NAME = 'tracker.db';

function setAside(): string {
  // expo-sqlite gives a bare path, and expo-file-system takes only URIs.
  const folder = String(defaultDatabaseDirectory);
  const fileNamed = (name: string): File => new File(`file://${folder}`, name);
  const keptName = setFilesAside(NAME, {
    exists: (name) => fileNamed(name).exists,
    rename: (from, to) => fileNamed(from).rename(to),
  });
  return `${folder}/${keptName}`;
}

export const database: DatabasePort = {
  // A shared connection would be found again by its path after its file had been set aside.
  open: () => openDatabaseAsync(NAME, { useNewConnection: true }),
  setAside: () => Promise.resolve().then(setAside),
};
