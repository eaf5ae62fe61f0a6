import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/ui/components/Icon';
import { Text } from '@/ui/components/Text';
import { space } from '@/ui/theme';

export interface NoteProps {
  icon: IconName;
  text: string;
  detail?: string;
}

export function Note({ icon, text, detail }: NoteProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <Icon name={icon} />
      <View style={styles.words}>
        <Text>{text}</Text>
        {detail !== undefined && <Text variant="caption" isSoft>{detail}</Text>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.m },
  words: { flex: 1, gap: space.xs },
});
