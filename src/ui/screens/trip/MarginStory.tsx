import type { ReactElement } from 'react';

import type { Trip } from '@/engine';
import { formats } from '@/i18n/format';
import { tripMessages } from '@/i18n/messages/trip';
import { durationOf, type Margin } from '@/runtime/history/analysis';
import { Section } from '@/ui/components/Page';
import { Text } from '@/ui/components/Text';
import { useMessages } from '@/ui/hooks/useMessages';

/** What the graph shows, in words. */
export function MarginStory({ trip, margin }: { trip: Trip; margin: Margin }): ReactElement {
  const { duration, distance, speed } = useMessages(formats);
  const words = useMessages(tripMessages);
  const { aboveS, gapS, costliest } = margin;
  const totalS = durationOf(trip);
  return (
    <Section title={aboveS > 0 ? words.margin : undefined}>
      <Text>
        {aboveS > 0
          ? words.above(duration(Math.min(aboveS, totalS)), duration(totalS))
          : words.neverAbove}
      </Text>
      {costliest && costliest.costS >= 1 && (
        <Text>
          {words.worstStretch(
            distance(costliest.fromM),
            distance(costliest.toM),
            speed(costliest.topKmh),
            duration(costliest.costS),
          )}
        </Text>
      )}
      {gapS > 0 && <Text isSoft>{words.gaps(duration(gapS))}</Text>}
    </Section>
  );
}
