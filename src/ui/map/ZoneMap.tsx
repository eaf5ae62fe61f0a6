import { useMemo, useState, type ReactElement } from 'react';

import { toPoint, type Zone } from '@/engine';
import { formats } from '@/i18n/format';
import { mapMessages } from '@/i18n/messages/map';

import { useLanguage, useMessages } from '../hooks/useMessages';
import { useTheme } from '../theme';
import { MapFrame } from './MapFrame';
import { MapView } from './MapView';
import { entryArrowOverlay, markedZoneOverlay, zonesOverlay, type ZoneTone } from './overlays';
import { fit } from './viewpoint';

/** Room for the arrow, the camera and the credit. */
const MARGIN = 48;

/** One whole zone, with an arrow at its entry. Fills its parent. */
export function ZoneMap({ zone, tone }: { zone: Zone; tone: ZoneTone }): ReactElement {
  const theme = useTheme();
  const language = useLanguage();
  const label = useMessages(mapMessages).zoneMap(useMessages(formats).name(zone));
  const [isFree, setIsFree] = useState(false);
  const overlays = useMemo(
    () => [
      zonesOverlay([zone], theme, language),
      markedZoneOverlay(zone, tone, theme),
      entryArrowOverlay(zone, tone, theme),
    ],
    [zone, tone, theme, language],
  );

  return (
    <MapFrame>
      {(size) => (
        <MapView
          label={label}
          size={size}
          overlays={overlays}
          viewpoint={isFree ? null : fit(zone.polyline.map(toPoint), size, MARGIN)}
          onGesture={() => setIsFree(true)}
          onRecentre={() => setIsFree(false)}
        />
      )}
    </MapFrame>
  );
}
