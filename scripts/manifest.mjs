// The package holds only dist/, which has every library compiled in, so installing it should fetch
// nothing. Expo, however, needs those libraries under `dependencies`. Two things reconcile that:
// `bundleDependencies` keeps npm from fetching them when it reads package.json from a git URL, and
// the manifest that is packed lists them as development dependencies, which keeps them out of it.
// Adding a package makes npm freeze `bundleDependencies` into a list without that package, so the
// `dependencies` script sets it back to true.
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';

const MANIFEST = 'package.json';
const ORIGINAL = 'package.json.orig';

function packedForm(text) {
  const { dependencies, devDependencies, ...manifest } = JSON.parse(text);
  const packed = {
    ...manifest,
    bundleDependencies: undefined,
    devDependencies: { ...dependencies, ...devDependencies },
  };
  return `${JSON.stringify(packed, null, 2)}\n`;
}

export function swapInPackedManifest() {
  const original = readFileSync(MANIFEST, 'utf8');
  writeFileSync(ORIGINAL, original);
  writeFileSync(MANIFEST, packedForm(original));
}

/** Safe to call at any time: it never overwrites a manifest that has been edited since. */
export function restoreManifest() {
  if (!existsSync(ORIGINAL)) return;
  const original = readFileSync(ORIGINAL, 'utf8');
  if (readFileSync(MANIFEST, 'utf8') === packedForm(original)) writeFileSync(MANIFEST, original);
  rmSync(ORIGINAL);
}
