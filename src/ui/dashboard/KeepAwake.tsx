import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { memo, type ReactElement } from 'react';

import { useReturnCount } from '../hooks/useReturnCount';

/** Keeps the screen on while its screen is in front. */
export const KeepAwake = memo(function KeepAwake(): ReactElement | null {
  // A browser drops the lock when its tab is hidden, so each return takes a new one.
  const returns = useReturnCount();
  return useIsFocused() ? <WakeLock key={returns} /> : null;
});

function WakeLock(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
