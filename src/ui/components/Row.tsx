import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useGutters } from '../hooks/useGutters';
import { size, space } from '../theme';
import { usePalette } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowContent {
  icon: IconName;
  label: string;
  detail?: string;
}

interface Props extends RowContent, Omit<TouchableProps, 'children'> {
  /** A chevron, unless the row does something other than open a screen. */
  endIcon?: IconName | null;
}

/** A line of a list that can be tapped. */
export function Row({
  icon,
  label,
  detail,
  endIcon = 'chevron-right',
  style,
  ...props
}: Props): ReactElement {
  return (
    <Touchable style={[styles.row, style]} {...props}>
      <Icon name={icon} />
      <View style={styles.words}>
        <Text variant="label">{label}</Text>
        {detail !== undefined && (
          <Text variant="caption" isSoft>
            {detail}
          </Text>
        )}
      </View>
      {endIcon && <Icon name={endIcon} />}
    </Touchable>
  );
}

/** Rows that belong together, under a hairline. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
  const borderColor = usePalette().line;
  return <View style={[styles.group, useGutters(), { borderColor }]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: size.minControl + space.xs,
    padding: space.s,
    // The padding is room for the focus ring, and does not indent the row.
    marginHorizontal: -space.s,
  },
  words: { flex: 1 },
  group: { paddingVertical: space.s, borderTopWidth: StyleSheet.hairlineWidth },
});
