import { useSelector } from '@xstate/react';
import type { ActorRef, EventObject, Snapshot } from 'xstate';

import { selectView, type DriveView, type Session } from '@/engine';

import { useReturnCount } from './useReturnCount';
import { useRuntime } from './useRuntime';

/** Stands still in the background, so that nothing renders there, and catches up on return. */
function useOnScreen<State extends Snapshot<unknown>, T>(
  actor: Pick<ActorRef<State, EventObject>, 'subscribe' | 'getSnapshot'>,
  select: (snapshot: State) => T,
): T {
  const { device } = useRuntime();
  useReturnCount();
  return useSelector(actor, select, (shown, latest) => shown === latest || !device.isForeground());
}

/** What a session shows. It changes with every fix. */
export function useDriveView(session: Session): DriveView {
  return useOnScreen(session.views, selectView);
}

export function useIsRunning(session: Session): boolean {
  return useOnScreen(session.states, () => session.isRunning);
}
