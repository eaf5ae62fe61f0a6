import { useSelector } from '@xstate/react';

import { selectView, type DriveView, type Session } from '@/engine';

import { useRuntime } from './useRuntime';

/** What a session shows. In the background it stands still, so that nothing renders there. */
export function useDriveView(session: Session): DriveView {
  const { device } = useRuntime();
  const snapshot = useSelector(
    session.actor,
    (latest) => latest,
    (shown, latest) => shown === latest || !device.isForeground(),
  );
  return selectView(snapshot);
}
