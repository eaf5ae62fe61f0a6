import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { STATUTORY_LIMITS, VEHICLE_CLASSES } from '@/engine';

import { useMessages } from '../hooks/useMessages';
import { useSetting } from '../hooks/useSetting';
import { size, space } from '../theme';
import { VEHICLE_ICONS } from './Icon';
import { LimitSign } from './LimitSign';
import { RadioList } from './RadioList';
import { Text } from './Text';

const ROADS = ['motorway', 'expressway', 'other'] as const;

/** Sets the vehicle class. The chosen one's limits come last, so that a small phone shows every class. */
export function VehiclePicker(): ReactElement {
  const [chosen, choose] = useSetting('vehicleClass');
  const { vehicles } = useMessages('common');
  const words = useMessages('vehicles');
  const options = VEHICLE_CLASSES.map((value) => ({
    value,
    label: vehicles[value],
    detail: words.includes[value],
    icon: VEHICLE_ICONS[value],
  }));

  return (
    <>
      <RadioList label={words.title} options={options} value={chosen} onChange={choose} />
      <View testID="limits" style={styles.limits}>
        {ROADS.map((road) => (
          <View key={road} accessible style={styles.limit}>
            <LimitSign limitKmh={STATUTORY_LIMITS[road][chosen]} size={size.control} />
            <Text variant="caption" isSoft>
              {words.roads[road]}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  limits: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, paddingTop: space.s },
  limit: { flexGrow: 1, alignItems: 'center', gap: space.xs },
});
