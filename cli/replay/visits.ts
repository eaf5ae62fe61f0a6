import type { Alert, RunningDriveView, Timestamp, Trip, ZoneFacts } from '@/engine';

/** Why a zone that was driven in made no trip. */
export type Shortfall = 'entryUnseen' | 'exitUnseen' | 'left' | 'logEnded';

interface Stay {
  zone: Pick<ZoneFacts, 'id' | 'road' | 'nameBg' | 'nameEn' | 'lengthM'>;
  limitKmh: number;
  at: Timestamp;
}

export type Visit = Stay & ({ trip: Trip } | { trip: null; shortfall: Shortfall });

/** Lists every zone that a drive was in, whether or not it made a trip. */
export class Visits {
  private readonly past: Visit[] = [];
  private current: { stay: Stay; state: 'inZone' | 'notMeasured' } | null = null;
  private enteredAt = Infinity;
  /** What the driver was last told about the current zone, unless measuring has resumed since. */
  private trouble: Shortfall | null = null;

  complete(trip: Trip): void {
    const { zoneId: id, road, lengthM, limitKmh, entryAt: at } = trip;
    if (this.current?.stay.zone.id === id) this.current = null;
    else this.reopen(id, at);
    this.past.push({ zone: { id, road, lengthM, ...trip.zoneNameSnapshot }, limitKmh, at, trip });
  }

  hear(alert: Alert): void {
    if (alert.kind === 'resumed') this.trouble = null;
    if (alert.kind === 'entry') {
      this.cutShort('left');
      this.enteredAt = alert.at;
    }
    if (alert.kind === 'notMeasured' && alert.cause !== 'entryUnseen') {
      this.trouble = alert.cause === 'left' ? 'left' : 'exitUnseen';
    }
  }

  follow(view: RunningDriveView, at: Timestamp): void {
    const isInside = view.state === 'inZone' || view.state === 'notMeasured';
    const { current } = this;
    if (isInside && view.state === current?.state && view.zone.id === current.stay.zone.id) return;

    this.cutShort('left');
    if (!isInside) return;
    const { zone, limitKmh, state } = view;
    const resumed = state === 'inZone' ? this.reopen(zone.id, this.enteredAt) : undefined;
    this.current = { stay: { zone, limitKmh, at: resumed?.at ?? at }, state };
  }

  end(): Visit[] {
    this.cutShort('logEnded');
    return this.past;
  }

  /** A pass that was left and taken up again is one visit, so its first part is taken back. */
  private reopen(zoneId: string, enteredAt: Timestamp): Visit | undefined {
    const index = this.past.findLastIndex(({ zone }) => zone.id === zoneId);
    const visit = this.past[index];
    if (!visit || visit.trip || visit.at < enteredAt) return undefined;
    this.past.splice(index, 1);
    return visit;
  }

  private cutShort(otherwise: Shortfall): void {
    const { current, trouble } = this;
    [this.current, this.trouble] = [null, null];
    if (!current) return;
    const shortfall = current.state === 'inZone' ? (trouble ?? otherwise) : 'entryUnseen';
    this.past.push({ ...current.stay, trip: null, shortfall });
  }
}
