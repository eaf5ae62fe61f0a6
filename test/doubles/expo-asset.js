/** iOS hands out the file inside the app. Android has no such file, and copies one to the cache. */
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { Platform } from 'react-native';

import { onDevice } from '../support/device';
import { appFolder } from '../support/disk';

/** By file name: what has become of an asset's bytes on the phone. Null is a lost file. */
export const damage = onDevice('assetDamage', () => ({}));

export class Asset {
  hash = null;
  localUri = null;

  /** Fonts and sounds come as numbers, and have no file here. */
  static fromModule = (module) => Object.assign(new Asset(), { module });

  async downloadAsync() {
    if (typeof this.module === 'string') this.unpack();
    this.downloaded = true;
    return this;
  }

  unpack() {
    const { base, ext } = path.parse(this.module);
    const bundled = fs.readFileSync(this.module);
    this.hash = createHash('md5').update(bundled).digest('hex');
    const file =
      Platform.OS === 'ios'
        ? path.join(appFolder('bundle'), base)
        : path.join(appFolder('cache'), `ExponentAsset-${this.hash}${ext}`);

    const bytes = base in damage ? damage[base](bundled) : bundled;
    if (bytes) fs.writeFileSync(file, bytes);
    else if (Platform.OS === 'android') throw new Error(`Unable to download asset ${base}`);
    this.localUri = pathToFileURL(file).href;
  }
}
