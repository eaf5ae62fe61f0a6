import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { driveMessages } from '@/i18n/messages/drive';
import { storageMessages } from '@/i18n/messages/storage';
import { usePalette } from '@/ui/components/Field';
import { Icon, type IconName } from '@/ui/components/Icon';
import { IconButton } from '@/ui/components/IconButton';
import { Text } from '@/ui/components/Text';
import { useMessages } from '@/ui/hooks/useMessages';
import { useRuntime } from '@/ui/hooks/useRuntime';
import { space } from '@/ui/theme';

/** What is not working as it should, though measuring does. */
export function Notices(): ReactElement {
  const { settings, voice, storage, liveDisplay } = useRuntime();
  const { notices } = useMessages(driveMessages);
  const { problems, setAside } = useMessages(storageMessages);
  const wantsBulgarian = useStore(
    settings.state,
    ({ voiceOn }) => voiceOn && settings.voiceLanguage === 'bg',
  );
  const lacksBulgarian = useStore(voice.state, ({ missing }) => missing.includes('bg'));
  const { problem, wasSetAside } = useStore(storage.state);
  const { problem: displayProblem } = useStore(liveDisplay.state);
  return (
    <>
      {problem && <Notice icon="sd-card-alert" text={problems[problem]} />}
      {wasSetAside && <Notice icon="sd-card-alert" text={setAside} />}
      {displayProblem && (
        <Notice icon="screen-lock-portrait" text={notices.liveDisplay[displayProblem]} />
      )}
      {wantsBulgarian && lacksBulgarian && (
        <Notice icon="translate" text={notices.noBulgarianVoice} />
      )}
    </>
  );
}

/** Once dismissed it stays away until its cause has gone and come back. */
function Notice({ icon, text }: { icon: IconName; text: string }): ReactElement | null {
  const [isDismissed, setIsDismissed] = useState(false);
  const { dismiss } = useMessages(driveMessages);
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
