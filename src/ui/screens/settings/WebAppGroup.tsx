import type { ReactElement } from 'react';

import { Button } from '@/ui/components/Button';
import { useMessages } from '@/ui/hooks/useMessages';
import { useRuntime } from '@/ui/hooks/useRuntime';
import { useWebAppState } from '@/ui/hooks/useWebAppState';

import { Note } from './Note';

const ICONS = { saving: 'downloading', saved: 'offline-pin', missing: 'cloud-off' } as const;

export function WebAppGroup(): ReactElement | null {
  const { webApp } = useRuntime();
  const state = useWebAppState();
  const words = useMessages('webApp');
  if (!webApp || !state) return null;

  const { offlineCopy, isPersistent, installWay } = state;
  return (
    <>
      {installWay === 'prompt' && (
        <Button icon="install-mobile" label={words.install} onPress={() => webApp.install()} />
      )}
      {installWay && installWay !== 'prompt' && (
        <Note icon="install-mobile" title={words.install} text={words.installBy[installWay]} />
      )}
      <Note icon={ICONS[offlineCopy]} text={words.offlineCopy[offlineCopy]} />
      {!isPersistent && <Note icon="sd-card-alert" text={words.mayBeErased} />}
      <Note icon="visibility" text={words.onScreenOnly} />
    </>
  );
}
