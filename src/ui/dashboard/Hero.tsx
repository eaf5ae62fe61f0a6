import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { DASH, Readout } from './Readout';

interface Props {
  caption: string;
  /** A whole number, or the text of one with a decimal, which needs more room. Null draws a dash. */
  value: string | number | null;
  isStale?: boolean;
  testID?: string;
}

/** The one huge figure. */
export const Hero = memo(function Hero({ caption, value, isStale, testID }: Props): ReactElement {
  const rank = typeof value === 'number' ? 'hero' : 'longHero';
  return (
    <View>
      <Readout rank="caption" isSoft>
        {caption}
      </Readout>
      <Readout
        testID={testID}
        rank={value === null ? 'noHero' : rank}
        isStale={value === null || isStale}
      >
        {value ?? DASH}
      </Readout>
    </View>
  );
});
