import { SECOND_MS } from '@/engine';

import type { LiveDisplayPort } from './port';
import type { Drive } from '../drive/drive';
import type { DevicePort } from '../ports';
import type { Settings } from '../settings/settings';
import type { Voice } from '../voice/voice';

interface Parts {
  drive: Drive;
  settings: Settings;
  voice: Voice;
  device: DevicePort;
}

/** A thumb in a moving car taps twice, and by then Mute has become Unmute. */
const SECOND_TAP_MS = SECOND_MS;

/** Acts on what the display tells the app, which the system may have launched only for that. */
export function listenToDisplay(port: LiveDisplayPort, parts: Parts): void {
  const { drive, settings, voice, device } = parts;
  let tappedAt = -Infinity;

  port.onStale?.(async () => {
    await drive.receive([]);
    // An app without its service is frozen again as soon as this resolves.
    await voice.untilSilent();
  });
  port.onCommand?.(async (command) => {
    if (Math.abs(device.now() - tappedAt) < SECOND_TAP_MS) return;
    tappedAt = device.now();
    await (command === 'stop' ? drive.stop() : settings.update({ voiceOn: command === 'unmute' }));
  });
}
