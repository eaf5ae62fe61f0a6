import { createStore } from 'zustand/vanilla';

import { HOUR_MS, type Timestamp } from '@/engine';

import type { DevicePort } from '../ports';
import { countChanges, type ZoneChanges } from './changes';
import { ZoneSourceError, type SourceFailure, type ZonesPort } from './port';
import { compareVersions } from './versions';
import type { ZoneList } from './zoneList';
import type { Settings } from '../settings/settings';

export type UpdateOutcome =
  | { kind: 'updated'; changes: ZoneChanges }
  | { kind: 'upToDate' | 'older' | 'offline' | 'noAddress' | 'notSaved' }
  | SourceFailure;

interface ZoneUpdatesState {
  isChecking: boolean;
  /** What to tell the driver of the last check. */
  outcome: UpdateOutcome | null;
}

interface ZoneUpdatesParts {
  port: ZonesPort;
  zones: ZoneList;
  settings: Settings;
  device: DevicePort;
}

const CHECK_INTERVAL_MS = 7 * 24 * HOUR_MS;
/** A driver comes back from the navigation app many times in one journey. */
const RETRY_INTERVAL_MS = HOUR_MS;

/** Looks for a newer zone list: on request, and by itself once a week. */
export class ZoneUpdates {
  readonly state = createStore<ZoneUpdatesState>(() => ({ isChecking: false, outcome: null }));
  private checking: Promise<UpdateOutcome> | null = null;
  private requestedAt: Timestamp | null = null;

  constructor(private readonly parts: ZoneUpdatesParts) {}

  get hasAddress(): boolean {
    return this.parts.port.source !== null;
  }

  async check(): Promise<UpdateOutcome> {
    const outcome = await this.joinCheck();
    this.state.setState({ outcome });
    return outcome;
  }

  /** For each time that the app is opened. The driver did not ask, so only news is reported. */
  async checkIfDue(): Promise<void> {
    const { device, settings } = this.parts;
    const { lastUpdateCheck, isLoaded } = settings.values;
    const answeredAt = lastUpdateCheck === null ? null : Date.parse(lastUpdateCheck);
    const isDue =
      isLoaded &&
      this.hasPassed(CHECK_INTERVAL_MS, answeredAt) &&
      this.hasPassed(RETRY_INTERVAL_MS, this.requestedAt);
    if (!isDue || !this.hasAddress || !device.isForeground()) return;

    const outcome = await this.joinCheck();
    if (outcome.kind === 'updated') this.state.setState({ outcome });
  }

  /** The driver has seen the outcome. */
  dismiss(): void {
    this.state.setState({ outcome: null });
  }

  /** A time in the future means that the clock was wrong, and must not put checks off. */
  private hasPassed(intervalMs: number, since: Timestamp | null): boolean {
    const now = this.parts.device.now();
    return since === null || since > now || now - since > intervalMs;
  }

  private joinCheck(): Promise<UpdateOutcome> {
    this.state.setState({ isChecking: true, outcome: null });
    return (this.checking ??= this.update()
      .catch((error: unknown): UpdateOutcome => {
        this.parts.device.log(error);
        return error instanceof ZoneSourceError ? error.failure : { kind: 'notSaved' };
      })
      .finally(() => {
        this.checking = null;
        this.state.setState({ isChecking: false });
      }));
  }

  private async update(): Promise<UpdateOutcome> {
    const { port, zones, settings, device } = this.parts;
    if ((await port.isOnline().catch(device.log)) === false) return { kind: 'offline' };
    if (!port.source) return { kind: 'noAddress' };

    this.requestedAt = device.now();
    const dataset = await port.source.fetchDataset();

    await zones.load();
    const before = zones.latest;
    const order = compareVersions(dataset, before);
    if (order > 0) await zones.install(dataset);
    await settings.update({ lastUpdateCheck: new Date(device.now()).toISOString() });

    if (order <= 0) return { kind: order === 0 ? 'upToDate' : 'older' };
    return { kind: 'updated', changes: countChanges(before.zones, zones.latest.zones) };
  }
}
