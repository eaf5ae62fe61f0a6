/** data/sections.json, from which the zone list is built. docs/zone-data.md describes it. */

import * as z from 'zod';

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
