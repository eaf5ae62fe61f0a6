import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { driveMessages } from '@/i18n/messages/drive';
import type { LocationProblem } from '@/runtime/permissions/port';
import { Banner } from '@/ui/components/Banner';
import { useMessages } from '@/ui/hooks/useMessages';
import { useRuntime } from '@/ui/hooks/useRuntime';

type Obstacle = Exclude<LocationProblem, 'notAsked'>;

/** What only the driver can put right. A permission that was never asked for, Start asks for. */
export function useLocationObstacle(): Obstacle | null {
  const problem = useStore(useRuntime().permissions.state, (status) => status?.problem ?? null);
  return problem === 'notAsked' ? null : problem;
}

export function LocationBanner({ obstacle }: { obstacle: Obstacle }): ReactElement {
  const { permissions, device } = useRuntime();
  const words = useMessages(driveMessages);
  const { title, detail } = words.problems[obstacle];
  const onPress = (): void => void permissions.openSettings().catch(device.log);
  const remedy = permissions.canOpenSettings
    ? { detail, action: { label: words.openSettings, onPress } }
    : { detail: obstacle === 'denied' ? words.allowInBrowser : detail };
  return <Banner tone="watch" icon="location-off" title={title} {...remedy} />;
}
