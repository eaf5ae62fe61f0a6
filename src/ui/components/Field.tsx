import { createContext, use, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { useTheme, type Palette, type Tone } from '../theme';

const ToneContext = createContext<Tone>('plain');

/** The colours of the nearest `Field` above. */
export function usePalette(): Palette {
  return useTheme().tones[use(ToneContext)];
}

/** A field of colour. Text, icons and controls inside it take its ink. */
export function Field({ tone, style, ...props }: ViewProps & { tone: Tone }): ReactElement {
  const backgroundColor = useTheme().tones[tone].ground;
  return (
    <ToneContext value={tone}>
      <View style={[{ backgroundColor }, style]} {...props} />
    </ToneContext>
  );
}
