/** What can happen to a map file. Each takes its bytes, and gives the damaged ones or null. */
const overwrite = (bytes, at, length) => Buffer.from(bytes).fill(0xa5, at, at + length);
const leafDirectoriesAt = (bytes) => Number(bytes.readBigUInt64LE(40));

export const DAMAGE = {
  missing: () => null,
  empty: () => Buffer.alloc(0),
  'one byte short': (bytes) => bytes.subarray(0, -1),
  'a web page': () => Buffer.from('<!doctype html><title>Sign in</title>'.repeat(9)),
  'corrupt in its header': (bytes) => overwrite(bytes, 97, 5),
  'corrupt in a directory': (bytes) => overwrite(bytes, leafDirectoriesAt(bytes), 16),
  'corrupt in one tile': (bytes) => overwrite(bytes, bytes.length - 5000, 16),
};
