import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/ui/components/Field';
import { Section } from '@/ui/components/Page';

/** A section under a hairline. */
export function Group({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  const borderColor = usePalette().line;
  return (
    <View style={{ borderTopWidth: StyleSheet.hairlineWidth, borderColor }}>
      <Section title={title}>{children}</Section>
    </View>
  );
}
