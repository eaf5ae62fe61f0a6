import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useScale } from './layout';
import { Readout } from './Readout';
import { Icon, VEHICLE_ICONS } from '../components/Icon';
import { useMessages } from '../hooks/useMessages';
import { useSetting } from '../hooks/useSetting';
import { size, space } from '../theme';

/** Whose limits are in force, so that a driver who has hitched a caravan notices before a zone. */
export const VehicleLine = memo(function VehicleLine(): ReactElement {
  const [vehicleClass] = useSetting('vehicleClass');
  const { vehicles } = useMessages('common');
  return (
    <View style={styles.row}>
      <Icon name={VEHICLE_ICONS[vehicleClass]} size={size.icon * useScale()} />
      <Readout rank="caption">{vehicles[vehicleClass]}</Readout>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s },
});
