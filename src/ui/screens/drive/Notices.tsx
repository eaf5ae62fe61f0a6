import type { ReactElement } from 'react';

import { NoticeQueue } from '@/ui/components/NoticeQueue';

import {
  useLiveDisplayNotice,
  useSetAsideNotice,
  useSlowRateNotice,
  useStorageNotice,
  useVoiceNotice,
} from './faultNotices';
import { useBadgeOffer, useBatteryOffer, useSaverNotice } from './phoneNotices';
import { useHiddenNotice, useOfflineNotice } from './webAppNotices';

/** What a driver should know, though measuring works. The most pressing comes first. */
export function Notices(): ReactElement {
  const notices = [
    useHiddenNotice(),
    useSlowRateNotice(),
    useStorageNotice(),
    useSetAsideNotice(),
    useVoiceNotice(),
    useSaverNotice(),
    useLiveDisplayNotice(),
    useOfflineNotice(),
    useBadgeOffer(),
    useBatteryOffer(),
  ];
  return <NoticeQueue notices={notices.filter((notice) => notice !== null)} />;
}
