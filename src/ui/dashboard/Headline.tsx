import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ZoneFacts } from '@/engine';

import { Icon, type IconName } from '../components/Icon';
import { LimitSign } from '../components/LimitSign';
import { size, space } from '../theme';
import { useLayout, useScale } from './layout';
import { Readout } from './Readout';
import { ZoneName } from './ZoneName';

/** As many letters as fit on one line between the icon and the sign. */
const SHORT_TITLE = 12;
const SIGN_SIZE = { full: 68, low: 48 } as const;

interface Props {
  icon?: IconName;
  title: string;
  zone?: ZoneFacts;
  limitKmh?: number;
}

/** The state in a word and a shape, which a screen reader announces, and the limit. */
export const Headline = memo(function Headline({
  icon,
  title,
  zone,
  limitKmh,
}: Props): ReactElement {
  const scale = useScale();
  const signSize = SIGN_SIZE[useLayout().isLow ? 'low' : 'full'] * scale;
  return (
    <View style={[styles.row, { minHeight: signSize }]}>
      <View aria-live="polite" style={styles.words}>
        <View style={styles.row}>
          {icon && <Icon name={icon} size={size.icon * scale} />}
          <Readout
            testID="status"
            role="heading"
            rank={title.length > SHORT_TITLE ? 'longTitle' : 'title'}
          >
            {title}
          </Readout>
        </View>
        {zone && <ZoneName zone={zone} />}
      </View>
      {limitKmh !== undefined && <LimitSign limitKmh={limitKmh} size={signSize} />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  words: { flex: 1 },
});
