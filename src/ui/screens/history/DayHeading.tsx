import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Timestamp } from '@/engine';
import { inBulgaria } from '@/i18n/bulgarianTime';
import { Field } from '@/ui/components/Field';
import { Text } from '@/ui/components/Text';
import { useGutters } from '@/ui/hooks/useGutters';
import { useMessages, useTripFormat } from '@/ui/hooks/useMessages';
import { useRuntime } from '@/ui/hooks/useRuntime';
import { space } from '@/ui/theme';

/** `at` is the start of the day. */
export function DayHeading({ at }: { at: Timestamp }): ReactElement {
  const { today, yesterday } = useMessages('history');
  const format = useTripFormat();
  const daysAgo = Math.floor(
    inBulgaria(useRuntime().device.now()).diff(inBulgaria(at), 'days').days,
  );
  return (
    <Field tone="plain" style={[styles.band, useGutters()]}>
      <Text variant="heading" role="heading">
        {[today, yesterday][daysAgo] ?? format.date(at)}
      </Text>
    </Field>
  );
}

const styles = StyleSheet.create({ band: { paddingTop: space.l, paddingBottom: space.s } });
