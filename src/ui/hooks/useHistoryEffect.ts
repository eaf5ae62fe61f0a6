import { useEffect } from 'react';

import { useReturnCount } from './useReturnCount';
import { useRuntime } from './useRuntime';

/** Reads now and when the stored trips change. In the background it waits for the app's return. */
export function useHistoryEffect(read: () => Promise<void>): void {
  const { history, device } = useRuntime();
  const returnCount = useReturnCount();
  useEffect(() => {
    void read();
    return history.state.subscribe(({ revision }, before) => {
      if (revision !== before.revision && device.isForeground()) void read();
    });
  }, [read, history, device, returnCount]);
}
