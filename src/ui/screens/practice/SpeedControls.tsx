import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { FAST_FORWARD, SPEED_KMH, type Practice } from '@/runtime/practice/practice';
import { Button } from '@/ui/components/Button';
import { Text } from '@/ui/components/Text';
import { ControlRow } from '@/ui/dashboard/ControlRow';
import { useFormat, useMessages } from '@/ui/hooks/useMessages';
import { size } from '@/ui/theme';

/** The simulated car's cruise control, and fast-forward. */
export function SpeedControls({ practice }: { practice: Practice }): ReactElement {
  const { speedKmh, isFast } = useStore(practice.state);
  const words = useMessages('practice');
  const { kmh } = useFormat();
  return (
    <ControlRow>
      <View style={styles.stepper}>
        <Button
          isIconOnly
          icon="remove"
          label={words.slower}
          disabled={speedKmh <= SPEED_KMH.min}
          onPress={() => practice.changeSpeed(-1)}
        />
        <View accessible aria-live="polite" style={styles.setting}>
          <Text testID="set-speed" variant="title" maxFontSizeMultiplier={1}>
            {speedKmh}
          </Text>
          <Text variant="caption" isSoft>
            {kmh}
          </Text>
        </View>
        <Button
          isIconOnly
          icon="add"
          label={words.faster}
          disabled={speedKmh >= SPEED_KMH.max}
          onPress={() => practice.changeSpeed(1)}
        />
      </View>
      <Button
        isIconOnly
        role="switch"
        aria-checked={isFast}
        kind={isFast ? 'primary' : 'secondary'}
        icon="fast-forward"
        label={`${words.fastForward} ×${FAST_FORWARD}`}
        onPress={() => practice.toggleFastForward()}
      />
    </ControlRow>
  );
}

const styles = StyleSheet.create({
  stepper: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
  setting: { minWidth: size.control + 12, alignItems: 'center' },
});
