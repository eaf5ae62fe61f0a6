import { useMemo, type ReactElement } from 'react';

import { toPoint, type Zone } from '@/engine';

import { useFormat, useLanguage, useMessages } from '../hooks/useMessages';
import { useTheme } from '../theme';
import { FramedMap } from './FramedMap';
import { entryArrowOverlay, markedZoneOverlay, zonesOverlay, type ZoneTone } from './overlays';

/** One whole zone, with an arrow at its entry. Fills its parent. */
export function ZoneMap({ zone, tone }: { zone: Zone; tone: ZoneTone }): ReactElement {
  const theme = useTheme();
  const language = useLanguage();
  const label = useMessages('map').zoneMap(useFormat().name(zone));
  const overlays = useMemo(
    () => [
      zonesOverlay([zone], theme, language),
      markedZoneOverlay(zone, tone, theme),
      entryArrowOverlay(zone, tone, theme),
    ],
    [zone, tone, theme, language],
  );

  return <FramedMap label={label} overlays={overlays} points={zone.polyline.map(toPoint)} />;
}
