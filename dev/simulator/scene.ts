/** What a kind of drive is given, and what it may change. */

import { clamp, type VehicleClass, type Zone } from '@/engine';

import type { Journey, Plan } from './journey';
import type { Intent } from './motion';
import type { Random } from './random';
import type { Reading } from './receiver';

export interface Scene {
  zone: Zone;
  allZones: readonly Zone[];
  vehicleClass: VehicleClass;
  /** From camera to camera. */
  lineM: number;
  random: Random;
  /** A speed that wanders around a share of the highest lawful average. */
  around: (low: number, high: number, wander?: number) => Intent['speedKmh'];
}

/**
 * How the car's way meets the zone: past both cameras, only the exit, only the entry, or neither.
 * A road `beside` the zone looks like the zone's own from afar. One `apart` from it never does.
 */
export type Route = 'through' | 'joins' | 'leaves' | 'beside' | 'apart';

export interface Twist extends Partial<Plan> {
  route?: Route;
  /** The speed that is driven in place of the usual one. */
  pace?: (usualKmh: number, alongM: number, timeS: number) => number;
  receive?: (fixes: Reading[], journey: Journey) => Reading[];
  /** The driver does as the voice says, so the pass must end under the limit. */
  isObedient?: true;
}

export type Way = (scene: Scene) => Twist;

/** Rises smoothly from 0 at -1 to 1 at 0, and falls back to 0 at 1. */
export const hump = (phase: number): number => (1 + Math.cos(Math.PI * clamp(phase, -1, 1))) / 2;
