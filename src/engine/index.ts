export { Line, toPoint, type LatLon } from './geometry/line';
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
export { MAX_GAP_S } from './place/crossing';
export type * from './types';
export * from './units';
export { COVERAGE, isInCoverage } from './zones/coverage';
export * from './zones/limits';
export { InvalidZonesError, parseZoneDataset, type Zone, type ZoneDataset } from './zones/schema';
export { ZoneIndex, type Course } from './zones/zoneIndex';
export { findSuccessor } from './zones/cameras';
export { SUMMARY_MS } from './session/pacing';
export { createPlayback, type PlaybackStep } from './session/playback';
export { parseCheckpoint, type Checkpoint } from './session/checkpoint';
export { Session } from './session/session';
export { selectView } from './session/machine';
