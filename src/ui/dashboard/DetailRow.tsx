import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RunningDriveView } from '@/engine';

import { useMessages } from '../hooks/useMessages';
import { size, space } from '../theme';
import { useLayout, useScale } from './layout';
import { Stat } from './Stat';

/** Three digits, so that nothing shifts between 99 and 100. */
const SPEED_WIDTH = 62;

/** In whole km/h. Null unless it is current. */
export const currentSpeedOf = ({ signal, speedKmh }: RunningDriveView): number | null =>
  signal === 'live' && speedKmh !== null ? Math.round(speedKmh) : null;

interface Props extends PropsWithChildren {
  /** Left out where the huge figure is the current speed already. */
  speedKmh?: number | null;
}

/** What goes with the huge figure, and the current speed beside it or, in a low panel, below it. */
export function DetailRow({ speedKmh, children }: Props): ReactElement {
  const scale = useScale();
  const { isLow } = useLayout();
  const { now } = useMessages('dashboard');
  return (
    <View style={isLow ? styles.column : [styles.row, { minHeight: size.control * scale }]}>
      <View testID="advice" style={isLow ? styles.within : styles.detail}>
        {children}
      </View>
      {speedKmh !== undefined && (
        <View style={{ width: SPEED_WIDTH * scale }}>
          <Stat testID="speed" caption={now} value={speedKmh} style={styles.speed} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  column: { flex: 1, alignItems: 'flex-end' },
  within: { maxWidth: '100%' },
  detail: { flex: 1 },
  speed: { alignItems: 'flex-end' },
});
