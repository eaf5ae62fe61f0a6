import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/ui/components/Field';
import { Icon } from '@/ui/components/Icon';
import { Text } from '@/ui/components/Text';
import { useMessages } from '@/ui/hooks/useMessages';
import { size, space } from '@/ui/theme';

/** The hairline under a zone. Screen readers hear of a shared camera in the zone's own label. */
export function Divider({ isSharedCamera }: { isSharedCamera: boolean }): ReactElement {
  const { sharedCamera } = useMessages('zones');
  const { line } = usePalette();
  return (
    <View aria-hidden style={styles.row}>
      <View style={styles.rail}>{isSharedCamera && <Icon name="videocam" />}</View>
      {isSharedCamera && (
        <Text variant="caption" isSoft>
          {sharedCamera}
        </Text>
      )}
      <View style={[styles.hairline, { backgroundColor: line }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  rail: { width: size.minControl, alignItems: 'center' },
  hairline: { flexGrow: 1, height: StyleSheet.hairlineWidth },
});
