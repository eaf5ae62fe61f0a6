import { createContext, use, type ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { clamp } from '@/engine';

import { textStyles } from '../theme';
import { usePalette } from './Field';

/** How far the text below follows the system's text size. */
export const MaxFontScale = createContext(2);

/** Titles stop growing here, where a long Bulgarian word fills a small phone's line. */
const MAX_GROWN_SIZE = 32;

interface Props extends TextProps {
  variant?: keyof typeof textStyles;
  isSoft?: boolean;
}

export function Text({ variant = 'body', isSoft = false, style, ...props }: Props): ReactElement {
  const { ink, softInk } = usePalette();
  const maxScale = clamp(MAX_GROWN_SIZE / textStyles[variant].fontSize, 1, use(MaxFontScale));
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      style={[textStyles[variant], { color: isSoft ? softInk : ink, flexShrink: 1 }, style]}
      {...props}
    />
  );
}
