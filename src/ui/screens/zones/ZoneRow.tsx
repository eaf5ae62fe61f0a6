import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Zone } from '@/engine';
import { formats } from '@/i18n/format';
import { commonMessages } from '@/i18n/messages/common';
import { zoneMessages } from '@/i18n/messages/zones';
import { leastTimeOf } from '@/runtime/history/analysis';
import { usePalette } from '@/ui/components/Field';
import { Icon } from '@/ui/components/Icon';
import { LimitSign } from '@/ui/components/LimitSign';
import { Text } from '@/ui/components/Text';
import { Touchable } from '@/ui/components/Touchable';
import { useGutters } from '@/ui/hooks/useGutters';
import { useMessages } from '@/ui/hooks/useMessages';
import { useSetting } from '@/ui/hooks/useSetting';
import type { ScreenProps } from '@/ui/navigation/routes';
import { size, space, useTheme } from '@/ui/theme';

import { Divider } from './Divider';

interface Props {
  zone: Zone;
  /** Another zone begins at this one's exit camera. */
  hasSuccessor: boolean;
  /** This one begins at the exit camera of the row above. */
  joinsAbove: boolean;
}

/** The width, at the usual text size, in which a long place name fits beside the button. */
const MIN_ROW_WIDTH = 300;

export const ZoneRow = memo(function ZoneRow({ zone, hasSuccessor, joinsAbove }: Props) {
  const navigation = useNavigation<ScreenProps<'Zones'>['navigation']>();
  const [vehicleClass] = useSetting('vehicleClass');
  const words = useMessages(zoneMessages);
  const common = useMessages(commonMessages);
  const format = useMessages(formats);
  const { ink } = usePalette();
  const { practice } = useTheme().marks;
  const { width, fontScale } = useWindowDimensions();

  const limitKmh = zone.limits[vehicleClass];
  const name = format.name(zone);
  const length = format.distance(zone.lengthM);
  const leastS = leastTimeOf({ lengthM: zone.lengthM, limitKmh });
  const leastTime = words.atLeast(format.duration(leastS));
  const limit = `${common.limit} ${format.speed(limitKmh)}`;
  const label = [
    name,
    length,
    limit,
    leastTime,
    hasSuccessor && words.sharesCamera,
    common.showOnMap,
  ];

  return (
    <View style={useGutters()}>
      <View style={width / fontScale >= MIN_ROW_WIDTH && styles.row}>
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
              <Text variant="tag">{length}</Text>
              <Text variant="caption">{leastTime}</Text>
            </View>
          </View>
        </Touchable>
        <Touchable
          aria-label={`${words.practise}: ${name}`}
          onPress={() => navigation.navigate('Practice', { zoneId: zone.id })}
          style={styles.practise}
        >
          <Icon name="play-arrow" color={practice} />
          <Text variant="tag" style={{ color: practice }}>
            {words.practise}
          </Text>
        </Touchable>
      </View>
      <Divider isSharedCamera={hasSuccessor} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  zone: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', gap: space.m },
  rail: { alignItems: 'center' },
  above: { width: space.xs, height: space.m },
  below: { width: space.xs, minHeight: space.m, flexGrow: 1 },
  words: { flex: 1, gap: space.xs, paddingVertical: space.m },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s },
  practise: {
    minWidth: size.control,
    minHeight: size.control,
    alignItems: 'center',
    paddingLeft: space.s,
    paddingVertical: space.m,
  },
});
