import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/ui/components/Button';
import { useMessages } from '@/ui/hooks/useMessages';
import { useRuntime } from '@/ui/hooks/useRuntime';

import { Note } from './Note';

/** What to do when the sound check is not heard. */
export function VoiceHelp(): ReactElement {
  const { voice, installVoice, settings, device } = useRuntime();
  const words = useMessages('phone');
  const language = useStore(settings.state, () => settings.voiceLanguage);
  const isMissing = useStore(voice.state, ({ missing }) => missing.includes(language));
  return (
    <>
      {installVoice && isMissing && (
        <Button
          icon="download"
          label={words.installVoice}
          onPress={() => void installVoice().catch(device.log)}
        />
      )}
      <Note icon="radio" text={words.radio} />
    </>
  );
}
