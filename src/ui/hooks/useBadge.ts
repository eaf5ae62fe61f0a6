import { useStore } from 'zustand';

import { useRuntime } from './useRuntime';
import { useSetting } from './useSetting';

interface BadgeControl {
  /** Null until the driver has answered the offer. */
  isOn: boolean | null;
  isAllowed: boolean;
  /** Switching it on also leads to the system's permission, if that is missing. */
  setIsOn: (isOn: boolean) => void;
}

/** Null where the system lets no app float over another. */
export function useBadge(): BadgeControl | null {
  const { permissions, device } = useRuntime();
  const isAllowed = useStore(permissions.state, (status) => status?.hasOverlay);
  const [isOn, store] = useSetting('badgeOn');
  if (isAllowed === undefined) return null;

  const setIsOn = (next: boolean): void => {
    store(next);
    if (next && !isAllowed) permissions.request('overlay').catch(device.log);
  };
  return { isOn, isAllowed, setIsOn };
}
