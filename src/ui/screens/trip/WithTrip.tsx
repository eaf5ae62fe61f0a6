import { useCallback, useState, type ReactElement } from 'react';

import type { FoundTrip } from '@/runtime/history/history';
import { EmptyState } from '@/ui/components/EmptyState';
import { Page } from '@/ui/components/Page';
import { Unread } from '@/ui/components/Trouble';
import { useHistoryEffect } from '@/ui/hooks/useHistoryEffect';
import { useMessages } from '@/ui/hooks/useMessages';
import { useRuntime } from '@/ui/hooks/useRuntime';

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

interface Props {
  id: string;
  children: (found: FoundTrip) => ReactElement;
}

/** Draws a trip once it is found, and until then says why it is not. */
export function WithTrip({ id, children }: Props): ReactElement {
  const [lookup, retry] = useTrip(id);
  const { gone } = useMessages('trip');
  if (typeof lookup === 'object') return children(lookup);
  return (
    <Page>
      {lookup === 'gone' ? (
        <EmptyState icon="history" {...gone} />
      ) : (
        <Unread hasFailed={lookup === 'failed'} onRetry={() => void retry()} />
      )}
    </Page>
  );
}
