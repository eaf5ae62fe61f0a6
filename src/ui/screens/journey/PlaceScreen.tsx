import { useLayoutEffect, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { nameOf, nearestPlaces, suggestPlaces, type Place } from '@/runtime/journey/places';
import { usePalette } from '@/ui/components/Field';
import { Section } from '@/ui/components/Page';
import { Text } from '@/ui/components/Text';
import { Touchable } from '@/ui/components/Touchable';
import { useGutters } from '@/ui/hooks/useGutters';
import { useFormat, useMessages } from '@/ui/hooks/useMessages';
import type { ScreenProps } from '@/ui/navigation/routes';
import { size, space } from '@/ui/theme';

import { SearchField } from '../zones/SearchField';

/** Chooses one of a journey's stops, and goes back to the journey. */
export function PlaceScreen({ navigation, route }: ScreenProps<'JourneyPlace'>): ReactElement {
  const { stop, ...others } = route.params;
  const [query, setQuery] = useState('');
  const words = useMessages('journey');
  const format = useFormat();
  const gutters = useGutters();
  const { line } = usePalette();

  const title = words.stops[stop];
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  const found = suggestPlaces(query);
  const choose = ({ id }: Place): void => navigation.popTo('Journey', { ...others, [stop]: id });

  return (
    <>
      <View style={[styles.search, gutters]}>
        <SearchField
          autoFocus
          aria-label={words.placeHint}
          placeholder={words.placeHint}
          query={query}
          onChange={setQuery}
          onSubmitEditing={() => query !== '' && found[0] && choose(found[0])}
        />
      </View>
      <FlatList
        // Each search begins at its best match.
        key={query}
        data={found.length > 0 ? found : nearestPlaces(query)}
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: useSafeAreaInsets().bottom + space.xl }}
        ListHeaderComponent={
          found.length > 0 ? null : (
            <Section>
              <Text isSoft aria-live="polite">
                {words.noPlace}
              </Text>
            </Section>
          )
        }
        renderItem={({ item: place }) => (
          <Touchable onPress={() => choose(place)} style={gutters}>
            <View style={[styles.place, { borderColor: line }]}>
              <Text variant="label">{nameOf(place, format)}</Text>
              {place.abroad && (
                <Text variant="caption" isSoft>
                  {words.borderWith[place.abroad.country]}
                </Text>
              )}
            </View>
          </Touchable>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingVertical: space.s },
  place: {
    minHeight: size.control,
    justifyContent: 'center',
    paddingVertical: space.s,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
});
