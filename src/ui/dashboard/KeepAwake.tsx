import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { memo, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { useReturnCount } from '../hooks/useReturnCount';

/** Keeps the screen on while its screen is in front, and always in a browser, which stops with it. */
export const KeepAwake = memo(function KeepAwake(): ReactElement | null {
  // A browser drops the lock when its tab is hidden, so each return takes a new one.
  const returns = useReturnCount();
  return useIsFocused() || Platform.OS === 'web' ? <WakeLock key={returns} /> : null;
});

function WakeLock(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
