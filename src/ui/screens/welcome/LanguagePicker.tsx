import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { LANGUAGE_OPTIONS } from '@/i18n/language';
import { Button } from '@/ui/components/Button';
import { RadioList } from '@/ui/components/RadioList';
import { useLanguage, useMessages } from '@/ui/hooks/useMessages';
import { useSetting } from '@/ui/hooks/useSetting';
import { size } from '@/ui/theme';

/** The phone's language is right for most, so the others wait behind a globe. */
export function LanguagePicker(): ReactElement {
  const label = useMessages('welcome').language;
  const { name } = useMessages('language');
  const language = useLanguage();
  const [, setLanguage] = useSetting('uiLang');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        icon="language"
        label={name}
        aria-label={`${label}: ${name}`}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.button}
      />
      {isOpen && (
        <RadioList
          label={label}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={(next) => {
            setLanguage(next);
            setIsOpen(false);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', minHeight: size.minControl },
});
