import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Trip } from '@/engine';
import { verdictOf } from '@/runtime/history/account';
import { workingOf } from '@/runtime/history/working';
import { Field } from '@/ui/components/Field';
import { Icon, RESULT_STATUS, STATUS_ICONS } from '@/ui/components/Icon';
import { LimitSign } from '@/ui/components/LimitSign';
import { Section } from '@/ui/components/Page';
import { Text } from '@/ui/components/Text';
import { useLanguage, useMessages, useTripFormat } from '@/ui/hooks/useMessages';
import { space } from '@/ui/theme';

/** Where and when the pass was, and how it ended, on the colour of its result. */
export function Verdict({ trip }: { trip: Trip }): ReactElement {
  const format = useTripFormat();
  const common = useMessages('common');
  const language = useLanguage();
  const status = RESULT_STATUS[trip.result];
  const { entryAt, exitAt } = workingOf(trip);

  return (
    <Field tone={status} testID="verdict">
      <Section>
        <View>
          <Text variant="heading" role="heading">
            {format.name(trip.zoneNameSnapshot)}
          </Text>
          <Text>{format.span(entryAt, exitAt)}</Text>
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
            <Text>{verdictOf(trip, language)}</Text>
          </View>
        </View>
      </Section>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  wide: { flex: 1 },
});
