import { assign, setup, type SnapshotFrom } from 'xstate';

import type { DriveView, SessionState } from '../types';

const to = (state: SessionState) => ({ target: `.${state}`, actions: 'show' }) as const;
/** Staying in a state only changes what it shows. */
const stay = (state: SessionState) => ({ on: { [state]: { actions: 'show' } } }) as const;

/** The five states, for screens to subscribe to. The reducer decides which one holds. */
export const sessionMachine = setup({
  types: {
    context: {} as { view: DriveView },
    events: {} as { type: SessionState; view: DriveView },
  },
  actions: { show: assign(({ event }) => ({ view: event.view })) },
}).createMachine({
  id: 'session',
  context: { view: { state: 'off', wasAutoStopped: false } },
  initial: 'off',
  states: {
    off: stay('off'),
    idle: stay('idle'),
    approaching: stay('approaching'),
    inZone: stay('inZone'),
    notMeasured: stay('notMeasured'),
  },
  on: {
    off: to('off'),
    idle: to('idle'),
    approaching: to('approaching'),
    inZone: to('inZone'),
    notMeasured: to('notMeasured'),
  },
});

export type SessionSnapshot = SnapshotFrom<typeof sessionMachine>;

export const selectView = ({ context }: SessionSnapshot): DriveView => context.view;
