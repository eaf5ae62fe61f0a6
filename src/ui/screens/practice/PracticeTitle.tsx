import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/ui/components/IconButton';
import { Text } from '@/ui/components/Text';
import { TITLE_BAR_HEIGHT } from '@/ui/dashboard/layout';
import { useMessages } from '@/ui/hooks/useMessages';
import { space } from '@/ui/theme';

interface Props {
  hint: string;
  onClose: () => void;
}

/** Says at all times that the figures are not real, and what they mean just now. */
export function PracticeTitle({ hint, onClose }: Props): ReactElement {
  const { screens } = useMessages('common');
  const { close } = useMessages('practice');
  return (
    <View style={styles.bar}>
      <View style={styles.words}>
        <Text variant="caption" role="heading">
          {screens.Practice}
        </Text>
        <Text testID="hint" variant="tag" aria-live="polite">
          {hint}
        </Text>
      </View>
      <IconButton icon="close" label={close} onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: TITLE_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.l,
  },
  words: { flex: 1, paddingVertical: space.xs },
});
