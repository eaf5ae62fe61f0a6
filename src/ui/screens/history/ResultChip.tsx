import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { TripResult } from '@/engine';
import { Field } from '@/ui/components/Field';
import { Icon, RESULT_STATUS, STATUS_ICONS } from '@/ui/components/Icon';
import { Text } from '@/ui/components/Text';
import { useMessages } from '@/ui/hooks/useMessages';
import { size, space } from '@/ui/theme';

export function ResultChip({ result }: { result: TripResult }): ReactElement {
  const status = RESULT_STATUS[result];
  return (
    <Field tone={status} style={styles.chip}>
      <Icon name={STATUS_ICONS[status]} size={space.l} />
      <Text variant="tag">{useMessages('common').result[result]}</Text>
    </Field>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: 2,
    paddingLeft: space.xs,
    paddingRight: space.s,
    borderRadius: size.pillRadius,
  },
});
