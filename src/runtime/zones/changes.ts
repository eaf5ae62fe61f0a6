import type { Zone } from '@/engine';

export interface ZoneChanges {
  added: number;
  changed: number;
  removed: number;
}

/** Compares two parsed lists by id. Parsing puts every zone's fields in the same order. */
export function countChanges(before: readonly Zone[], after: readonly Zone[]): ZoneChanges {
  const earlier = new Map(before.map((zone) => [zone.id, JSON.stringify(zone)]));
  const kept = after.filter(({ id }) => earlier.has(id));
  return {
    added: after.length - kept.length,
    changed: kept.filter((zone) => earlier.get(zone.id) !== JSON.stringify(zone)).length,
    removed: before.length - kept.length,
  };
}
