import { isMotorway, STATUTORY_LIMITS, VEHICLE_CLASSES, type Limits } from '@/engine';

import type { Match } from './match';
import { InputError } from '../../../cli/inputError';
import type { DrawnSection } from '../map/cameras';
import { describeLimits } from '../report';

function faultOf({ road, limits, hasCorrectedLimits }: DrawnSection): string | undefined {
  // A road's number does not show that it is an expressway, so only a correction can say so.
  const highest =
    STATUTORY_LIMITS[isMotorway(road) ? 'motorway' : hasCorrectedLimits ? 'expressway' : 'other'];
  if (VEHICLE_CLASSES.some((each) => limits[each] > highest[each])) {
    return `is above the law's ${describeLimits(highest)}`;
  }
  // A lost digit leaves each limit possible by itself.
  return limits.car < Math.max(limits.bus, limits.truck) ? 'is lowest for cars' : undefined;
}

/** The limits of a section, if its drawings agree on ones that can be true. */
export function limitsOf(drawings: Match['drawings']): Limits {
  const given = [...new Set(drawings.map(({ limits }) => describeLimits(limits)))];
  const fault = given.length > 1 ? 'are both given' : faultOf(drawings[0]);
  if (fault) throw new InputError(`${given.join(' and ')} ${fault}; add a limits correction`);
  return drawings[0].limits;
}
