import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { build } from 'esbuild';

import { filesIn } from '../files.mjs';

/** The published zone list must come from the network. The page and the fonts have other copies. */
const NOT_KEPT = /^(zones\.json|404\.html)$|\.ttf$/;

/** Writes the service worker with the list of files to keep, so that it changes when any does. */
export async function writeServiceWorker(folder) {
  const digestOf = (file) =>
    createHash('sha256')
      .update(readFileSync(path.join(folder, file)))
      .digest('base64url');
  const files = filesIn(folder)
    .filter((file) => !NOT_KEPT.test(file))
    // An asset's name holds its digest, which lets Workbox take the copy that the page has fetched.
    .map((url) => ({ url, revision: url.startsWith('assets/') ? null : digestOf(url) }));

  await build({
    entryPoints: ['src/platform/webApp/serviceWorker.ts'],
    outfile: path.join(folder, 'sw.js'),
    bundle: true,
    minify: true,
    define: { APP_FILES: JSON.stringify(files) },
  });
}
