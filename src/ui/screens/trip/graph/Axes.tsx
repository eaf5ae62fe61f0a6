import type { ReactElement } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';

import type { GraphLayout } from '@/runtime/history/graph/layout';
import { inksOf } from '@/runtime/history/graph/legend';
import { Text } from '@/ui/components/Text';
import { useTripFormat } from '@/ui/hooks/useMessages';
import { space, textStyles, useTheme } from '@/ui/theme';

/** Around the plot, for the labels. */
export const AXIS_MARGINS = { marginLeft: 36, marginTop: 28, marginBottom: 24, marginRight: 12 };
const LABEL = { width: 64, height: textStyles.caption.lineHeight };

export function Axes({
  layout,
  limitKmh,
}: {
  layout: GraphLayout;
  limitKmh: number;
}): ReactElement {
  const format = useTripFormat();
  const { limit } = inksOf(useTheme());
  const { yAt, limitY, height } = layout;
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
      {layout.timeTicks.map(({ x, at, formatName }) => (
        <Text
          key={at}
          {...label}
          style={[styles.time, { left: x - LABEL.width / 2, top: height + space.s }]}
        >
          {format[formatName](at)}
        </Text>
      ))}
    </View>
  );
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
