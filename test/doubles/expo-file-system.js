/** Real files on the make-believe phone's disk. Like the real module, it takes only file URIs. */
import { createHash } from 'node:crypto';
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

export const FileMode = { ReadWrite: 'rw', ReadOnly: 'r' };

export class File extends Entry {
  get exists() {
    return fs.existsSync(this.path) && fs.statSync(this.path).isFile();
  }
  write(content) {
    fs.writeFileSync(this.path, content);
  }
  create() {
    fs.writeFileSync(this.path, '', { flag: 'wx' });
  }
  get size() {
    return fs.statSync(this.path).size;
  }
  get md5() {
    return createHash('md5').update(fs.readFileSync(this.path)).digest('hex');
  }
  async bytes() {
    return fs.readFileSync(this.path);
  }
  /** The default mode also writes, which iOS refuses for a file inside the app. */
  open(mode = FileMode.ReadWrite) {
    if (mode !== FileMode.ReadOnly && this.path.startsWith(appFolder('bundle'))) {
      throw new Error(`No permission to write ${this.name}.`);
    }
    const bytes = fs.readFileSync(this.path);
    return {
      offset: 0,
      readBytes(length) {
        return bytes.subarray(this.offset, (this.offset += length));
      },
      close() {},
    };
  }
}

export class Directory extends Entry {
  get uri() {
    return `${super.uri}/`;
  }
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
