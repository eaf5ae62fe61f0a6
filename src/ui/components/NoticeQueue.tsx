import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMessages } from '../hooks/useMessages';
import { size, space } from '../theme';
import { usePalette } from './Field';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Notice {
  icon: IconName;
  /** Some 80 letters at most, with the action's label. */
  text: string;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
}

/**
 * Shows one notice at a time, with a count of those behind it, so that several take no more room
 * than one. A dismissed notice stays away until its cause has gone and come back.
 */
export function NoticeQueue({ notices }: { notices: readonly Notice[] }): ReactElement | null {
  const { dismiss } = useMessages('common');
  const { line } = usePalette();
  const [dismissed, setDismissed] = useState<string[]>([]);
  const lasting = dismissed.filter((text) => notices.some((notice) => notice.text === text));
  if (lasting.length < dismissed.length) setDismissed(lasting);

  const [first, ...waiting] = notices.filter(({ text }) => !dismissed.includes(text));
  if (!first) return null;
  const { icon, text, action } = first;
  const words = <Text variant="caption">{text}</Text>;
  return (
    <View testID="notice" role="status" style={[styles.notice, { borderColor: line }]}>
      <View style={styles.icon}>
        <Icon name={icon} />
        {waiting.length > 0 && <Text variant="tag">+{waiting.length}</Text>}
      </View>
      {action ? (
        <Touchable onPress={action.onPress} style={styles.words}>
          {words}
          <Text variant="tag" style={styles.link}>
            {action.label}
          </Text>
        </Touchable>
      ) : (
        <View style={styles.words}>{words}</View>
      )}
      <IconButton
        key={text}
        icon="close"
        label={dismiss}
        onPress={() => {
          setDismissed([...dismissed, text]);
          first.onDismiss?.();
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  icon: { alignItems: 'center', paddingLeft: space.l, paddingRight: space.m },
  words: {
    flex: 1,
    minHeight: size.control,
    justifyContent: 'center',
    paddingVertical: space.xs,
  },
  link: { textDecorationLine: 'underline' },
});
