/** The page's side of the service worker. */

import type { WebAppStatus } from '@/runtime/webApp/port';

type Report = (change: Partial<WebAppStatus>) => void;

/** Registering again would queue behind the browser's own update check, which a bad signal stalls. */
async function register(): Promise<ServiceWorkerRegistration> {
  const known = await navigator.serviceWorker.getRegistration();
  if (known?.active && known.scope === document.baseURI) return known;
  return navigator.serviceWorker.register('sw.js');
}

export async function keepOffline(report: Report): Promise<void> {
  const registration = await register();
  const look = (): void => {
    const { installing, waiting, active } = registration;
    const coming = installing ?? waiting;
    if (coming) coming.onstatechange = look;
    if (active) report({ offlineCopy: 'saved', ...(waiting && { hasUpdate: true }) });
    else report({ offlineCopy: coming ? 'saving' : 'missing' });
  };
  registration.onupdatefound = look;
  look();
  // With no connection this fails, and the copy in hand serves.
  if (registration.active) await registration.update().catch(() => undefined);
}

export async function activateUpdate(): Promise<void> {
  const waiting = (await navigator.serviceWorker.getRegistration())?.waiting;
  if (!waiting) return;
  await new Promise((resolve) => {
    waiting.addEventListener('statechange', resolve, { once: true });
    waiting.postMessage('activate');
  });
}
