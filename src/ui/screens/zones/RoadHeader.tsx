import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formats } from '@/i18n/format';
import { roadPlaces } from '@/i18n/messages/roads';
import type { Carriageway } from '@/runtime/zones/roads';
import { Field } from '@/ui/components/Field';
import { Text } from '@/ui/components/Text';
import { useGutters } from '@/ui/hooks/useGutters';
import { useMessages } from '@/ui/hooks/useMessages';
import { space } from '@/ui/theme';

export function RoadHeader({ road, direction, zones: [first] }: Carriageway): ReactElement {
  const format = useMessages(formats);
  const name = format.name({
    nameBg: first?.roadNameBg ?? road,
    nameEn: first?.roadNameEn ?? road,
  });

  const places = useMessages(roadPlaces).get(road);
  const isReversed = direction === 'W' || direction === 'N';
  return (
    <Field tone="quiet" style={useGutters()}>
      <View accessible role="heading" style={styles.row}>
        <Text variant="heading">{name.includes(road) ? name : `${road} · ${name}`}</Text>
        <Text variant="tag" isSoft>
          {format.direction(direction)}
        </Text>
        {places && (
          <Text variant="caption" isSoft style={styles.places}>
            {(isReversed ? [...places].reverse() : places).join(' – ')}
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
