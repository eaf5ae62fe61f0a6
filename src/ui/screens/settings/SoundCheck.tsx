import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/ui/components/Button';
import { useMessages } from '@/ui/hooks/useMessages';
import { useRuntime } from '@/ui/hooks/useRuntime';

import { Note } from './Note';

/** Speaks a phrase, and says what to do if it is not heard. */
export function SoundCheck(): ReactElement {
  const { voice, settings, device } = useRuntime();
  const words = useMessages('settings').voice;
  const phone = useMessages('phone');
  const language = useStore(settings.state, () => settings.voiceLanguage);
  const { missing } = useStore(voice.state);
  const isMissing = missing.includes(language);
  const [hasFailed, setHasFailed] = useState(false);

  const check = (): void => {
    setHasFailed(false);
    voice.soundCheck().catch((error: unknown) => {
      device.log(error);
      setHasFailed(true);
    });
  };

  return (
    <>
      <Button icon="volume-up" label={words.soundCheck} onPress={check} />
      {hasFailed && <Note icon="error-outline" text={words.soundCheckFailed} />}
      {isMissing && (
        <Note icon="translate" text={missing.includes('en') ? words.noVoice : words.inEnglish} />
      )}
      {isMissing && voice.install && (
        <Button icon="download" label={phone.installVoice} onPress={voice.install} />
      )}
      <Note icon="radio" text={phone.radio} />
    </>
  );
}
