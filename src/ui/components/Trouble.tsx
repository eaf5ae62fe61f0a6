import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from './Banner';
import { EmptyState } from './EmptyState';
import { usePalette } from './Field';
import { Section } from './Page';
import type { Action } from '../hooks/useAttempt';
import { useMessages } from '../hooks/useMessages';
import { useRuntime } from '../hooks/useRuntime';

/** Stands in for trips that are still being read, or that could not be. */
export function Unread(props: { hasFailed: boolean; onRetry: () => void }): ReactElement {
  const { loading, unreadable } = useMessages('history');
  const { problems } = useMessages('storage');
  const { tryAgain } = useMessages('common');
  const { problem } = useStore(useRuntime().storage.state);
  const { softInk } = usePalette();
  return props.hasFailed ? (
    <EmptyState
      icon="sd-card-alert"
      title={unreadable.title}
      detail={problem ? problems[problem] : unreadable.detail}
      action={{ label: tryAgain, onPress: props.onRetry }}
    />
  ) : (
    <Section>
      <ActivityIndicator aria-label={loading} color={softInk} />
    </Section>
  );
}

export function FailedAction({ action }: { action: Action | null }): ReactElement | null {
  const { failed, failedDetail } = useMessages('history');
  return (
    action && <Banner tone="watch" icon="warning" title={failed[action]} detail={failedDetail} />
  );
}
