import type { ReactElement } from 'react';

import { LANGUAGE_OPTIONS } from '@/i18n/language';
import { Choice } from '@/ui/components/Choice';
import { useMessages } from '@/ui/hooks/useMessages';
import { useSetting } from '@/ui/hooks/useSetting';

import { Group } from './Group';

export function LanguageGroup(): ReactElement {
  const [language, setLanguage] = useSetting('uiLang');
  const { title, system } = useMessages('settings').language;
  const options = [{ value: 'system', label: system } as const, ...LANGUAGE_OPTIONS];
  return (
    <Group title={title}>
      <Choice label={title} options={options} value={language} onChange={setLanguage} />
    </Group>
  );
}
