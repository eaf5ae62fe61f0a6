import { afterMs, onDevice } from '../support/device';

const TEARDOWN_CHECK_MS = 2000;

/** For doubles and tests: each registered task's options. They outlive the process. */
export const registrations = onDevice('tasks', () => new Map());

const handlers = new Map();
let runningCount = 0;
let invalidate;

export function defineTask(name, handler) {
  handlers.set(name, handler);
}

/** For the phone: Android has loaded this runtime with no screen, and calls this to be rid of it. */
export function loadHeadless(onInvalidate) {
  invalidate = onInvalidate;
}

/** `TaskService.notifyTaskFinished`: a later task cancels no check, and must be running at it. */
function finishTask() {
  if (--runningCount > 0 || !invalidate) return;
  afterMs(TEARDOWN_CHECK_MS, () => {
    if (runningCount > 0) return;
    invalidate?.();
    invalidate = undefined;
  });
}

/** For doubles: what the system does with an event. A task that is not defined gets unregistered. */
export async function executeTask(taskName, data, error = null) {
  const handler = handlers.get(taskName);
  if (!handler) return void registrations.delete(taskName);
  runningCount++;
  await handler({ data, error, executionInfo: { eventId: 'event', taskName } }).finally(finishTask);
}
