import { database } from '@/platform/database';
import { device } from '@/platform/device';
import { liveDisplay } from '@/platform/liveDisplay';
import { location } from '@/platform/location';
import { permissions } from '@/platform/permissions';
import { sharing } from '@/platform/sharing';
import { speech } from '@/platform/speech';
import { webApp } from '@/platform/webApp';
import { zones } from '@/platform/zones';
import { createRuntime } from '@/runtime/runtime';

/** Made on import: the system may launch the app with no screen, only to hand it fixes. */
export const runtime = createRuntime({
  database,
  device,
  liveDisplay,
  location,
  permissions,
  sharing,
  speech,
  webApp,
  zones,
});
