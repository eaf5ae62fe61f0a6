import type { Timestamp } from '@/engine';

import type { DateOrder } from './day';
import { Flaw, Flaws, type FlawGroup } from './flaws';
import { parseCoordinate, parseExtra } from './numbers';
import { TimeReader } from './time';
import type { Entry, Extra, FixListener, Scales, Warn } from './types';

/** With less than this left of a log, "no zone was passed" would mean nothing. */
const MIN_USABLE_SHARE = 0.1;

const describe = (verb: string, noun: string, { count, first }: FlawGroup): string =>
  count === 1
    ? `${verb} 1 ${noun}, on ${first}`
    : `${verb} ${count} ${noun}s, the first on ${first}`;

/** Turns the entries of a log into fixes, and accounts for whatever it leaves out. */
export class Entries {
  private readonly times: TimeReader;
  private readonly skipped = new Flaws();
  private readonly ignored = new Flaws();
  private fixCount = 0;
  private isTrackNew = true;
  private trackAt: Timestamp = -Infinity;

  constructor(
    private readonly onFix: FixListener,
    private readonly warn: Warn,
    dateOrder?: DateOrder,
  ) {
    this.times = new TimeReader(dateOrder);
  }

  get hasAssumedUtc(): boolean {
    return this.times.hasAssumedUtc;
  }

  beginTrack(): void {
    this.isTrackNew = true;
  }

  add(entry: Entry, line: number, scales: Scales = {}): void {
    const at = this.times.read(entry.time);
    if (at instanceof Flaw) {
      this.skip(at, line);
      return;
    }
    const lat = parseCoordinate('latitude', entry.lat);
    if (lat instanceof Flaw) {
      this.skip(lat, line);
      return;
    }
    const lon = parseCoordinate('longitude', entry.lon);
    if (lon instanceof Flaw) {
      this.skip(lon, line);
      return;
    }

    const extra = (name: Extra): number | null => {
      const value = parseExtra(name, entry[name]);
      if (value instanceof Flaw) this.ignored.add(value, line);
      return typeof value === 'number' ? value * (scales[name] ?? 1) : null;
    };
    const isEarlier = this.isTrackNew && at < this.trackAt;
    if (this.isTrackNew) [this.isTrackNew, this.trackAt] = [false, at];
    this.fixCount += 1;
    this.onFix({
      at,
      lat,
      lon,
      speedMps: extra('speed'),
      headingDeg: extra('bearing'),
      accuracyM: extra('accuracy'),
      ...(isEarlier && { opensEarlierDrive: true }),
    });
  }

  skip(flaw: Flaw, line: number): void {
    this.skipped.add(flaw, line);
  }

  /** Why the log is of no use, if hardly any of its entries made a fix. */
  get failure(): string | null {
    const skipped = this.skipped.commonestFirst;
    const [commonest] = skipped;
    const total = skipped.reduce((sum, { count }) => sum + count, this.fixCount);
    if (!commonest || this.fixCount >= total * MIN_USABLE_SHARE) return null;
    const usable = this.fixCount > 0 ? `only ${this.fixCount} of ${total} points` : 'no point';
    return `${usable} can be used; ${commonest.first}`;
  }

  get hasFixes(): boolean {
    return this.fixCount > 0;
  }

  /** Gives a warning for each kind of flaw. */
  end(): void {
    for (const group of this.skipped.commonestFirst) this.warn(describe('skipped', 'point', group));
    for (const group of this.ignored.commonestFirst) this.warn(describe('ignored', 'value', group));
  }
}
