import { useState, type ReactElement } from 'react';

import type { LocationProblem } from '@/runtime/permissions/port';
import { Banner } from '@/ui/components/Banner';
import { useMessages } from '@/ui/hooks/useMessages';
import { useRuntime } from '@/ui/hooks/useRuntime';

export function LocationBanner({ problem }: { problem: LocationProblem }): ReactElement {
  const { permissions, device } = useRuntime();
  const words = useMessages('drive');
  const { tryAgain } = useMessages('common');
  const [hasRetried, setHasRetried] = useState(false);
  const banner = { tone: 'watch', icon: 'location-off', ...words.problems[problem] } as const;

  if (problem !== 'notAsked' && permissions.canOpenSettings) {
    const onPress = (): void => void permissions.openSettings().catch(device.log);
    return <Banner {...banner} action={{ label: words.openSettings, onPress }} />;
  }
  if (problem !== 'denied') return <Banner {...banner} />;

  const onPress = (): void => void permissions.check().then(() => setHasRetried(true), device.log);
  const detail = hasRetried ? words.stillBlocked : words.allowInBrowser;
  return <Banner {...banner} detail={detail} action={{ label: tryAgain, onPress }} />;
}
