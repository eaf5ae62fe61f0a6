/** Temporary folders that outlive `jest.resetModules`, and are deleted when the test file ends. */
import { mkdirSync, mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { onDevice } from './device';

export function newFolder() {
  globalThis.testDisk ??= mkdtempSync(path.join(tmpdir(), 'tracker-test-'));
  return mkdtempSync(globalThis.testDisk + path.sep);
}

/** One of the app's folders on the make-believe phone. */
export function appFolder(name) {
  const folder = path.join(onDevice('disk', newFolder), name);
  mkdirSync(folder, { recursive: true });
  return folder;
}
