import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { VEHICLE_ICONS } from '@/ui/components/Icon';
import { Row } from '@/ui/components/Row';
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
  onPlan: () => void;
  onChangeVehicle: () => void;
}

/** What the app will do once it is started, for what vehicle and on what data. */
export function OffPanel({ onPractise, onPlan, onChangeVehicle }: Props): ReactElement {
  const { drive } = useRuntime();
  const view = useDriveView(drive.session);
  const [vehicleClass] = useSetting('vehicleClass');
  const { screens, vehicles } = useMessages('common');
  const words = useMessages('drive');
  const { plan } = useMessages('journey');
  const wasAutoStopped = view.state === 'off' && view.wasAutoStopped;

  return (
    <>
      <Headline title={wasAutoStopped ? words.autoStopped : words.off} />
      <View style={styles.body}>
        <Readout rank="body">{wasAutoStopped ? words.autoStoppedWhy : words.purpose}</Readout>
        <View>
          <Row
            icon={VEHICLE_ICONS[vehicleClass]}
            label={vehicles[vehicleClass]}
            aria-label={words.changeVehicle(vehicles[vehicleClass])}
            onPress={onChangeVehicle}
            style={styles.row}
          />
          <Row icon="route" label={plan} onPress={onPlan} style={styles.row} />
          <Row
            testID="open-Practice"
            icon="play-arrow"
            label={screens.Practice}
            onPress={onPractise}
            style={styles.row}
          />
        </View>
      </View>
      <ListFacts />
    </>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, gap: space.xs },
  row: { minHeight: size.minControl },
});
