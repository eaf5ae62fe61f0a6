import { isWithinLimit, SECOND_MS, secondsBetween, type Timestamp, type Trip } from '@/engine';

import { createTimeScale, type TimeScale } from './timeScale';
import { durationOf, type Reading } from '../analysis';
import { longStopsOf, type Stop } from '../stops';

export interface Size {
  width: number;
  height: number;
}

interface TimeTick {
  x: number;
  at: Timestamp;
  /** Which of `tripFormats` tells it from the next. */
  formatName: 'time' | 'clock';
}

export interface GraphLayout extends Size, TimeScale {
  yAt: (speedKmh: number) => number;
  timeTicks: TimeTick[];
  speedTicksKmh: number[];
  limitY: number;
  /** In SVG's notation. */
  paths: Record<'grid' | 'gaps' | 'folds' | 'excess' | 'limit' | 'speed' | 'average', string>;
}

const SPEED_STEPS_KMH = [5, 10, 20, 50, 100];
const TIME_STEPS_S = [15, 30, 60, 120, 300, 600, 1200, 1800, 3600, 7200, 14_400];
/** Room for a label, in points. */
const TICK_SPACING = { x: 64, y: 28 };
/** Keeps the lines off the edges, and a steady drive from looking wild. */
const HEADROOM_KMH = 5;
/** Between the stripes that mark a stop, in points. */
const PLEAT_WIDTH = 4;
const EMPTY_PATH = 'M0 0';

/** The cost of drawing it follows the graph's width, not the length of the pass. */
export function layOutGraph(readings: Reading[], trip: Trip, { width, height }: Size): GraphLayout {
  const durationS = durationOf(trip);
  const stops = longStopsOf(readings);
  const scale = createTimeScale(durationS, stops, width);
  const outline = outlineOf(readings, scale, width);
  const speedsKmh = outline.flatMap(({ speedKmh, avgKmh, isGap }) =>
    isGap ? [] : [speedKmh, avgKmh],
  );
  const lowKmh = Math.max(0, Math.min(trip.limitKmh, ...speedsKmh) - HEADROOM_KMH);
  const highKmh = Math.max(trip.limitKmh, ...speedsKmh) + HEADROOM_KMH;
  const stepKmh = stepFor(SPEED_STEPS_KMH, ((highKmh - lowKmh) * TICK_SPACING.y) / height);
  const bottomKmh = Math.floor(lowKmh / stepKmh) * stepKmh;
  const topKmh = Math.ceil(highKmh / stepKmh) * stepKmh;

  const { xAt } = scale;
  const yAt = (speedKmh: number): number => (height * (topKmh - speedKmh)) / (topKmh - bottomKmh);
  const lineThrough = (run: Reading[], kmhOf: (reading: Reading) => number): string =>
    run.map((each) => `${xAt(each.tOffsetS).toFixed(1)} ${yAt(kmhOf(each)).toFixed(1)}`).join('L');

  const limitY = yAt(trip.limitKmh);
  const speedTicksKmh = ticks(bottomKmh, topKmh, stepKmh);
  const pleatsX = stops.flatMap(({ fromS, toS }) => ticks(xAt(fromS), xAt(toS), PLEAT_WIDTH));
  const excessKmh = ({ speedKmh }: Reading): number =>
    isWithinLimit(speedKmh, trip.limitKmh) ? trip.limitKmh : speedKmh;
  const paths = {
    grid: speedTicksKmh.map((speedKmh) => `M0 ${yAt(speedKmh)}H${width}`).join(''),
    limit: `M0 ${limitY}H${width}`,
    folds: EMPTY_PATH + pleatsX.map((x) => `M${x.toFixed(1)} 0V${height}`).join(''),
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
      paths.speed += `M${lineThrough(run, ({ speedKmh }) => speedKmh)}`;
      paths.excess += `M${xAt(fromS)} ${limitY}L${lineThrough(run, excessKmh)}L${xAt(toS)} ${limitY}Z`;
      paths.average += `M${lineThrough(run, ({ avgKmh }) => avgKmh)}`;
    }
  }

  const timeTicks = timeTicksOf(trip, stops, scale);
  return { ...scale, width, height, yAt, timeTicks, speedTicksKmh, limitY, paths };
}

/** Round times of day, outside the stops and with room for their labels. */
function timeTicksOf({ entryAt, exitAt }: Trip, stops: Stop[], scale: TimeScale): TimeTick[] {
  const stepS = stepFor(TIME_STEPS_S, TICK_SPACING.x * scale.secondsPerPoint);
  const stepMs = stepS * SECOND_MS;
  const timeTicks: TimeTick[] = [];
  for (const at of ticks(Math.ceil(entryAt / stepMs) * stepMs, exitAt, stepMs)) {
    const tOffsetS = secondsBetween(entryAt, at);
    const x = scale.xAt(tOffsetS);
    const hasRoom = Math.round(x - (timeTicks.at(-1)?.x ?? -Infinity)) >= TICK_SPACING.x;
    if (hasRoom && !stops.some(({ fromS, toS }) => fromS < tOffsetS && tOffsetS < toS)) {
      timeTicks.push({ x, at, formatName: stepS % 60 === 0 ? 'time' : 'clock' });
    }
  }
  return timeTicks;
}

const stepFor = (steps: number[], least: number): number =>
  steps.find((step) => step >= least) ?? Math.ceil(least);

const ticks = (from: number, to: number, step: number): number[] =>
  Array.from({ length: Math.floor((to - from) / step) + 1 }, (_, index) => from + index * step);

/** Each column's slowest and fastest reading, in order, so that no peak is lost. */
function outlineOf(readings: Reading[], { timeAt }: TimeScale, width: number): Reading[] {
  const outline: Reading[] = [];
  for (let x = 0; x < width; x++) {
    const all = readings.slice(Math.ceil(timeAt(x)), Math.ceil(timeAt(x + 1)));
    const seen = all.filter(({ isGap }) => !isGap);
    const column = seen.length > 0 ? seen : all;
    if (column.length === 0) continue;
    const slowest = column.reduce((a, b) => (b.speedKmh < a.speedKmh ? b : a));
    const fastest = column.reduce((a, b) => (b.speedKmh >= a.speedKmh ? b : a));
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
    const { tOffsetS, isGap } = reading;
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
