import { createRuntime } from '@/runtime/runtime';

import { createFakeDevice } from '../../../dev/fakePorts';
import { nodeDatabase } from '../../../dev/nodeDatabase';

const never = () => new Promise(() => {});

/** The real runtime on a real database file, in a process that can die between any two statements. */
export function launch({ file, now, zones, isDiskFailing }) {
  const process = { statementsLeft: Infinity, connections: [] };
  const died = new Promise((resolve) => (process.die = resolve));

  const unreliable = (run) => (sql, params) => {
    if (process.statementsLeft-- <= 0) return (process.die(), never());
    const fails = sql !== 'ROLLBACK' && isDiskFailing();
    return fails ? Promise.reject(new Error('database or disk is full')) : run(sql, params);
  };
  const open = async () => {
    const real = await nodeDatabase(file).open();
    process.connections.push(real);
    return {
      execAsync: unreliable(real.execAsync),
      runAsync: unreliable(real.runAsync),
      getAllAsync: unreliable(real.getAllAsync),
      closeAsync: () => process.connections.pop().closeAsync(),
    };
  };

  const device = createFakeDevice({ database: { ...nodeDatabase(file), open } });
  device.now = now;
  Object.assign(device.ports.zones, zones);
  return {
    device,
    runtime: createRuntime(device.ports),
    /** Dies while handling the fix, after at most so many statements. */
    async dieDuring(fix, statements) {
      process.statementsLeft = statements;
      await Promise.race([device.deliver(fix), died]);
      process.statementsLeft = 0;
      for (const connection of process.connections) await connection.closeAsync();
    },
  };
}
