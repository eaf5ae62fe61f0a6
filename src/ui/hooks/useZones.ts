import { useDeferredValue, useSyncExternalStore } from 'react';

import type { ZoneEdition } from '@/runtime/zones/zoneList';

import { useRuntime } from './useRuntime';

/** The zone list in force. Its first use parses it, so the first screen uses the hook below. */
export function useZones(): ZoneEdition {
  const { zones } = useRuntime();
  return useSyncExternalStore(zones.subscribe, () => zones.current);
}

/** Null in the component's first frame, which is then drawn without waiting for the list. */
export function useDeferredZones(): ZoneEdition | null {
  const { zones } = useRuntime();
  const isDrawn = useDeferredValue(true, false);
  return useSyncExternalStore(zones.subscribe, () => (isDrawn ? zones.current : null));
}
