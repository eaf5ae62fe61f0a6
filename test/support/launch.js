import { createRuntime } from '@/runtime/runtime';

import { flakyDatabase } from './flakyDatabase';
import { freezeTimers, settle } from './timers';
import { createFakeDevice } from '../../dev/fakePorts';
import { nodeDatabase } from '../../dev/nodeDatabase';

/**
 * The real runtime on Node with its timers frozen, once its first purge is over. Give it an earlier
 * launch's `database` to restart the app. Other options set the state of the `fake` device.
 */
export async function launch({ database = flakyDatabase(), zones, ...state } = {}) {
  freezeTimers();
  const fake = Object.assign(createFakeDevice({ database }), state);
  Object.assign(fake.ports.zones, zones);
  const runtime = createRuntime(fake.ports);
  await runtime.ready;
  await settle();
  return { ...runtime, fake, database };
}

export const launchOn = async (file, options) => ({
  ...(await launch({ database: nodeDatabase(file), ...options })),
  file,
});
