import { useState, type ReactElement } from 'react';

import { expiryOf } from '@/runtime/history/retention';
import type { ListedTrip } from '@/runtime/history/tripTable';
import { Button } from '@/ui/components/Button';
import { ConfirmDialog } from '@/ui/components/ConfirmDialog';
import { Field } from '@/ui/components/Field';
import { Section } from '@/ui/components/Page';
import { Text } from '@/ui/components/Text';
import { FailedAction } from '@/ui/components/Trouble';
import { useAttempt } from '@/ui/hooks/useAttempt';
import { useMessages, useTripFormat } from '@/ui/hooks/useMessages';
import { useRuntime } from '@/ui/hooks/useRuntime';
import { useSetting } from '@/ui/hooks/useSetting';

/** Says when a trip will expire, and lets the driver keep it for good. */
export function KeepTrip({ trip }: { trip: ListedTrip }): ReactElement {
  const { history, retention, device } = useRuntime();
  const words = useMessages('trip').keep;
  const { date } = useTripFormat();
  const [months] = useSetting('retentionMonths');
  const [isAsking, setIsAsking] = useState(false);
  const { failed, attempt } = useAttempt();
  const { id, isKept } = trip;
  const expiresAt = expiryOf(trip, months);

  function toggle(): void {
    setIsAsking(false);
    void attempt('keep', () => history.keep(id, !isKept).then(() => retention.purge()));
  }

  return (
    <Field tone="quiet">
      <FailedAction action={failed} />
      <Section>
        <Text>{isKept ? words.keptDetail : words.detail(date(expiresAt))}</Text>
        <Button
          testID="keep"
          role="switch"
          aria-checked={isKept}
          kind={trip.result === 'over' && !isKept ? 'primary' : 'secondary'}
          icon={isKept ? 'bookmark' : 'bookmark-border'}
          label={isKept ? words.kept : words.label}
          onPress={() => (isKept && expiresAt < device.now() ? setIsAsking(true) : toggle())}
        />
      </Section>
      {isAsking && (
        <ConfirmDialog {...words.confirm} onConfirm={toggle} onCancel={() => setIsAsking(false)} />
      )}
    </Field>
  );
}
