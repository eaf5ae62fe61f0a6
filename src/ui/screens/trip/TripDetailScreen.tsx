import { useCallback, useEffect, useMemo, useState, type ReactElement } from 'react';

import { tripMessages } from '@/i18n/messages/trip';
import { marginOf, readingsOf } from '@/runtime/history/analysis';
import type { FoundTrip } from '@/runtime/history/history';
import type { TripRecord } from '@/runtime/history/tripTable';
import { EmptyState } from '@/ui/components/EmptyState';
import { Page, Section } from '@/ui/components/Page';
import { useMessages } from '@/ui/hooks/useMessages';
import { useRuntime } from '@/ui/hooks/useRuntime';
import type { ScreenProps } from '@/ui/navigation/routes';
import { size } from '@/ui/theme';

import { Facts } from './Facts';
import { Legend } from './graph/Legend';
import { SpeedGraph } from './graph/SpeedGraph';
import { MarginStory } from './MarginStory';
import { OriginBanner } from './OriginBanner';
import { TripActions } from './TripActions';
import { Verdict } from './Verdict';
import { Unread } from '../history/Trouble';
import { useHistoryEffect } from '../history/useHistoryEffect';

type Lookup = FoundTrip | 'loading' | 'failed' | 'gone';

/** A trip that has been found stays, even when the history no longer has it. */
function useTrip(id: string): [lookup: Lookup, retry: () => Promise<void>] {
  const { history, device } = useRuntime();
  const [lookup, setLookup] = useState<Lookup>('loading');
  const read = useCallback(async () => {
    const next = await history.find(id).catch((error: unknown) => {
      device.log(error);
      return 'failed' as const;
    });
    const isThisTrip = (each: Lookup | null): boolean =>
      typeof each === 'object' && each?.trip.id === id;
    setLookup((shown) => (isThisTrip(shown) && !isThisTrip(next) ? shown : (next ?? 'gone')));
  }, [history, device, id]);
  useHistoryEffect(read);
  return [lookup, read];
}

export function TripDetailScreen({ route, navigation }: ScreenProps<'TripDetail'>): ReactElement {
  const [lookup, retry] = useTrip(route.params.tripId);
  const { gone } = useMessages(tripMessages);
  // iOS goes back on a swipe from anywhere, which would take over a finger on the graph.
  useEffect(
    () => navigation.setOptions({ gestureResponseDistance: { end: size.minControl } }),
    [navigation],
  );

  if (lookup === 'gone') {
    return (
      <Page>
        <Section>
          <EmptyState icon="history" {...gone} />
        </Section>
      </Page>
    );
  }
  if (typeof lookup === 'string') {
    return (
      <Page>
        <Unread hasFailed={lookup === 'failed'} onRetry={() => void retry()} />
      </Page>
    );
  }

  const { trip, origin } = lookup;
  return (
    <Page>
      <OriginBanner origin={origin} />
      <Verdict trip={trip} />
      {lookup.samples.length > 0 && <SecondBySecond record={lookup} />}
      <Facts trip={trip} />
      <TripActions
        found={lookup}
        onShowOnMap={() =>
          navigation.navigate('MapFocus', { zoneId: trip.zoneId, result: trip.result })
        }
        onDeleted={() => navigation.popTo('History')}
      />
    </Page>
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
