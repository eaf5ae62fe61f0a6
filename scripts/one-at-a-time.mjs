import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { setTimeout } from 'node:timers/promises';

const POLL_MS = 500;

function tryToTake(lockFile) {
  try {
    writeFileSync(lockFile, String(process.pid), { flag: 'wx' });
    return true;
  } catch (error) {
    if (error.code === 'EEXIST') return false;
    throw error;
  }
}

function isAbandoned(lockFile) {
  try {
    const holder = Number.parseInt(readFileSync(lockFile, 'utf8'));
    // Signal 0 only asks whether the process exists.
    process.kill(holder, 0);
    return holder === process.pid;
  } catch (error) {
    return error.code !== 'ENOENT';
  }
}

/** Runs a task once no other process is running it. This is needed before any library is there. */
export async function oneAtATime(lockFile, task) {
  while (!tryToTake(lockFile)) {
    await setTimeout(POLL_MS);
    if (isAbandoned(lockFile)) rmSync(lockFile, { force: true });
  }
  try {
    task();
  } finally {
    rmSync(lockFile, { force: true });
  }
}
