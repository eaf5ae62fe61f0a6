import { useState, type ReactElement } from 'react';

import { settingsMessages } from '@/i18n/messages/settings';
import { RETENTION_MONTHS } from '@/runtime/settings/schema';
import { Choice } from '@/ui/components/Choice';
import { ConfirmDialog } from '@/ui/components/ConfirmDialog';
import { Text } from '@/ui/components/Text';
import { useMessages } from '@/ui/hooks/useMessages';
import { useSetting } from '@/ui/hooks/useSetting';

import { Group } from './Group';

export function RetentionGroup(): ReactElement {
  const [months, setMonths] = useSetting('retentionMonths');
  const [isAsking, setIsAsking] = useState(false);
  const words = useMessages(settingsMessages).retention;

  return (
    <Group title={words.title}>
      <Choice
        label={words.title}
        options={RETENTION_MONTHS.map((value) => ({
          value,
          label: value === 0 ? words.off : words.option(value),
        }))}
        value={months}
        onChange={(next) => (next === 0 && months !== 0 ? setIsAsking(true) : setMonths(next))}
      />
      <Text variant="caption" isSoft>
        {months === 0 ? words.offDetail : words.detail}
      </Text>
      {isAsking && (
        <ConfirmDialog
          {...words.confirm}
          onConfirm={() => {
            setIsAsking(false);
            setMonths(0);
          }}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </Group>
  );
}
