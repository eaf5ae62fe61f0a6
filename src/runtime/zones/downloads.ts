import * as z from 'zod';

import { readDocument, writeDocument } from '../storage/documents';
import type { Database } from '../storage/port';

/** Lists are kept as JSON text, so that reading them at launch parses no zone. */
const downloadsSchema = z.object({
  /** The last download. */
  next: z.string().nullable(),
  /** The one that a pass was on when `next` came, for that pass to end on after a restart. */
  inUse: z.string().nullable(),
  /** The version that the driver gave up for the bundled list. */
  declined: z.string().optional(),
});

export type Downloads = z.infer<typeof downloadsSchema>;

export const NO_DOWNLOADS: Downloads = { next: null, inUse: null };

export const readDownloads = async (database: Database): Promise<Downloads> =>
  downloadsSchema.catch(NO_DOWNLOADS).parse(await readDocument(database, 'zones'));

export const writeDownloads = (database: Database, downloads: Downloads): Promise<unknown> =>
  writeDocument(database, 'zones', downloads);
