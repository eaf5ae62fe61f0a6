import * as z from 'zod';

import {
  CHECKPOINT_VERSION,
  SECOND_MS,
  Session,
  toMps,
  translate,
  vectorAt,
  VEHICLE_CLASSES,
  type Checkpoint,
  type DriveView,
  type Fix,
  type ZoneIndex,
} from '@/engine';

const currentSchema = z.object({
  version: z.literal(CHECKPOINT_VERSION),
  context: z.object({ options: z.object({ vehicleClass: z.enum(VEHICLE_CLASSES) }) }),
});
const isCurrent = (stored: unknown): stored is Checkpoint =>
  currentSchema.safeParse(stored).success;

/**
 * Whether a session can carry on from it. Only the engine knows the shape that it needs, so a
 * throwaway session drives on from it for a second, and must come out with every figure a number.
 */
export function isSound(stored: unknown, zones: ZoneIndex): stored is Checkpoint {
  if (!isCurrent(stored)) return false;
  try {
    const rehearsal = new Session();
    rehearsal.actor.subscribe({ error: () => undefined });
    const at = stored.context.now + SECOND_MS;
    rehearsal.resume(stored, at, zones);
    const outcome: unknown[] = [rehearsal.view];

    const fix = nextFixOf(rehearsal.view);
    if (fix) {
      const effects = rehearsal.send({ type: 'fix', at, fix }, zones);
      if (effects.some(({ type }) => type === 'fault')) return false;
      outcome.push(effects, rehearsal.view);
    }
    const { status, context } = rehearsal.actor.getSnapshot();
    return status === 'active' && isWhole([outcome, context]);
  } catch {
    return false;
  }
}

function nextFixOf(view: DriveView): Fix | null {
  if (view.state === 'off' || !view.position) return null;
  const { headingDeg } = view.position;
  const speedMps = toMps(view.speedKmh ?? 0);
  const place = translate(view.position, vectorAt(headingDeg ?? 0, speedMps));
  return { ...place, at: (view.fixAt ?? 0) + SECOND_MS, speedMps, headingDeg, accuracyM: null };
}

const isWhole = (value: unknown): boolean =>
  typeof value === 'object' && value !== null
    ? Object.values(value).every(isWhole)
    : value !== undefined && !Number.isNaN(value);
