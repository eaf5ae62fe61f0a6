import type { Timestamp, VehicleClass, Zone } from '@/engine';

import type { FineTable } from './law';

/** A ticket's figures, taken as being about one zone. What it does not state is the list's. */
export interface Claim {
  /** Null for a section that is not in the list. */
  zone: Zone | null;
  limitKmh: number;
  lengthM: number | null;
  /** Before the tolerance: as stated, or else from the two times. */
  measuredKmh: number;
}

/** What a ticket states. It names nobody, and is never stored. */
export interface Ticket {
  /** One for each zone that it can mean. */
  claims: [Claim, ...Claim[]];
  /** At the end camera. There are two if the clocks showed its time twice. */
  exits: Timestamp[];
  /** Null unless it states both times. */
  durationS: number | null;
  statesSpeed: boolean;
  statesLimit: boolean;
  vehicleClass: VehicleClass;
  fineTable: FineTable;
  receivedOn: Timestamp | null;
}
