import { useStore } from 'zustand';

import type { Notice } from '@/ui/components/NoticeQueue';
import { useIsRunning } from '@/ui/hooks/useDriveView';
import { useMessages } from '@/ui/hooks/useMessages';
import { useRuntime } from '@/ui/hooks/useRuntime';

export function useSlowRateNotice(): Notice | null {
  const { problem } = useStore(useRuntime().drive.state);
  const { slowRate } = useMessages('drive').notices;
  return problem === 'slowRate' ? { icon: 'error', text: slowRate } : null;
}

export function useStorageNotice(): Notice | null {
  const { problem } = useStore(useRuntime().storage.state);
  const { problems } = useMessages('storage');
  return problem && { icon: 'sd-card-alert', text: problems[problem] };
}

export function useSetAsideNotice(): Notice | null {
  const { wasSetAside } = useStore(useRuntime().storage.state);
  const { setAside } = useMessages('storage');
  return wasSetAside ? { icon: 'sd-card-alert', text: setAside } : null;
}

function useVoiceProblem(): 'none' | 'failing' | 'inEnglish' | null {
  const { settings, voice } = useRuntime();
  const chosen = useStore(settings.state, ({ voiceOn }) =>
    voiceOn ? settings.voiceLanguage : null,
  );
  const { missing, isFailing } = useStore(voice.state);
  if (!chosen) return null;
  if (missing.includes(chosen) && missing.includes('en')) return 'none';
  if (isFailing) return 'failing';
  return missing.includes(chosen) ? 'inEnglish' : null;
}

/** Why the driver does not hear what they chose to. */
export function useVoiceNotice(): Notice | null {
  const problem = useVoiceProblem();
  const { drive, installVoice, device } = useRuntime();
  const isRunning = useIsRunning(drive.session);
  const { voice } = useMessages('drive').notices;
  const label = useMessages('phone').installVoice;
  const action =
    installVoice && !isRunning
      ? { label, onPress: () => void installVoice().catch(device.log) }
      : undefined;
  return (
    problem && {
      icon: 'voice-over-off',
      text: voice[problem],
      ...(problem !== 'failing' && { action }),
    }
  );
}

export function useLiveDisplayNotice(): Notice | null {
  const { problem } = useStore(useRuntime().liveDisplay.state);
  const { liveDisplay } = useMessages('drive').notices;
  return problem && { icon: 'screen-lock-portrait', text: liveDisplay[problem] };
}
