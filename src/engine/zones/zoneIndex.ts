import Flatbush from 'flatbush';

import { Line, type LinePosition } from '../geometry/line';
import { metresPerDegree, type Point } from '../geometry/plane';
import type { ZoneFacts } from '../types';
import { COVERAGE } from './coverage';
import type { Zone } from './schema';

/** A zone, ready for geometry. */
export interface Course {
  /** Changes with the entry or the length, so that a pass never carries on in a zone that has changed. */
  key: string;
  facts: ZoneFacts;
  entry: Point;
  exit: Point;
  line: Line;
  entryBearingDeg: number;
}

export interface Sighting {
  course: Course;
  position: LinePosition;
}

/** Each line is indexed as stretches of this length. */
const STRETCH_M = 500;

/** One scale for the whole country is 3% off at its edges: enough to choose what to measure. */
const DEGREE_M = metresPerDegree((COVERAGE.south + COVERAGE.north) / 2);
const SCALE_SLACK = 1.03;

const xOf = ({ lon }: Point): number => lon * DEGREE_M.east;
const yOf = ({ lat }: Point): number => lat * DEGREE_M.north;

function indexPoints(points: readonly Point[]): Flatbush | undefined {
  if (points.length === 0) return undefined;
  const tree = new Flatbush(points.length, 4);
  for (const point of points) tree.add(xOf(point), yOf(point));
  tree.finish();
  return tree;
}

function courseOf({ entry, exit, polyline, ...facts }: Zone): Course {
  const line = new Line(polyline).between(entry, exit);
  const key = [facts.id, facts.lengthM, entry.lat, entry.lon].join(' ');
  return { key, facts, entry, exit, line, entryBearingDeg: line.bearingAt(0) };
}

/** The active zones in R-trees, so that a fix costs the same however many there are. */
export class ZoneIndex {
  private readonly courses: Course[];
  private readonly byId: Map<string, Course>;
  private readonly byKey: Map<string, Course>;
  private readonly stretches: { course: Course; middleM: number }[];
  private readonly entryTree: Flatbush | undefined;
  private readonly stretchTree: Flatbush | undefined;

  constructor(zones: readonly Zone[]) {
    this.courses = zones.filter((zone) => zone.active).map(courseOf);
    this.byId = new Map(this.courses.map((course) => [course.facts.id, course]));
    this.byKey = new Map(this.courses.map((course) => [course.key, course]));
    this.stretches = this.courses.flatMap((course) =>
      Array.from({ length: Math.ceil(course.line.lengthM / STRETCH_M) }, (_, index) => ({
        course,
        middleM: Math.min((index + 0.5) * STRETCH_M, course.line.lengthM),
      })),
    );
    this.entryTree = indexPoints(this.courses.map(({ entry }) => entry));
    this.stretchTree = indexPoints(
      this.stretches.map(({ course, middleM }) => course.line.pointAt(middleM)),
    );
  }

  get(id: string): Course | undefined {
    return this.byId.get(id);
  }

  withKey(key = ''): Course | undefined {
    return this.byKey.get(key);
  }

  /** Every zone whose entry is within `radiusM`, and perhaps some a little further. */
  entriesAround(point: Point, radiusM: number): Course[] {
    return search(this.entryTree, point, radiusM).flatMap((index) => this.courses[index] ?? []);
  }

  /** Of the zones that `accept` takes, the one with the nearest entry. */
  nearestEntry(
    point: Point,
    radiusM: number,
    accept: (course: Course) => boolean = () => true,
  ): Course | undefined {
    const [nearest = -1] =
      this.entryTree?.neighbors(xOf(point), yOf(point), 1, radiusM * SCALE_SLACK, (index) => {
        const course = this.courses[index];
        return course !== undefined && accept(course);
      }) ?? [];
    return this.courses[nearest];
  }

  /** The places where a zone's line passes within `radiusM`. */
  linesAround(point: Point, radiusM: number): Sighting[] {
    return search(this.stretchTree, point, STRETCH_M / 2 + radiusM).flatMap((index) => {
      const stretch = this.stretches[index];
      if (!stretch) return [];
      const { course, middleM } = stretch;
      const position = course.line.locate(point, middleM - STRETCH_M, middleM + STRETCH_M);
      return position.distanceM <= radiusM ? { course, position } : [];
    });
  }
}

function search(tree: Flatbush | undefined, point: Point, radiusM: number): number[] {
  const x = xOf(point);
  const y = yOf(point);
  const reach = radiusM * SCALE_SLACK;
  return tree?.search(x - reach, y - reach, x + reach, y + reach) ?? [];
}
