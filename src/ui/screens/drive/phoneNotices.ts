import { useStore } from 'zustand';

import type { Notice } from '@/ui/components/NoticeQueue';
import { useBadge } from '@/ui/hooks/useBadge';
import { useIsRunning } from '@/ui/hooks/useDriveView';
import { useMessages } from '@/ui/hooks/useMessages';
import { useRuntime } from '@/ui/hooks/useRuntime';
import { useSetting } from '@/ui/hooks/useSetting';

/** An offer leads into the system's settings, so it waits until the driver is not driving. */
const useMayOffer = (): boolean => !useIsRunning(useRuntime().drive.session);

export function useSaverNotice(): Notice | null {
  const { permissions, device } = useRuntime();
  const { offer, action } = useMessages('phone').saver;
  if (!useStore(permissions.state, (status) => status?.doesSaverStopGps)) return null;

  const onPress = (): void => void permissions.request('saver').catch(device.log);
  return { icon: 'battery-alert', text: offer, action: { label: action, onPress } };
}

/** Until it is answered, and again if the badge is on but the system does not allow it. */
export function useBadgeOffer(): Notice | null {
  const badge = useBadge();
  const words = useMessages('phone').badge;
  if (!useMayOffer() || !badge || badge.isOn === false || (badge.isOn && badge.isAllowed))
    return null;

  return {
    icon: 'picture-in-picture-alt',
    text: badge.isOn ? words.notAllowed : words.offer,
    action: { label: words.action, onPress: () => badge.setIsOn(true) },
    onDismiss: () => badge.setIsOn(false),
  };
}

/** Only once, since most phones optimise every app and yet leave its location service alone. */
export function useBatteryOffer(): Notice | null {
  const { permissions, device } = useRuntime();
  const { offer, action } = useMessages('phone').battery;
  const isOptimised = useStore(permissions.state, (status) => status?.isBatteryOptimised);
  const [wasOffered, setWasOffered] = useSetting('wasBatteryOffered');
  if (!useMayOffer() || !isOptimised || wasOffered) return null;

  const onDismiss = (): void => setWasOffered(true);
  const onPress = (): void => {
    onDismiss();
    permissions.request('battery').catch(device.log);
  };
  return { icon: 'battery-alert', text: offer, action: { label: action, onPress }, onDismiss };
}
