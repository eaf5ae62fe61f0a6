/**
 * data/corrections.json. Each correction names the faulty value, and does nothing once the map
 * says anything else, so that it cannot hide a real change.
 */

import isEqual from 'fast-deep-equal';
import * as z from 'zod';

import { distanceBetween, toPoint } from '@/engine';

import { SAME_PLACE_M, SIDES } from './lines';
import type { DrawnSection } from './map/cameras';
import { latLonSchema, limitsSchema } from './source';
import { fold, isAlike } from './spelling';

const text = z.string().trim().min(1);
const ofSection = { road: text, cameras: z.tuple([text, text]), reason: text };

const nameCorrection = z.strictObject({
  kind: z.literal('name'),
  official: text,
  corrected: text,
  reason: text,
});

const limitsCorrection = z.strictObject({
  kind: z.literal('limits'),
  ...ofSection,
  official: limitsSchema,
  corrected: limitsSchema,
});

/** The map puts an end past its camera, or short of it. */
const overrunCorrection = z.strictObject({
  kind: z.literal('overrun'),
  ...ofSection,
  official: z.strictObject({ statedLengthM: z.int().positive(), maxOverrunM: z.int().positive() }),
  corrected: z.strictObject({ end: latLonSchema }),
});

export const correctionsSchema = z.array(
  z.discriminatedUnion('kind', [nameCorrection, limitsCorrection, overrunCorrection]),
);

export type Correction = z.infer<typeof correctionsSchema>[number];
type SectionCorrection = Exclude<Correction, { kind: 'name' }>;

function mended(drawn: DrawnSection, correction: SectionCorrection): DrawnSection | undefined {
  if (correction.kind === 'limits') {
    const isFaulty = isEqual(drawn.limits, correction.official);
    return isFaulty
      ? { ...drawn, limits: correction.corrected, hasCorrectedLimits: true }
      : undefined;
  }

  const { statedLengthM, maxOverrunM } = correction.official;
  const position = toPoint(correction.corrected.end);
  const side = SIDES.find((each) => {
    const gapM = distanceBetween(drawn[each].position, position);
    return gapM > SAME_PLACE_M && gapM <= maxOverrunM;
  });
  const isFaulty = side && (drawn.statedLengthM ?? statedLengthM) === statedLengthM;
  return isFaulty ? { ...drawn, [side]: { ...drawn[side], position } } : undefined;
}

const isAbout = ({ road, cameras }: SectionCorrection, drawn: DrawnSection): boolean =>
  road.replace('A-', 'A') === drawn.road &&
  cameras.every((name) => SIDES.some((side) => isAlike(name, drawn[side].nameBg)));

/** Applies corrections to one map, and remembers which of them it needed. */
export class Corrector {
  readonly applied = new Set<Correction>();

  constructor(private readonly corrections: readonly Correction[]) {}

  /** Corrects a section's whole name, or one camera's. */
  respell(name: string): string {
    const correction = this.corrections
      .filter((each) => each.kind === 'name')
      .find(({ official }) => fold(official) === fold(name));
    if (correction) this.applied.add(correction);
    return correction?.corrected ?? name;
  }

  mend(official: DrawnSection): DrawnSection {
    return this.corrections.reduce((drawn, each) => {
      const better = each.kind !== 'name' && isAbout(each, drawn) ? mended(drawn, each) : undefined;
      if (better) this.applied.add(each);
      return better ?? drawn;
    }, official);
  }
}
