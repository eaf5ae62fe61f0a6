import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { leastLawfulTimeS, type TripResult, type Zone } from '@/engine';
import { formats } from '@/i18n/format';
import { commonMessages } from '@/i18n/messages/common';
import { mapMessages } from '@/i18n/messages/map';
import { Button } from '@/ui/components/Button';
import { Field } from '@/ui/components/Field';
import { Icon, RESULT_STATUS, STATUS_ICONS } from '@/ui/components/Icon';
import { LimitSign } from '@/ui/components/LimitSign';
import { Text } from '@/ui/components/Text';
import { useMessages } from '@/ui/hooks/useMessages';
import { useSetting } from '@/ui/hooks/useSetting';
import { size, space } from '@/ui/theme';

interface Props {
  zone: Zone;
  result: TripResult | undefined;
  onPractise: () => void;
}

export function ZonePanel({ zone, result, onPractise }: Props): ReactElement {
  const common = useMessages(commonMessages);
  const words = useMessages(mapMessages);
  const format = useMessages(formats);
  const [vehicleClass] = useSetting('vehicleClass');
  const insets = useSafeAreaInsets();

  const limitKmh = zone.limits[vehicleClass];
  const leastS = Math.ceil(leastLawfulTimeS(zone.lengthM, limitKmh));
  const facts = [zone.road, format.direction(zone.direction), format.distance(zone.lengthM)];
  const gutters = { paddingLeft: insets.left + space.l, paddingRight: space.l };

  return (
    <ScrollView contentContainerStyle={{ paddingBottom: insets.bottom }}>
      {result && (
        <Field tone={RESULT_STATUS[result]} style={[styles.result, gutters]}>
          <Icon name={STATUS_ICONS[RESULT_STATUS[result]]} />
          <Text variant="heading">{common.result[result]}</Text>
        </Field>
      )}
      <View style={[styles.body, gutters]}>
        <View>
          <Text variant="heading" role="heading">
            {format.name(zone)}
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
        <Button
          kind="primary"
          icon="play-arrow"
          label={common.screens.Practice}
          onPress={onPractise}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  result: { flexDirection: 'row', alignItems: 'center', gap: space.s, paddingVertical: space.s },
  body: { gap: space.m, paddingVertical: space.m },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  words: { flex: 1 },
});
