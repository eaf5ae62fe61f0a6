import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '@/ui/components/Banner';
import { Icon } from '@/ui/components/Icon';
import { Page, Section } from '@/ui/components/Page';
import { Text } from '@/ui/components/Text';
import { Touchable } from '@/ui/components/Touchable';
import { useGutters } from '@/ui/hooks/useGutters';
import { useMessages } from '@/ui/hooks/useMessages';
import { RouteMap } from '@/ui/map/RouteMap';
import type { ScreenProps } from '@/ui/navigation/routes';
import { space } from '@/ui/theme';

import { RouteChoice } from './RouteChoice';
import { RouteZones } from './RouteZones';
import { StopsForm } from './StopsForm';
import { paramsOf, useJourney } from './useJourney';

export function JourneyScreen({
  navigation,
  route: { params },
}: ScreenProps<'Journey'>): ReactElement {
  const words = useMessages('journey');
  const gutters = useGutters();
  const { stops, journey } = useJourney(params);

  return (
    <Page>
      <StopsForm
        stops={stops}
        onChoose={(stop) => navigation.navigate('JourneyPlace', { ...paramsOf(stops), stop })}
        onChange={(next) => navigation.replaceParams(paramsOf(next))}
      />
      {journey ? (
        <>
          {journey.unplaced.length > 0 && (
            <Banner
              tone="quiet"
              icon="help-outline"
              title={words.unplaced}
              detail={words.unplacedDetail(journey.unplaced.length)}
            />
          )}
          <RouteChoice
            {...journey}
            onChoose={(index) => navigation.setParams({ way: String(index) })}
          />
          <View style={styles.map}>
            <RouteMap {...journey} />
            {/* It covers the map, whose drags would stop the page from scrolling. */}
            <Touchable
              aria-label={words.enlargeMap}
              onPress={() => navigation.navigate('JourneyMap', params)}
              style={[StyleSheet.absoluteFill, styles.enlarge, gutters]}
            >
              <Icon name="open-in-full" />
            </Touchable>
          </View>
          <RouteZones {...journey} />
        </>
      ) : (
        <Section>
          <Text isSoft>{stops.from && stops.to ? words.samePlace : words.intro}</Text>
        </Section>
      )}
    </Page>
  );
}

export function JourneyMapScreen({ route }: ScreenProps<'JourneyMap'>): ReactElement {
  const { intro } = useMessages('journey');
  const { journey } = useJourney(route.params);
  const { bottom } = useSafeAreaInsets();
  return journey ? (
    <View testID="journey-map" style={[styles.fill, { marginBottom: bottom }]}>
      <RouteMap {...journey} />
    </View>
  ) : (
    <Section>
      <Text isSoft>{intro}</Text>
    </Section>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  map: { height: 216 },
  enlarge: { alignItems: 'flex-end', justifyContent: 'flex-end', paddingBottom: space.xl },
});
