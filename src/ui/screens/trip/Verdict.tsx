import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Trip } from '@/engine';
import { formats } from '@/i18n/format';
import { commonMessages } from '@/i18n/messages/common';
import { tripMessages } from '@/i18n/messages/trip';
import { secondsToSpare } from '@/runtime/history/analysis';
import { Field } from '@/ui/components/Field';
import { Icon, RESULT_STATUS, STATUS_ICONS } from '@/ui/components/Icon';
import { LimitSign } from '@/ui/components/LimitSign';
import { Section } from '@/ui/components/Page';
import { Text } from '@/ui/components/Text';
import { useMessages } from '@/ui/hooks/useMessages';
import { space } from '@/ui/theme';

/** Where and when the pass was, and how it ended, on the colour of its result. */
export function Verdict({ trip }: { trip: Trip }): ReactElement {
  const format = useMessages(formats);
  const common = useMessages(commonMessages);
  const { toSpare, tooSoon, noMargin } = useMessages(tripMessages);
  const status = RESULT_STATUS[trip.result];
  const spareS = secondsToSpare(trip);
  const sayMargin = spareS > 0 ? toSpare : tooSoon;

  return (
    <Field tone={status} testID="verdict">
      <Section>
        <View>
          <Text variant="heading" role="heading">
            {format.name(trip.zoneNameSnapshot)}
          </Text>
          <View style={styles.when}>
            <Text>{format.date(trip.entryAt)},</Text>
            <Text>
              {format.time(trip.entryAt)}–{format.time(trip.exitAt)}
            </Text>
          </View>
        </View>
        <View style={styles.row}>
          <View accessible style={styles.wide}>
            <Text variant="caption">
              {common.average}, {format.kmh}
            </Text>
            <Text variant="figure" allowFontScaling={false}>
              {Math.round(trip.avgKmh)}
            </Text>
          </View>
          <LimitSign limitKmh={trip.limitKmh} size={72} />
        </View>
        <View style={styles.row}>
          <Icon name={STATUS_ICONS[status]} size={space.xxl} />
          <View accessible style={styles.wide}>
            <Text variant="heading">{common.result[trip.result]}</Text>
            <Text>{spareS === 0 ? noMargin : sayMargin(format.duration(Math.abs(spareS)))}</Text>
          </View>
        </View>
      </Section>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  when: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs },
  wide: { flex: 1 },
});
