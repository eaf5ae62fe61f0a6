import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { Button } from '@/ui/components/Button';
import { useGutters, useIsRoomy } from '@/ui/hooks/useGutters';
import { useMessages } from '@/ui/hooks/useMessages';
import { size, space } from '@/ui/theme';

interface Props {
  roads: readonly string[];
  query: string;
  onChange: (query: string) => void;
}

/** Searches for a road with one tap. A second tap shows every road again. */
export function RoadPills({ roads, query, onChange }: Props): ReactElement {
  const { width } = useWindowDimensions();
  const isRoomy = useIsRoomy();
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={useMessages('zones').roads}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={[styles.row, useGutters(), isRoomy && { width, flexWrap: 'wrap' }]}
    >
      {roads.map((road) => (
        <Button
          key={road}
          role="checkbox"
          aria-checked={road === query}
          kind={road === query ? 'primary' : 'secondary'}
          label={road}
          onPress={() => onChange(road === query ? '' : road)}
          style={styles.pill}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.s },
  pill: { minHeight: size.minControl, paddingHorizontal: space.m },
});
