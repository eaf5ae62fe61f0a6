import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Fact } from '@/runtime/history/account';
import { usePalette } from '@/ui/components/Field';
import { Text } from '@/ui/components/Text';
import { space } from '@/ui/theme';

export function Facts({ facts, testID }: { facts: Fact[]; testID?: string }): ReactElement {
  const { line } = usePalette();
  return (
    <View testID={testID}>
      {facts.map(([name, value]) => (
        <View key={name} accessible style={[styles.fact, { borderColor: line }]}>
          <Text isSoft>{name}</Text>
          <Text variant="label" style={styles.value}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.m,
    paddingVertical: space.m,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  value: { fontVariant: ['tabular-nums'] },
});
