import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { toKmh, type Trip } from '@/engine';
import { ticketMessages } from '@/i18n/messages/ticket';
import { tripFormats } from '@/i18n/tripFormat';
import { workingOf } from '@/runtime/history/working';
import { isOtherLength } from '@/runtime/ticket/assess';
import type { Claim } from '@/runtime/ticket/ticket';
import { Button } from '@/ui/components/Button';
import { Text } from '@/ui/components/Text';
import { useMessages } from '@/ui/hooks/useMessages';
import { space } from '@/ui/theme';

interface Props {
  trip: Trip;
  claim: Claim;
  onOpen: () => void;
}

/** Both averages are before the tolerance. */
export function MatchingTrip({ trip, claim: { zone, measuredKmh }, onOpen }: Props): ReactElement {
  const words = useMessages(ticketMessages).trip;
  const format = useMessages(tripFormats);
  const working = workingOf(trip);
  const average = (caption: string, kmh: number): ReactElement => (
    <View accessible style={styles.side}>
      <Text variant="caption" isSoft>
        {caption}
      </Text>
      <Text variant="title">{format.speed(kmh)}</Text>
    </View>
  );
  return (
    <View testID="matching-trip" style={styles.block}>
      <View style={styles.sides}>
        {average(words.onTicket, measuredKmh)}
        {average(words.byGps, trip.avgKmh)}
      </View>
      <View>
        {!zone && <Text variant="label">{format.name(trip.zoneNameSnapshot)}</Text>}
        <Text>{format.span(working.entryAt, working.exitAt)}</Text>
        <Text>{format.sum(working)}</Text>
      </View>
      {zone && isOtherLength(trip.lengthM, zone.lengthM) && (
        <Text>
          {words.onRoadLength(
            format.metres(zone.lengthM),
            format.exactSpeed(toKmh(zone.lengthM / working.durationS)),
          )}
        </Text>
      )}
      <Button kind="primary" label={words.open} onPress={onOpen} />
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.m },
  sides: { flexDirection: 'row', flexWrap: 'wrap', gap: space.m },
  side: { flexGrow: 1 },
});
