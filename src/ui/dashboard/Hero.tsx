import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useScale } from './layout';
import { DASH, Readout } from './Readout';
import { LimitSign } from '../components/LimitSign';

const SIGN_SIZE = 74;
/** As many as fit beside the sign at full size. */
const MAX_DIGITS = 3;

interface Props {
  caption: string;
  /** Null draws a dash. */
  value: string | number | null;
  limitKmh?: number;
  isStale?: boolean;
  testID?: string;
}

/** The one huge figure, with the limit beside it. */
export const Hero = memo(function Hero({
  caption,
  value,
  limitKmh,
  isStale = false,
  testID,
}: Props): ReactElement {
  const scale = useScale();
  const text = String(value ?? DASH);
  return (
    <View>
      <Readout rank="caption" isSoft>
        {caption}
      </Readout>
      <View style={styles.row}>
        <Readout
          testID={testID}
          rank={text.length > MAX_DIGITS ? 'longHero' : 'hero'}
          isStale={isStale || value === null}
        >
          {text}
        </Readout>
        {limitKmh !== undefined && <LimitSign limitKmh={limitKmh} size={SIGN_SIZE * scale} />}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
