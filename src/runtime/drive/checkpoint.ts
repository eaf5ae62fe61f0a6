import * as z from 'zod';

import {
  CHECKPOINT_VERSION,
  HOUR_MS,
  SECOND_MS,
  Session,
  translate,
  vectorAt,
  VEHICLE_CLASSES,
  type Checkpoint,
  type Timestamp,
  type ZoneIndex,
} from '@/engine';

/** A session that has been dead for longer belongs to another journey. */
const MAX_RESUME_MS = 3 * HOUR_MS;

const datedSchema = z.object({ context: z.object({ now: z.number() }) });
const currentSchema = z.object({
  version: z.literal(CHECKPOINT_VERSION),
  context: z.object({ options: z.object({ vehicleClass: z.enum(VEHICLE_CLASSES) }) }),
});
const isCurrent = (stored: unknown): stored is Checkpoint =>
  currentSchema.safeParse(stored).success;

/** Whether a stored checkpoint, of whatever version, is from the journey that is under way. */
export function isRecent(stored: unknown, now: Timestamp): boolean {
  const { data } = datedSchema.safeParse(stored);
  return data !== undefined && now - data.context.now < MAX_RESUME_MS;
}

/**
 * Whether a session can carry on from it. Only the engine knows the shape that it needs, so a
 * throwaway session drives on from it for a second, and must come out with every figure a number.
 */
export function isSound(stored: unknown, zones: ZoneIndex): stored is Checkpoint {
  if (!isCurrent(stored)) return false;
  try {
    const rehearsal = new Session(() => zones);
    rehearsal.actor.subscribe({ error: () => undefined });
    const at = stored.context.now + SECOND_MS;
    rehearsal.resume(stored, at);
    const outcome: unknown[] = [rehearsal.view];

    const last = stored.context.track.trail?.last;
    if (last) {
      const place = translate(last, vectorAt(last.headingDeg ?? 0, last.speedMps ?? 0));
      const fix = { ...last, ...place, at: last.at + SECOND_MS };
      const effects = rehearsal.send({ type: 'fix', at, fix });
      if (effects.some(({ type }) => type === 'fault')) return false;
      outcome.push(effects, rehearsal.view);
    }
    const { status, context } = rehearsal.actor.getSnapshot();
    return status === 'active' && isWhole([outcome, context]);
  } catch {
    return false;
  }
}

const isWhole = (value: unknown): boolean =>
  typeof value === 'object' && value !== null
    ? Object.values(value).every(isWhole)
    : value !== undefined && !Number.isNaN(value);
