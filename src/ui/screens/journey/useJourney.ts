import { useMemo } from 'react';

import type { Zone } from '@/engine';
import { placeById, type Place } from '@/runtime/journey/places';
import { isJourney, planRoutes, type Route, type Stops } from '@/runtime/journey/plan';
import { summarise, type RouteSummary } from '@/runtime/journey/summary';
import { useLanguage } from '@/ui/hooks/useMessages';
import { usePlacement } from '@/ui/hooks/usePlacement';
import { useSetting } from '@/ui/hooks/useSetting';
import type { JourneyParams } from '@/ui/navigation/routes';

export interface Journey {
  stops: Stops;
  /** One for each usual route. */
  summaries: RouteSummary[];
  chosenIndex: number;
  route: Route;
  unplaced: Zone[];
}

export const paramsOf = (stops: Partial<Stops>): JourneyParams =>
  Object.fromEntries(
    Object.entries(stops).flatMap(([stop, place]: [string, Place | undefined]) =>
      place ? [[stop, place.id]] : [],
    ),
  );

/** The stops in a screen's address and, once they make a journey, its routes. */
export function useJourney({ from, via, to, way }: JourneyParams = {}): {
  stops: Partial<Stops>;
  journey: Journey | undefined;
} {
  const placement = usePlacement();
  const language = useLanguage();
  const [vehicleClass] = useSetting('vehicleClass');

  return useMemo(() => {
    const stops = { from: placeById(from), via: placeById(via), to: placeById(to) };
    if (!isJourney(stops)) return { stops, journey: undefined };

    const routes = planRoutes(stops, placement);
    const route = routes[Number(way)] ?? routes[0];
    const summaries = routes.map((each) => summarise(each, vehicleClass, language));
    const { unplaced } = placement;
    return {
      stops,
      journey: { stops, summaries, chosenIndex: routes.indexOf(route), route, unplaced },
    };
  }, [from, via, to, way, placement, vehicleClass, language]);
}
