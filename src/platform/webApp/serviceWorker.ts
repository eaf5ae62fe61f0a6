/**
 * Keeps one whole version of the browser app for use offline. A newer version downloads beside it,
 * and takes over when the page asks, or once no page is open.
 */

import { clientsClaim } from 'workbox-core';
import {
  addRoute,
  createHandlerBoundToURL,
  precache,
  type PrecacheEntry,
} from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

/** Filled in by scripts/web/serviceWorker.mjs. */
declare const APP_FILES: PrecacheEntry[];
declare const self: EventTarget & {
  registration: ServiceWorkerRegistration;
  skipWaiting: () => Promise<void>;
};

/** An address with an extension means a file. Any other is a screen's. */
const FILE = /^[^?]*\.(?!html\b)\w+(\?|$)/;

precache(APP_FILES);
const readPage = createHandlerBoundToURL('index.html');

registerRoute(
  new NavigationRoute(
    async (options) => {
      const page = await (await readPage(options)).text();
      // Spares the page from looking for its folder over a connection that may not answer.
      const base = `<base href="${self.registration.scope}" />`;
      return new Response(page.replace('<head>', `<head>${base}`), {
        headers: { 'Content-Type': 'text/html; charset=utf-8' },
      });
    },
    { denylist: [FILE] },
  ),
);
addRoute();

clientsClaim();
self.addEventListener('message', () => void self.skipWaiting());
