import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { size } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Pick<TouchableProps, 'disabled' | 'testID'> {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** A bare icon that closes, goes back, or does something seldom wanted. */
export function IconButton({ icon, label, ...props }: Props): ReactElement {
  return (
    <Touchable aria-label={label} style={styles.target} {...props}>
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
