import { createRuntime } from '@/runtime/runtime';

import { flakyDatabase } from './flakyDatabase';
import { createFakeDevice } from '../../dev/fakePorts';

/** Lets everything happen that needs no time to pass. */
export const settle = () => new Promise((resolve) => setImmediate(resolve));

/** Timers stand still, as they do in the background. */
export const freezeTimers = () =>
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

/** Starts the real runtime on Node. Give it an earlier launch's `database` to restart the app. */
export async function launch({ database = flakyDatabase(), zones, ...state } = {}) {
  const device = Object.assign(createFakeDevice({ database }), state);
  Object.assign(device.ports.zones, zones);
  const runtime = createRuntime(device.ports);
  await runtime.ready;
  await settle();
  return { ...runtime, device, database };
}
