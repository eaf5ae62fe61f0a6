import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Reading } from '@/runtime/history/analysis';
import { Text } from '@/ui/components/Text';
import { useFormat, useMessages } from '@/ui/hooks/useMessages';
import { space } from '@/ui/theme';

type Cell = [caption: string, value: string];

export function useReadoutCells(reading: Reading | undefined): Cell[] {
  const format = useFormat();
  const words = useMessages('trip');
  if (!reading) return [];
  const { tOffsetS, distanceM, speedKmh, avgKmh, isGap } = reading;
  return [
    [format.duration(tOffsetS), format.distance(distanceM)],
    [words.speed, isGap ? words.noGps : format.speed(speedKmh)],
    [words.runningAverage, format.speed(avgKmh)],
  ];
}

/** Stands above the graph, clear of the finger. It keeps its height while it shows the hint. */
export function Readout({ cells, isShown }: { cells: Cell[]; isShown: boolean }): ReactElement {
  const { graphHint } = useMessages('trip');
  return (
    <View aria-hidden testID="readout" style={styles.row}>
      {cells.map(([caption, value], index) => (
        <View
          key={index}
          style={[index === 0 ? styles.time : styles.cell, !isShown && styles.hidden]}
        >
          <Text variant="caption" isSoft maxFontSizeMultiplier={1.2} style={styles.digits}>
            {caption}
          </Text>
          <Text variant="label" maxFontSizeMultiplier={1.2} style={styles.digits}>
            {value}
          </Text>
        </View>
      ))}
      {!isShown && (
        <Text variant="caption" isSoft maxFontSizeMultiplier={1.2} style={StyleSheet.absoluteFill}>
          {graphHint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.xs, paddingBottom: space.s },
  time: { flex: 1.15 },
  cell: { flex: 1 },
  hidden: { opacity: 0 },
  digits: { fontVariant: ['tabular-nums'] },
});
