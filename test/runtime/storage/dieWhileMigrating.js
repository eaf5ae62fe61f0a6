/** Migrates the database in argv, and is killed after the first statement that has these words. */
const { prepareDatabase } = require('@/runtime/storage/prepare');

const { openNodeDatabase } = require('../../../dev/nodeDatabase');

async function main([file, journalMode, lastWords]) {
  const database = openNodeDatabase(file);
  // With next to no cache, the pages of an unfinished transaction really reach the disk.
  await database.execAsync('PRAGMA cache_size = 1');
  await prepareDatabase({
    ...database,
    async execAsync(sql) {
      for (const statement of sql.replace('WAL', journalMode).split(';')) {
        await database.execAsync(statement);
        if (statement.includes(lastWords)) process.kill(process.pid, 'SIGKILL');
      }
    },
  });
}

void main(process.argv.slice(2));
