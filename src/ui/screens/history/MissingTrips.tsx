import { useCallback, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import type { Loss } from '@/runtime/storage/loss';
import { Banner } from '@/ui/components/Banner';
import { useHistoryEffect } from '@/ui/hooks/useHistoryEffect';
import { useMessages } from '@/ui/hooks/useMessages';
import { useRuntime } from '@/ui/hooks/useRuntime';

export function LostTrips(): ReactElement | null {
  const { history, device } = useRuntime();
  const { lost } = useMessages('history');
  const { dismiss } = useMessages('common');
  const [loss, setLoss] = useState<Loss | null>(null);
  useHistoryEffect(
    useCallback(() => history.readLoss().then(setLoss, device.log), [history, device]),
  );
  if (!loss) return null;
  return (
    <Banner
      tone="watch"
      icon="sd-card-alert"
      title={loss.tripCount === null ? lost.unknown : lost.some(loss.tripCount)}
      detail={lost.detail}
      action={{ label: dismiss, onPress: () => void history.dismissLoss().catch(device.log) }}
    />
  );
}

/** A trip that cannot be saved can still be opened, and so printed or exported. */
export function WaitingTrips({ onOpen }: { onOpen: (id: string) => void }): ReactElement | null {
  const { history, storage } = useRuntime();
  const { waiting, openWaiting } = useMessages('history');
  const { problems } = useMessages('storage');
  const { problem } = useStore(storage.state);
  // Every trip waits for a moment, which is no news and must not draw a screen in the background.
  const unsaved = useStore(history.state, (state) => (state.hasFailedSave ? state.unsaved : null));
  const latest = unsaved?.at(-1);
  if (!unsaved || !latest) return null;
  return (
    <Banner
      tone="watch"
      icon="sd-card-alert"
      title={waiting(unsaved.length)}
      detail={problems[problem ?? 'unknown']}
      action={{ label: openWaiting, onPress: () => onOpen(latest.trip.id) }}
    />
  );
}
