import type { ReactElement } from 'react';

import { EmptyState } from '@/ui/components/EmptyState';
import { useMessages } from '@/ui/hooks/useMessages';
import { useSetting } from '@/ui/hooks/useSetting';

interface Props {
  isFiltered: boolean;
  onOpenSettings: () => void;
}

export function NoTrips({ isFiltered, onOpenSettings }: Props): ReactElement {
  const [retentionMonths] = useSetting('retentionMonths');
  const { empty, noMatch, off, openSettings } = useMessages('history');
  const action = { label: openSettings, onPress: onOpenSettings };
  return retentionMonths === 0 ? (
    <EmptyState icon="history-toggle-off" {...off} action={action} />
  ) : (
    <EmptyState icon="history" {...(isFiltered ? noMatch : empty)} />
  );
}
