import type { ReactElement } from 'react';

import { LANGUAGE_OPTIONS } from '@/i18n/language';
import { RadioList } from '@/ui/components/RadioList';
import { useMessages } from '@/ui/hooks/useMessages';
import { useSetting } from '@/ui/hooks/useSetting';

export function LanguageGroup(): ReactElement {
  const [language, setLanguage] = useSetting('uiLang');
  const { title, system } = useMessages('settings').language;
  const options = [{ value: 'system', label: system } as const, ...LANGUAGE_OPTIONS];
  return <RadioList label={title} options={options} value={language} onChange={setLanguage} />;
}
