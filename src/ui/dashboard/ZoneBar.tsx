import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../components/Icon';
import { ProgressBar } from '../components/ProgressBar';
import { useFormat, useMessages } from '../hooks/useMessages';
import { space } from '../theme';
import { useScale } from './layout';
import { Readout } from './Readout';

const CAMERA_SIZE = 18;
const BAR_HEIGHT = 10;
/** Holds the longest distance, so that the bar keeps its length. */
const DISTANCE_WIDTH = 112;

interface Props {
  lengthM: number;
  remainingM: number;
}

/** The zone from camera to camera, and the distance left. */
export function ZoneBar({ lengthM, remainingM }: Props): ReactElement {
  const scale = useScale();
  const { progress } = useMessages('dashboard');
  const { left } = useMessages('common');
  const { distance } = useFormat();
  const camera = <Icon name="videocam" size={CAMERA_SIZE * scale} />;

  return (
    <View style={styles.row}>
      {camera}
      <ProgressBar label={progress} share={1 - remainingM / lengthM} height={BAR_HEIGHT * scale} />
      {camera}
      <Readout
        testID="remaining"
        rank="label"
        style={[styles.distance, { minWidth: DISTANCE_WIDTH * scale }]}
      >
        {left(distance(remainingM))}
      </Readout>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  distance: { textAlign: 'right' },
});
