import * as z from 'zod';

import { HOUR_MS, parseCheckpoint, type Checkpoint, type TripSample } from '@/engine';

import type { Journal } from './journal';
import type { Tracking } from './tracking';
import type { DevicePort } from '../ports';
import { settingsSchema } from '../settings/schema';
import type { ZoneList } from '../zones/zoneList';

/** What an earlier process left of its session. */
export type Leftover =
  /** It was stopped, or would have stopped itself by now. */
  | { kind: 'nothing' }
  | { kind: 'resumable'; checkpoint: Checkpoint; samples: TripSample[]; listVersion?: string }
  /** It should be running, but cannot carry on from its checkpoint. */
  | { kind: 'unsound' }
  /** It is too old to carry on, and the driver may believe that it is running. */
  | { kind: 'lapsed' }
  | { kind: 'unreadable' };

export interface LeftoverParts {
  journal: Journal;
  tracking: Tracking;
  zones: ZoneList;
  device: DevicePort;
}

/** Where there is no auto-stop to go by. A truck driver's daily rest is 11 hours. */
const LONGEST_REST_HOURS = 12;

/** What a checkpoint of any version has. */
const datedSchema = z.object({
  listVersion: z.string().optional(),
  context: z.object({ now: z.number(), options: settingsSchema.pick({ autoStopHours: true }) }),
});

export async function findLeftover(parts: LeftoverParts): Promise<Leftover> {
  const { journal, tracking, zones, device } = parts;
  const [stored, wasStopped] = await Promise.all([
    // A checkpoint can be judged only against the list that it was made on.
    zones
      .load()
      .then(() => journal.read())
      .catch(device.log),
    tracking.wasStopped(),
  ]);
  if (wasStopped) return { kind: 'nothing' };
  if (!stored) return { kind: 'unreadable' };

  const { context: last, listVersion } = datedSchema.safeParse(stored.checkpoint).data ?? {};
  if (!last) return { kind: 'nothing' };

  const { autoStopHours } = last.options;
  if (device.now() - last.now >= (autoStopHours ?? LONGEST_REST_HOURS) * HOUR_MS) {
    return { kind: autoStopHours === null && !device.isForeground() ? 'lapsed' : 'nothing' };
  }
  const checkpoint = parseCheckpoint(stored.checkpoint);
  return checkpoint
    ? { kind: 'resumable', checkpoint, samples: stored.samples, listVersion }
    : { kind: 'unsound' };
}
