import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Margin } from '@/runtime/history/analysis';
import { DASH_LENGTH, inksOf, legendOf, type Key } from '@/runtime/history/graph/legend';
import { Text } from '@/ui/components/Text';
import { useLanguage } from '@/ui/hooks/useMessages';
import { space, useTheme } from '@/ui/theme';

export function Legend({ margin }: { margin: Margin }): ReactElement {
  const keys = legendOf(margin, inksOf(useTheme()), useLanguage());
  return (
    <View aria-hidden style={styles.legend}>
      {keys.map((key) => (
        <Entry key={key.label} {...key} />
      ))}
    </View>
  );
}

function Entry({ label, ink, height, isDashed }: Key): ReactElement {
  return (
    <View style={styles.key}>
      <View style={[styles.swatch, { height }]}>
        {Array.from({ length: isDashed ? 3 : 1 }, (_, index) => (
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
