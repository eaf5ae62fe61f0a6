import { SECOND_MS, toMps } from '@/engine';

import type { Reading } from './receiver';
import type { Scene, Twist } from './scene';

/** Where a spell begins, so that it is as likely to cover either camera as to lie between them. */
function startOfSpell({ zone, vehicleClass, lineM, random }: Scene, forS: number): number {
  const leadM = random.between(0, forS * toMps(zone.limits[vehicleClass]));
  return random.oneOf(-leadM, lineM - leadM, random.between(0, lineM));
}

/** Changes the fixes of one spell, in a drive long enough to have sound ones on both sides of it. */
export function during(
  scene: Scene,
  forS: number,
  change: (fixes: Reading[], before: Reading) => Reading[],
  startM = startOfSpell(scene, forS),
): Twist {
  const fastestMps = 1.35 * toMps(scene.zone.limits[scene.vehicleClass]);
  return {
    fromM: Math.min(-1500, startM - 1200),
    toM: Math.max(scene.lineM, startM + forS * fastestMps) + 1200,
    receive: (fixes, { timeAt }) => {
      const fromAt = timeAt(startM);
      const earlier = fixes.filter(({ takenAt }) => takenAt < fromAt);
      const later = fixes.filter(({ takenAt }) => takenAt >= fromAt + forS * SECOND_MS);
      const spell = fixes.slice(earlier.length, fixes.length - later.length);
      const before = earlier.at(-1);
      return before ? [...earlier, ...change(spell, before), ...later] : fixes;
    },
  };
}
