import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Charge } from '@/runtime/ticket/assess';
import { Section } from '@/ui/components/Page';
import { Text } from '@/ui/components/Text';
import { useMessages, useTripFormat } from '@/ui/hooks/useMessages';

import { Facts } from '../trip/Facts';

export function FineSection({ charge }: { charge: Charge }): ReactElement {
  const words = useMessages('ticket').fine;
  const { limit } = useMessages('common');
  const { speed, exactSpeed, euro } = useTripFormat();
  const { measuredKmh, chargedKmh, limitKmh } = charge;
  const fines = charge.fines.filter((fine) => fine !== null);
  return (
    <Section title={words.title}>
      {charge.fines.length > 1 && <Text>{words.betweenBands}</Text>}
      {fines.length === 0 && <Text>{words.notOver}</Text>}
      {fines.map((fine) => (
        <View key={fine.leva} testID="fine" accessible>
          <Text variant="label">{words.band(fine.fromKmh, speed(fine.toKmh))}</Text>
          <Text variant="title">{euro(fine.euro)}</Text>
          {fine.banMonths > 0 && <Text variant="label">{words.ban(fine.banMonths)}</Text>}
          <Text isSoft>
            {words.inLeva(fine.leva)} {words.reduced(euro(fine.reducedEuro))}
          </Text>
        </View>
      ))}
      <Facts
        testID="charge"
        facts={[
          [words.measured, exactSpeed(measuredKmh)],
          [words.tolerance, exactSpeed(measuredKmh - chargedKmh)],
          [words.charged, exactSpeed(chargedKmh)],
          [limit, speed(limitKmh)],
        ]}
      />
      <Text variant="caption" isSoft>
        {words.toleranceRule}
      </Text>
    </Section>
  );
}
