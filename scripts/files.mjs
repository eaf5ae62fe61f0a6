import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

/** Every file under a folder, by its path from there, with forward slashes. */
export const filesIn = (folder) =>
  readdirSync(folder, { recursive: true })
    .filter((file) => statSync(path.join(folder, file), { throwIfNoEntry: false })?.isFile())
    .map((file) => file.replaceAll(path.sep, '/'))
    .sort();
