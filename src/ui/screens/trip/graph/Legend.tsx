import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { commonMessages } from '@/i18n/messages/common';
import { tripMessages } from '@/i18n/messages/trip';
import type { Margin } from '@/runtime/history/analysis';
import { Text } from '@/ui/components/Text';
import { useMessages } from '@/ui/hooks/useMessages';
import { space } from '@/ui/theme';

import { DASH_LENGTH, LINE_WIDTH, useInks } from './useInks';

export function Legend({ margin }: { margin: Margin }): ReactElement {
  const words = useMessages(tripMessages);
  const inks = useInks();
  return (
    <View aria-hidden style={styles.legend}>
      <Key label={words.speed} ink={inks.speed} />
      <Key label={words.runningAverage} ink={inks.average} dashCount={3} />
      <Key label={useMessages(commonMessages).limit} ink={inks.limit} />
      {margin.aboveS > 0 && <Key label={words.aboveLimit} ink={inks.excess} height={space.m} />}
      {margin.gapS > 0 && <Key label={words.noGps} ink={inks.gaps} height={space.m} />}
    </View>
  );
}

interface KeyProps {
  label: string;
  ink: string;
  height?: number;
  dashCount?: number;
}

function Key({ label, ink, height = LINE_WIDTH, dashCount = 1 }: KeyProps): ReactElement {
  return (
    <View style={styles.key}>
      <View style={[styles.swatch, { height }]}>
        {Array.from({ length: dashCount }, (_, index) => (
          <View key={index} style={{ flex: 1, backgroundColor: ink }} />
        ))}
      </View>
      <Text variant="caption" isSoft>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.l, rowGap: space.xs },
  key: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  swatch: { flexDirection: 'row', width: 5 * DASH_LENGTH, gap: DASH_LENGTH },
});
