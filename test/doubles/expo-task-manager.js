import { onDevice } from '../support/device';

/** For doubles and tests: each registered task's options. They outlive the process. */
export const registrations = onDevice('tasks', () => new Map());

const handlers = new Map();

export function defineTask(name, handler) {
  handlers.set(name, handler);
}

/** For doubles: what the system does with an event. A task that is not defined gets unregistered. */
export async function executeTask(taskName, data, error = null) {
  const handler = handlers.get(taskName);
  if (handler) await handler({ data, error, executionInfo: { eventId: 'event', taskName } });
  else registrations.delete(taskName);
}
