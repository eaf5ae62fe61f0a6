import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Field } from '@/ui/components/Field';
import { Icon } from '@/ui/components/Icon';
import { Text } from '@/ui/components/Text';
import { useLayout } from '@/ui/dashboard/layout';
import { MuteButton } from '@/ui/dashboard/MuteButton';
import { useRecordingMark } from '@/ui/hooks/useRecordingMark';
import { useSetting } from '@/ui/hooks/useSetting';
import { size, space, useTheme } from '@/ui/theme';

/** What stays in sight throughout a drive: whether it is recorded, and whether it is spoken. */
export function Corner(): ReactElement {
  const [voiceOn, setVoiceOn] = useSetting('voiceOn');
  const mark = useRecordingMark();
  const hasRoom = useLayout().map !== 'none';
  const { marks } = useTheme();
  return (
    <>
      {mark !== null && (
        <Field
          testID="recording-mark"
          accessible
          role="img"
          aria-label={mark}
          tone="plain"
          style={styles.mark}
        >
          <Icon name="fiber-manual-record" size={space.l} color={marks.over} />
          {hasRoom && <Text variant="tag">{mark}</Text>}
        </Field>
      )}
      <MuteButton isMuted={!voiceOn} onToggle={() => setVoiceOn(!voiceOn)} />
    </>
  );
}

const styles = StyleSheet.create({
  mark: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
    borderRadius: size.pillRadius,
  },
});
