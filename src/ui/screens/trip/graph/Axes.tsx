import type { ReactElement } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';

import { formats } from '@/i18n/format';
import { Text } from '@/ui/components/Text';
import { useMessages } from '@/ui/hooks/useMessages';
import { space, textStyles } from '@/ui/theme';

import type { GraphLayout } from './layout';
import { useInks } from './useInks';

/** Around the plot, for the labels. */
export const AXIS_MARGINS = { marginLeft: 36, marginTop: 28, marginBottom: 24, marginRight: 12 };
const LABEL = { width: 56, height: textStyles.caption.lineHeight };

export function Axes({
  layout,
  limitKmh,
}: {
  layout: GraphLayout;
  limitKmh: number;
}): ReactElement {
  const format = useMessages(formats);
  const [unit, unitS] = unitFor(layout.timeTicksS);
  const { limit } = useInks();
  const { xAt, yAt, limitY, height } = layout;
  const beside = (y: number): TextStyle[] => [styles.speed, { top: y - LABEL.height / 2 }];
  const isClearOfLimit = (kmh: number): boolean => Math.abs(yAt(kmh) - limitY) >= LABEL.height;
  const label = { variant: 'caption', isSoft: true, allowFontScaling: false } as const;

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      <Text {...label} style={styles.unit}>
        {format.kmh}
      </Text>
      {layout.speedTicksKmh.filter(isClearOfLimit).map((speedKmh) => (
        <Text key={speedKmh} {...label} style={beside(yAt(speedKmh))}>
          {speedKmh}
        </Text>
      ))}
      <Text {...label} variant="tag" style={[beside(limitY), { color: limit }]}>
        {limitKmh}
      </Text>
      {layout.timeTicksS.map((seconds) => (
        <Text
          key={seconds}
          {...label}
          style={[styles.time, { left: xAt(seconds) - LABEL.width / 2, top: height + space.s }]}
        >
          {`${seconds / unitS} ${format.timeUnits[unit]}`}
        </Text>
      ))}
    </View>
  );
}

/** The largest unit in which every tick is a whole number, and its length. */
function unitFor(ticksS: number[]): ['h' | 'min' | 's', number] {
  const isWholeIn = (unitS: number): boolean => ticksS.every((tickS) => tickS % unitS === 0);
  if (isWholeIn(3600)) return ['h', 3600];
  return isWholeIn(60) ? ['min', 60] : ['s', 1];
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none' },
  unit: { position: 'absolute', left: -AXIS_MARGINS.marginLeft, top: -AXIS_MARGINS.marginTop },
  speed: {
    position: 'absolute',
    left: -AXIS_MARGINS.marginLeft,
    width: AXIS_MARGINS.marginLeft - space.s,
    textAlign: 'right',
  },
  time: { position: 'absolute', width: LABEL.width, textAlign: 'center' },
});
