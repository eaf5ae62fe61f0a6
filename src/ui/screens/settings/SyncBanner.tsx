import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Banner } from '@/ui/components/Banner';
import { useMessages } from '@/ui/hooks/useMessages';
import { useRuntime } from '@/ui/hooks/useRuntime';

/** Says so when the settings on screen are not the stored ones. */
export function SyncBanner(): ReactElement | null {
  const { settings } = useRuntime();
  const { isLoaded, hasFailedSave } = useStore(settings.state);
  const { notRead, notSaved } = useMessages('settings');
  const { tryAgain } = useMessages('common');

  if (isLoaded && !hasFailedSave) return null;
  return (
    <Banner
      tone="watch"
      icon="sd-card-alert"
      {...(hasFailedSave ? notSaved : notRead)}
      action={{ label: tryAgain, onPress: () => void settings.sync() }}
    />
  );
}
