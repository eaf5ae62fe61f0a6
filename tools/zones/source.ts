/** data/sections.json, from which the zone list is built. docs/zone-data.md describes it. */

import * as z from 'zod';

import type { Point } from '@/engine';

import { endOf, SIDES } from './lines';

const text = z.string().min(1);
export const latLonSchema = z.tuple([z.number(), z.number()]).readonly();
export const limitsSchema = z.strictObject({ car: z.int(), bus: z.int(), truck: z.int() });

const cameraSchema = z.strictObject({
  nameBg: text,
  nameEn: text,
  kmPost: text.nullable(),
  /** A second survey of the camera, for cross-checking only. */
  communityPosition: latLonSchema.nullable(),
});

const statusSchema = z.enum(['certified', 'suspended', 'withdrawn']);

const sectionSchema = z.object({
  /** Of the zone from `from` to `to`, and of the one back. Trips refer to them. */
  zoneIds: z.tuple([text, text]),
  road: text,
  roadNameBg: text,
  roadNameEn: text,
  from: cameraSchema,
  to: cameraSchema,
  statedLengthM: z.number().positive().nullable(),
  limits: limitsSchema,
  /** In the order of `zoneIds`. */
  status: z.tuple([statusSchema, statusSchema]).default(['certified', 'certified']),
  line: z.array(latLonSchema).min(2),
});

export const sourceSchema = z.strictObject({
  version: text,
  dataDate: text,
  credit: text,
  sections: z.array(sectionSchema),
});

export type Camera = z.infer<typeof cameraSchema>;
/** A stretch of road between two cameras. It is enforced both ways, which makes two zones. */
export type Section = z.infer<typeof sectionSchema>;
export type SectionSource = z.infer<typeof sourceSchema>;
export type Status = z.infer<typeof statusSchema>;

/** What a listed section and the map's drawing of it have in common. */
export interface Stretch extends Pick<Section, 'road' | 'line' | 'status'> {
  from: Pick<Camera, 'nameBg' | 'nameEn'>;
  to: Pick<Camera, 'nameBg' | 'nameEn'>;
}

export const reversed = <T extends Stretch>(stretch: T): T => ({
  ...stretch,
  from: stretch.to,
  to: stretch.from,
  status: stretch.status.toReversed(),
  line: stretch.line.toReversed(),
});

export const isMeasured = ({ status }: Stretch): boolean =>
  status.some((each) => each !== 'withdrawn');

export interface ListedEnd {
  section: Section;
  camera: Camera;
  position: Point;
}

export const endsOf = (section: Section): ListedEnd[] =>
  SIDES.map((side) => ({ section, camera: section[side], position: endOf(section.line, side) }));

const formatFields = (fields: object, indent: string): string =>
  Object.entries(fields)
    .map(([key, value]) => `${indent}"${key}": ${JSON.stringify(value)}`)
    .join(',\n');

/** One field a line, in the schema's order, so that a diff shows which facts changed. */
export function formatSource(source: SectionSource): string {
  const { sections, ...head } = sourceSchema.parse(source);
  const body = sections.map((section) => `    {\n${formatFields(section, '      ')}\n    }`);
  return `{\n${formatFields(head, '  ')},\n  "sections": [\n${body.join(',\n')}\n  ]\n}\n`;
}
