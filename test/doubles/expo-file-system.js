/** Real files on the make-believe phone's disk. Like the real module, it takes only file URIs. */
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { appFolder } from '../support/disk';

class Entry {
  constructor(base, ...names) {
    this.path = path.join(base.path ?? fileURLToPath(base), ...names);
  }
  get uri() {
    return pathToFileURL(this.path).href;
  }
  get name() {
    return path.basename(this.path);
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
  rename(name) {
    const target = path.join(path.dirname(this.path), name);
    if (name.includes('/') || fs.existsSync(target)) throw new Error(`Cannot rename to ${name}.`);
    fs.renameSync(this.path, target);
    this.path = target;
  }
}

export class File extends Entry {
  get exists() {
    return fs.existsSync(this.path) && fs.statSync(this.path).isFile();
  }
  write(content) {
    fs.writeFileSync(this.path, content);
  }
}

export class Directory extends Entry {
  get exists() {
    return fs.existsSync(this.path) && fs.statSync(this.path).isDirectory();
  }
  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.name} already exists.`);
    if (!this.exists) fs.mkdirSync(this.path, { recursive: intermediates });
  }
}

export const Paths = {
  get cache() {
    return new Directory({ path: appFolder('cache') });
  },
  get document() {
    return new Directory({ path: appFolder('document') });
  },
};
