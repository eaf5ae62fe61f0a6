export { Line, toPoint, type LatLon, type LinePosition } from './geometry/line';
export {
  angleBetween,
  bearingOf,
  distanceBetween,
  translate,
  vectorAt,
  vectorBetween,
  type Point,
} from './geometry/plane';
export { clamp, lerp } from './math';
export { isWithinLimit } from './pass/figures';
export type * from './types';
export * from './units';
export { COVERAGE, isInCoverage } from './zones/coverage';
export * from './zones/limits';
export { InvalidZonesError, parseZoneDataset, type Zone, type ZoneDataset } from './zones/schema';
export { ZoneIndex, type Course } from './zones/zoneIndex';
export { findSuccessor } from './detection/arrival';
export { SUMMARY_MS } from './session/pacing';
export { createPlayback, type PlaybackStep } from './session/playback';
export { CHECKPOINT_VERSION, Session, type Checkpoint, type SessionActor } from './session/session';
export { selectView, type SessionSnapshot } from './session/view';
