import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { Appearance } from 'react-native';

import { useSetting } from '../../hooks/useSetting';
import { useTheme } from '../../theme';

/** Has what the system draws follow the theme: its bars, the keyboard and the share sheet. */
export function SystemBars(): ReactElement {
  const [chosen] = useSetting('theme');
  useEffect(() => {
    Appearance.setColorScheme(chosen === 'system' ? 'unspecified' : chosen);
  }, [chosen]);

  const ink = useTheme().isDark ? 'light' : 'dark';
  return (
    <>
      <StatusBar style={ink} />
      <NavigationBar style={ink} />
    </>
  );
}
