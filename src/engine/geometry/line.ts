import { clamp, lerp } from '../math';
import {
  bearingOf,
  lengthOf,
  metresPerDegree,
  vectorBetween,
  type Point,
  type Vector,
} from './plane';

export type LatLon = readonly [lat: number, lon: number];

/** Where a point lies with respect to a line. */
export interface LinePosition {
  /** From the line's start. Negative before the start, and above the length past the end. */
  alongM: number;
  /** To the right of the line, or of its straight continuation. Negative to the left. */
  offsetM: number;
  /** To the nearest point of the line itself. */
  distanceM: number;
}

interface Segment {
  from: Point;
  to: Point;
  startM: number;
  lengthM: number;
  direction: Vector;
  degreeM: Vector;
}

/** A bearing is taken over this much road, so that a kink in the drawing does not turn it. */
const BEARING_SPAN_M = 100;
const END_SPAN_M = 200;

export const toPoint = ([lat, lon]: LatLon): Point => ({ lat, lon });

/** A polyline, measured in metres along itself. */
export class Line {
  readonly lengthM: number = 0;
  private readonly segments: Segment[] = [];

  constructor(polyline: readonly LatLon[]) {
    let from: Point | undefined;
    for (const to of polyline.map(toPoint)) {
      const step = vectorBetween(from ?? to, to);
      const lengthM = lengthOf(step);
      if (from && lengthM > 0) {
        this.segments.push({
          from,
          to,
          startM: this.lengthM,
          lengthM,
          direction: { east: step.east / lengthM, north: step.north / lengthM },
          degreeM: metresPerDegree((from.lat + to.lat) / 2),
        });
        this.lengthM += lengthM;
      }
      from = to;
    }
  }

  /** The point `alongM` from the start. Beyond either end the line continues straight. */
  pointAt(alongM: number): Point {
    const segment = this.segments[this.segmentIndexAt(alongM)];
    if (!segment) throw new RangeError('A line needs two distinct points.');
    const { from, to, startM, lengthM } = segment;
    const share = (alongM - startM) / lengthM;
    return { lat: lerp(from.lat, to.lat, share), lon: lerp(from.lon, to.lon, share) };
  }

  bearingAt(alongM: number): number {
    const fromM = clamp(alongM - BEARING_SPAN_M / 2, 0, this.lengthM - BEARING_SPAN_M);
    return bearingOf(vectorBetween(this.pointAt(fromM), this.pointAt(fromM + BEARING_SPAN_M)));
  }

  /**
   * Projects a point onto the stretch between `fromM` and `toM`. A short stretch keeps the cost
   * constant, and keeps a car on its own leg of a hairpin.
   */
  locate(point: Point, fromM = 0, toM = this.lengthM): LinePosition {
    const nearest = { alongM: 0, offsetM: 0, distanceM: Infinity };
    const lastIndex = this.segmentIndexAt(toM);
    for (let index = this.segmentIndexAt(fromM); index <= lastIndex; index++) {
      const segment = this.segments[index];
      if (!segment) break;
      const { from, startM, lengthM, direction, degreeM } = segment;
      const east = (point.lon - from.lon) * degreeM.east;
      const north = (point.lat - from.lat) * degreeM.north;
      const aheadM = east * direction.east + north * direction.north;
      const rightM = east * direction.north - north * direction.east;
      const footM = clamp(aheadM, 0, lengthM);
      const distanceM = Math.sqrt((aheadM - footM) ** 2 + rightM * rightM);
      if (distanceM >= nearest.distanceM) continue;

      const isBeyondEnd = aheadM < 0 ? index === 0 : index === this.segments.length - 1;
      nearest.alongM = startM + (isBeyondEnd ? aheadM : footM);
      nearest.offsetM = isBeyondEnd ? rightM : rightM < 0 ? -distanceM : distanceM;
      nearest.distanceM = distanceM;
    }
    return nearest;
  }

  /** The same line, cut or continued so that it ends level with two points near its ends. */
  between(start: Point, end: Point): Line {
    const fromM = this.locate(start, 0, END_SPAN_M).alongM;
    const toM = this.locate(end, this.lengthM - END_SPAN_M).alongM;
    if (Math.abs(fromM) + Math.abs(toM - this.lengthM) < 0.01 || toM <= fromM) return this;

    const inner = this.segments.filter(({ startM }) => startM > fromM && startM < toM);
    const points = [this.pointAt(fromM), ...inner.map(({ from }) => from), this.pointAt(toM)];
    return new Line(points.map(({ lat, lon }) => [lat, lon]));
  }

  private segmentIndexAt(alongM: number): number {
    let low = 0;
    let high = this.segments.length - 1;
    while (low < high) {
      const middle = (low + high + 1) >> 1;
      if ((this.segments[middle]?.startM ?? Infinity) <= alongM) low = middle;
      else high = middle - 1;
    }
    return low;
  }
}
