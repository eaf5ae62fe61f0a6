import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../theme';
import { useLayout } from './layout';

/** The controls under the map, within reach of a thumb. Large text wraps them. */
export function ControlRow({ children }: PropsWithChildren): ReactElement {
  const paddingVertical = useLayout().isLow ? space.xs : space.s;
  return <View style={[styles.row, { paddingVertical }]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
  },
});
