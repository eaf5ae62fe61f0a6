import { createContext, use } from 'react';
import type { TextStyle } from 'react-native';

import { themes, type Theme } from '@/look/colors';

export * from '@/look/colors';

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 } as const;

export const size = {
  /** A touch target while driving, and the least anywhere. */
  control: 56,
  minControl: 44,
  icon: 24,
  /** Of a column of text, on a tablet or a desktop. */
  maxContent: 640,
  pillRadius: 28,
} as const;

export const fonts = {
  medium: 'Montserrat_500Medium',
  bold: 'Montserrat_700Bold',
  heavy: 'Montserrat_800ExtraBold',
} as const;

export const textStyles = {
  figure: { fontFamily: fonts.heavy, fontSize: 72, lineHeight: 76, fontVariant: ['tabular-nums'] },
  title: { fontFamily: fonts.heavy, fontSize: 26, lineHeight: 32 },
  heading: { fontFamily: fonts.bold, fontSize: 19, lineHeight: 25 },
  label: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 23 },
  caption: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

export const ThemeContext = createContext(themes.light);
export const useTheme = (): Theme => use(ThemeContext);
