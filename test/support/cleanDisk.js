import { rmSync } from 'node:fs';

afterAll(() => {
  if (globalThis.testDisk) rmSync(globalThis.testDisk, { recursive: true, force: true });
});
