import type { ReactElement } from 'react';

import { THEMES } from '@/runtime/settings/schema';
import { RadioList } from '@/ui/components/RadioList';
import { useMessages } from '@/ui/hooks/useMessages';
import { useSetting } from '@/ui/hooks/useSetting';

export function ThemeGroup(): ReactElement {
  const [theme, setTheme] = useSetting('theme');
  const words = useMessages('settings').theme;
  const options = THEMES.map((value) => ({ value, label: words[value] }));
  return <RadioList label={words.title} options={options} value={theme} onChange={setTheme} />;
}
