import { useIsFocused } from '@react-navigation/native';
import { memo, useMemo, useState, type ReactElement } from 'react';

import { isInCoverage, type Position } from '@/engine';

import { useLanguage, useMessages } from '../hooks/useMessages';
import { useRuntime } from '../hooks/useRuntime';
import { useZones } from '../hooks/useZones';
import { useTheme } from '../theme';
import { CentreArrow } from './CentreArrow';
import { MapFrame } from './MapFrame';
import { MapView } from './MapView';
import { zonesOverlay, driverOverlay, markedZoneOverlay, type ZoneTone } from './overlays';
import { inZone, onOpenRoad, wholeCountry, type Size } from './viewpoint';

interface DriveMapProps {
  /** Null before the first fix, when the map shows the whole country. */
  position: Position | null;
  /** The zone that the car is in, and its colour. */
  current: { zoneId: string; tone: ZoneTone } | null;
}

type Props = DriveMapProps & { size: Size; isFocused: boolean };

function FollowingMap({ position, current, size }: Props): ReactElement {
  const theme = useTheme();
  const language = useLanguage();
  const { zones } = useZones();
  const { index } = useRuntime().zones;
  const [isFree, setIsFree] = useState(false);

  // A new session starts by following, wherever the map was left before it.
  const [hadPosition, setHadPosition] = useState(position !== null);
  if (hadPosition !== (position !== null)) {
    setHadPosition(position !== null);
    setIsFree(false);
  }

  const followed = !isFree && position && isInCoverage(position) ? position : null;
  const unfollowed = followed ? null : position;
  const { zoneId, tone = 'neutral' } = current ?? {};
  const overlays = [
    useMemo(() => zonesOverlay(zones, theme, language), [zones, theme, language]),
    useMemo(
      () =>
        markedZoneOverlay(
          zones.find(({ id }) => id === zoneId),
          tone,
          theme,
        ),
      [zones, zoneId, tone, theme],
    ),
    useMemo(() => driverOverlay(unfollowed, theme), [unfollowed, theme]),
  ];
  const aroundCar = followed && (current ? inZone(followed) : onOpenRoad(followed, index, size));

  return (
    <MapView
      label={useMessages('map').driveMap}
      size={size}
      overlays={overlays}
      viewpoint={isFree ? null : (aroundCar ?? wholeCountry(size))}
      onGesture={() => setIsFree(true)}
      onRecentre={() => setIsFree(false)}
    >
      {followed && <CentreArrow headingDeg={followed.headingDeg} />}
    </MapView>
  );
}

const StillWhileCovered = memo(FollowingMap, (_, next) => !next.isFocused);

/** Fills its parent. */
export function DriveMap(props: DriveMapProps): ReactElement {
  const isFocused = useIsFocused();
  return (
    <MapFrame>
      {(size) => <StillWhileCovered {...props} size={size} isFocused={isFocused} />}
    </MapFrame>
  );
}
