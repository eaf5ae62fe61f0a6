import type { PropsWithChildren, ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import { useSetting } from '../hooks/useSetting';
import { ThemeContext, themes } from '../theme';
import { SystemBars } from './SystemBars';

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const [chosen] = useSetting('theme');
  // Read here alone: Chromium announces no change of scheme that a render has already seen.
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ThemeContext value={themes[chosen === 'system' ? system : chosen]}>
      <SystemBars />
      {children}
    </ThemeContext>
  );
}
