import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { textStyles } from '../theme';
import { usePalette } from './Field';

interface Props extends TextProps {
  variant?: keyof typeof textStyles;
  isSoft?: boolean;
}

export function Text({ variant = 'body', isSoft = false, style, ...props }: Props): ReactElement {
  const { ink, softInk } = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[textStyles[variant], { color: isSoft ? softInk : ink, flexShrink: 1 }, style]}
      {...props}
    />
  );
}
