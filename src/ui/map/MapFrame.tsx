import { useState, type ReactElement, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';

import { Field } from '../components/Field';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { useMessages } from '../hooks/useMessages';
import { useRuntime } from '../hooks/useRuntime';
import { space } from '../theme';
import type { Size } from './viewpoint';

/**
 * Fills its parent, and keeps any failure of the map inside it. The credit stands under the map,
 * where it can cover nothing.
 */
export function MapFrame({ children }: { children: (size: Size) => ReactNode }): ReactElement {
  const { device } = useRuntime();
  const words = useMessages('map');
  const [size, setSize] = useState<Size | null>(null);
  const unavailable = (
    <View role="status" style={styles.unavailable}>
      <Icon name="layers-clear" />
      <Text variant="label">{words.unavailable}</Text>
    </View>
  );

  return (
    <Field tone="plain" style={StyleSheet.absoluteFill}>
      <Field
        testID="map"
        tone="quiet"
        style={styles.frame}
        onLayout={({ nativeEvent: { layout } }) => {
          // In a browser, a screen that another covers has no size.
          if (layout.width > 0 && layout.height > 0) setSize(layout);
        }}
      >
        <ErrorBoundary fallback={unavailable} onError={(error) => device.log(error)}>
          {size && children(size)}
        </ErrorBoundary>
      </Field>

      <Text
        variant="caption"
        isSoft
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.credit}
      >
        © OpenStreetMap © OpenMapTiles
      </Text>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  credit: { textAlign: 'center', fontSize: 10, lineHeight: 16 },
  unavailable: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    padding: space.l,
  },
});
