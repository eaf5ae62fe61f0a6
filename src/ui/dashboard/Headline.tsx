import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../components/Icon';
import { size, space } from '../theme';
import { useScale } from './layout';
import { MuteButton } from './MuteButton';
import { Readout } from './Readout';

/** As many letters as fit on one line between the icon and the mute button. */
const SHORT_TITLE = 12;

interface Props {
  icon?: IconName;
  title: string;
  zoneName?: string;
}

/** The state in a word and a shape. A screen reader announces it when it changes. */
export const Headline = memo(function Headline({ icon, title, zoneName }: Props): ReactElement {
  const scale = useScale();
  return (
    <View style={[styles.row, { minHeight: size.control * scale }]}>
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
      <MuteButton />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  words: { flex: 1 },
});
