import { useEffect, useId } from 'react';

import { onDevice } from '../support/device';

/** For tests: the screen stays on while any lock is held. */
export const system = onDevice('keepAwake', () => ({ locks: new Set() }));

export function useKeepAwake() {
  const tag = useId();
  useEffect(() => {
    system.locks.add(tag);
    return () => void system.locks.delete(tag);
  }, [tag]);
}
