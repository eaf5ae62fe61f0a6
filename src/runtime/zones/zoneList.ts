import { createStore } from 'zustand/vanilla';

import { parseZoneDataset, ZoneIndex, type Zone, type ZoneDataset } from '@/engine';

import type { DriveObserver } from '../drive/observer';
import type { DevicePort } from '../ports';
import { createSerial } from '../serial';
import { NO_DOWNLOADS, readDownloads, writeDownloads, type Downloads } from './downloads';
import type { ZonesPort } from './port';
import { compareVersions } from './versions';
import type { Storage } from '../storage/storage';

/** A list as the app uses it: `zones` are its active ones. */
export interface ZoneEdition extends ZoneDataset {
  source: 'bundled' | 'downloaded';
  withdrawn: Zone[];
}

interface ZoneListParts {
  port: ZonesPort;
  storage: Storage;
  device: DevicePort;
  isMeasuring: () => boolean;
  /** The database may hold a pass, which a restart would resume. */
  mayResume: () => boolean;
}

/**
 * The zone list in force: the bundled one, or a download that is newer. It is parsed, checked and
 * indexed at first use, so the first screen does not pay for it and nothing ever finds it empty.
 * It never changes during a pass, since the engine drops a pass whose zone has changed.
 */
export class ZoneList implements DriveObserver {
  private readonly downloads = createStore<Downloads>(() => NO_DOWNLOADS);
  private readonly inTurn = createSerial();
  private opened: { edition?: ZoneEdition; index?: ZoneIndex } = {};
  private isLoaded = false;
  private isSaved = true;

  /** Calls the listener when `current` or `isWaiting` may have changed. */
  readonly subscribe: (listener: () => void) => () => void = this.downloads.subscribe;

  constructor(private readonly parts: ZoneListParts) {}

  get current(): ZoneEdition {
    return (this.opened.edition ??= this.open(this.downloads.getState().inUse));
  }

  get index(): ZoneIndex {
    return (this.opened.index ??= new ZoneIndex(this.current.zones));
  }

  /** A download waits for the pass in progress to end. */
  get isWaiting(): boolean {
    return this.downloads.getState().next !== null;
  }

  /** The list that will be in force after the pass in progress. */
  get latest(): ZoneEdition {
    const { next } = this.downloads.getState();
    return next === null ? this.current : this.open(next);
  }

  /** Reads the stored downloads, unless an earlier call has. */
  load(): Promise<void> {
    return this.inTurn(async () => {
      if (this.isLoaded) return;
      const stored = await this.parts.storage.read(readDownloads);
      this.isLoaded = true;
      // A pass that began before a late read is on the bundled list.
      const mustWait = this.parts.isMeasuring();
      this.set(mustWait ? { inUse: null, next: stored.next ?? stored.inUse } : stored);
    });
  }

  /** Stores a list, and puts it in force as soon as it can. If storing fails, nothing changes. */
  install(dataset: ZoneDataset): Promise<void> {
    return this.inTurn(async () => {
      const downloads = { ...this.downloads.getState(), next: JSON.stringify(dataset) };
      await this.save(downloads);
      this.set(downloads);
      await this.settle().catch(this.parts.device.log);
    });
  }

  observe(): Promise<void> | undefined {
    if (!this.isLoaded) return this.load();
    return this.canSwap || !this.isSaved ? this.inTurn(() => this.settle()) : undefined;
  }

  private get canSwap(): boolean {
    return this.isWaiting && !this.parts.isMeasuring() && !this.parts.mayResume();
  }

  private async settle(): Promise<void> {
    if (this.canSwap) {
      this.set({ inUse: this.downloads.getState().next, next: null });
      this.isSaved = false;
    }
    if (!this.isSaved) await this.save(this.downloads.getState());
  }

  private set(downloads: Downloads): void {
    if (downloads.inUse !== this.downloads.getState().inUse) this.opened = {};
    this.downloads.setState(downloads);
  }

  private async save(downloads: Downloads): Promise<void> {
    await this.parts.storage.write((database) => writeDownloads(database, downloads));
    this.isSaved = true;
  }

  private open(downloadJson: string | null): ZoneEdition {
    const bundled = parseZoneDataset(this.parts.port.readBundled());
    try {
      const download = downloadJson !== null && parseZoneDataset(JSON.parse(downloadJson));
      if (download && compareVersions(download, bundled) > 0) {
        return toEdition(download, 'downloaded');
      }
    } catch (error) {
      this.parts.device.log(error);
    }
    return toEdition(bundled, 'bundled');
  }
}

const toEdition = (dataset: ZoneDataset, source: ZoneEdition['source']): ZoneEdition => ({
  ...dataset,
  zones: dataset.zones.filter(({ active }) => active),
  withdrawn: dataset.zones.filter(({ active }) => !active),
  source,
});
