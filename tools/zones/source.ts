import { readFile } from 'node:fs/promises';

import * as z from 'zod';

import { projectPath } from '../paths';

export const SOURCE_FILE = projectPath('data', 'sections.json');

const latLon = z.tuple([z.number(), z.number()]);

const cameraSchema = z.object({
  nameBg: z.string(),
  nameEn: z.string(),
  kmPost: z.string().nullable(),
  /** A second survey of the camera, for cross-checking only. */
  communityPosition: latLon.nullable(),
});

const sectionSchema = z.object({
  road: z.string(),
  roadNameBg: z.string(),
  roadNameEn: z.string(),
  from: cameraSchema,
  to: cameraSchema,
  direction: z.enum(['N', 'E', 'S', 'W']),
  statedLengthM: z.number().nullable(),
  limits: z.object({ car: z.number(), bus: z.number(), truck: z.number() }),
  line: z.array(latLon).min(2),
});

const sourceSchema = z.object({
  version: z.string(),
  dataDate: z.string(),
  credit: z.string(),
  sections: z.array(sectionSchema),
});

/** A stretch of road between two cameras. It is enforced both ways, which makes two zones. */
export type Section = z.infer<typeof sectionSchema>;
export type SectionSource = z.infer<typeof sourceSchema>;

export async function readSource(file = SOURCE_FILE): Promise<SectionSource> {
  return sourceSchema.parse(JSON.parse(await readFile(file, 'utf8')));
}
