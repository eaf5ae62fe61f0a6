import type { Database } from './port';

/** Things stored whole, as JSON. */
type DocumentName = 'checkpoint' | 'loss' | 'zones';

/** Undefined if there is no such document, or it is not JSON. The caller checks its shape. */
export async function readDocument(database: Database, name: DocumentName): Promise<unknown> {
  const [row] = await database.getAllAsync<{ json: string }>(
    'SELECT json FROM documents WHERE name = ? AND json_valid(json)',
    [name],
  );
  return row && JSON.parse(row.json);
}

export const writeDocument = (
  database: Database,
  name: DocumentName,
  value: unknown,
): Promise<unknown> =>
  database.runAsync(
    'INSERT INTO documents VALUES (?, ?) ON CONFLICT DO UPDATE SET json = excluded.json',
    [name, JSON.stringify(value)],
  );
