import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { leastTimeOf, type Trip, type Zone } from '@/engine';
import { differingStatedLengthM } from '@/runtime/zones/statedLength';
import { Button } from '@/ui/components/Button';
import { Field } from '@/ui/components/Field';
import { Icon, RESULT_STATUS, STATUS_ICONS } from '@/ui/components/Icon';
import { LimitSign } from '@/ui/components/LimitSign';
import { Text } from '@/ui/components/Text';
import { useFormat, useMessages } from '@/ui/hooks/useMessages';
import { useSetting } from '@/ui/hooks/useSetting';
import type { ScreenProps } from '@/ui/navigation/routes';
import { size, space } from '@/ui/theme';

import { SuspendedRemark } from '../zones/Remark';

interface Props {
  zone: Zone;
  /** Its vehicle, length and limit are shown, whatever is in force today. */
  trip: Trip | undefined;
}

export function ZoneDetails({ zone, trip }: Props): ReactElement {
  const navigation = useNavigation<ScreenProps<'MapFocus'>['navigation']>();
  const common = useMessages('common');
  const words = useMessages('map');
  const format = useFormat();
  const [chosenClass] = useSetting('vehicleClass');
  const insets = useSafeAreaInsets();

  const vehicleClass = trip?.vehicleClass ?? chosenClass;
  const limitKmh = trip?.limitKmh ?? zone.limits[chosenClass];
  const { road, direction, lengthM } = trip ?? zone;
  const leastS = leastTimeOf({ lengthM, limitKmh });
  const facts = [road, format.direction(direction), format.distance(lengthM)];
  const gutters = { paddingLeft: insets.left + space.l, paddingRight: space.l };

  return (
    <ScrollView contentContainerStyle={{ paddingBottom: insets.bottom }}>
      {trip && (
        <Field tone={RESULT_STATUS[trip.result]} style={[styles.result, gutters]}>
          <Icon name={STATUS_ICONS[RESULT_STATUS[trip.result]]} />
          <Text variant="heading" style={styles.words}>
            {common.result[trip.result]}
          </Text>
          <Text variant="heading">{format.speed(trip.avgKmh)}</Text>
        </Field>
      )}
      <View style={[styles.body, gutters]}>
        <View>
          <Text variant="heading" role="heading">
            {format.name(trip?.zoneNameSnapshot ?? zone)}
          </Text>
          <Text variant="caption" isSoft>
            {facts.join(' · ')}
          </Text>
        </View>
        <View style={styles.row}>
          <LimitSign limitKmh={limitKmh} size={size.minControl} />
          <View accessible style={styles.words}>
            <Text variant="caption" isSoft>
              {common.vehicles[vehicleClass]}
            </Text>
            <Text variant="label">{words.atLeast(format.duration(leastS))}</Text>
          </View>
        </View>
        {!trip && <ListNotes zone={zone} />}
        <Button
          kind="primary"
          icon="play-arrow"
          label={common.screens.Practice}
          onPress={() => navigation.navigate('Practice', { zoneId: zone.id })}
        />
      </View>
    </ScrollView>
  );
}

/** What today's list says of the zone, which need not have held for an earlier trip. */
function ListNotes({ zone }: { zone: Zone }): ReactElement {
  const words = useMessages('map');
  const statedM = differingStatedLengthM(zone);
  return (
    <>
      {zone.suspended && (
        <View>
          <SuspendedRemark />
          <Text variant="caption" isSoft>
            {words.stillMeasured}
          </Text>
        </View>
      )}
      {statedM !== undefined && (
        <Text variant="caption" isSoft>
          {words.statedLength(Math.round(statedM), Math.round(zone.lengthM))}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  result: { flexDirection: 'row', alignItems: 'center', gap: space.s, paddingVertical: space.s },
  body: { gap: space.m, paddingVertical: space.m },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  words: { flex: 1 },
});
