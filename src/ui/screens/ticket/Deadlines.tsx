import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DEADLINE_DAYS, lastDayOf } from '@/runtime/ticket/law';
import type { Ticket } from '@/runtime/ticket/ticket';
import { Section } from '@/ui/components/Page';
import { Text } from '@/ui/components/Text';
import { useMessages, useTripFormat } from '@/ui/hooks/useMessages';

export function Deadlines({ receivedOn }: Pick<Ticket, 'receivedOn'>): ReactElement {
  const words = useMessages('ticket').deadlines;
  const { date } = useTripFormat();
  const when = (days: number): string =>
    receivedOn === null ? words.within(days) : words.by(date(lastDayOf(receivedOn, days)));
  return (
    <Section title={words.title}>
      {(['object', 'payOrAppeal'] as const).map((action) => (
        <View key={action} testID="deadline" accessible>
          <Text variant="label">{when(DEADLINE_DAYS[action])}</Text>
          <Text>{words[action]}</Text>
        </View>
      ))}
      <Text variant="caption" isSoft>
        {words.upheld}
      </Text>
    </Section>
  );
}
