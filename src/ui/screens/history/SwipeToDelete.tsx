import { useState, type ReactElement } from 'react';
import { Animated, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Field, usePalette } from '@/ui/components/Field';
import { Icon } from '@/ui/components/Icon';
import { Text } from '@/ui/components/Text';
import { space } from '@/ui/theme';

/** A finger that scrolls or taps drifts sideways by less than this. */
const SLOP = 12;
const DELETE_BEYOND = 120;
const SLIDE_MS = 150;

interface Props {
  label: string;
  /** Gives whether the row is gone. If it is not, it slides back. */
  onDelete: () => Promise<boolean>;
  /** A row that is moved must ignore a press: a browser ends a mouse's drag with a click. */
  children: (isMoved: boolean) => ReactElement;
}

export function SwipeToDelete({ label, onDelete, children }: Props): ReactElement {
  const [translateX] = useState(() => new Animated.Value(0));
  const [isMoved, setIsMoved] = useState(false);
  const { width } = useWindowDimensions();
  const { ground } = usePalette();

  const slideTo = (toValue: number): Promise<unknown> =>
    new Promise((resolve) => {
      const useNativeDriver = Platform.OS !== 'web';
      Animated.timing(translateX, { toValue, duration: SLIDE_MS, useNativeDriver }).start(resolve);
    });

  async function release(shouldDelete: boolean): Promise<void> {
    if (shouldDelete && (await slideTo(-width).then(onDelete))) return;
    await slideTo(0);
    setIsMoved(false);
  }

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX(-SLOP)
    .failOffsetX(SLOP)
    .failOffsetY([-SLOP, SLOP])
    .onStart(() => setIsMoved(true))
    .onUpdate(({ translationX }) => translateX.setValue(Math.min(0, translationX)))
    .onEnd(
      ({ translationX }, wasLifted) => void release(wasLifted && -translationX > DELETE_BEYOND),
    );

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} style={styles.track}>
        {isMoved && (
          <Field tone="over" aria-hidden style={[StyleSheet.absoluteFill, styles.behind]}>
            <Icon name="delete" />
            <Text variant="label">{label}</Text>
          </Field>
        )}
        <Animated.View style={{ backgroundColor: ground, transform: [{ translateX }] }}>
          {children(isMoved)}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden' },
  behind: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.s,
    paddingRight: space.l,
  },
});
