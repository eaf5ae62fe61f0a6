import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { placesAlong, roadTitle, type Carriageway } from '@/runtime/zones/roads';
import { Field } from '@/ui/components/Field';
import { Text } from '@/ui/components/Text';
import { useGutters } from '@/ui/hooks/useGutters';
import { useFormat, useLanguage } from '@/ui/hooks/useMessages';
import { space } from '@/ui/theme';

export function RoadHeader(carriageway: Carriageway): ReactElement {
  const format = useFormat();
  const language = useLanguage();
  const places = placesAlong(carriageway);
  return (
    <Field tone="quiet" style={useGutters()}>
      <View accessible role="heading" style={styles.row}>
        <Text variant="heading">{roadTitle(carriageway, language)}</Text>
        <Text variant="tag" isSoft>
          {format.direction(carriageway.direction)}
        </Text>
        {places.length > 0 && (
          <Text variant="caption" isSoft style={styles.places}>
            {places.map(format.name).join(' – ')}
          </Text>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.m,
    paddingVertical: space.s,
  },
  places: { width: '100%' },
});
