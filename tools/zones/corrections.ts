/**
 * data/corrections.json. Each correction names the faulty value, and does nothing once the map
 * says anything else, so that it cannot hide a real change.
 */

import * as z from 'zod';

import { distanceBetween, Line, toPoint, VEHICLE_CLASSES } from '@/engine';

import { endGapM, endOf, ROAD_WIDTH_M, SAME_PLACE_M, SIDES, withEndAt } from './lines';
import { keyOf, sectionKey, type MapSection, type OfficialMap } from './map/officialMap';
import { latLonSchema, limitsSchema } from './source';
import { fold } from './spelling';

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

/** The line runs on past a camera. */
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

function mendLimits(
  section: MapSection,
  { official, corrected }: z.infer<typeof limitsCorrection>,
): MapSection | undefined {
  const isFaulty = VEHICLE_CLASSES.every((each) => section.limits[each] === official[each]);
  return isFaulty ? { ...section, limits: corrected, hasCorrectedLimits: true } : undefined;
}

function mendOverrun(
  section: MapSection,
  { official, corrected }: z.infer<typeof overrunCorrection>,
): MapSection | undefined {
  const end = toPoint(corrected.end);
  const line = new Line(section.line);
  const { alongM, distanceM } = line.locate(end);
  const overrunM = Math.min(alongM, line.lengthM - alongM);
  const isFaulty =
    section.statedLengthM === official.statedLengthM &&
    distanceM <= ROAD_WIDTH_M &&
    overrunM > SAME_PLACE_M / 2 &&
    overrunM <= official.maxOverrunM;
  const side = alongM === overrunM ? 'from' : 'to';
  return isFaulty ? { ...section, line: withEndAt(section.line, side, end) } : undefined;
}

/** Applies corrections to one map, and remembers which of them it needed. */
export class Corrector {
  readonly applied = new Set<Correction>();

  constructor(private readonly corrections: readonly Correction[]) {}

  /** Corrects a whole name, or else each of its parts between dashes. */
  respell(name: string): string {
    return (
      this.correctedName(name) ??
      name.replace(/\P{Dash}+/gu, (part) =>
        part.replace(part.trim(), (words) => this.correctedName(words) ?? words),
      )
    );
  }

  mend(map: OfficialMap): OfficialMap {
    let { cameras } = map;
    const sections = map.sections.map((official) => {
      const section = this.mendSection(official);
      // A camera point at an end that was cut off shares that end's fault.
      for (const side of SIDES.filter((each) => endGapM(official.line, section.line, each) > 0)) {
        const [faulty, position] = [endOf(official.line, side), endOf(section.line, side)];
        cameras = cameras.map((each) =>
          distanceBetween(each.position, faulty) <= ROAD_WIDTH_M ? { ...each, position } : each,
        );
      }
      return section;
    });
    return { ...map, sections, cameras };
  }

  private mendSection(official: MapSection): MapSection {
    const key = keyOf(official);
    return this.corrections.reduce((section, each) => {
      if (each.kind === 'name' || sectionKey(each.road, each.cameras) !== key) return section;
      const mended =
        each.kind === 'limits' ? mendLimits(section, each) : mendOverrun(section, each);
      if (mended) this.applied.add(each);
      return mended ?? section;
    }, official);
  }

  private correctedName(name: string): string | undefined {
    const correction = this.corrections
      .filter((each) => each.kind === 'name')
      .find(({ official }) => fold(official) === fold(name));
    if (correction) this.applied.add(correction);
    return correction?.corrected;
  }
}
