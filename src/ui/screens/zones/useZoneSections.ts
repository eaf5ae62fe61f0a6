import { useMemo } from 'react';

import type { Zone } from '@/engine';
import { groupByRoad, successorIdOf, type Carriageway } from '@/runtime/zones/roads';
import { createSearch, type Findings } from '@/runtime/zones/search';
import { usePlacement } from '@/ui/hooks/usePlacement';
import { useRuntime } from '@/ui/hooks/useRuntime';
import { useZones } from '@/ui/hooks/useZones';

export interface ListedZone {
  zone: Zone;
  /** The zone that begins at this one's exit camera. */
  successorId: string | undefined;
}

export interface RoadSection {
  key: string;
  carriageway: Carriageway;
  data: ListedZone[];
}

interface ZoneSections extends Omit<Findings, 'zones'> {
  roads: string[];
  sections: RoadSection[];
}

/** The zones that match the query, by road and direction. */
export function useZoneSections(query: string): ZoneSections {
  const { zones } = useZones();
  const { index } = useRuntime().zones;

  const placement = usePlacement();
  const search = useMemo(() => createSearch(zones, placement), [zones, placement]);
  const all = useMemo(
    () =>
      groupByRoad(zones).map((carriageway) => ({
        key: `${carriageway.road} ${carriageway.direction}`,
        carriageway,
        data: carriageway.zones.map((zone) => ({ zone, successorId: successorIdOf(zone, index) })),
      })),
    [zones, index],
  );

  const { zones: found, ...places } = search(query);
  return {
    ...places,
    roads: [...new Set(all.map(({ carriageway }) => carriageway.road))],
    sections: all
      .map((each) => ({ ...each, data: each.data.filter(({ zone }) => found.has(zone)) }))
      .filter(({ data }) => data.length > 0),
  };
}
