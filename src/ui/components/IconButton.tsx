import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { size } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** A bare icon that closes or goes back. An action of the screen's own is a `Button`. */
export function IconButton({ icon, label, onPress }: Props): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.target}>
      <Icon name={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: size.control,
    height: size.control,
    borderRadius: size.pillRadius,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
