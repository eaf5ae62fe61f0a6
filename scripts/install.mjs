// Installs the dependencies if they are missing, or older than the lock file or the patches. It needs
// only Node, and writes to standard error so that the output of the command after it stays clean.
// A script that imports this loads its libraries with import(), since they may not be there yet.
import { spawnSync } from 'node:child_process';
import { statSync, utimesSync } from 'node:fs';

import { oneAtATime } from './one-at-a-time.mjs';

/** What an outer `npm install -g` or `npm pack` says of itself, which is not true of this one. */
const OUTER_NPM = /^npm_(package_.*|config_(global|location|prefix|dry_run|json))$/i;
const RECEIPT = 'node_modules/.package-lock.json';
/** Not 1, which from `zones:check` means that the zones have changed. */
const COULD_NOT_RUN = 2;

const modifiedAt = (file) => statSync(file, { throwIfNoEntry: false })?.mtimeMs ?? 0;
const installedAt = () => modifiedAt(RECEIPT);
const isInstalled = () =>
  installedAt() >= Math.max(modifiedAt('package-lock.json'), modifiedAt('patches'));

function install() {
  const isFirst = installedAt() === 0;
  console.error(
    isFirst ? 'Installing packages. This can take a few minutes…' : 'Updating packages…',
  );
  const command = isFirst ? 'npm ci' : 'npm install --no-save';
  const { status } = spawnSync(`${command} --include=dev --no-audit --no-fund --loglevel=error`, {
    env: Object.fromEntries(Object.entries(process.env).filter(([name]) => !OUTER_NPM.test(name))),
    shell: true,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  if (status === 0) return;
  // npm writes its receipt before the patches are applied. Backdated, it brings another try.
  if (installedAt() > 0) utimesSync(RECEIPT, 1, 1);
  process.exitCode = COULD_NOT_RUN;
}

if (!isInstalled()) {
  // Commands started together on a fresh clone would delete each other's node_modules.
  await oneAtATime('.install.pid', () => {
    if (!isInstalled()) install();
  });
  if (process.exitCode) process.exit();
}
