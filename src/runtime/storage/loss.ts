import * as z from 'zod';

import { readDocument, writeDocument } from './documents';
import type { Database } from './port';

const lossSchema = z.object({ tripCount: z.number().nullable() });

/** The trips that damage has cost. Their number is null if the file was past counting them. */
export type Loss = z.infer<typeof lossSchema>;

export const readLoss = async (database: Database): Promise<Loss | null> =>
  lossSchema.safeParse(await readDocument(database, 'loss')).data ?? null;

/** Adds to any loss that the driver has not dismissed. */
export async function noteLoss(database: Database, count: number | null): Promise<void> {
  const { tripCount } = (await readLoss(database)) ?? { tripCount: 0 };
  await writeDocument(database, 'loss', {
    tripCount: count === null || tripCount === null ? null : count + tripCount,
  } satisfies Loss);
}

/** Gives whether there was one. */
export async function forgetLoss(database: Database): Promise<boolean> {
  const { changes } = await database.runAsync("DELETE FROM documents WHERE name = 'loss'", []);
  return changes > 0;
}
