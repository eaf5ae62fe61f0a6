import { Session } from '@/engine';

import { Drive } from './drive/drive';
import { Journal } from './drive/journal';
import { LocationRate } from './drive/locationRate';
import { History } from './history/history';
import { LiveDisplay } from './liveDisplay/liveDisplay';
import { Permissions } from './permissions/permissions';
import type { DevicePort, Ports } from './ports';
import { Settings } from './settings/settings';
import { Storage } from './storage/storage';
import { Voice } from './voice/voice';
import { ZoneList } from './zones/zoneList';

/** The whole app but its screens. It lives outside React, since a background launch mounts none. */
export interface Runtime {
  device: DevicePort;
  storage: Storage;
  settings: Settings;
  zones: ZoneList;
  history: History;
  permissions: Permissions;
  voice: Voice;
  drive: Drive;
  /** The settings are read, which is all that the first screen needs. */
  canRender: Promise<void>;
  /** The zones are indexed, and a session that was cut short is running again. */
  ready: Promise<void>;
}

export function createRuntime(ports: Ports): Runtime {
  const { device } = ports;
  const storage = new Storage(ports.database);
  const settings = new Settings(storage, device);

  const zones = new ZoneList(ports.zones);
  const session = new Session(() => zones.index);

  const history = new History();
  const journal = new Journal(session, storage, history, settings);

  const liveDisplay = new LiveDisplay(ports.liveDisplay);

  const permissions = new Permissions(ports.permissions);
  const voice = new Voice(ports.speech, settings, device);
  const locationRate = new LocationRate(ports.location, settings);
  const observers = [voice, journal, liveDisplay, locationRate];
  const drive = new Drive({
    session,
    device,
    settings,
    permissions,
    journal,
    locationRate,
    observers,
  });

  const canRender = settings.load().catch(device.log);
  const ready = canRender.then(async () => {
    await zones.load();
    await drive.reconcile();
  });

  const lookAround = (): void => {
    permissions.check().catch(device.log);
    voice.findVoices().catch(device.log);
  };
  lookAround();
  device.onForeground(() => {
    lookAround();
    settings.save().catch(device.log);
    void ready.then(() => drive.receive([]));
  });
  ports.location.onFixes((fixes) => ready.then(() => drive.receive(fixes)));

  return { device, storage, settings, zones, history, permissions, voice, drive, canRender, ready };
}
