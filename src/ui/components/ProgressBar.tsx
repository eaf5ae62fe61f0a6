import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { clamp } from '@/engine';

import { usePalette } from './Field';

interface Props {
  label: string;
  /** From 0 to 1. */
  share: number;
  height: number;
}

/** Takes the free width of a row. */
export function ProgressBar({ label, share, height }: Props): ReactElement {
  const { ink, line } = usePalette();
  const percent = 100 * clamp(share, 0, 1);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, { borderRadius: height / 2, backgroundColor: line }]}
    >
      <View style={{ width: `${percent}%`, height, backgroundColor: ink }} />
    </View>
  );
}

const styles = StyleSheet.create({ track: { flex: 1, overflow: 'hidden' } });
