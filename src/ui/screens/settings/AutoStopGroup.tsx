import type { ReactElement } from 'react';

import { AUTO_STOP_HOURS } from '@/runtime/settings/schema';
import { RadioList } from '@/ui/components/RadioList';
import { Text } from '@/ui/components/Text';
import { useMessages } from '@/ui/hooks/useMessages';
import { useSetting } from '@/ui/hooks/useSetting';

export function AutoStopGroup(): ReactElement {
  const [hours, setHours] = useSetting('autoStopHours');
  const words = useMessages('settings').autoStop;

  return (
    <>
      <RadioList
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
    </>
  );
}
