import { useId, type ReactElement } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { acceptPress } from './doubleTap';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped. It shows that it is pressed or disabled, and ignores a stray tap. */
export function Touchable({ style, disabled, onPress, ...props }: TouchableProps): ReactElement {
  // A button that changes its name, as Start does to Stop, has become another control.
  const control = `${useId()} ${props['aria-label']}`;
  // In a browser, Space presses a button but leaves a radio button or a switch alone.
  const keyboard = props['aria-checked'] !== undefined && {
    onKeyDown: (event: GestureResponderEvent & { key: string }) => {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress?.(event);
    },
  };
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [style, { opacity: disabled ? 0.4 : pressed ? 0.6 : 1 }]}
      onPress={(event) => acceptPress(event, control) && onPress?.(event)}
      {...keyboard}
      {...props}
    />
  );
}
