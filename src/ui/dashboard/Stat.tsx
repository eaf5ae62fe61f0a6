import { memo, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useLayout } from './layout';
import { DASH, Readout } from './Readout';

interface Props {
  caption: string;
  /** Null draws a dash. */
  value: string | number | null;
  rank?: 'major' | 'minor';
  isStale?: boolean;
  testID?: string;
  style?: StyleProp<ViewStyle>;
}

/** A secondary figure under its caption. */
export const Stat = memo(function Stat({ caption, value, style, ...figure }: Props): ReactElement {
  const alignItems = useLayout().isLow ? 'flex-end' : 'flex-start';
  return (
    <View accessible style={[{ alignItems }, style]}>
      <Readout rank="caption" isSoft>
        {caption}
      </Readout>
      <Readout rank="minor" {...figure}>
        {value ?? DASH}
      </Readout>
    </View>
  );
});
