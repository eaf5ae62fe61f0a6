/** A trip in words, for its screen and its printed record alike. */

import { isWithinLimit, leastLawfulTimeS, type Trip } from '@/engine';
import { catalogues, type Language } from '@/i18n/language';
import { tripFormats } from '@/i18n/tripFormat';

import { secondsToSpare, type Margin, type Stretch } from './analysis';
import { workingOf } from './working';

export type Fact = [name: string, value: string];

/** Under, though its average to one decimal is above the limit. */
const isUnderByRounding = (trip: Trip): boolean =>
  trip.result === 'under' && workingOf(trip).avgKmh >= trip.limitKmh + 0.05;

export function verdictOf(trip: Trip, language: Language): string {
  const { duration, exactSpeed, speed } = tripFormats[language];
  const words = catalogues[language].trip;
  const spareS = secondsToSpare(trip);
  if (spareS < 0) return words.tooSoon(duration(-spareS));
  if (spareS > 0) return words.toSpare(duration(spareS));
  return isUnderByRounding(trip)
    ? words.roundsToLimit(exactSpeed(workingOf(trip).avgKmh), speed(trip.limitKmh))
    : words.noMargin;
}

/** The figures that give the average. */
export function workingFactsOf(trip: Trip, language: Language): Fact[] {
  const { date, clock, moment, duration, metres } = tripFormats[language];
  const words = catalogues[language].trip;
  const { entryAt, exitAt, decimals, durationS, lengthM } = workingOf(trip);
  const time = date(entryAt) === date(exitAt) ? clock : moment;
  return [
    [words.entryCamera, time(entryAt, decimals)],
    [words.exitCamera, time(exitAt, decimals)],
    [words.duration, duration(durationS, decimals)],
    [words.length, metres(lengthM)],
  ];
}

export function otherFactsOf(trip: Trip, language: Language): Fact[] {
  const { speed, duration, direction } = tripFormats[language];
  const words = catalogues[language].trip;
  const { durationS, decimals } = workingOf(trip);
  const atLimitS = leastLawfulTimeS(trip.lengthM, trip.limitKmh);
  const atLimit: Fact = [words.timeAtLimit, duration(atLimitS, decimals)];
  return [
    [words.topSpeed, speed(trip.maxKmh)],
    [words.lowestSpeed, speed(trip.minKmh)],
    // A pass is judged on its rounded average, so it can end under in a little less than this.
    ...(trip.result === 'under' && durationS < atLimitS ? [] : [atLimit]),
    [words.road, trip.road],
    [words.direction, direction(trip.direction)],
    [catalogues[language].vehicles.title, catalogues[language].common.vehicles[trip.vehicleClass]],
  ];
}

/** What the graph shows, sentence by sentence. */
export function storyOf(trip: Trip, margin: Margin, language: Language): string[] {
  const { duration, distance, speed } = tripFormats[language];
  const words = catalogues[language].trip;
  const { aboveS, gapS, standingS, costliest, costliestGap } = margin;
  const { durationS } = workingOf(trip);
  const tell = ({ fromM, toM, topKmh, costS }: Stretch, say: typeof words.worstGap): string =>
    say(distance(fromM), distance(toM), speed(topKmh), duration(costS, costS < 1 ? 1 : 0));
  const story: string[] = [];

  if (aboveS > 0) {
    story.push(words.above(duration(Math.min(aboveS, durationS)), duration(durationS)));
  } else if (!costliestGap) {
    const ifUnder = isWithinLimit(trip.maxKmh, trip.limitKmh) ? words.neverAbove : words.briefly;
    story.push(trip.result === 'over' ? words.overOnLength : ifUnder);
  }
  if (costliest && costliest.costS >= 1) story.push(tell(costliest, words.worstStretch));
  if (costliestGap && (costliestGap.costS >= 1 || aboveS === 0)) {
    story.push(tell(costliestGap, words.worstGap));
  }
  if (standingS > 0) story.push(words.stood(duration(standingS)));
  if (gapS > 0) story.push(words.gaps(duration(gapS)));
  return story;
}
