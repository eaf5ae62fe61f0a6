import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { Montserrat_500Medium } from '@expo-google-fonts/montserrat/500Medium';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';
import { Montserrat_800ExtraBold } from '@expo-google-fonts/montserrat/800ExtraBold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { Runtime } from '@/runtime/runtime';

import { RuntimeContext } from './hooks/useRuntime';
import { Navigator } from './navigation/Navigator';
import { ThemeContext, themes } from './theme';

const FONTS = {
  Montserrat_500Medium,
  Montserrat_700Bold,
  Montserrat_800ExtraBold,
  ...MaterialIcons.font,
};

export function App({ runtime }: { runtime: Runtime }): ReactElement | null {
  const [hasFonts, fontError] = useFonts(FONTS);
  // Read here alone: Chromium announces no change of scheme that a render has already seen.
  const theme = useColorScheme() === 'dark' ? themes.dark : themes.light;
  const [hasSettings, setHasSettings] = useState(false);
  useEffect(() => {
    void runtime.canRender.then(() => setHasSettings(true));
  }, [runtime]);

  // The splash screen stays until something is drawn.
  if (!hasSettings || !(hasFonts || fontError)) return null;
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
