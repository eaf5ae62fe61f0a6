import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Timestamp } from '@/engine';
import { formats } from '@/i18n/format';
import { historyMessages } from '@/i18n/messages/history';
import { Field } from '@/ui/components/Field';
import { Text } from '@/ui/components/Text';
import { useGutters } from '@/ui/hooks/useGutters';
import { useMessages } from '@/ui/hooks/useMessages';
import { useRuntime } from '@/ui/hooks/useRuntime';
import { space } from '@/ui/theme';

export function DayHeading({ at }: { at: Timestamp }): ReactElement {
  const { today, yesterday } = useMessages(historyMessages);
  const format = useMessages(formats);
  const daysAgo = differenceInCalendarDays(useRuntime().device.now(), at);
  return (
    <Field tone="plain" style={[styles.band, useGutters()]}>
      <Text variant="heading" role="heading">
        {[today, yesterday][daysAgo] ?? format.date(at)}
      </Text>
    </Field>
  );
}

const styles = StyleSheet.create({ band: { paddingTop: space.l, paddingBottom: space.s } });
