import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Trip } from '@/engine';
import { Button } from '@/ui/components/Button';
import { Field } from '@/ui/components/Field';
import { IconButton } from '@/ui/components/IconButton';
import { Text } from '@/ui/components/Text';
import { useGutters } from '@/ui/hooks/useGutters';
import { useMessages, useTripFormat } from '@/ui/hooks/useMessages';
import { size, space } from '@/ui/theme';

interface Props {
  trip: Trip;
  onUndo: () => void;
  onDismiss: () => void;
}

/** Has no time limit, which a driver who has looked back at the road would miss. */
export function UndoBar({ trip, onUndo, onDismiss }: Props): ReactElement {
  const { deleted, undo } = useMessages('history');
  const { dismiss } = useMessages('common');
  const format = useTripFormat();
  const name = format.name(trip.zoneNameSnapshot);
  const when = `${format.shortDate(trip.entryAt)}, ${format.time(trip.entryAt)}`;
  const paddingBottom = useSafeAreaInsets().bottom + space.s;
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${deleted}: ${name}, ${when}`);
  }, [deleted, name, when]);

  return (
    <Field tone="quiet" role="status" style={[styles.bar, useGutters(), { paddingBottom }]}>
      <View style={styles.words}>
        <Text variant="label">{deleted}</Text>
        <Text variant="caption" isSoft>
          {`${name}\n${when}`}
        </Text>
      </View>
      <Button testID="undo" kind="primary" label={undo} onPress={onUndo} style={styles.undo} />
      <IconButton icon="close" label={dismiss} onPress={onDismiss} />
    </Field>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingTop: space.s },
  words: { flex: 1, paddingRight: space.s },
  undo: { minHeight: size.minControl },
});
