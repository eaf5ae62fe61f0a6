import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { LANGUAGE_OPTIONS } from '@/i18n/language';
import { VOICE_AMOUNTS } from '@/runtime/settings/schema';
import { Button } from '@/ui/components/Button';
import { Choice } from '@/ui/components/Choice';
import { Text } from '@/ui/components/Text';
import { useMessages } from '@/ui/hooks/useMessages';
import { useRuntime } from '@/ui/hooks/useRuntime';
import { useSetting } from '@/ui/hooks/useSetting';

import { Group } from './Group';
import { Note } from './Note';
import { VoiceHelp } from './VoiceHelp';

export function VoiceGroup(): ReactElement {
  const { voice, settings, device } = useRuntime();
  const words = useMessages('settings').voice;
  const [isOn, setIsOn] = useSetting('voiceOn');
  const [amount, setAmount] = useSetting('voiceAmount');
  const [chosenLanguage, setLanguage] = useSetting('voiceLang');
  const language = useStore(settings.state, () => settings.voiceLanguage);
  const { missing } = useStore(voice.state);
  const [hasFailed, setHasFailed] = useState(false);

  const checkSound = (): void => {
    setHasFailed(false);
    voice.soundCheck().catch((error: unknown) => {
      device.log(error);
      setHasFailed(true);
    });
  };

  return (
    <Group title={words.title}>
      <Choice
        label={words.title}
        options={[
          { value: true, label: words.on },
          { value: false, label: words.off },
        ]}
        value={isOn}
        onChange={setIsOn}
      />
      <Text variant="label">{words.amount}</Text>
      <Choice
        label={words.amount}
        options={VOICE_AMOUNTS.map((value) => ({ value, label: words.amounts[value].label }))}
        value={amount}
        onChange={setAmount}
      />
      <Text variant="caption" isSoft>
        {words.amounts[amount].detail}
      </Text>
      <Text variant="label">{words.language}</Text>
      <Choice
        label={words.language}
        options={[{ value: null, label: words.sameLanguage }, ...LANGUAGE_OPTIONS]}
        value={chosenLanguage}
        onChange={setLanguage}
      />
      {missing.includes(language) && (
        <Note icon="translate" text={missing.includes('en') ? words.noVoice : words.inEnglish} />
      )}
      <Button icon="volume-up" label={words.soundCheck} onPress={checkSound} />
      {hasFailed && <Note icon="error-outline" text={words.soundCheckFailed} />}
      <VoiceHelp />
    </Group>
  );
}
