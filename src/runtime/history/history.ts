import { createStore } from 'zustand/vanilla';

import type { TripRecord } from './tripTable';

export interface RecentTrip extends TripRecord {
  isPractice: boolean;
}

/** The stored trips. */
export class History {
  /** `revision` rises whenever the stored trips change. */
  readonly state = createStore(() => ({ revision: 0 }));
  /** The pass just finished, which its summary opens whether or not it is stored. */
  recent: RecentTrip | null = null;

  noteChange(): void {
    this.state.setState(({ revision }) => ({ revision: revision + 1 }));
  }
}
