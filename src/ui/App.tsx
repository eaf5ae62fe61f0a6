import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { Runtime } from '@/runtime/runtime';

import { FONT_FILES } from './fontFiles';
import { RuntimeContext } from './hooks/useRuntime';
import { Navigator } from './navigation/Navigator';
import { ThemeContext, themes } from './theme';

export function App({ runtime }: { runtime: Runtime }): ReactElement | null {
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  // Read here alone: Chromium announces no change of scheme that a render has already seen.
  const theme = useColorScheme() === 'dark' ? themes.dark : themes.light;
  const [hasSettings, setHasSettings] = useState(false);
  useEffect(() => {
    void runtime.canRender.then(() => setHasSettings(true));
  }, [runtime]);
  const canDraw = hasSettings && (hasFonts || fontError !== null);

  // The splash screen stays until something is drawn.
  if (!canDraw) return null;
  return (
    <RuntimeContext value={runtime}>
      <ThemeContext value={theme}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <StatusBar style="auto" />
            <Navigator />
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </ThemeContext>
    </RuntimeContext>
  );
}
