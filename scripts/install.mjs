// Installs the dependencies if they are missing or older than the lock file. It needs only Node,
// and writes to standard error so that the output of the command after it stays clean.
import { spawnSync } from 'node:child_process';
import { statSync } from 'node:fs';

const modifiedAt = (file) => statSync(file, { throwIfNoEntry: false })?.mtimeMs ?? 0;
const installedAt = modifiedAt('node_modules/.package-lock.json');

if (installedAt < modifiedAt('package-lock.json')) {
  const command = `npm ${installedAt ? 'install' : 'ci'} --include=dev --no-audit --no-fund`;
  const { status } = spawnSync(command, { shell: true, stdio: ['ignore', 2, 2] });
  process.exitCode = status ?? 1;
}
