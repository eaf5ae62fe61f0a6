import { createActor, type Actor } from 'xstate';

import type { DriveView, SessionEffect, SessionEvent } from '../types';
import type { Timestamp } from '../units';
import type { SessionContext } from './context';
import { sessionMachine, type MachineEvent } from './machine';
import { selectView } from './view';
import type { ZoneIndex } from '../zones/zoneIndex';

export type SessionActor = Actor<typeof sessionMachine>;

/** Raise it when the context changes shape: a checkpoint of another shape is not resumed. */
export const CHECKPOINT_VERSION = 2;

export interface Checkpoint {
  version: typeof CHECKPOINT_VERSION;
  context: SessionContext;
}

/** The engine's front door: events go in, effects come out. */
export class Session {
  /** For `useSelector`, with `selectView`. */
  readonly actor: SessionActor = createActor(sessionMachine);
  private effects: SessionEffect[] = [];

  constructor() {
    this.actor.on('*', (effect) => this.effects.push(effect));
    this.actor.start();
  }

  get view(): DriveView {
    return selectView(this.actor.getSnapshot());
  }

  /** From an entry camera, even before the entry is confirmed, until the pass ends. */
  get isMeasuring(): boolean {
    return Boolean(this.actor.getSnapshot().context.visit?.pass);
  }

  /** Null while the session is off. */
  get checkpoint(): Checkpoint | null {
    const { value, context } = this.actor.getSnapshot();
    return value === 'off' ? null : { version: CHECKPOINT_VERSION, context };
  }

  send(event: SessionEvent, zones: ZoneIndex): SessionEffect[] {
    return this.dispatch({ zones, ...event });
  }

  /** Carries on from a checkpoint, if the session is off. */
  resume({ context }: Checkpoint, at: Timestamp, zones: ZoneIndex): SessionEffect[] {
    return this.dispatch({ type: 'resume', at, context, zones });
  }

  private dispatch(event: MachineEvent): SessionEffect[] {
    const effects: SessionEffect[] = (this.effects = []);
    this.actor.send(event);
    return effects;
  }
}
