import { createActor, type Actor } from 'xstate';

import { CHECKPOINT_VERSION, type Checkpoint } from './checkpoint';
import type { SessionContext } from './context';
import { selectView, sessionMachine, viewLogic } from './machine';
import { viewOf } from './view';
import { isTimed } from '../place/place';
import { reduce, type Reduced } from '../reducer';
import type { DriveView, SessionEffect, SessionEvent } from '../types';
import type { Timestamp } from '../units';
import type { ZoneIndex } from '../zones/zoneIndex';

/** The engine's front door: events go in, effects come out. */
export class Session {
  /** For `useSelector`: the state alone, and with `selectView` everything that is shown. */
  readonly states: Actor<typeof sessionMachine> = createActor(sessionMachine).start();
  readonly views: Actor<typeof viewLogic> = createActor(viewLogic).start();
  private context: SessionContext | null = null;

  get view(): DriveView {
    return selectView(this.views.getSnapshot());
  }

  get isRunning(): boolean {
    return this.context !== null;
  }

  /** From an entry camera, even before the entry is confirmed, while the car stays in the zone. */
  get isMeasuring(): boolean {
    return this.context !== null && isTimed(this.context.place);
  }

  /** Null while the session is off. */
  get checkpoint(): Checkpoint | null {
    return this.context && { version: CHECKPOINT_VERSION, context: this.context };
  }

  send(event: SessionEvent, zones: ZoneIndex): SessionEffect[] {
    if (!this.context && event.type !== 'start') return [];

    const { context, effects } = this.reduceSafely(event, zones);
    this.context = context;
    const view: DriveView = context
      ? viewOf(context, zones)
      : { state: 'off', wasAutoStopped: event.type !== 'stop' };
    if (view.state !== this.view.state) this.states.send({ type: view.state });
    this.views.send({ type: 'show', view });
    return effects;
  }

  /** Carries on from a checkpoint, if the session is off. */
  resume({ context }: Checkpoint, at: Timestamp, zones: ZoneIndex): SessionEffect[] {
    this.context ??= context;
    return this.send({ type: 'tick', at }, zones);
  }

  /** A fix that the engine fails on is no fix. If they all fail, the driver hears that it is blind. */
  private reduceSafely(event: SessionEvent, zones: ZoneIndex): Reduced {
    try {
      return reduce(this.context, event, zones);
    } catch (error) {
      const { context, effects } = reduce(this.context, { type: 'tick', at: event.at }, zones);
      return { context, effects: [{ type: 'fault', error }, ...effects] };
    }
  }
}
