import { fromTransition, setup, type SnapshotFrom } from 'xstate';

import type { DriveView, SessionState } from '../types';

/** The five states. The reducer decides which one holds, and the machine hears only of changes. */
export const sessionMachine = setup({
  types: { events: {} as { type: SessionState } },
}).createMachine({
  id: 'session',
  initial: 'off',
  states: { off: {}, idle: {}, approaching: {}, inZone: {}, notMeasured: {} },
  on: {
    off: '.off',
    idle: '.idle',
    approaching: '.approaching',
    inZone: '.inZone',
    notMeasured: '.notMeasured',
  },
});

/** The view changes with every fix, and a step of the machine would cost more than half the fix. */
export const viewLogic = fromTransition(
  (_shown: DriveView, event: { type: 'show'; view: DriveView }) => event.view,
  { state: 'off', wasAutoStopped: false },
);

export const selectView = ({ context }: SnapshotFrom<typeof viewLogic>): DriveView => context;
