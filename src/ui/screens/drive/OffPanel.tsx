import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/ui/components/Button';
import { VEHICLE_ICONS } from '@/ui/components/Icon';
import { Headline } from '@/ui/dashboard/Headline';
import { Readout } from '@/ui/dashboard/Readout';
import { useDriveView } from '@/ui/hooks/useDriveView';
import { useMessages } from '@/ui/hooks/useMessages';
import { useRuntime } from '@/ui/hooks/useRuntime';
import { useSetting } from '@/ui/hooks/useSetting';
import { size, space } from '@/ui/theme';

import { ListFacts } from './ListFacts';

interface Props {
  onPractise: () => void;
  onChangeVehicle: () => void;
}

/** What the app will do once it is started, for what vehicle and on what data. */
export function OffPanel({ onPractise, onChangeVehicle }: Props): ReactElement {
  const { drive } = useRuntime();
  const view = useDriveView(drive.session);
  const [vehicleClass] = useSetting('vehicleClass');
  const { screens, vehicles } = useMessages('common');
  const words = useMessages('drive');
  const wasAutoStopped = view.state === 'off' && view.wasAutoStopped;

  return (
    <>
      <Headline title={wasAutoStopped ? words.autoStopped : words.off} />
      <View style={styles.body}>
        <Readout rank="body">{wasAutoStopped ? words.autoStoppedWhy : words.purpose}</Readout>
        <View style={styles.buttons}>
          <Button
            testID="open-Practice"
            icon="play-arrow"
            label={screens.Practice}
            onPress={onPractise}
            style={styles.button}
          />
          <Button
            icon={VEHICLE_ICONS[vehicleClass]}
            label={vehicles[vehicleClass]}
            aria-label={words.changeVehicle(vehicles[vehicleClass])}
            onPress={onChangeVehicle}
            style={styles.button}
          />
        </View>
      </View>
      <ListFacts />
    </>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, gap: space.m },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  button: { flexGrow: 1, flexShrink: 1, minHeight: size.minControl },
});
