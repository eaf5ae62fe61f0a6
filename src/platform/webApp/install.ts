import type { InstallWay } from '@/runtime/webApp/port';

/** Only browsers built on Chromium send it, and each event can prompt once. */
interface BeforeInstallPromptEvent extends Event {
  prompt: () => Promise<unknown>;
}

let offer: BeforeInstallPromptEvent | null = null;
let listener: ((way: InstallWay | null) => void) | undefined;

function menuWay(): InstallWay | null {
  if (matchMedia('(display-mode: standalone)').matches) return null;
  // Safari has this property, and so has every browser on an iPhone or iPad.
  if (!('standalone' in navigator)) return 'browserMenu';
  return navigator.maxTouchPoints > 0 ? 'shareMenu' : 'fileMenu';
}

export function onInstallWay(report: (way: InstallWay | null) => void): void {
  listener = report;
  report(menuWay());
  addEventListener('beforeinstallprompt', (event) => {
    // Left alone, the browser may lay its own banner over a drive.
    event.preventDefault();
    offer = event as BeforeInstallPromptEvent;
    report('prompt');
  });
  addEventListener('appinstalled', () => report(null));
}

export async function promptInstall(): Promise<void> {
  listener?.(menuWay());
  await offer?.prompt();
}
