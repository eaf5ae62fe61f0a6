import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { mapMessages } from '@/i18n/messages/map';
import { tripMessages } from '@/i18n/messages/trip';
import { EmptyState } from '@/ui/components/EmptyState';
import { Page, Section } from '@/ui/components/Page';
import { useMessages } from '@/ui/hooks/useMessages';
import { useZones } from '@/ui/hooks/useZones';
import { ZoneMap } from '@/ui/map/ZoneMap';
import type { ScreenProps } from '@/ui/navigation/routes';

import { ZonePanel } from './ZonePanel';
import { RESULT_STATUS } from '@/ui/components/Icon';

export function MapFocusScreen({ route, navigation }: ScreenProps<'MapFocus'>): ReactElement {
  const { zoneId, result } = route.params;
  const words = useMessages(mapMessages);
  const { zoneGone } = useMessages(tripMessages);
  const { width, height } = useWindowDimensions();
  const zone = useZones().zones.find(({ id }) => id === zoneId);

  if (!zone) {
    return (
      <Page>
        <Section>
          <EmptyState
            icon="wrong-location"
            title={zoneGone}
            detail={words.zoneGoneDetail}
            action={{ label: words.goBack, onPress: () => navigation.goBack() }}
          />
        </Section>
      </Page>
    );
  }

  const isWide = width > height;
  return (
    <View testID="map-focus" style={[styles.fill, isWide && styles.sideBySide]}>
      <View style={styles.fill}>
        <ZoneMap key={zoneId} zone={zone} tone={result ? RESULT_STATUS[result] : 'neutral'} />
      </View>
      <View style={isWide ? styles.sidePanel : styles.bottomPanel}>
        <ZonePanel
          zone={zone}
          result={result}
          onPractise={() => navigation.navigate('Practice', { zoneId })}
        />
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
