import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Trip } from '@/engine';
import { formats } from '@/i18n/format';
import { commonMessages } from '@/i18n/messages/common';
import { tripMessages } from '@/i18n/messages/trip';
import { vehicleMessages } from '@/i18n/messages/vehicles';
import { durationOf, leastTimeOf } from '@/runtime/history/analysis';
import { usePalette } from '@/ui/components/Field';
import { Section } from '@/ui/components/Page';
import { Text } from '@/ui/components/Text';
import { useMessages } from '@/ui/hooks/useMessages';
import { space } from '@/ui/theme';

export function Facts({ trip }: { trip: Trip }): ReactElement {
  const { direction, speed, duration, distance } = useMessages(formats);
  const common = useMessages(commonMessages);
  const words = useMessages(tripMessages);
  const { line } = usePalette();
  const facts = [
    [words.topSpeed, speed(trip.maxKmh)],
    [words.lowestSpeed, speed(trip.minKmh)],
    [words.duration, duration(durationOf(trip))],
    [words.leastTime, duration(leastTimeOf(trip))],
    [words.length, distance(trip.lengthM)],
    [words.road, trip.road],
    [words.direction, direction(trip.direction)],
    [useMessages(vehicleMessages).title, common.vehicles[trip.vehicleClass]],
  ];
  return (
    <Section title={words.details}>
      <View testID="facts">
        {facts.map(([name, value]) => (
          <View key={name} accessible style={[styles.fact, { borderColor: line }]}>
            <Text isSoft>{name}</Text>
            <Text variant="label">{value}</Text>
          </View>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.m,
    paddingVertical: space.m,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
