import { createHash } from 'node:crypto';
import { cpSync, existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { require as requireTypeScript } from 'tsx/cjs/api';

import { appConfig, buildSettingsDigest } from '../build-settings.js';
import { expo, resolve } from '../expo.mjs';
import { fitAnyPath } from './anyPath.mjs';
import { filesIn } from '../files.mjs';
import { writeFonts } from './fonts.mjs';
import { writeManifest } from './manifest.mjs';
import { writeNoScript } from './noScript.mjs';
import { writeServiceWorker } from './serviceWorker.mjs';

const OUTPUT = 'dist/web';
const BUILT_FROM = 'dist/web.digest';
const VENDOR = 'public/vendor';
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

function digestInputs() {
  const files = [
    ...readdirSync('.', { withFileTypes: true })
      .filter((entry) => entry.isFile() && INPUT_FILE.test(entry.name))
      .map(({ name }) => name),
    ...INPUT_FOLDERS.flatMap((folder) => filesIn(folder).map((file) => `${folder}/${file}`)),
  ].filter((file) => !file.startsWith(VENDOR));

  const hash = createHash('sha256').update(buildSettingsDigest());
  for (const file of files.sort()) hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}

/** Builds the browser app into dist/web, unless nothing that goes into it has changed. */
export async function buildWeb() {
  const digest = digestInputs();
  const isBuilt = existsSync(`${OUTPUT}/index.html`) && existsSync(BUILT_FROM);
  if (isBuilt && readFileSync(BUILT_FROM, 'utf8') === digest) return;

  console.error('Building the browser app…');
  rmSync(BUILT_FROM, { force: true });
  for (const file of VENDORED) cpSync(file, path.join(VENDOR, path.basename(file)));
  await writeFonts(VENDOR);
  expo('export', '--platform', 'web', '--output-dir', OUTPUT);

  const { catalogues } = requireTypeScript('../../src/i18n/language.ts', import.meta.url);
  writeNoScript(OUTPUT, catalogues);
  fitAnyPath(OUTPUT);
  cpSync('assets/zones.json', `${OUTPUT}/zones.json`);
  writeManifest(OUTPUT, appConfig(), catalogues);
  await writeServiceWorker(OUTPUT);
  writeFileSync(BUILT_FROM, digest);
}
