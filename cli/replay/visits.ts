import type { RunningDriveView, Timestamp, Trip, ZoneFacts } from '@/engine';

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

  complete(trip: Trip): void {
    const { zoneId: id, road, lengthM, limitKmh, entryAt: at } = trip;
    if (this.current?.stay.zone.id === id) this.current = null;
    this.past.push({ zone: { id, road, lengthM, ...trip.zoneNameSnapshot }, limitKmh, at, trip });
  }

  follow(view: RunningDriveView, at: Timestamp): void {
    const isInside = view.state === 'inZone' || view.state === 'notMeasured';
    const { current } = this;
    if (isInside && view.state === current?.state && view.zone.id === current.stay.zone.id) return;

    this.cutShort(view.summary?.kind === 'exitUnseen' ? 'exitUnseen' : 'left');
    if (isInside) {
      this.current = { stay: { zone: view.zone, limitKmh: view.limitKmh, at }, state: view.state };
    }
  }

  end(): Visit[] {
    this.cutShort('logEnded');
    return this.past;
  }

  private cutShort(cause: Shortfall): void {
    if (!this.current) return;
    const { stay, state } = this.current;
    this.past.push({ ...stay, trip: null, shortfall: state === 'inZone' ? cause : 'entryUnseen' });
    this.current = null;
  }
}
