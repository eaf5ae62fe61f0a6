import { useCallback, useState } from 'react';

import { useRuntime } from './useRuntime';

export type Action = 'delete' | 'undo' | 'export' | 'keep' | 'print';

export interface Attempts {
  isBusy: boolean;
  /** The last action, if it failed. */
  failed: Action | null;
  /** Gives whether the task succeeded. */
  attempt: (action: Action, task: () => Promise<void>) => Promise<boolean>;
}

export function useAttempt(): Attempts {
  const { device } = useRuntime();
  const [isBusy, setIsBusy] = useState(false);
  const [failed, setFailed] = useState<Action | null>(null);
  const attempt = useCallback<Attempts['attempt']>(
    async (action, task) => {
      setIsBusy(true);
      setFailed(null);
      try {
        await task();
        return true;
      } catch (error) {
        device.log(error);
        setFailed(action);
        return false;
      } finally {
        setIsBusy(false);
      }
    },
    [device],
  );
  return { isBusy, failed, attempt };
}
