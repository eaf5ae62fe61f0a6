import type { WebAppPort, WebAppStatus } from '@/runtime/webApp/port';

import { onInstallWay, promptInstall } from './install';
import { activateUpdate, keepOffline } from './offlineCopy';

let report: (change: Partial<WebAppStatus>) => void = () => undefined;
let wasUsed = false;

for (const type of ['pointerdown', 'keydown']) {
  addEventListener(type, () => (wasUsed = true), { capture: true, once: true });
}

/** Firefox puts the question to the user, so it is asked once a visit. */
let persisting: Promise<void> | undefined;
const persist = async (): Promise<void> =>
  report({ isPersistent: await navigator.storage.persist() });

export const webApp: WebAppPort = {
  onStatus: (listener) => {
    report = listener;
    onInstallWay((installWay) => report({ installWay }));
    // A browser that said no to a page says yes to an installed app.
    addEventListener('appinstalled', () => void persist());
  },
  onHidden: (listener) => {
    document.addEventListener('visibilitychange', () => {
      if (document.visibilityState === 'hidden') listener();
    });
  },
  onOnline: (listener) => addEventListener('online', listener),
  wasUsed: () => wasUsed,
  keepOffline: async () => {
    await Promise.all([keepOffline(report), (persisting ??= persist())]);
  },
  promptInstall,
  activateUpdate,
  reload: () => location.reload(),
};
