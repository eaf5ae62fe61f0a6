import type { ReactElement } from 'react';

import { THEMES } from '@/runtime/settings/schema';
import { Choice } from '@/ui/components/Choice';
import { useMessages } from '@/ui/hooks/useMessages';
import { useSetting } from '@/ui/hooks/useSetting';

import { Group } from './Group';

export function ThemeGroup(): ReactElement {
  const [theme, setTheme] = useSetting('theme');
  const words = useMessages('settings').theme;
  const options = THEMES.map((value) => ({ value, label: words[value] }));
  return (
    <Group title={words.title}>
      <Choice label={words.title} options={options} value={theme} onChange={setTheme} />
    </Group>
  );
}
