/** What the runtime needs from a device. `src/platform` provides it for iOS, Android and the web. */

import type { Timestamp } from '@/engine';
import type { Language } from '@/i18n/language';

import type { LocationPort } from './drive/port';
import type { SharingPort } from './history/port';
import type { LiveDisplayPort } from './liveDisplay/port';
import type { PermissionsPort } from './permissions/port';
import type { DatabasePort } from './storage/port';
import type { SpeechPort } from './voice/port';
import type { WebAppPort } from './webApp/port';
import type { ZonesPort } from './zones/port';

export interface DevicePort {
  now: () => Timestamp;
  language: () => Language;
  isForeground: () => boolean;
  /** Calls the listener each time that the app comes back on screen. */
  onForeground: (listener: () => void) => void;
  /** Notes a failure that the app carried on from. It goes to the local log and nowhere else. */
  log: (error: unknown) => void;
}

export interface Ports {
  device: DevicePort;
  database: DatabasePort;
  zones: ZonesPort;
  sharing: SharingPort;
  permissions: PermissionsPort;
  location: LocationPort;
  speech: SpeechPort;
  webApp?: WebAppPort;
  liveDisplay: LiveDisplayPort;
}
