import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/ui/components/Button';
import { ConfirmDialog } from '@/ui/components/ConfirmDialog';
import { Text } from '@/ui/components/Text';
import { FailedAction } from '@/ui/components/Trouble';
import { useAttempt } from '@/ui/hooks/useAttempt';
import { useFormat, useMessages } from '@/ui/hooks/useMessages';
import { useRuntime } from '@/ui/hooks/useRuntime';
import { useSetting } from '@/ui/hooks/useSetting';

import { Note } from './Note';

/** There is room for one recording, so another can be asked for only once it is deleted. */
export function RecorderGroup(): ReactElement {
  const { recorder, device } = useRuntime();
  const [status, setStatus] = useSetting('recorder');
  const [months] = useSetting('retentionMonths');
  const { span } = useStore(recorder.state);
  const { isBusy, failed, attempt } = useAttempt();
  const [isAsking, setIsAsking] = useState(false);
  const words = useMessages('recorder');
  const { date, time } = useFormat();
  const finished = status === 'off' && span;

  useEffect(() => void recorder.load().catch(device.log), [recorder, device, status]);

  return (
    <>
      <Text isSoft>
        {months === 0 ? words.needsHistory : finished ? words.oneOnly : words.purpose}
      </Text>
      {status !== 'off' && <Note icon="fiber-manual-record" title={words.status[status]} />}
      {status === 'armed' && <Button label={words.disarm} onPress={() => setStatus('off')} />}
      {status === 'off' && span === null && months !== 0 && (
        <Button icon="fiber-manual-record" label={words.arm} onPress={() => setStatus('armed')} />
      )}
      {finished && (
        <>
          <Note
            icon="route"
            title={words.recorded(date(finished.from), time(finished.from), time(finished.to))}
            text={words.caution}
          />
          <Button
            icon="share"
            label={words.share}
            disabled={isBusy}
            onPress={() => void attempt('export', () => recorder.share())}
          />
        </>
      )}
      {(status === 'on' || span) && (
        <Button icon="delete" label={words.delete} onPress={() => setIsAsking(true)} />
      )}
      <FailedAction action={failed} />
      {isAsking && (
        <ConfirmDialog
          {...words.confirm}
          onCancel={() => setIsAsking(false)}
          onConfirm={() => {
            setIsAsking(false);
            void attempt('delete', () => recorder.delete());
          }}
        />
      )}
    </>
  );
}
