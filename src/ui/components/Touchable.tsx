import type { ReactElement } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped. It shows that it is pressed or disabled. */
export function Touchable({ style, disabled, ...props }: TouchableProps): ReactElement {
  // In a browser, Space presses a button but leaves a radio button or a switch alone.
  const keyboard = props['aria-checked'] !== undefined && {
    onKeyDown: (event: GestureResponderEvent & { key: string }) => {
      if (event.key !== ' ') return;
      event.preventDefault();
      props.onPress?.(event);
    },
  };
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [style, { opacity: disabled ? 0.4 : pressed ? 0.6 : 1 }]}
      {...keyboard}
      {...props}
    />
  );
}
