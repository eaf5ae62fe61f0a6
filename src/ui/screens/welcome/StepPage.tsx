import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { usePalette } from '@/ui/components/Field';
import { useGutters } from '@/ui/hooks/useGutters';
import { space } from '@/ui/theme';

/** A step scrolls above its buttons, which stay in reach. */
export function StepPage({
  buttons,
  children,
}: PropsWithChildren<{ buttons: ReactNode }>): ReactElement {
  const { line } = usePalette();
  return (
    <>
      <ScrollView tabIndex={0} alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      <View style={[styles.buttons, useGutters(), { borderColor: line }]}>{buttons}</View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.s,
    paddingVertical: space.m,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  button: { flexGrow: 1, flexBasis: 240 },
});

/** Two buttons stand side by side where both fit, and one above the other elsewhere. */
export const stepButtonStyle = styles.button;
