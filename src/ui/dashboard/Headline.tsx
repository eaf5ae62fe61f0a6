import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../components/Icon';
import { LimitSign } from '../components/LimitSign';
import { size, space } from '../theme';
import { useScale } from './layout';
import { Readout } from './Readout';

/** As many letters as fit on one line between the icon and the sign. */
const SHORT_TITLE = 12;
const SIGN_SIZE = 68;

interface Props {
  icon?: IconName;
  title: string;
  zoneName?: string;
  limitKmh?: number;
}

/** The state in a word and a shape, which a screen reader announces, and the limit. */
export const Headline = memo(function Headline({
  icon,
  title,
  zoneName,
  limitKmh,
}: Props): ReactElement {
  const scale = useScale();
  return (
    <View style={[styles.row, { minHeight: SIGN_SIZE * scale }]}>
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
        {zoneName !== undefined && (
          <Readout testID="zone-name" rank="caption" isSoft>
            {zoneName}
          </Readout>
        )}
      </View>
      {limitKmh !== undefined && <LimitSign limitKmh={limitKmh} size={SIGN_SIZE * scale} />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  words: { flex: 1 },
});
