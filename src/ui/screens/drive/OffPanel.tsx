import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formats } from '@/i18n/format';
import { commonMessages } from '@/i18n/messages/common';
import { driveMessages } from '@/i18n/messages/drive';
import { Button } from '@/ui/components/Button';
import { Headline } from '@/ui/dashboard/Headline';
import { Readout } from '@/ui/dashboard/Readout';
import { useDriveView } from '@/ui/hooks/useDriveView';
import { useMessages } from '@/ui/hooks/useMessages';
import { useRuntime } from '@/ui/hooks/useRuntime';
import { useDeferredZones } from '@/ui/hooks/useZones';
import { space } from '@/ui/theme';

/** What the app will do once it is started, and on what data. */
export function OffPanel({ onPractise }: { onPractise: () => void }): ReactElement {
  const { drive } = useRuntime();
  const view = useDriveView(drive.session);
  const list = useDeferredZones();
  const { screens } = useMessages(commonMessages);
  const words = useMessages(driveMessages);
  const format = useMessages(formats);
  const wasAutoStopped = view.state === 'off' && view.wasAutoStopped;

  return (
    <>
      <Headline title={wasAutoStopped ? words.autoStopped : words.off} />
      <View style={styles.body}>
        <Readout rank="body">{wasAutoStopped ? words.autoStoppedWhy : words.purpose}</Readout>
        <Button
          testID="open-Practice"
          icon="play-arrow"
          label={screens.Practice}
          onPress={onPractise}
        />
      </View>
      {list && (
        <View accessible style={styles.data}>
          <Readout rank="label">{words.zoneCount(list.zones.length)}</Readout>
          <Readout rank="caption" isSoft>
            {words.dataDate(format.date(parseISO(list.dataDate)))}
          </Readout>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, alignItems: 'flex-start', gap: space.l },
  data: { paddingTop: space.l, paddingBottom: space.xs },
});
