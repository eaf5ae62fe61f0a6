import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import send from 'send';

interface StaticServer {
  url: string;
  close: () => Promise<void>;
}

/** A browser that opens a screen's address gets the app. Any other request means a file. */
function fileFor({ url = '/', headers }: IncomingMessage): string {
  const [pathname = '/'] = url.split('?');
  const isScreen = path.posix.extname(pathname) === '' && headers.accept?.includes('text/html');
  return isScreen ? '/' : pathname;
}

/** Serves a folder on loopback only, with Range requests. Port 0 takes any free port. */
export async function serveFolder(folder: string, port = 0): Promise<StaticServer> {
  // npm gives every packed file one fixed date, so dates cannot tell two releases apart.
  const options = { root: folder, etag: false, lastModified: false };
  const server = createServer((request, response) => {
    if (request.method === 'GET' || request.method === 'HEAD') {
      send(request, fileFor(request), options).pipe(response);
    } else {
      response.writeHead(405, { Allow: 'GET, HEAD' }).end();
    }
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: async () => {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
