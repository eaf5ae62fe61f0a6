import { once } from 'node:events';
import { cpSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';

import send from 'send';

import { projectPath } from '../../../tools/paths';

const TEN_MINUTES_MS = 600_000;

/**
 * Hosts a copy of the built app as GitHub Pages would: plain files under a path, which a browser
 * may cache for ten minutes, and 404.html for any other address under it.
 */
export async function hostApp(folder, hostPath) {
  cpSync(projectPath('dist/web'), folder, { recursive: true });
  const asked = [];
  const refused = new Set();
  const server = createServer((request, response) => {
    const { pathname } = new URL(request.url, 'http://127.0.0.1');
    const file = pathname.slice(hostPath.length) || 'index.html';
    asked.push(file);
    if (!pathname.startsWith(hostPath) || refused.has(file)) return response.writeHead(404).end();
    send(request, `/${file}`, { root: folder, maxAge: TEN_MINUTES_MS })
      .on('error', () =>
        response
          .writeHead(404, { 'Content-Type': 'text/html' })
          .end(readFileSync(path.join(folder, '404.html'))),
      )
      .pipe(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}${hostPath}`,
    folder,
    /** The files that were asked for, in order. */
    asked,
    /** Files to answer with an error. */
    refused,
    stop: () => server.close().closeAllConnections(),
    publishUpdate: () => publishUpdate(folder),
  };
}

/** As in a real release, the scripts get new names and the old ones are gone. */
async function publishUpdate(folder) {
  const { filesIn } = await import('../../../scripts/files.mjs');
  const { writeServiceWorker } = await import('../../../scripts/web/serviceWorker.mjs');
  renameSync(path.join(folder, '_expo'), path.join(folder, '_next'));
  for (const name of filesIn(folder).filter((file) => /\.(js|html)$/.test(file))) {
    const file = path.join(folder, name);
    const text = readFileSync(file, 'utf8').replaceAll('_expo/static', '_next/static');
    writeFileSync(file, text.replace('<main id="root"', '$& data-testid="updated"'));
  }
  await writeServiceWorker(folder);
}
