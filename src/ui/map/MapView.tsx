import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '../components/Button';
import { Field } from '../components/Field';
import { useLanguage, useMessages } from '../hooks/useMessages';
import { size as sizes, space, useTheme } from '../theme';
import type { CanvasProps } from './renderer/types';
import { createStyle } from './style';
import { useRenderer } from './useRenderer';
import { wholeCountry, type Size } from './viewpoint';

interface Props extends Pick<CanvasProps, 'overlays' | 'viewpoint' | 'label' | 'onGesture'> {
  size: Size;
  /** The button for it shows while there is no viewpoint. */
  onRecentre: () => void;
}

/** The map with its one control. Children are drawn over it. */
export function MapView({
  size,
  onRecentre,
  children,
  ...canvas
}: PropsWithChildren<Props>): ReactElement | null {
  const words = useMessages('map');
  const language = useLanguage();
  const theme = useTheme();
  const renderer = useRenderer();
  const { showBoundary } = useErrorBoundary();
  const style = useMemo(
    () => renderer && createStyle(renderer.urls, theme, language),
    [renderer, theme, language],
  );
  if (!renderer || !style) return null;

  return (
    <>
      <renderer.Canvas
        {...canvas}
        style={style}
        minZoom={wholeCountry(size).zoom}
        onError={showBoundary}
      />
      {children}
      {/* With its own provider, only the edges where the map meets a notch are padded. */}
      <SafeAreaProvider style={[StyleSheet.absoluteFill, styles.seeThrough]}>
        <SafeAreaView style={[styles.corner, styles.seeThrough]}>
          {!canvas.viewpoint && (
            <Field tone="plain" style={styles.recentre}>
              <Button isIconOnly icon="my-location" label={words.recentre} onPress={onRecentre} />
            </Field>
          )}
        </SafeAreaView>
      </SafeAreaProvider>
    </>
  );
}

const styles = StyleSheet.create({
  seeThrough: { pointerEvents: 'box-none' },
  corner: { flex: 1, alignItems: 'flex-start', justifyContent: 'flex-end' },
  recentre: { marginLeft: space.m, marginBottom: space.xs, borderRadius: sizes.pillRadius },
});
