import { assign, emit, enqueueActions, setup } from 'xstate';

import type { SessionEffect, SessionEvent } from '../types';
import type { Timestamp } from '../units';
import { newContext, type SessionContext } from './context';
import { say } from './effects';
import { isAutoStopDue, isNearEntry, passTime } from './pacing';
import { configure, takeFix } from './steps';
import { isConfirmed, isMeasured } from './visit';
import type { ZoneIndex } from '../zones/zoneIndex';

/** The zones arrive with each event, which keeps geometry out of the context. */
export type MachineEvent = { zones: ZoneIndex } & (
  SessionEvent | { type: 'resume'; at: Timestamp; context: SessionContext }
);

const toIdle = { guard: 'isFarFromEntries', target: 'idle' } as const;
const toApproaching = { guard: 'isNearEntry', target: 'approaching' } as const;
const toInZone = { guard: 'hasEntered', target: 'inZone' } as const;
const toNotMeasured = { guard: 'hasJoined', target: 'notMeasured' } as const;

export const sessionMachine = setup({
  types: {
    context: {} as SessionContext,
    events: {} as MachineEvent,
    emitted: {} as SessionEffect,
  },
  guards: {
    isFarFromEntries: ({ context }) => !isConfirmed(context.visit) && !isNearEntry(context),
    isNearEntry: ({ context }) => !isConfirmed(context.visit) && isNearEntry(context),
    hasEntered: ({ context }) => isMeasured(context.visit),
    hasJoined: ({ context }) => isConfirmed(context.visit) && !isMeasured(context.visit),
    isAutoStopDue: ({ context }) => isAutoStopDue(context),
  },
}).createMachine({
  id: 'session',
  context: newContext({ vehicleClass: 'car', autoStopHours: null }, 0),
  initial: 'off',
  states: {
    off: {
      on: {
        start: {
          target: 'running',
          actions: assign(({ event }) => newContext(event.options, event.at)),
        },
        resume: {
          target: 'running',
          actions: assign(({ event }) => passTime(event.context, event.at)),
        },
      },
    },
    running: {
      on: {
        fix: {
          actions: enqueueActions(({ context, event, enqueue }) => {
            const step = takeFix(passTime(context, event.at), event.zones, event.fix);
            enqueue.assign(() => step.context);
            for (const effect of step.effects) enqueue.emit(effect);
          }),
        },
        tick: { actions: assign(({ context, event }) => passTime(context, event.at)) },
        configure: {
          actions: assign(({ context, event }) =>
            configure(passTime(context, event.at), event.zones, event.options),
          ),
        },
        stop: {
          target: 'off',
          actions: assign(({ context, event }) => newContext(context.options, event.at)),
        },
      },
      always: {
        guard: 'isAutoStopDue',
        target: 'off',
        actions: [
          emit(({ context }) => say({ kind: 'autoStop' }, context.now)),
          assign(({ context }) => ({
            ...newContext(context.options, context.now),
            wasAutoStopped: true,
          })),
        ],
      },
      initial: 'idle',
      states: {
        idle: { always: [toApproaching, toInZone, toNotMeasured] },
        approaching: { always: [toIdle, toInZone, toNotMeasured] },
        inZone: { always: [toIdle, toApproaching, toNotMeasured] },
        notMeasured: { always: [toIdle, toApproaching, toInZone] },
      },
    },
  },
});
