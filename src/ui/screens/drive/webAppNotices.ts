import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';

import type { Notice } from '@/ui/components/NoticeQueue';
import { useIsRunning } from '@/ui/hooks/useDriveView';
import { useMessages } from '@/ui/hooks/useMessages';
import { useRuntime } from '@/ui/hooks/useRuntime';
import { useWebAppState } from '@/ui/hooks/useWebAppState';
import type { ScreenProps } from '@/ui/navigation/routes';

export function useHiddenNotice(): Notice | null {
  const { wasHidden } = useMessages('webApp');
  return useWebAppState()?.wasHidden ? { icon: 'visibility-off', text: wasHidden } : null;
}

/** News of the offline copy, which waits until no drive is running and all is stored. */
export function useOfflineNotice(): Notice | null {
  const { drive, storage, webApp } = useRuntime();
  const state = useWebAppState();
  const isRunning = useIsRunning(drive.session);
  const { problem } = useStore(storage.state);
  const words = useMessages('webApp');
  const navigation = useNavigation<ScreenProps<'Drive'>['navigation']>();
  if (!webApp || !state || isRunning || problem) return null;

  if (state.hasUpdate) {
    const action = { label: words.update, onPress: () => void webApp.update() };
    return { icon: 'system-update', text: words.hasUpdate, action };
  }
  if (!state.isNewlySaved) return null;
  const install = (): void => {
    if (state.installWay === 'prompt') webApp.install();
    else navigation.navigate('SettingsTopic', { topic: 'webApp' });
  };
  return {
    icon: 'offline-pin',
    text: words.offlineCopy.saved,
    action: state.installWay ? { label: words.install, onPress: install } : undefined,
  };
}
