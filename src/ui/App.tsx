import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { Montserrat_500Medium } from '@expo-google-fonts/montserrat/500Medium';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';
import { Montserrat_800ExtraBold } from '@expo-google-fonts/montserrat/800ExtraBold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { Runtime } from '@/runtime/runtime';

import { RuntimeContext } from './hooks/useRuntime';
import { Navigator } from './navigation/Navigator';

const FONTS = {
  Montserrat_500Medium,
  Montserrat_700Bold,
  Montserrat_800ExtraBold,
  ...MaterialIcons.font,
};

export function App({ runtime }: { runtime: Runtime }): ReactElement | null {
  const [hasFonts, fontError] = useFonts(FONTS);
  const [hasSettings, setHasSettings] = useState(false);
  useEffect(() => {
    void runtime.canRender.then(() => setHasSettings(true));
  }, [runtime]);

  // The splash screen stays until something is drawn.
  if (!hasSettings || !(hasFonts || fontError)) return null;
  return (
    <RuntimeContext value={runtime}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <StatusBar style="auto" />
          <Navigator />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </RuntimeContext>
  );
}
