import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { commonMessages } from '@/i18n/messages/common';
import { driveMessages } from '@/i18n/messages/drive';
import { storageMessages } from '@/i18n/messages/storage';
import { usePalette } from '@/ui/components/Field';
import { Icon, type IconName } from '@/ui/components/Icon';
import { IconButton } from '@/ui/components/IconButton';
import { Text } from '@/ui/components/Text';
import { useMessages } from '@/ui/hooks/useMessages';
import { useRuntime } from '@/ui/hooks/useRuntime';
import { space } from '@/ui/theme';

/** Why the driver does not hear what they chose to. */
function useVoiceProblem(): 'none' | 'failing' | 'noBulgarian' | null {
  const { settings, voice } = useRuntime();
  const chosen = useStore(settings.state, ({ voiceOn }) =>
    voiceOn ? settings.voiceLanguage : null,
  );
  const { missing, isFailing } = useStore(voice.state);
  if (!chosen) return null;
  if (missing.includes(chosen) && missing.includes('en')) return 'none';
  if (isFailing) return 'failing';
  return missing.includes(chosen) ? 'noBulgarian' : null;
}

/** What is not working as it should, though measuring does. */
export function Notices(): ReactElement[] {
  const { storage, liveDisplay } = useRuntime();
  const words = useMessages(driveMessages).notices;
  const storageWords = useMessages(storageMessages);
  const { problem: storageProblem, wasSetAside } = useStore(storage.state);
  const { problem: displayProblem } = useStore(liveDisplay.state);
  const voiceProblem = useVoiceProblem();
  const notices: [IconName, string | null][] = [
    ['sd-card-alert', storageProblem && storageWords.problems[storageProblem]],
    ['sd-card-alert', wasSetAside ? storageWords.setAside : null],
    ['voice-over-off', voiceProblem && words.voice[voiceProblem]],
    ['screen-lock-portrait', displayProblem && words.liveDisplay[displayProblem]],
  ];
  return notices.flatMap(([icon, text]) =>
    text ? <Notice key={text} icon={icon} text={text} /> : [],
  );
}

/** Once dismissed it stays away until its cause has gone and come back. */
function Notice({ icon, text }: { icon: IconName; text: string }): ReactElement | null {
  const [isDismissed, setIsDismissed] = useState(false);
  const { dismiss } = useMessages(commonMessages);
  const { line } = usePalette();
  if (isDismissed) return null;
  return (
    <View role="status" style={[styles.notice, { borderColor: line }]}>
      <Icon name={icon} />
      <Text variant="caption" style={styles.text}>
        {text}
      </Text>
      <IconButton icon="close" label={dismiss} onPress={() => setIsDismissed(true)} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.l,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  text: { flex: 1, paddingLeft: space.m, paddingVertical: space.xs },
});
