import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { DASH, Readout } from './Readout';

/** As many as fit across the panel at full size. */
const MAX_DIGITS = 3;

interface Props {
  caption: string;
  /** Null draws a dash. */
  value: string | number | null;
  isStale?: boolean;
  testID?: string;
}

/** The one huge figure. */
export const Hero = memo(function Hero({ caption, value, isStale, testID }: Props): ReactElement {
  const rank = String(value).length > MAX_DIGITS ? 'longHero' : 'hero';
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
