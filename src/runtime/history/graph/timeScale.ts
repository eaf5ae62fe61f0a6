import { lerp } from '@/engine';

import { totalTimeOf, type Stop } from '../stops';

export interface TimeScale {
  xAt: (tOffsetS: number) => number;
  timeAt: (x: number) => number;
  /** Outside the stops. */
  secondsPerPoint: number;
}

/** All the stops together get at most as much room as this share of the driving. */
const STOPS_SHARE = 0.15;

/** Carries a value from one rising series of knots to another, in straight lines between them. */
function carry(value: number, from: number[], to: number[]): number {
  let index = 1;
  while (index < from.length - 1 && value > (from[index] ?? 0)) index++;
  const [low = 0, high = 0] = [from[index - 1], from[index]];
  return lerp(to[index - 1] ?? 0, to[index] ?? 0, high > low ? (value - low) / (high - low) : 0);
}

/** Time runs evenly across the graph, except that long stops are folded. */
export function createTimeScale(durationS: number, stops: Stop[], width: number): TimeScale {
  const roomS = Math.max(1, (STOPS_SHARE * (durationS - totalTimeOf(stops))) / stops.length);
  const timesS = [0];
  const drawnS = [0];
  let savedS = 0;
  for (const { fromS, toS } of stops) {
    timesS.push(fromS, toS);
    drawnS.push(fromS - savedS);
    savedS += Math.max(0, toS - fromS - roomS);
    drawnS.push(toS - savedS);
  }
  const secondsPerPoint = (durationS - savedS) / width;
  const knotsS = [...timesS, durationS];
  const knotsX = [...drawnS.map((seconds) => seconds / secondsPerPoint), width];
  return {
    xAt: (tOffsetS) => carry(tOffsetS, knotsS, knotsX),
    timeAt: (x) => carry(x, knotsX, knotsS),
    secondsPerPoint,
  };
}
