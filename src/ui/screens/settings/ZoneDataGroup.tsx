import { useEffect, useSyncExternalStore, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { isOld, OLD_AFTER_DAYS } from '@/runtime/zones/age';
import { Button } from '@/ui/components/Button';
import { Text } from '@/ui/components/Text';
import { useFormat, useMessages } from '@/ui/hooks/useMessages';
import { useRuntime } from '@/ui/hooks/useRuntime';
import { useSetting } from '@/ui/hooks/useSetting';
import { useZones } from '@/ui/hooks/useZones';
import { space } from '@/ui/theme';

import { Note } from './Note';
import { OutcomeNote } from './OutcomeNote';

export function ZoneDataGroup(): ReactElement {
  const { zones: list, zoneUpdates, device } = useRuntime();
  const { zones, dataDate, version, source } = useZones();
  const canRevert = useSyncExternalStore(list.subscribe, () => list.latest.source !== 'bundled');
  const { isChecking } = useStore(zoneUpdates.state);
  const [lastCheck] = useSetting('lastUpdateCheck');
  const words = useMessages('zoneUpdates');
  const { dataFrom } = useMessages('common');
  const { count } = useMessages('zones');
  const format = useFormat();

  useEffect(() => () => zoneUpdates.dismiss(), [zoneUpdates]);

  return (
    <>
      <View accessible>
        <Text variant="heading">{count(zones.length)}</Text>
        <Text>{dataFrom(format.day(dataDate))}</Text>
        <Text variant="caption" isSoft>
          {words.version(version, words.source[source])}
        </Text>
        {lastCheck !== null && (
          <Text variant="caption" isSoft>
            {words.lastChecked(format.date(Date.parse(lastCheck)))}
          </Text>
        )}
      </View>
      {isOld(dataDate, device.now()) && (
        <Note icon="event-busy" title={words.old(OLD_AFTER_DAYS)} text={words.oldDetail} />
      )}
      {zoneUpdates.hasAddress ? (
        <Button
          icon="refresh"
          label={isChecking ? words.checking : words.check}
          aria-busy={isChecking}
          onPress={() => void zoneUpdates.check()}
        />
      ) : (
        <Note icon="link-off" text={words.withoutAddress} />
      )}
      <View role="status" aria-live="polite" style={{ gap: space.s }}>
        <OutcomeNote />
      </View>
      {canRevert && (
        <Button icon="undo" label={words.revert} onPress={() => void zoneUpdates.revert()} />
      )}
    </>
  );
}
