// Builds the browser app into dist/web, unless nothing that goes into it has changed.
import { createHash } from 'node:crypto';
import {
  cpSync,
  existsSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';

import { buildSettingsDigest } from './build-settings.js';
import { expo, resolve } from './expo.mjs';

const OUTPUT = 'dist/web';
const BUILT_FROM = 'dist/web.digest';
const VENDOR = path.join('public', 'vendor');
/** These folders go into the app, and so may any file at the top of the project. */
const INPUT_FOLDERS = ['src', 'assets', 'public', 'plugins', 'patches', 'scripts'];
const INPUT_FILE = /^\.env|\.([cm]?js|tsx?|json)$/;

/** Files that libraries load at run time, by default from a CDN. */
const VENDORED = [
  resolve('canvaskit-wasm/bin/full/canvaskit.wasm', {
    paths: ['node_modules/@shopify/react-native-skia'],
  }),
  resolve('maplibre-gl/dist/maplibre-gl-worker.mjs'),
];

const filesIn = (folder) =>
  readdirSync(folder, { recursive: true }).map((name) => path.join(folder, name));

function digestInputs() {
  const files = [
    ...readdirSync('.').filter((name) => INPUT_FILE.test(name)),
    ...INPUT_FOLDERS.flatMap(filesIn),
  ].filter(
    (file) => !file.startsWith(VENDOR) && statSync(file, { throwIfNoEntry: false })?.isFile(),
  );

  const hash = createHash('sha256').update(buildSettingsDigest());
  for (const file of files.sort()) hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}

const digest = digestInputs();
const isBuilt = existsSync(`${OUTPUT}/index.html`) && existsSync(BUILT_FROM);

if (!isBuilt || readFileSync(BUILT_FROM, 'utf8') !== digest) {
  console.error('Building the browser app…');
  rmSync(BUILT_FROM, { force: true });
  for (const file of VENDORED) cpSync(file, path.join(VENDOR, path.basename(file)));
  expo('export', '--platform', 'web', '--output-dir', OUTPUT);
  writeFileSync(BUILT_FROM, digest);
}
