import { createStore } from 'zustand/vanilla';

import { parseZoneDataset, ZoneIndex, type Zone, type ZoneDataset } from '@/engine';

import type { DriveObserver } from '../drive/observer';
import type { DevicePort } from '../ports';
import { NO_DOWNLOADS, readDownloads, writeDownloads, type Downloads } from './downloads';
import { objectionTo } from './objection';
import type { ZonesPort } from './port';
import type { Storage } from '../storage/storage';

/** A list as the app uses it: `zones` are its active ones. */
export interface ZoneEdition extends ZoneDataset {
  source: 'bundled' | 'downloaded';
  withdrawn: Zone[];
}

interface ZoneListState {
  /** Null until they are read. */
  downloads: Downloads | null;
  held: ZoneEdition | null;
}

/**
 * The zone list in force: the latest, unless an earlier one is held. Lists are parsed, checked and
 * indexed at first use, so the first screen does not pay for them and nothing ever finds no list.
 */
export class ZoneList implements DriveObserver {
  private readonly state = createStore<ZoneListState>(() => ({ downloads: null, held: null }));
  private readonly indexes = new WeakMap<ZoneEdition, ZoneIndex>();
  private opened: { bundled?: ZoneEdition; downloaded?: ZoneEdition[] } = {};

  /** Calls the listener when `current` or `latest` may have changed. */
  readonly subscribe: (listener: () => void) => () => void = this.state.subscribe;

  constructor(
    private readonly port: ZonesPort,
    private readonly storage: Storage,
    private readonly device: DevicePort,
  ) {}

  get current(): ZoneEdition {
    return this.state.getState().held ?? this.latest;
  }

  get latest(): ZoneEdition {
    return this.downloaded[0] ?? this.bundled;
  }

  /** The latest list is not in force yet. */
  get isWaiting(): boolean {
    return this.current.version !== this.latest.version;
  }

  get index(): ZoneIndex {
    const { current } = this;
    const index = this.indexes.get(current) ?? new ZoneIndex(current.zones);
    this.indexes.set(current, index);
    return index;
  }

  get declinedVersion(): string | undefined {
    return this.state.getState().downloads?.declined;
  }

  /** Keeps a list in force until `release`, since the engine drops a pass whose zone has changed. */
  hold(version = this.current.version): void {
    const held = [...this.downloaded, this.bundled].find((each) => each.version === version);
    if (held && held !== this.state.getState().held) this.state.setState({ held });
  }

  release(): void {
    if (this.state.getState().held) this.state.setState({ held: null });
  }

  /** Reads the stored downloads, unless an earlier call has. */
  async load(): Promise<void> {
    if (!this.state.getState().downloads) this.adopt(await this.storage.read(readDownloads));
  }

  /** Each fix is a chance to try a failed read again. */
  observe(): Promise<void> {
    return this.load();
  }

  /** Makes a download the latest list. If storing it fails, nothing changes. */
  install(dataset: ZoneDataset): Promise<void> {
    const { held } = this.state.getState();
    const inUse = held?.source === 'downloaded' ? JSON.stringify(held) : null;
    return this.save({ next: JSON.stringify(dataset), inUse });
  }

  /** Makes the bundled list the latest again. If storing that fails, nothing changes. */
  revert(): Promise<void> {
    return this.save({ ...NO_DOWNLOADS, declined: this.latest.version });
  }

  private async save(downloads: Downloads): Promise<void> {
    await this.storage.write((database) => writeDownloads(database, downloads));
    this.adopt(downloads);
  }

  private adopt(downloads: Downloads): void {
    this.opened.downloaded = undefined;
    this.state.setState({ downloads });
  }

  private get bundled(): ZoneEdition {
    return (this.opened.bundled ??= toEdition(this.port.readBundled(), 'bundled'));
  }

  /** Newest first. What is stored may be damaged, or have been let in by a less strict release. */
  private get downloaded(): ZoneEdition[] {
    const { next, inUse } = this.state.getState().downloads ?? NO_DOWNLOADS;
    return (this.opened.downloaded ??= [next, inUse]
      .flatMap((json) => this.open(json))
      .filter((edition) => !objectionTo(edition, this.bundled, this.device.now())));
  }

  private open(json: string | null): ZoneEdition[] {
    try {
      return json === null ? [] : [toEdition(JSON.parse(json), 'downloaded')];
    } catch (error) {
      this.device.log(error);
      return [];
    }
  }
}

function toEdition(json: unknown, source: ZoneEdition['source']): ZoneEdition {
  const dataset = parseZoneDataset(json);
  return {
    ...dataset,
    zones: dataset.zones.filter(({ active }) => active),
    withdrawn: dataset.zones.filter(({ active }) => !active),
    source,
  };
}
