import { clamp, lerp, toMps } from '@/engine';

/** How a driver means to drive. Distances are metres along the road from the first camera. */
export interface Intent {
  fromM: number;
  toM: number;
  speedKmh: (alongM: number, timeS: number) => number;
  stop?: { atM: number; forS: number };
  /** Told where the car is each second, so that a driver can react to the app. */
  eachSecond?: (timeS: number, alongM: number, speedMps: number) => void;
}

/** Where the car really was. This is the truth that the engine is judged against. */
export interface Motion {
  durationS: number;
  alongAt: (timeS: number) => number;
  timeAt: (alongM: number) => number;
}

const STEPS_A_SECOND = 10;
const STEP_S = 1 / STEPS_A_SECOND;
const ACCELERATION_MPS2 = 2;
const BRAKING_MPS2 = 3;

export function move({ fromM, toM, speedKmh, stop, eachSecond }: Intent): Motion {
  const path = [fromM];
  let speedMps = toMps(speedKmh(fromM, 0));
  let waitS = stop?.forS ?? 0;

  for (let alongM = fromM; alongM < toM; path.push(alongM)) {
    const timeS = (path.length - 1) / STEPS_A_SECOND;
    if (Number.isInteger(timeS)) eachSecond?.(timeS, alongM, speedMps);

    const toStopM =
      stop && waitS > 0 ? Math.max(0, stop.atM - alongM - speedMps * STEP_S) : Infinity;
    const wantedMps = Math.min(
      toMps(speedKmh(alongM, path.length * STEP_S)),
      Math.sqrt(2 * BRAKING_MPS2 * toStopM),
    );
    speedMps += clamp(wantedMps - speedMps, -BRAKING_MPS2 * STEP_S, ACCELERATION_MPS2 * STEP_S);
    if (speedMps === 0 && toStopM === 0) waitS -= STEP_S;
    alongM += speedMps * STEP_S;
  }

  const at = (index: number): number => path[clamp(index, 0, path.length - 1)] ?? NaN;
  return {
    durationS: (path.length - 1) * STEP_S,
    alongAt: (timeS) => {
      const index = clamp(Math.floor(timeS / STEP_S), 0, path.length - 2);
      return lerp(at(index), at(index + 1), timeS / STEP_S - index);
    },
    timeAt: (alongM) => {
      const index = path.findIndex((each) => each > alongM) - 1;
      return (index + (alongM - at(index)) / (at(index + 1) - at(index))) * STEP_S;
    },
  };
}
