import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { memo, type ReactElement } from 'react';

import { isDarkField, useTheme, type Tone } from '../theme';

/** Keeps the system's clock and icons legible on the field that runs under them. */
export const FieldStatusBar = memo(function FieldStatusBar({
  tone,
}: {
  tone: Tone;
}): ReactElement | null {
  const style = isDarkField(useTheme(), tone) ? 'light' : 'dark';
  return useIsFocused() ? <StatusBar style={style} /> : null;
});
