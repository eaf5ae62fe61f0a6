import type { Trip } from '@/engine';
import { durationOf, type Reading } from '@/runtime/history/analysis';

export interface Size {
  width: number;
  height: number;
}

export interface GraphLayout extends Size {
  xAt: (tOffsetS: number) => number;
  yAt: (speedKmh: number) => number;
  timeTicksS: number[];
  speedTicksKmh: number[];
  limitY: number;
  /** In SVG's notation. `excess` lies between the speed and the limit, on both sides of it. */
  paths: Record<'grid' | 'gaps' | 'excess' | 'limit' | 'speed' | 'average', string>;
}

const SPEED_STEPS_KMH = [5, 10, 20, 50, 100];
const TIME_STEPS_S = [15, 30, 60, 120, 300, 600, 1200, 1800, 3600, 7200, 14_400, 28_800, 86_400];
/** Room for a label, in points. */
const TICK_SPACING = { x: 64, y: 28 };
/** Keeps the lines off the edges, and a steady drive from looking wild. */
const HEADROOM_KMH = 5;
const EMPTY_PATH = 'M0 0';

/** The cost of drawing it follows the graph's width, not the length of the pass. */
export function layOutGraph(readings: Reading[], trip: Trip, { width, height }: Size): GraphLayout {
  const durationS = durationOf(trip);
  const outline = outlineOf(readings, width);
  const speedsKmh = outline.flatMap(({ speedKmh, avgKmh }) => [speedKmh ?? avgKmh, avgKmh]);
  const lowKmh = Math.max(0, Math.min(trip.limitKmh, ...speedsKmh) - HEADROOM_KMH);
  const highKmh = Math.max(trip.limitKmh, ...speedsKmh) + HEADROOM_KMH;
  const stepKmh = stepFor(SPEED_STEPS_KMH, ((highKmh - lowKmh) * TICK_SPACING.y) / height);
  const bottomKmh = Math.floor(lowKmh / stepKmh) * stepKmh;
  const topKmh = Math.ceil(highKmh / stepKmh) * stepKmh;

  const xAt = (tOffsetS: number): number => (width * tOffsetS) / durationS;
  const yAt = (speedKmh: number): number => (height * (topKmh - speedKmh)) / (topKmh - bottomKmh);
  const lineThrough = (run: Reading[], kmhOf: (reading: Reading) => number): string =>
    run.map((each) => `${xAt(each.tOffsetS).toFixed(1)} ${yAt(kmhOf(each)).toFixed(1)}`).join('L');

  const limitY = yAt(trip.limitKmh);
  const speedTicksKmh = ticks(bottomKmh, topKmh, stepKmh);
  const paths = {
    grid: speedTicksKmh.map((speedKmh) => `M0 ${yAt(speedKmh)}H${width}`).join(''),
    limit: `M0 ${limitY}H${width}`,
    gaps: EMPTY_PATH,
    excess: EMPTY_PATH,
    speed: EMPTY_PATH,
    average: EMPTY_PATH,
  };
  const runs = runsOf(outline);
  for (const [index, { isGap, fromS, toS, run }] of runs.entries()) {
    if (isGap) {
      const left = xAt(runs[index - 1]?.toS ?? 0);
      paths.gaps += `M${left} 0H${xAt(runs[index + 1]?.fromS ?? durationS)}V${height}H${left}Z`;
    } else {
      const speed = lineThrough(run, ({ speedKmh }) => speedKmh ?? 0);
      paths.speed += `M${speed}`;
      paths.excess += `M${xAt(fromS)} ${limitY}L${speed}L${xAt(toS)} ${limitY}Z`;
      paths.average += `M${lineThrough(run, ({ avgKmh }) => avgKmh)}`;
    }
  }

  const stepS = stepFor(TIME_STEPS_S, (durationS * TICK_SPACING.x) / width);
  const timeTicksS = ticks(0, durationS, stepS);
  return { width, height, xAt, yAt, timeTicksS, speedTicksKmh, limitY, paths };
}

const stepFor = (steps: number[], least: number): number =>
  steps.find((step) => step >= least) ?? Math.ceil(least);

const ticks = (from: number, to: number, step: number): number[] =>
  Array.from({ length: Math.floor((to - from) / step) + 1 }, (_, index) => from + index * step);

/** Each column's slowest and fastest reading, in order, so that no peak is lost. */
function outlineOf(readings: Reading[], columnCount: number): Reading[] {
  const perColumn = Math.ceil(readings.length / columnCount);
  const outline: Reading[] = [];
  for (let from = 0; from < readings.length; from += perColumn) {
    const column = readings.slice(from, from + perColumn);
    const slowest = column.reduce((a, b) =>
      (b.speedKmh ?? Infinity) < (a.speedKmh ?? Infinity) ? b : a,
    );
    const fastest = column.reduce((a, b) => ((b.speedKmh ?? -1) >= (a.speedKmh ?? -1) ? b : a));
    outline.push(...column.filter((each) => each === slowest || each === fastest));
  }
  return outline;
}

interface Run {
  isGap: boolean;
  fromS: number;
  toS: number;
  run: Reading[];
}

/** Splits the readings wherever the GPS went or came back. */
function runsOf(readings: Reading[]): Run[] {
  const runs: Run[] = [];
  for (const reading of readings) {
    const { tOffsetS, speedKmh } = reading;
    const isGap = speedKmh === null;
    const last = runs.at(-1);
    if (last?.isGap === isGap) {
      last.run.push(reading);
      last.toS = tOffsetS;
    } else {
      runs.push({ isGap, fromS: tOffsetS, toS: tOffsetS, run: [reading] });
    }
  }
  return runs;
}
