import type { ReactElement } from 'react';

import { AUTO_STOP_HOURS } from '@/runtime/settings/schema';
import { Choice } from '@/ui/components/Choice';
import { Text } from '@/ui/components/Text';
import { useMessages } from '@/ui/hooks/useMessages';
import { useSetting } from '@/ui/hooks/useSetting';

import { Group } from './Group';

export function AutoStopGroup(): ReactElement {
  const [hours, setHours] = useSetting('autoStopHours');
  const words = useMessages('settings').autoStop;

  return (
    <Group title={words.title}>
      <Choice
        label={words.title}
        options={AUTO_STOP_HOURS.map((value) => ({
          value,
          label: value === null ? words.never : words.option(value),
        }))}
        value={hours}
        onChange={setHours}
      />
      <Text variant="caption" isSoft>
        {hours === null ? words.neverDetail : words.detail}
      </Text>
    </Group>
  );
}
