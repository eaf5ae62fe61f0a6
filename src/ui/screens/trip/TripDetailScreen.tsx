import { useEffect, useMemo, type ReactElement } from 'react';

import { tripMessages } from '@/i18n/messages/trip';
import { marginOf, readingsOf } from '@/runtime/history/analysis';
import type { TripRecord } from '@/runtime/history/tripTable';
import { Page, Section } from '@/ui/components/Page';
import { useMessages } from '@/ui/hooks/useMessages';
import type { ScreenProps } from '@/ui/navigation/routes';
import { size } from '@/ui/theme';

import { Facts } from './Facts';
import { Legend } from './graph/Legend';
import { SpeedGraph } from './graph/SpeedGraph';
import { MarginStory } from './MarginStory';
import { OriginBanner } from './OriginBanner';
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
      {(found) => (
        <Page>
          <OriginBanner origin={found.origin} />
          <Verdict trip={found.trip} />
          {found.samples.length > 0 && <SecondBySecond record={found} />}
          <Facts trip={found.trip} />
          <TripActions
            found={found}
            onShowOnMap={() => navigation.navigate('TripMap', { tripId })}
            onDeleted={() => navigation.popTo('History')}
          />
        </Page>
      )}
    </WithTrip>
  );
}

function SecondBySecond({ record }: { record: TripRecord }): ReactElement {
  const { trip } = record;
  const readings = useMemo(() => readingsOf(record), [record]);
  const margin = useMemo(() => marginOf(readings, trip), [readings, trip]);
  return (
    <>
      <Section title={useMessages(tripMessages).graph}>
        <SpeedGraph trip={trip} readings={readings} />
        <Legend margin={margin} />
      </Section>
      <MarginStory trip={trip} margin={margin} />
    </>
  );
}
