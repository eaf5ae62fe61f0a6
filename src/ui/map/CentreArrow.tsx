import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../components/Icon';
import { useTheme } from '../theme';
import { ARROW_RADIUS } from './overlays';
import { markColours } from './style/colours';
import { ICON_SIZE_PER_RADIUS, RIM_WIDTH } from './style/marks';

/**
 * The driver's arrow while the map follows it. A map layer is updated some frames after the camera
 * and would tremble, so this one stands still in the middle and the map moves under it.
 */
export function CentreArrow({ headingDeg }: { headingDeg: number | null }): ReactElement {
  const { colour, rim } = markColours('practice', useTheme());
  const transform = [{ rotate: `${headingDeg ?? 0}deg` }];
  return (
    <View
      testID="centre-arrow"
      style={[styles.disc, { backgroundColor: colour, borderColor: rim, transform }]}
    >
      {headingDeg !== null && (
        <Icon name="navigation" size={ARROW_RADIUS * ICON_SIZE_PER_RADIUS} color={rim} />
      )}
    </View>
  );
}

const OUTER_RADIUS = ARROW_RADIUS + RIM_WIDTH;

const styles = StyleSheet.create({
  disc: {
    position: 'absolute',
    top: '50%',
    left: '50%',
    margin: -OUTER_RADIUS,
    width: 2 * OUTER_RADIUS,
    height: 2 * OUTER_RADIUS,
    borderRadius: OUTER_RADIUS,
    borderWidth: RIM_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
