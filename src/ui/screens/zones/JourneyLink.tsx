import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { nameOf } from '@/runtime/journey/places';
import { isJourney, type Stops } from '@/runtime/journey/plan';
import { titleOf } from '@/runtime/journey/summary';
import { Icon } from '@/ui/components/Icon';
import { Text } from '@/ui/components/Text';
import { Touchable } from '@/ui/components/Touchable';
import { useGutters } from '@/ui/hooks/useGutters';
import { useFormat, useLanguage, useMessages } from '@/ui/hooks/useMessages';
import { size, space } from '@/ui/theme';

import { paramsOf, useJourney } from '../journey/useJourney';

interface Props {
  stops: Partial<Stops>;
  onPress: () => void;
}

/** The way to Journey, with the places that the search names and what lies between them. */
export function JourneyLink({ stops, onPress }: Props): ReactElement {
  const words = useMessages('journey');
  const format = useFormat();
  const language = useLanguage();
  const { journey } = useJourney(paramsOf(stops));

  const invitation = stops.from ? words.planFrom(nameOf(stops.from, format)) : words.plan;
  const [first = words.planDetail, second] =
    journey?.summaries.map(({ length, zones }) => `${length} · ${zones}`) ?? [];
  return (
    <Touchable testID="open-Journey" onPress={onPress} style={[styles.row, useGutters()]}>
      <View style={styles.rail}>
        <Icon name="route" />
      </View>
      <View style={styles.words}>
        <Text variant="label">{isJourney(stops) ? titleOf(stops, language) : invitation}</Text>
        <Text variant="caption" isSoft>
          {second ? words.either(first, second) : first}
        </Text>
      </View>
      <Icon name="chevron-right" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: size.control,
    paddingVertical: space.s,
    marginBottom: space.s,
  },
  rail: { paddingLeft: space.m },
  words: { flex: 1 },
});
