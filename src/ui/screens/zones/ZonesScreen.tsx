import { useRef, useState, type ReactElement } from 'react';
import { Platform, SectionList, StyleSheet, View, type SectionListRenderItem } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { nameOf } from '@/runtime/journey/places';
import { isJourney } from '@/runtime/journey/plan';
import { EmptyState } from '@/ui/components/EmptyState';
import { Text } from '@/ui/components/Text';
import { useGutters } from '@/ui/hooks/useGutters';
import { useFormat, useMessages } from '@/ui/hooks/useMessages';
import { useSetting } from '@/ui/hooks/useSetting';
import { useZones } from '@/ui/hooks/useZones';
import type { ScreenProps } from '@/ui/navigation/routes';
import { space } from '@/ui/theme';

import { JourneyLink } from './JourneyLink';
import { RoadHeader } from './RoadHeader';
import { RoadPills } from './RoadPills';
import { SearchField } from './SearchField';
import { useZoneSections, type ListedZone, type RoadSection } from './useZoneSections';
import { ZoneRow } from './ZoneRow';
import { paramsOf } from '../journey/useJourney';

const renderZone: SectionListRenderItem<ListedZone, RoadSection> = ({ item, index, section }) => (
  <ZoneRow
    zone={item.zone}
    hasSuccessor={item.successorId !== undefined}
    joinsAbove={section.data[index - 1]?.successorId === item.zone.id}
  />
);

export function ZonesScreen({ navigation }: ScreenProps<'Zones'>): ReactElement {
  const [query, setQuery] = useState('');
  const list = useRef<SectionList<ListedZone, RoadSection>>(null);
  const { roads, sections, stops, near } = useZoneSections(query);
  const [vehicleClass] = useSetting('vehicleClass');
  const words = useMessages('zones');
  const { vehicles } = useMessages('common');
  const format = useFormat();
  const gutters = useGutters();
  const total = useZones().zones.length;
  const found = sections.reduce((sum, { data }) => sum + data.length, 0);
  const count = found === total ? words.count(total) : words.found(found, total);

  const search = (text: string): void => {
    setQuery(text);
    list.current?.getScrollResponder()?.scrollTo({ y: 0, animated: false });
  };
  const openJourney = (): void => navigation.navigate('Journey', paramsOf(stops));

  return (
    <>
      <View style={[styles.search, gutters]}>
        <SearchField
          query={query}
          onChange={search}
          onSubmitEditing={isJourney(stops) ? openJourney : undefined}
        />
      </View>
      <SectionList
        ref={list}
        sections={sections}
        keyExtractor={({ zone }) => zone.id}
        renderItem={renderZone}
        renderSectionHeader={({ section }) => <RoadHeader {...section.carriageway} />}
        stickySectionHeadersEnabled
        automaticallyAdjustKeyboardInsets
        // A browser would take the jump to the top, at each letter, for a drag.
        keyboardDismissMode={Platform.select({ native: 'on-drag' })}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: useSafeAreaInsets().bottom + space.xl }}
        ListHeaderComponent={
          <>
            {(query === '' || Object.keys(stops).length > 0) && (
              <JourneyLink stops={stops} onPress={openJourney} />
            )}
            {/* A typed search needs their room, to show a result above the keyboard. */}
            {(query === '' || roads.includes(query)) && (
              <RoadPills roads={roads} query={query} onChange={search} />
            )}
            {found > 0 && (
              <View style={[styles.summary, gutters]}>
                <Text variant="label" aria-live="polite">
                  {near ? words.near(nameOf(near, format)) : count}
                </Text>
                <Text variant="caption" isSoft>
                  {words.limitsFor(vehicles[vehicleClass])}
                </Text>
              </View>
            )}
          </>
        }
        ListEmptyComponent={
          isJourney(stops) ? null : (
            <EmptyState
              icon="search-off"
              title={near ? words.noneNear(nameOf(near, format)) : words.noMatch}
              detail={words.noMatchDetail}
              action={{ label: words.showAll, onPress: () => search('') }}
            />
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingVertical: space.s },
  summary: { paddingVertical: space.m },
});
