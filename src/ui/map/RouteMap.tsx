import { useMemo, type ReactElement } from 'react';

import { placesOf, type Route, type Stops } from '@/runtime/journey/plan';

import { useFormat, useLanguage, useMessages } from '../hooks/useMessages';
import { useTheme } from '../theme';
import { FramedMap } from './FramedMap';
import { stopsOverlay, zonesOverlay } from './overlays';

/** A route's zones and the places that it joins. Fills its parent. */
export function RouteMap({ stops, route }: { stops: Stops; route: Route }): ReactElement {
  const theme = useTheme();
  const language = useLanguage();
  const format = useFormat();
  const drawing = useMemo(() => {
    const zones = route.passages.map(({ zone }) => zone);
    const places = placesOf(stops).map((place) => ({ ...place, name: format.name(place) }));
    return {
      overlays: [
        zonesOverlay(zones, theme, language, { isBold: true }),
        stopsOverlay(places, theme),
      ],
      points: [...places, ...zones.flatMap(({ entry, exit }) => [entry, exit])],
    };
  }, [stops, route, theme, language, format]);

  return <FramedMap label={useMessages('journey').map} {...drawing} />;
}
