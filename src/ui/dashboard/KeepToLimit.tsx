import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LimitSign } from '../components/LimitSign';
import { useMessages } from '../hooks/useMessages';
import { space } from '../theme';
import { useLayout, useScale } from './layout';
import { Readout } from './Readout';

const SIGN_SIZE = { full: 124, low: 96 } as const;
/** Holds the longest word. */
const WORDS_WIDTH = 152;

/** Stands in for the huge figure where there is no speed to name, and no safe average to show. */
export const KeepToLimit = memo(function KeepToLimit({
  limitKmh,
}: {
  limitKmh: number;
}): ReactElement {
  const scale = useScale();
  const { isLow } = useLayout();
  const size = SIGN_SIZE[isLow ? 'low' : 'full'];
  return (
    <View
      testID="keep-to-limit"
      style={[styles.row, { flexGrow: isLow ? 0 : 1, gap: space.m * scale }]}
    >
      <LimitSign limitKmh={limitKmh} size={size * scale} />
      <Readout rank="command" style={{ width: WORDS_WIDTH * scale }}>
        {useMessages('common').keepToLimit}
      </Readout>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
});
