import { RETENTION_MONTHS, settingsSchema, type SettingsValues } from './schema';
import type { Database } from '../storage/port';

export async function readSettings(database: Database): Promise<SettingsValues> {
  const rows = await database.getAllAsync<{ name: string; json: string }>(
    'SELECT name, json FROM settings WHERE json_valid(json)',
    [],
  );
  return settingsSchema.parse(
    Object.fromEntries(rows.map(({ name, json }): [string, unknown] => [name, JSON.parse(json)])),
  );
}

/** One row a setting, so that a change never overwrites another that could not be read. */
export async function writeSettings(
  database: Database,
  changes: Partial<SettingsValues>,
): Promise<void> {
  for (const [name, value] of Object.entries(changes)) {
    await database.runAsync('REPLACE INTO settings VALUES (?, ?)', [name, JSON.stringify(value)]);
  }
}

/**
 * Undefined if the stored value is invalid. `Settings` would give the default for that, and for
 * a failed read too, which is no ground for deleting anything.
 */
export async function readRetentionMonths(database: Database): Promise<number | undefined> {
  const [row] = await database.getAllAsync<{ json: string }>(
    "SELECT json FROM settings WHERE name = 'retentionMonths'",
    [],
  );
  if (!row) return settingsSchema.parse({}).retentionMonths;
  return RETENTION_MONTHS.find((months) => JSON.stringify(months) === row.json);
}
