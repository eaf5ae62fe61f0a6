import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { STATUTORY_LIMITS, VEHICLE_CLASSES } from '@/engine';

import { useMessages } from '../hooks/useMessages';
import { useSetting } from '../hooks/useSetting';
import { space } from '../theme';
import { Icon, VEHICLE_ICONS } from './Icon';
import { LimitSign } from './LimitSign';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ROADS = ['motorway', 'expressway', 'other'] as const;

/** Sets the vehicle class, showing each class's limits and who belongs to it. */
export function VehiclePicker(): ReactElement {
  const [chosen, choose] = useSetting('vehicleClass');
  const { vehicles } = useMessages('common');
  const words = useMessages('vehicles');

  return (
    <View role="radiogroup" aria-label={words.title}>
      {VEHICLE_CLASSES.map((each) => (
        <Touchable
          key={each}
          role="radio"
          aria-checked={each === chosen}
          onPress={() => choose(each)}
          style={styles.option}
        >
          <Icon name={each === chosen ? 'radio-button-checked' : 'radio-button-unchecked'} />
          <View style={styles.words}>
            <View style={styles.name}>
              <Text variant="label">{vehicles[each]}</Text>
              <Icon name={VEHICLE_ICONS[each]} />
            </View>
            <Text variant="caption" isSoft>
              {words.includes[each]}
            </Text>
            <View style={styles.limits}>
              {ROADS.map((road) => (
                <View key={road} style={styles.limit}>
                  <LimitSign limitKmh={STATUTORY_LIMITS[road][each]} size={40} />
                  <Text variant="caption" isSoft style={styles.road}>
                    {words.roads[road]}
                  </Text>
                </View>
              ))}
            </View>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    gap: space.m,
    paddingVertical: space.m,
    // Room for the focus ring.
    paddingHorizontal: space.s,
    marginHorizontal: -space.s,
  },
  words: { flex: 1, gap: space.xs },
  name: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  limits: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s, paddingTop: space.s },
  limit: { flexGrow: 1, maxWidth: 160, alignItems: 'center', gap: space.xs },
  road: { fontSize: 11 },
});
