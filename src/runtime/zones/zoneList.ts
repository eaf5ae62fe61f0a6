import { createStore } from 'zustand/vanilla';

import { parseZoneDataset, ZoneIndex, type ZoneDataset } from '@/engine';

import type { ZonesPort } from './port';

export interface ZoneListState extends ZoneDataset {
  source: 'bundled' | 'downloaded';
}

/** The zone list in force. */
export class ZoneList {
  /** Null until loaded, which the first screen does not wait for. */
  readonly state = createStore<ZoneListState | null>(() => null);
  index = new ZoneIndex([]);

  constructor(private readonly port: ZonesPort) {}

  load(): Promise<void> {
    const dataset = parseZoneDataset(this.port.readBundled());
    this.index = new ZoneIndex(dataset.zones);
    this.state.setState({ ...dataset, source: 'bundled' }, true);
    return Promise.resolve();
  }
}
