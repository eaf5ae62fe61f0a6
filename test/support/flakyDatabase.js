import { openNodeDatabase } from '../../dev/nodeDatabase';

/**
 * A database port on real SQLite, whose data outlives a runtime as a file outlives a process.
 * A statement fails while it, or its first parameter, matches `failOn`.
 */
export function flakyDatabase() {
  const sqlite = openNodeDatabase(':memory:');
  const guarded = (method) => async (sql, params) => {
    if (port.failOn?.test(`${sql} ${params?.[0]}`)) throw new Error('database is locked');
    return sqlite[method](sql, params);
  };
  const port = {
    sqlite,
    failOn: null,
    open: async () => ({
      execAsync: guarded('execAsync'),
      runAsync: guarded('runAsync'),
      getAllAsync: guarded('getAllAsync'),
      closeAsync: async () => {},
    }),
    setAside: () => Promise.reject(new Error('A locked database must not be set aside.')),
    discardSetAside: async () => {},
  };
  return port;
}
