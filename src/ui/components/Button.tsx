import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { size, space, useTheme } from '../theme';
import { usePalette } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  /** A screen has at most one `primary` button. */
  kind?: 'primary' | 'secondary' | 'destructive';
  /** Draws a round button with the icon alone. Screen readers still get the label. */
  isIconOnly?: boolean;
}

export function Button({
  label,
  icon,
  kind = 'secondary',
  isIconOnly = false,
  style,
  ...props
}: Props): ReactElement {
  const palette = usePalette();
  const { over } = useTheme().tones;
  const { color, ...colours } = {
    primary: { color: palette.ground, backgroundColor: palette.ink, borderColor: palette.ink },
    secondary: { color: palette.ink, backgroundColor: palette.ground, borderColor: palette.line },
    destructive: { color: over.ink, backgroundColor: over.ground, borderColor: over.ground },
  }[kind];

  return (
    <Touchable
      aria-label={label}
      style={[styles.pill, !isIconOnly && styles.padded, colours, style]}
      {...props}
    >
      {icon && <Icon name={icon} color={color} />}
      {!isIconOnly && (
        <Text variant="label" style={[styles.label, { color }]}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: size.control,
    minWidth: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    borderWidth: 2,
    borderRadius: size.pillRadius,
  },
  padded: { paddingHorizontal: space.l, paddingVertical: space.xs },
  label: { textAlign: 'center' },
});
