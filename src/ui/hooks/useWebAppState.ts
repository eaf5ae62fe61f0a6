import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import type { WebAppState } from '@/runtime/webApp/webApp';

import { useRuntime } from './useRuntime';

const onPhone = createStore(() => null);

/** Null on a phone. */
export function useWebAppState(): WebAppState | null {
  return useStore(useRuntime().webApp?.state ?? onPhone);
}
