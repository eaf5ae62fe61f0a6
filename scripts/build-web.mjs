import { cpSync } from 'node:fs';
import path from 'node:path';

import { expo, resolve } from './expo.mjs';

/** Files that libraries load at run time, by default from a CDN. */
const VENDORED = [
  'canvaskit-wasm/bin/full/canvaskit.wasm',
  'maplibre-gl/dist/maplibre-gl-worker.mjs',
];

for (const file of VENDORED) cpSync(resolve(file), path.join('public/vendor', path.basename(file)));
expo('export', '--platform', 'web', '--output-dir', 'dist/web');
