import { eraseDatabases } from 'expo-sqlite';

function launch() {
  jest.resetModules();
  const { Storage } = require('@/runtime/storage/storage');
  return new Storage(require('@/platform/database').database);
}
const { readDocument, writeDocument } = require('@/runtime/storage/documents');

afterEach(eraseDatabases);

test('a relaunched app finds its data', async () => {
  await launch().write((database) => writeDocument(database, 'zones', { version: '1' }));
  expect(await launch().read((database) => readDocument(database, 'zones'))).toEqual({
    version: '1',
  });
});
