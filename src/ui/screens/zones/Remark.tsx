import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/ui/components/Icon';
import { Text } from '@/ui/components/Text';
import { useSuspendedText } from '@/ui/hooks/useSuspendedText';
import { space, textStyles } from '@/ui/theme';

/** A line that sets one zone apart from the usual. */
export function Remark({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={textStyles.tag.lineHeight} />
      <Text variant="tag">{text}</Text>
    </View>
  );
}

export const SuspendedRemark = (): ReactElement => (
  <Remark icon="pause-circle-outline" text={useSuspendedText()} />
);

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: space.xs } });
