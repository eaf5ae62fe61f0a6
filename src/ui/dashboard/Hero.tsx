import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../components/Icon';
import { staleOpacity } from '../theme';
import { ScaleContext, useLayout, useScale } from './layout';
import { DASH, Readout } from './Readout';

/** Of its full size, in a low panel. */
const LOW_SHARE = 0.8;
const ARROW_SIZE = 72;
/** The glyph's own margin at each side. */
const ARROW_MARGIN = ARROW_SIZE / 6;

interface Props {
  caption: string;
  /** A whole number, or the text of one with a decimal, which needs more room. Null draws a dash. */
  value: string | number | null;
  /** Marks the figure as a speed to come down to. */
  hasArrow?: boolean;
  isStale?: boolean;
  testID?: string;
}

/** The one huge figure. */
export const Hero = memo(function Hero({
  caption,
  value,
  hasArrow = false,
  isStale = false,
  testID,
}: Props): ReactElement {
  const { isLow } = useLayout();
  const scale = useScale() * (isLow ? LOW_SHARE : 1);
  const rank = typeof value === 'number' && !hasArrow ? 'hero' : 'longHero';
  return (
    <View accessible>
      <Readout rank="caption" isSoft>
        {caption}
      </Readout>
      <View
        style={[styles.figure, isLow && styles.low, (isStale || value === null) && styles.stale]}
      >
        {hasArrow && (
          <View style={[styles.arrow, { marginHorizontal: -ARROW_MARGIN * scale }]}>
            <Icon name="forward" size={ARROW_SIZE * scale} />
          </View>
        )}
        <ScaleContext value={scale}>
          <Readout testID={testID} rank={value === null ? 'noHero' : rank}>
            {value ?? DASH}
          </Readout>
        </ScaleContext>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  figure: { flexDirection: 'row', alignItems: 'center' },
  low: { marginVertical: -6 },
  arrow: { transform: [{ rotate: '90deg' }] },
  stale: { opacity: staleOpacity },
});
