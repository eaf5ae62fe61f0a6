import type { SessionEffect, TripSample } from '@/engine';

import type { TripRecord } from '../history/tripTable';

/** Gathers the samples that the engine hands out one by one, and joins them to their trip. */
export class TripAssembler {
  /** Of the pass in progress. A new pass gets a new array. */
  samples: TripSample[] = [];

  take(effect: SessionEffect): TripRecord | null {
    if (effect.type === 'samples') {
      if (effect.samples[0]?.tOffsetS === 0) this.samples = [];
      for (const sample of effect.samples) this.samples.push(sample);
    }
    if (effect.type !== 'trip') return null;

    const record = { trip: effect.trip, samples: this.samples };
    this.samples = [];
    return record;
  }
}
