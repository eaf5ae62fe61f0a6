import { useStore } from 'zustand';

import { voiceProblemOf } from '@/runtime/voice/speaker';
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

export function useVoiceNotice(): Notice | null {
  const { drive, settings, voice } = useRuntime();
  const chosen = useStore(settings.state, ({ voiceOn }) =>
    voiceOn ? settings.voiceLanguage : null,
  );
  const problem = useStore(voice.state, (state) => chosen && voiceProblemOf(state, chosen));
  const isRunning = useIsRunning(drive.session);
  const words = useMessages('drive').notices.voice;
  const label = useMessages('phone').installVoice;
  const action = voice.install && !isRunning ? { label, onPress: voice.install } : undefined;
  return (
    problem && {
      icon: 'voice-over-off',
      text: words[problem],
      ...(problem !== 'failing' && { action }),
    }
  );
}

export function useLiveDisplayNotice(): Notice | null {
  const { problem } = useStore(useRuntime().liveDisplay.state);
  const { liveDisplay } = useMessages('drive').notices;
  return problem && { icon: 'screen-lock-portrait', text: liveDisplay[problem] };
}
