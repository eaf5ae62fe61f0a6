import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useGutters } from '../hooks/useGutters';
import { space } from '../theme';
import { Text } from './Text';

/** A scrolling screen below the navigation bar. One with no control needs `tabIndex` to scroll by keyboard. */
export function Page({ children, tabIndex }: PropsWithChildren<{ tabIndex?: 0 }>): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + space.xl;
  return (
    <ScrollView tabIndex={tabIndex} contentContainerStyle={{ paddingBottom }}>
      {children}
    </ScrollView>
  );
}

/** A part of a page, within its gutters. */
export function Section({ title, children }: PropsWithChildren<{ title?: string }>): ReactElement {
  return (
    <View style={[styles.section, useGutters()]}>
      {title !== undefined && (
        <Text variant="heading" role="heading">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.m, paddingVertical: space.l } });
