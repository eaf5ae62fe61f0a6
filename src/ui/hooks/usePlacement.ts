import { useMemo } from 'react';

import { placeZones, type Placement } from '@/runtime/journey/placement';

import { useZones } from './useZones';

/** The zone list in force, on the atlas's roads. */
export function usePlacement(): Placement {
  const { zones } = useZones();
  return useMemo(() => placeZones(zones), [zones]);
}
