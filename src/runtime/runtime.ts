import { Drive } from './drive/drive';
import { Journal } from './drive/journal';
import { Tracking } from './drive/tracking';
import { Exporter } from './history/exporter';
import { History } from './history/history';
import { Retention } from './history/retention';
import { listenToDisplay } from './liveDisplay/events';
import { LiveDisplay } from './liveDisplay/liveDisplay';
import { Permissions } from './permissions/permissions';
import type { DevicePort, Ports } from './ports';
import { Recorder } from './recorder/recorder';
import { Settings } from './settings/settings';
import { Storage } from './storage/storage';
import { Voice } from './voice/voice';
import { WebApp } from './webApp/webApp';
import { ZoneList } from './zones/zoneList';
import { ZoneUpdates } from './zones/zoneUpdates';

/** The whole app but its screens. It lives outside React, since a background launch mounts none. */
export interface Runtime {
  device: DevicePort;
  storage: Storage;
  settings: Settings;
  zones: ZoneList;
  zoneUpdates: ZoneUpdates;
  history: History;
  retention: Retention;
  exporter: Exporter;
  recorder: Recorder;
  permissions: Permissions;
  voice: Voice;
  liveDisplay: LiveDisplay;
  drive: Drive;
  /** Only in a browser. */
  webApp?: WebApp;
  /** The settings and the text of any downloaded zone list are read. No zone is parsed yet. */
  canRender: Promise<void>;
  /** A downloaded zone list is in force, and a session that was cut short is running again. */
  ready: Promise<void>;
}

export function createRuntime(ports: Ports): Runtime {
  const { device } = ports;
  const storage = new Storage(ports.database);
  const settings = new Settings(storage, device);

  const zones = new ZoneList(ports.zones, storage, device);
  const zoneUpdates = new ZoneUpdates(ports.zones, zones, settings, device);

  const history = new History(storage, ports.sharing, device, settings);
  const retention = new Retention(history, storage, settings, device);
  const recorder = new Recorder(storage, settings, ports.sharing, device);
  history.onDeleteAll(() => recorder.delete());
  const journal = new Journal(storage, history, recorder, device);

  const permissions = new Permissions(ports.permissions, device);
  const voice = new Voice(ports.speech, settings, device);
  const liveDisplay = new LiveDisplay(ports.liveDisplay, settings, voice, device);
  const tracking = new Tracking(ports.location, settings, voice, device);
  const drive = new Drive({
    device,
    settings,
    zones,
    permissions,
    voice,
    recorder,
    journal,
    tracking,
    observers: [liveDisplay, settings],
  });
  ports.location.onFixes((fixes) => drive.receive(fixes));
  listenToDisplay(ports.liveDisplay, { drive, settings, voice, device });

  const canRender = settings
    .sync()
    .then(() => zones.load())
    .catch(device.log);
  const ready = drive.launch(canRender);

  void ready.then(() => retention.purge());
  ready.then(ports.sharing.discardCopies).catch(device.log);
  const checkZones = (): void => void ready.then(() => zoneUpdates.checkIfDue());
  checkZones();
  device.onForeground(checkZones);

  return {
    device,
    storage,
    settings,
    zones,
    zoneUpdates,
    history,
    retention,
    exporter: new Exporter(history, ports.sharing, device),
    recorder,
    permissions,
    voice,
    liveDisplay,
    drive,
    webApp:
      ports.webApp &&
      new WebApp({ port: ports.webApp, device, drive, journal, storage, voice, ready }),
    canRender,
    ready,
  };
}
