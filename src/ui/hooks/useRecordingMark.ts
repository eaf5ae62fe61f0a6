import { useIsRunning } from './useDriveView';
import { useMessages } from './useMessages';
import { useRuntime } from './useRuntime';
import { useSetting } from './useSetting';

/** What Drive says while this drive is being recorded, or will be from Start. Otherwise null. */
export function useRecordingMark(): string | null {
  const isRunning = useIsRunning(useRuntime().drive.session);
  const [status] = useSetting('recorder');
  const { mark } = useMessages('recorder');
  return status === 'on' || (status === 'armed' && !isRunning) ? mark[status] : null;
}
