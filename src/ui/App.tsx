import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { Runtime } from '@/runtime/runtime';

import { GestureRoot } from './components/GestureRoot';
import { ThemeProvider } from './components/ThemeProvider';
import { FONT_FILES } from './fontFiles';
import { RuntimeContext } from './hooks/useRuntime';
import { Navigator } from './navigation/Navigator';

export function App({ runtime }: { runtime: Runtime }): ReactElement | null {
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const [hasSettings, setHasSettings] = useState(false);
  useEffect(() => {
    void runtime.canRender.then(() => setHasSettings(true));
  }, [runtime]);
  const canDraw = hasSettings && (hasFonts || fontError !== null);
  useEffect(() => {
    // Only now, so that the download does not hold up the first screen.
    if (canDraw) runtime.webApp?.keepOffline();
  }, [canDraw, runtime]);

  // The splash screen stays until something is drawn.
  if (!canDraw) return null;
  return (
    <RuntimeContext value={runtime}>
      <ThemeProvider>
        <GestureRoot>
          <SafeAreaProvider>
            <Navigator />
          </SafeAreaProvider>
        </GestureRoot>
      </ThemeProvider>
    </RuntimeContext>
  );
}
