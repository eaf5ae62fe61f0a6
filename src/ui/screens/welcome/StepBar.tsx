import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/ui/components/IconButton';
import { ProgressBar } from '@/ui/components/ProgressBar';
import { useGutters } from '@/ui/hooks/useGutters';
import { useMessages } from '@/ui/hooks/useMessages';
import { space } from '@/ui/theme';

interface Props {
  /** How many steps lie before this one, and after it. */
  done: number;
  left: number;
  onBack: () => void;
}

export function StepBar({ done, left, onBack }: Props): ReactElement {
  const { back } = useMessages('common');
  const { step } = useMessages('welcome');
  const number = done + 1;
  const count = number + left;
  return (
    <View style={useGutters()}>
      <View style={styles.bar}>
        <IconButton icon="arrow-back" label={back} onPress={onBack} />
        <ProgressBar label={step(number, count)} share={number / count} height={space.xs} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', marginLeft: -space.l },
});
