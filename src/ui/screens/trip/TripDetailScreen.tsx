import { useEffect, useMemo, type ReactElement } from 'react';

import type { Trip } from '@/engine';
import { otherFactsOf, storyOf, workingFactsOf } from '@/runtime/history/account';
import { marginOf, readingsOf } from '@/runtime/history/analysis';
import type { TripRecord } from '@/runtime/history/tripTable';
import { workingOf } from '@/runtime/history/working';
import { Page, Section } from '@/ui/components/Page';
import { Text } from '@/ui/components/Text';
import { useLanguage, useMessages, useTripFormat } from '@/ui/hooks/useMessages';
import type { ScreenProps } from '@/ui/navigation/routes';
import { size } from '@/ui/theme';

import { Facts } from './Facts';
import { Legend } from './graph/Legend';
import { SpeedGraph } from './graph/SpeedGraph';
import { KeepTrip } from './KeepTrip';
import { OriginBanner } from './OriginBanner';
import { RecordOffer } from './RecordOffer';
import { TripActions } from './TripActions';
import { Verdict } from './Verdict';
import { WithTrip } from './WithTrip';

export function TripDetailScreen({ route, navigation }: ScreenProps<'TripDetail'>): ReactElement {
  const { tripId } = route.params;
  // iOS goes back on a swipe from anywhere, which would take over a finger on the graph.
  useEffect(
    () => navigation.setOptions({ gestureResponseDistance: { end: size.minControl } }),
    [navigation],
  );

  return (
    <WithTrip id={tripId}>
      {(found) => {
        const keep = found.origin === 'stored' && <KeepTrip trip={found.trip} />;
        const isOver = found.trip.result === 'over';
        return (
          <Page>
            <OriginBanner origin={found.origin} />
            <Verdict trip={found.trip} />
            {isOver && keep}
            {found.samples.length > 0 && <SecondBySecond record={found} />}
            <Figures trip={found.trip} />
            {!isOver && keep}
            {found.origin !== 'practice' && <RecordOffer record={found} />}
            <TripActions
              found={found}
              onShowOnMap={() => navigation.navigate('TripMap', { tripId })}
              onDeleted={() => navigation.popTo('History')}
            />
          </Page>
        );
      }}
    </WithTrip>
  );
}

function SecondBySecond({ record }: { record: TripRecord }): ReactElement {
  const { trip } = record;
  const language = useLanguage();
  const words = useMessages('trip');
  const readings = useMemo(() => readingsOf(record), [record]);
  const margin = useMemo(() => marginOf(readings, trip), [readings, trip]);
  return (
    <>
      <Section title={words.graph}>
        <SpeedGraph trip={trip} readings={readings} />
        <Legend margin={margin} />
      </Section>
      <Section title={(margin.costliest ?? margin.costliestGap) ? words.margin : undefined}>
        {storyOf(trip, margin, language).map((sentence) => (
          <Text key={sentence}>{sentence}</Text>
        ))}
      </Section>
    </>
  );
}

function Figures({ trip }: { trip: Trip }): ReactElement {
  const language = useLanguage();
  const words = useMessages('trip');
  return (
    <>
      <Section title={words.howAverage}>
        <Text testID="sum" variant="label">
          {useTripFormat().sum(workingOf(trip))}
        </Text>
        <Facts testID="working" facts={workingFactsOf(trip, language)} />
        <Text variant="caption" isSoft>
          {words.bulgarianTime}
        </Text>
      </Section>
      <Section title={words.details}>
        <Facts testID="facts" facts={otherFactsOf(trip, language)} />
      </Section>
    </>
  );
}
