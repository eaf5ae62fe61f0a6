import { createStore } from 'zustand/vanilla';

import { DAY_MS, HOUR_MS, type Timestamp } from '@/engine';

import type { DevicePort } from '../ports';
import { countChanges, type ZoneChanges } from './changes';
import { objectionTo, type Objection } from './objection';
import { ZoneSourceError, type SourceFailure, type ZoneSource, type ZonesPort } from './port';
import type { ZoneList } from './zoneList';
import type { Settings } from '../settings/settings';

export type UpdateOutcome =
  | { kind: 'updated'; changes: ZoneChanges }
  | { kind: 'reverted' | 'offline' | 'notSaved' }
  | Objection
  | SourceFailure;

interface ZoneUpdatesState {
  isChecking: boolean;
  /** What to tell the driver of the last check, or of going back to the bundled list. */
  outcome: UpdateOutcome | null;
}

const CHECK_INTERVAL_MS = 7 * DAY_MS;
/** A driver comes back from the navigation app many times in one journey. */
const RETRY_INTERVAL_MS = HOUR_MS;

/** Looks for a newer zone list: on request, and by itself once a week. Nothing here rejects. */
export class ZoneUpdates {
  readonly state = createStore<ZoneUpdatesState>(() => ({ isChecking: false, outcome: null }));
  private checking: Promise<UpdateOutcome> | null = null;
  private requestedAt: Timestamp | null = null;

  constructor(
    private readonly port: ZonesPort,
    private readonly zones: ZoneList,
    private readonly settings: Settings,
    private readonly device: DevicePort,
  ) {}

  get hasAddress(): boolean {
    return this.port.source !== null;
  }

  /** Null in a build with no address. */
  async check(): Promise<UpdateOutcome | null> {
    const outcome = await this.joinCheck();
    this.state.setState({ outcome });
    return outcome;
  }

  /** For each time that the app is opened. The driver did not ask, so only news is reported. */
  async checkIfDue(): Promise<void> {
    const { lastUpdateCheck, isLoaded } = this.settings.values;
    const answeredAt = lastUpdateCheck === null ? null : Date.parse(lastUpdateCheck);
    const isDue =
      isLoaded &&
      this.hasPassed(CHECK_INTERVAL_MS, answeredAt) &&
      this.hasPassed(RETRY_INTERVAL_MS, this.requestedAt);
    if (!isDue || !this.device.isForeground()) return;

    const outcome = await this.joinCheck(this.zones.declinedVersion);
    if (outcome?.kind === 'updated') this.state.setState({ outcome });
  }

  /** Goes back to the bundled list. Only a check on request takes the same download again. */
  async revert(): Promise<void> {
    const outcome = await this.zones
      .revert()
      .then((): UpdateOutcome => ({ kind: 'reverted' }), this.explain);
    this.state.setState({ outcome });
  }

  /** The driver has seen the outcome. */
  dismiss(): void {
    this.state.setState({ outcome: null });
  }

  /** A time in the future means that the clock was wrong, and must not put checks off. */
  private hasPassed(intervalMs: number, since: Timestamp | null): boolean {
    const now = this.device.now();
    return since === null || since > now || now - since > intervalMs;
  }

  private joinCheck(unwantedVersion?: string): Promise<UpdateOutcome> | null {
    if (!this.port.source) return null;
    this.state.setState({ isChecking: true, outcome: null });
    return (this.checking ??= this.update(this.port.source, unwantedVersion)
      .catch(this.explain)
      .finally(() => {
        this.checking = null;
        this.state.setState({ isChecking: false });
      }));
  }

  private async update(source: ZoneSource, unwantedVersion?: string): Promise<UpdateOutcome> {
    const { port, zones, settings, device } = this;
    if ((await port.isOnline().catch(device.log)) === false) return { kind: 'offline' };

    this.requestedAt = device.now();
    const dataset = await source.fetchDataset();

    await zones.load();
    const before = zones.latest;
    const objection: Objection | null =
      dataset.version === unwantedVersion
        ? { kind: 'upToDate' }
        : objectionTo(dataset, before, device.now());
    if (!objection) await zones.install(dataset);
    await settings.update({ lastUpdateCheck: new Date(device.now()).toISOString() });
    return (
      objection ?? { kind: 'updated', changes: countChanges(before.zones, zones.latest.zones) }
    );
  }

  private readonly explain = (error: unknown): UpdateOutcome => {
    this.device.log(error);
    return error instanceof ZoneSourceError ? error.failure : { kind: 'notSaved' };
  };
}
