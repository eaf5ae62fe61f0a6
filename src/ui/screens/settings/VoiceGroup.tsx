import type { ReactElement } from 'react';

import { LANGUAGE_OPTIONS } from '@/i18n/language';
import { VOICE_AMOUNTS } from '@/runtime/settings/schema';
import { RadioList } from '@/ui/components/RadioList';
import { Text } from '@/ui/components/Text';
import { useMessages } from '@/ui/hooks/useMessages';
import { useSetting } from '@/ui/hooks/useSetting';
import { space } from '@/ui/theme';

import { SoundCheck } from './SoundCheck';

export function VoiceGroup(): ReactElement {
  const words = useMessages('settings').voice;
  const [isOn, setIsOn] = useSetting('voiceOn');
  const [amount, setAmount] = useSetting('voiceAmount');
  const [language, setLanguage] = useSetting('voiceLang');

  return (
    <>
      <Text variant="heading" role="heading">
        {words.amount}
      </Text>
      <RadioList
        label={words.amount}
        options={[
          { value: null, label: words.off },
          ...VOICE_AMOUNTS.map((value) => ({ value, ...words.amounts[value] })),
        ]}
        value={isOn ? amount : null}
        // Off is the mute of Drive, which keeps the amount for when it is lifted.
        onChange={(next) => {
          if (next) setAmount(next);
          setIsOn(next !== null);
        }}
      />
      <SoundCheck />
      <Text variant="heading" role="heading" style={{ paddingTop: space.l }}>
        {words.language}
      </Text>
      <RadioList
        label={words.language}
        options={[{ value: null, label: words.sameLanguage }, ...LANGUAGE_OPTIONS]}
        value={language}
        onChange={setLanguage}
      />
    </>
  );
}
