import type { ReactElement } from 'react';

import { NoticeQueue } from '@/ui/components/NoticeQueue';

import {
  useLiveDisplayNotice,
  useSetAsideNotice,
  useSlowRateNotice,
  useStorageNotice,
  useVoiceNotice,
} from './faultNotices';
import { useOldListNotice } from './oldListNotice';

/** What a driver should know, though measuring works. The most pressing comes first. */
export function Notices(): ReactElement {
  const notices = [
    useSlowRateNotice(),
    useStorageNotice(),
    useSetAsideNotice(),
    useVoiceNotice(),
    useLiveDisplayNotice(),
    useOldListNotice(),
  ];
  return <NoticeQueue notices={notices.filter((notice) => notice !== null)} />;
}
