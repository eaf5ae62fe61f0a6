import { useMemo } from 'react';

import { findSuccessor, type Zone } from '@/engine';
import { groupByRoad, type Carriageway } from '@/runtime/zones/roads';
import { createMatcher, keywordsOf } from '@/runtime/zones/search';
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

/** The zones that match the query, by road and direction. */
export function useZoneSections(query: string): { roads: string[]; sections: RoadSection[] } {
  const { zones } = useZones();
  const { index } = useRuntime().zones;

  const all = useMemo(
    () =>
      groupByRoad(zones).map((carriageway) => ({
        key: `${carriageway.road} ${carriageway.direction}`,
        carriageway,
        data: carriageway.zones.map((zone) => {
          const course = index.get(zone.id);
          const successorId = course && findSuccessor(index, course)?.facts.id;
          return { zone, successorId, keywords: keywordsOf(zone) };
        }),
      })),
    [zones, index],
  );

  const matches = createMatcher(query);
  return {
    roads: [...new Set(all.map(({ carriageway }) => carriageway.road))],
    sections: all
      .map((each) => ({ ...each, data: each.data.filter(({ keywords }) => matches(keywords)) }))
      .filter(({ data }) => data.length > 0),
  };
}
