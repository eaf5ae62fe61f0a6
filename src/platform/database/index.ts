import { File } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';

import type { DatabasePort } from '@/runtime/storage/port';
import { deleteFilesSetAside, setFilesAside, type Files } from '@/runtime/storage/setAside';

const NAME = 'tracker.db';

const folder = (): string => String(defaultDatabaseDirectory);
/** expo-sqlite gives a bare path, and expo-file-system takes only URIs. */
const fileNamed = (name: string): File => new File(`file://${folder()}`, name);

const files: Files = {
  exists: (name) => fileNamed(name).exists,
  rename: (from, to) => fileNamed(from).rename(to),
  delete: (name) => fileNamed(name).delete(),
};

export const database: DatabasePort = {
  // A shared connection would be found again by its path after its file had been set aside.
  open: () => openDatabaseAsync(NAME, { useNewConnection: true }),
  setAside: () => Promise.resolve().then(() => `${folder()}/${setFilesAside(NAME, files)}`),
  discardSetAside: () => Promise.resolve().then(() => deleteFilesSetAside(NAME, files)),
};
