import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/ui/components/Icon';
import { Text } from '@/ui/components/Text';
import { useFormat, useMessages } from '@/ui/hooks/useMessages';
import { useZones } from '@/ui/hooks/useZones';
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

/** A suspension may have ended since, so it is never told without the list's date. */
export function useSuspendedText(): string {
  const date = useFormat().date(parseISO(useZones().dataDate));
  return useMessages('zones').suspended(date);
}

export const SuspendedRemark = (): ReactElement => (
  <Remark icon="pause-circle-outline" text={useSuspendedText()} />
);

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: space.xs } });
