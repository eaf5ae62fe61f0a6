import { useSelector } from '@xstate/react';

import { selectView, type DriveView, type Session, type SessionSnapshot } from '@/engine';

import { useReturnCount } from './useReturnCount';
import { useRuntime } from './useRuntime';

/** Stands still in the background, so that nothing renders there, and catches up on return. */
function useSession<T>(session: Session, select: (snapshot: SessionSnapshot) => T): T {
  const { device } = useRuntime();
  useReturnCount();
  return useSelector(
    session.actor,
    select,
    (shown, latest) => shown === latest || !device.isForeground(),
  );
}

/** What a session shows. It changes with every fix. */
export function useDriveView(session: Session): DriveView {
  return selectView(useSession(session, (snapshot) => snapshot));
}

export function useIsRunning(session: Session): boolean {
  return useSession(session, () => session.isRunning);
}
