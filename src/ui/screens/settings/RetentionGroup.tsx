import { useState, type ReactElement } from 'react';

import { RETENTION_MONTHS } from '@/runtime/settings/schema';
import { ConfirmDialog } from '@/ui/components/ConfirmDialog';
import { RadioList } from '@/ui/components/RadioList';
import { Text } from '@/ui/components/Text';
import { useMessages } from '@/ui/hooks/useMessages';
import { useRuntime } from '@/ui/hooks/useRuntime';
import { useSetting } from '@/ui/hooks/useSetting';

type Months = (typeof RETENTION_MONTHS)[number];

export function RetentionGroup(): ReactElement {
  const { retention } = useRuntime();
  const [months, setMonths] = useSetting('retentionMonths');
  /** The count is null if the history could not be read. */
  const [asked, setAsked] = useState<{ next: Months; count: number | null } | null>(null);
  const words = useMessages('retention');

  async function choose(next: Months): Promise<void> {
    if (next === months) return;
    const count = next > months ? 0 : await retention.countLeaving(next).catch(() => null);
    if (next > 0 && count === 0) setMonths(next);
    else setAsked({ next, count });
  }

  const question = asked?.next === 0 ? words.turnOff : words.shorten;
  const cost = (count: number | null): string[] => {
    if (count === null) return [words.uncounted];
    return count > 0 ? [words.leaving(count)] : [];
  };

  return (
    <>
      <RadioList
        label={words.title}
        options={RETENTION_MONTHS.map((value) => ({
          value,
          label: value === 0 ? words.off : words.option(value),
        }))}
        value={months}
        onChange={(next) => void choose(next)}
      />
      <Text variant="caption" isSoft>
        {months === 0 ? words.offDetail : words.detail}
      </Text>
      {asked && (
        <ConfirmDialog
          {...question}
          detail={[...cost(asked.count), question.detail].join(' ')}
          onConfirm={() => {
            setAsked(null);
            setMonths(asked.next);
          }}
          onCancel={() => setAsked(null)}
        />
      )}
    </>
  );
}
