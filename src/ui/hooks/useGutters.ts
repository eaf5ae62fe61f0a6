import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size, space } from '../theme';

/** Side padding that clears a notch and keeps a readable column, while fields run to the edges. */
export function useGutters(): { paddingLeft: number; paddingRight: number } {
  const { left, right } = useSafeAreaInsets();
  const centring = (useWindowDimensions().width - size.maxContent) / 2;
  return {
    paddingLeft: Math.max(left + space.l, centring),
    paddingRight: Math.max(right + space.l, centring),
  };
}

/** A tablet or a desktop window. */
export function useIsRoomy(): boolean {
  const { width, height } = useWindowDimensions();
  return Math.min(width, height) >= size.maxContent;
}
