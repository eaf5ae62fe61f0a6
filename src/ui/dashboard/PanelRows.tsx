import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../theme';
import { useLayout, useScale } from './layout';
import { VehicleLine } from './VehicleLine';

interface Props {
  headline: ReactNode;
  hero: ReactNode;
  detail: ReactNode;
  /** Without one, its row names the vehicle. */
  bar?: ReactNode;
}

/** Every running state has the same rows in the same places, so the eye knows where to land. */
export function PanelRows({ headline, hero, detail, bar }: Props): ReactElement {
  const { isLow } = useLayout();
  const minHeight = (isLow ? space.xl : space.xxl) * useScale();
  return (
    <>
      {headline}
      <View style={[styles.figures, isLow && styles.sideBySide]}>
        {hero}
        {detail}
      </View>
      <View style={[styles.bar, { minHeight }]}>{bar ?? <VehicleLine />}</View>
    </>
  );
}

const styles = StyleSheet.create({
  figures: { flexGrow: 1, justifyContent: 'center' },
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  bar: { justifyContent: 'center' },
});
