import type { Session, SessionEffect, SessionEvent } from '@/engine';

/** One fix can be at fault. After this many in a row, it is the session's own state. */
const MAX_FAILURES = 3;

export type Send = (event: SessionEvent) => SessionEffect[];

/**
 * Sends events so that no exception ends the session. XState stops an actor for good at its first
 * one, and throws it again from a timer, which would crash the app. Here the event is dropped
 * instead, and a session that keeps failing begins afresh, which reads "Not measured" in a zone.
 */
export function guardSession(session: Session, log: (error: unknown) => void): Send {
  let failures = 0;

  const machine = session.actor.logic;
  session.actor.logic = machine.provide({});
  session.actor.logic.transition = (snapshot, event, scope) => {
    try {
      return machine.transition(snapshot, event, scope);
    } catch (error) {
      log(error);
      failures += 1;
      return snapshot;
    }
  };

  return (event) => {
    const failuresBefore = failures;
    const effects = session.send(event);
    if (failures === failuresBefore) {
      if (event.type === 'fix') failures = 0;
      return effects;
    }

    const options = session.checkpoint?.context.options;
    if (options && failures >= MAX_FAILURES) {
      failures = 0;
      session.send({ type: 'stop', at: event.at });
      session.send({ type: 'start', at: event.at, options });
    }
    return [];
  };
}
