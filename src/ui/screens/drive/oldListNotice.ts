import { zoneUpdateMessages } from '@/i18n/messages/zoneUpdates';
import { isOld, OLD_AFTER_DAYS } from '@/runtime/zones/age';
import type { Notice } from '@/ui/components/NoticeQueue';
import { useIsRunning } from '@/ui/hooks/useDriveView';
import { useMessages } from '@/ui/hooks/useMessages';
import { useRuntime } from '@/ui/hooks/useRuntime';
import { useDeferredZones } from '@/ui/hooks/useZones';

/** Only before Start: on the road there is nothing to be done about it. */
export function useOldListNotice(): Notice | null {
  const { drive, device } = useRuntime();
  const isRunning = useIsRunning(drive.session);
  const list = useDeferredZones();
  const { old } = useMessages(zoneUpdateMessages);
  if (isRunning || !list || !isOld(list.dataDate, device.now())) return null;
  return { icon: 'history', text: old(OLD_AFTER_DAYS) };
}
