import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isOld, OLD_AFTER_DAYS } from '@/runtime/zones/age';
import { Icon } from '@/ui/components/Icon';
import { Readout } from '@/ui/dashboard/Readout';
import { useFormat, useMessages } from '@/ui/hooks/useMessages';
import { useRuntime } from '@/ui/hooks/useRuntime';
import { useDeferredZones } from '@/ui/hooks/useZones';
import { space } from '@/ui/theme';

/** The size and the date of the zone list, and a warning once it is old. */
export function ListFacts(): ReactElement | null {
  const { device } = useRuntime();
  const list = useDeferredZones();
  const { dataFrom } = useMessages('common');
  const { zoneCount } = useMessages('drive');
  const { old } = useMessages('zoneUpdates');
  const format = useFormat();
  if (!list) return null;

  return (
    <View accessible style={styles.facts}>
      {isOld(list.dataDate, device.now()) && (
        <View style={styles.warning}>
          <Icon name="event-busy" />
          <View style={styles.words}>
            <Readout rank="label">{old(OLD_AFTER_DAYS)}</Readout>
          </View>
        </View>
      )}
      <Readout rank="label">{zoneCount(list.zones.length)}</Readout>
      <Readout rank="caption" isSoft>
        {dataFrom(format.day(list.dataDate))}
      </Readout>
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { paddingTop: space.m, paddingBottom: space.xs },
  warning: { flexDirection: 'row', alignItems: 'center', gap: space.s, paddingBottom: space.xs },
  words: { flex: 1 },
});
