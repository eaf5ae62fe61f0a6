/**
 * Geometry on the plane that touches the WGS84 ellipsoid at the points in question. Over the few
 * kilometres between two fixes it is exact to a millimetre, where a sphere is up to 0.2% off.
 */

export interface Point {
  lat: number;
  lon: number;
}

export interface Vector {
  east: number;
  north: number;
}

const RADIANS = Math.PI / 180;
const EQUATOR_DEGREE_M = 6_378_137 * RADIANS;
const ECCENTRICITY_SQUARED = 0.00669437999014;

/** The length of one degree of longitude (east) and of latitude (north), in metres. */
export function metresPerDegree(lat: number): Vector {
  const cos = Math.cos(lat * RADIANS);
  const stretch = 1 / (1 - ECCENTRICITY_SQUARED * (1 - cos * cos));
  const normal = EQUATOR_DEGREE_M * Math.sqrt(stretch);
  return { east: normal * cos, north: normal * stretch * (1 - ECCENTRICITY_SQUARED) };
}

export function vectorBetween(from: Point, to: Point): Vector {
  const scale = metresPerDegree((from.lat + to.lat) / 2);
  return { east: (to.lon - from.lon) * scale.east, north: (to.lat - from.lat) * scale.north };
}

export function translate(from: Point, { east, north }: Vector): Point {
  const scale = metresPerDegree(from.lat + north / EQUATOR_DEGREE_M / 2);
  return { lat: from.lat + north / scale.north, lon: from.lon + east / scale.east };
}

export const lengthOf = ({ east, north }: Vector): number => Math.sqrt(east * east + north * north);

export const distanceBetween = (from: Point, to: Point): number =>
  lengthOf(vectorBetween(from, to));

/** Degrees clockwise from north, 0 to 360. */
export const bearingOf = ({ east, north }: Vector): number =>
  (Math.atan2(east, north) / RADIANS + 360) % 360;

export const vectorAt = (bearingDeg: number, length: number): Vector => ({
  east: length * Math.sin(bearingDeg * RADIANS),
  north: length * Math.cos(bearingDeg * RADIANS),
});

/** The smaller angle between two bearings, 0 to 180. */
export function angleBetween(aDeg: number, bDeg: number): number {
  const angle = Math.abs(aDeg - bDeg) % 360;
  return angle > 180 ? 360 - angle : angle;
}

/** A vector as a driver on the given bearing sees it. */
export function seenFacing(
  { east, north }: Vector,
  bearingDeg: number,
): { aheadM: number; rightM: number } {
  const sin = Math.sin(bearingDeg * RADIANS);
  const cos = Math.cos(bearingDeg * RADIANS);
  return { aheadM: east * sin + north * cos, rightM: east * cos - north * sin };
}
