import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { commonMessages } from '@/i18n/messages/common';
import { practiceMessages } from '@/i18n/messages/practice';
import { IconButton } from '@/ui/components/IconButton';
import { Text } from '@/ui/components/Text';
import { useMessages } from '@/ui/hooks/useMessages';
import { space } from '@/ui/theme';

/** Says at all times that the figures below are not real. */
export function PracticeTitle({ onClose }: { onClose: () => void }): ReactElement {
  const { screens } = useMessages(commonMessages);
  const { simulated, close } = useMessages(practiceMessages);
  return (
    <View style={styles.bar}>
      <View style={styles.words}>
        <Text variant="label" role="heading">
          {screens.Practice}
        </Text>
        <Text variant="caption">{simulated}</Text>
      </View>
      <IconButton icon="close" label={close} onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.l },
  words: { flex: 1 },
});
