import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Trip } from '@/engine';
import { EmptyState } from '@/ui/components/EmptyState';
import { RESULT_STATUS } from '@/ui/components/Icon';
import { Page } from '@/ui/components/Page';
import { useMessages } from '@/ui/hooks/useMessages';
import { useZones } from '@/ui/hooks/useZones';
import { ZoneMap } from '@/ui/map/ZoneMap';
import type { ScreenProps } from '@/ui/navigation/routes';

import { ZoneDetails } from './ZoneDetails';
import { WithTrip } from '../trip/WithTrip';

export const MapFocusScreen = ({ route }: ScreenProps<'MapFocus'>): ReactElement => (
  <MapFocus zoneId={route.params.zoneId} />
);

export const TripMapScreen = ({ route }: ScreenProps<'TripMap'>): ReactElement => (
  <WithTrip id={route.params.tripId}>
    {({ trip }) => <MapFocus zoneId={trip.zoneId} trip={trip} />}
  </WithTrip>
);

function MapFocus({ zoneId, trip }: { zoneId: string; trip?: Trip }): ReactElement {
  const { zoneGone } = useMessages('common');
  const { zoneGoneDetail } = useMessages('map');
  const { width, height } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const zone = useZones().zones.find(({ id }) => id === zoneId);

  if (!zone) {
    return (
      <Page>
        <EmptyState icon="wrong-location" title={zoneGone} detail={zoneGoneDetail} />
      </Page>
    );
  }

  const isWide = width > height;
  return (
    <View testID="map-focus" style={[styles.fill, isWide && styles.sideBySide]}>
      <View style={[styles.fill, isWide && { marginBottom: bottom }]}>
        <ZoneMap key={zoneId} zone={zone} tone={trip ? RESULT_STATUS[trip.result] : 'neutral'} />
      </View>
      <View style={isWide ? styles.sidePanel : styles.bottomPanel}>
        <ZoneDetails zone={zone} trip={trip} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row-reverse' },
  sidePanel: { width: '42%', maxWidth: 400 },
  bottomPanel: { maxHeight: '55%' },
});
