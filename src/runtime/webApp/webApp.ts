import { createStore } from 'zustand/vanilla';

import { SECOND_MS } from '@/engine';

import type { WebAppPort, WebAppStatus } from './port';
import type { Drive } from '../drive/drive';
import type { Journal } from '../drive/journal';
import type { DevicePort } from '../ports';
import type { Storage } from '../storage/storage';
import type { Voice } from '../voice/voice';

export interface WebAppState extends WebAppStatus {
  /** The offline copy was completed during this visit. */
  isNewlySaved: boolean;
  /** The page is back from being hidden while a drive ran. */
  wasHidden: boolean;
}

interface WebAppParts {
  port: WebAppPort;
  device: DevicePort;
  drive: Drive;
  journal: Journal;
  storage: Storage;
  voice: Voice;
  /** Settles once a drive that was cut short is running again. */
  ready: Promise<void>;
}

/** A page that is being reloaded or closed is hidden too, but is gone within this. */
const UNLOAD_MS = SECOND_MS;

/** The app as a page: kept for use offline, updated between drives, and blind when off screen. */
export class WebApp {
  readonly state = createStore<WebAppState>(() => ({
    offlineCopy: 'missing',
    hasUpdate: false,
    installWay: null,
    isPersistent: false,
    isNewlySaved: false,
    wasHidden: false,
  }));

  constructor(private readonly parts: WebAppParts) {
    const { port, device, drive } = parts;
    port.onStatus((change) => this.take(change));
    port.onOnline(() => this.keepOffline());
    port.onHidden(() => {
      this.state.setState({ wasHidden: false });
      setTimeout(() => {
        if (!device.isForeground()) this.warnOffScreen();
      }, UNLOAD_MS);
    });
    device.onForeground(() => {
      this.state.setState({ wasHidden: drive.isRunning });
      // Again, since a phone may not let a hidden page speak.
      this.warnOffScreen();
      this.keepOffline();
    });
    drive.session.states.subscribe(() => {
      if (this.state.getState().wasHidden && !drive.isRunning) {
        this.state.setState({ wasHidden: false });
      }
    });
  }

  keepOffline(): void {
    this.parts.port.keepOffline().catch(this.parts.device.log);
  }

  install(): void {
    this.parts.port.promptInstall().catch(this.parts.device.log);
  }

  /** Reloads into the waiting version, unless that could cost the driver anything. */
  async update(): Promise<void> {
    const { port } = this.parts;
    if (!(await this.isAtRest())) return;
    await port.activateUpdate();
    if (await this.isAtRest()) port.reload();
  }

  private async isAtRest(): Promise<boolean> {
    const { drive, journal, storage, ready } = this.parts;
    await ready;
    // A read takes its turn after every write that is under way.
    await storage.read(() => Promise.resolve()).catch(() => undefined);
    const mayDriveElsewhere = storage.state.getState().problem === 'otherTab';
    return !drive.isRunning && !journal.mustRetry && !mayDriveElsewhere;
  }

  private take(change: Partial<WebAppStatus>): void {
    const before = this.state.getState();
    const isNewlySaved = before.offlineCopy === 'saving' && change.offlineCopy === 'saved';
    this.state.setState({ ...change, isNewlySaved: before.isNewlySaved || isNewlySaved });
    // Once the page is in use a reload would surprise, so Drive offers it instead.
    if (change.hasUpdate && !before.hasUpdate && !this.parts.port.wasUsed()) void this.update();
  }

  private warnOffScreen(): void {
    if (this.parts.drive.isRunning) this.parts.voice.announce('offScreen');
  }
}
