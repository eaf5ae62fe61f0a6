import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Reading } from '@/runtime/history/analysis';
import type { GraphLayout } from '@/runtime/history/graph/layout';
import { usePalette } from '@/ui/components/Field';

const DOT_SIZE = 11;

export function Cursor({
  layout,
  reading,
}: {
  layout: GraphLayout;
  reading: Reading;
}): ReactElement {
  const { ink, ground } = usePalette();
  const dotAt = (speedKmh: number, backgroundColor: string): ReactElement => (
    <View style={[styles.dot, { top: layout.yAt(speedKmh), backgroundColor, borderColor: ink }]} />
  );
  return (
    <View style={[styles.rule, { left: layout.xAt(reading.tOffsetS), backgroundColor: ink }]}>
      {!reading.isGap && dotAt(reading.avgKmh, ground)}
      {!reading.isGap && dotAt(reading.speedKmh, ink)}
    </View>
  );
}

const styles = StyleSheet.create({
  rule: { position: 'absolute', top: 0, bottom: 0, width: 1, pointerEvents: 'none' },
  dot: {
    position: 'absolute',
    left: (1 - DOT_SIZE) / 2,
    marginTop: -DOT_SIZE / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    borderWidth: 2,
  },
});
