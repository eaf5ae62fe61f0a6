import * as z from 'zod';

import { readDocument, writeDocument } from '../storage/documents';
import type { Database } from '../storage/port';

const downloadsSchema = z.object({
  inUse: z.string().nullable(),
  /** Waits for a pass to end. */
  next: z.string().nullable(),
});

/**
 * The downloaded lists, each as JSON text, so that reading them at launch parses no zone. Both are
 * kept, so that a pass that is resumed after a restart ends on the list that it began on.
 */
export type Downloads = z.infer<typeof downloadsSchema>;

export const NO_DOWNLOADS: Downloads = { inUse: null, next: null };

export const readDownloads = async (database: Database): Promise<Downloads> =>
  downloadsSchema.catch(NO_DOWNLOADS).parse(await readDocument(database, 'zones'));

export const writeDownloads = (database: Database, downloads: Downloads): Promise<unknown> =>
  writeDocument(database, 'zones', downloads);
