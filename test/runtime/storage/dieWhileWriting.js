/** Saves one long trip to the database in argv, and is killed after that many statements. */
const { insertTrip } = require('@/runtime/history/tripTable');
const { Storage } = require('@/runtime/storage/storage');

const { madeUpTrip } = require('../../../dev/madeUpTrip');
const { nodeDatabase } = require('../../../dev/nodeDatabase');

async function main([file, statementCount]) {
  const storage = new Storage(nodeDatabase(file));
  await storage.read(async (database) => {
    // With next to no cache, the pages of an unfinished transaction really reach the disk.
    await database.execAsync('PRAGMA cache_size = 1');
    let left = Number(statementCount);
    for (const [name, call] of Object.entries(database)) {
      database[name] = (...args) =>
        call(...args).finally(() => --left === 0 && process.kill(process.pid, 'SIGKILL'));
    }
  });
  await storage.write((database) => insertTrip(database, madeUpTrip({ speedKmh: () => 0.9 }), 0));
}

void main(process.argv.slice(2));
