import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/ui/components/Icon';
import { Text } from '@/ui/components/Text';
import { space } from '@/ui/theme';

export interface NoteProps {
  icon: IconName;
  title?: string;
  text?: string;
}

export function Note({ icon, title, text }: NoteProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <Icon name={icon} />
      <View style={styles.words}>
        {title !== undefined && <Text variant="label">{title}</Text>}
        {text !== undefined && <Text variant="caption">{text}</Text>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.m },
  words: { flex: 1, justifyContent: 'center', gap: space.xs },
});
