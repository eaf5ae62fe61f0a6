import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { leastTimeOf, type Zone } from '@/engine';
import { usePalette } from '@/ui/components/Field';
import { LimitSign } from '@/ui/components/LimitSign';
import { Text } from '@/ui/components/Text';
import { Touchable } from '@/ui/components/Touchable';
import { useGutters } from '@/ui/hooks/useGutters';
import { useFormat, useMessages } from '@/ui/hooks/useMessages';
import { useSetting } from '@/ui/hooks/useSetting';
import { useSuspendedText } from '@/ui/hooks/useSuspendedText';
import type { ScreenProps } from '@/ui/navigation/routes';
import { size, space } from '@/ui/theme';

import { Divider } from './Divider';
import { Remark, SuspendedRemark } from './Remark';

interface Props {
  zone: Zone;
  /** Another zone begins at this one's exit camera. */
  hasSuccessor: boolean;
  /** This one begins at the exit camera of the row above. */
  joinsAbove: boolean;
  /** For a list with no heading for each road. */
  namesRoad?: boolean;
  /** How a journey takes only a part of the zone. */
  inPart?: string;
}

export const ZoneRow = memo(function ZoneRow({
  zone,
  hasSuccessor,
  joinsAbove,
  namesRoad,
  inPart,
}: Props) {
  const navigation = useNavigation<ScreenProps<'Zones'>['navigation']>();
  const [vehicleClass] = useSetting('vehicleClass');
  const words = useMessages('zones');
  const common = useMessages('common');
  const format = useFormat();
  const { ink } = usePalette();
  const suspended = useSuspendedText();

  const limitKmh = zone.limits[vehicleClass];
  const name = format.name(zone);
  const length = format.distance(zone.lengthM);
  const leastS = leastTimeOf({ lengthM: zone.lengthM, limitKmh });
  const leastTime = words.atLeast(format.duration(leastS));
  const limit = `${common.limit} ${format.speed(limitKmh)}`;
  const label = [
    name,
    namesRoad && zone.road,
    length,
    limit,
    leastTime,
    inPart,
    zone.suspended && suspended,
    hasSuccessor && words.sharesCamera,
    common.showOnMap,
  ];

  return (
    <View style={useGutters()}>
      <Touchable
        aria-label={label.filter(Boolean).join('. ')}
        onPress={() => navigation.navigate('MapFocus', { zoneId: zone.id })}
        style={styles.zone}
      >
        <View style={styles.rail}>
          <View style={[styles.above, joinsAbove && { backgroundColor: ink }]} />
          <LimitSign limitKmh={limitKmh} size={size.minControl} />
          <View style={[styles.below, hasSuccessor && { backgroundColor: ink }]} />
        </View>
        <View style={styles.words}>
          <Text variant="label">{name}</Text>
          <View style={styles.facts}>
            <Text variant="tag">{namesRoad ? `${zone.road} · ${length}` : length}</Text>
            <Text variant="caption">{leastTime}</Text>
          </View>
          {inPart !== undefined && <Remark icon="call-split" text={inPart} />}
          {zone.suspended && <SuspendedRemark />}
        </View>
      </Touchable>
      <Divider isSharedCamera={hasSuccessor} />
    </View>
  );
});

const styles = StyleSheet.create({
  zone: { flexDirection: 'row', gap: space.m },
  rail: { alignItems: 'center' },
  above: { width: space.xs, height: space.m },
  below: { width: space.xs, minHeight: space.m, flexGrow: 1 },
  words: { flex: 1, gap: space.xs, paddingVertical: space.m },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s },
});
