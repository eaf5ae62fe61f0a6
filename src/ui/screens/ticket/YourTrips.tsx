import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { toKmh, type Trip } from '@/engine';
import { workingOf } from '@/runtime/history/working';
import { isOtherLength, tripsOf } from '@/runtime/ticket/assess';
import type { Claim } from '@/runtime/ticket/ticket';
import { Button } from '@/ui/components/Button';
import { Section } from '@/ui/components/Page';
import { Text } from '@/ui/components/Text';
import { useMessages, useTripFormat } from '@/ui/hooks/useMessages';
import { space } from '@/ui/theme';

interface Props {
  claim: Claim;
  onOpen: (id: string) => void;
}

/** With no trip in the ticket's zone, one in another at that time may be the one that it means. */
export function YourTrips({ trips, ...props }: Props & { trips: Trip[] }): ReactElement {
  const words = useMessages('ticket').trip;
  const { name } = useTripFormat();
  const matching = tripsOf(props.claim, trips);
  const others = matching.length === 0 ? trips : [];
  return (
    <Section title={words.title}>
      {matching.map((trip) => (
        <MatchingTrip key={trip.id} trip={trip} {...props} />
      ))}
      {matching.length === 0 && <Text isSoft>{words.none}</Text>}
      {others.length > 0 && <Text>{words.elsewhere}</Text>}
      {others.map(({ id, zoneNameSnapshot }) => (
        <Button key={id} label={name(zoneNameSnapshot)} onPress={() => props.onOpen(id)} />
      ))}
    </Section>
  );
}

/** Both averages are before the tolerance. */
function MatchingTrip({ trip, claim, onOpen }: Props & { trip: Trip }): ReactElement {
  const { zone, measuredKmh } = claim;
  const words = useMessages('ticket').trip;
  const format = useTripFormat();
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
      <Button kind="primary" label={words.open} onPress={() => onOpen(trip.id)} />
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.m },
  sides: { flexDirection: 'row', flexWrap: 'wrap', gap: space.m },
  side: { flexGrow: 1 },
});
