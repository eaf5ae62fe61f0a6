import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../components/Text';
import { fonts, staleOpacity } from '../theme';
import { useScale } from './layout';

const RANKS = {
  hero: { fontFamily: fonts.heavy, fontSize: 132, lineHeight: 132, letterSpacing: -4 },
  longHero: { fontFamily: fonts.heavy, fontSize: 116, lineHeight: 132, letterSpacing: -4 },
  noHero: { fontFamily: fonts.heavy, fontSize: 64, lineHeight: 132, letterSpacing: 0 },
  major: { fontFamily: fonts.heavy, fontSize: 40, lineHeight: 40, letterSpacing: -1 },
  minor: { fontFamily: fonts.heavy, fontSize: 28, lineHeight: 32, letterSpacing: 0 },
  title: { fontFamily: fonts.heavy, fontSize: 22, lineHeight: 26, letterSpacing: 0 },
  longTitle: { fontFamily: fonts.heavy, fontSize: 18, lineHeight: 22, letterSpacing: 0 },
  command: { fontFamily: fonts.heavy, fontSize: 16, lineHeight: 20, letterSpacing: 0 },
  label: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 18, letterSpacing: 0 },
  body: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 19, letterSpacing: 0 },
  caption: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 16, letterSpacing: 0 },
  tag: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16, letterSpacing: 0 },
} as const;

/** Stands where there is no figure to show. */
export const DASH = '—';

interface Props extends Omit<ComponentProps<typeof Text>, 'variant'> {
  rank: keyof typeof RANKS;
  /** Fades a large figure that is no longer live. */
  isStale?: boolean;
}

/** Text that grows with the dashboard. */
export function Readout({ rank, isStale = false, style, ...props }: Props): ReactElement {
  const scale = useScale();
  const { fontFamily, fontSize, lineHeight, letterSpacing } = RANKS[rank];
  const scaled = {
    fontFamily,
    fontSize: fontSize * scale,
    lineHeight: lineHeight * scale,
    letterSpacing: letterSpacing * scale,
  };
  return (
    <Text
      // Figures and titles fill their room already.
      allowFontScaling={fontFamily !== fonts.heavy}
      style={[styles.tabular, scaled, isStale && styles.stale, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  stale: { opacity: staleOpacity },
});
