import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { FoundTrip } from '@/runtime/history/history';
import { Banner } from '@/ui/components/Banner';
import { useMessages } from '@/ui/hooks/useMessages';
import { useRuntime } from '@/ui/hooks/useRuntime';
import { useSetting } from '@/ui/hooks/useSetting';

/** Says why a trip is not in the history. */
export function OriginBanner({ origin }: Pick<FoundTrip, 'origin'>): ReactElement | null {
  const words = useMessages('trip');
  const { problems } = useMessages('storage');
  const { problem } = useStore(useRuntime().storage.state);
  const [retentionMonths] = useSetting('retentionMonths');

  if (origin === 'stored') return null;
  if (origin === 'practice')
    return <Banner tone="practice" icon="play-arrow" title={words.practice} />;
  if (retentionMonths === 0) {
    return <Banner tone="quiet" icon="history-toggle-off" title={words.historyOff} />;
  }
  const detail = problem ? problems[problem] : undefined;
  return <Banner tone="watch" icon="sd-card-alert" title={words.unsaved} detail={detail} />;
}
