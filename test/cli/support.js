import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';

export const ROOT = path.join(__dirname, '../..');

export async function outcomeOf(child) {
  const [stdout, stderr, [status]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'close'),
  ]);
  return { stdout, stderr, status };
}

/** The bundled command in a folder of its own, laid out as an installed package is. */
export function installCommand() {
  const folder = mkdtempSync(path.join(tmpdir(), 'cli-test-'));
  const children = [];

  function write(name, content) {
    const file = path.join(folder, name);
    mkdirSync(path.dirname(file), { recursive: true });
    writeFileSync(file, content);
    return file;
  }

  function start(args, env) {
    const options = { cwd: folder, env: { ...process.env, PORT: undefined, ...env } };
    const child = spawn(process.execPath, ['dist/cli.js', ...args], options);
    children.push(child);
    return child;
  }

  beforeAll(() => {
    execFileSync(process.execPath, ['scripts/cli.mjs', '--version'], { cwd: ROOT });
    write('dist/cli.js', readFileSync(path.join(ROOT, 'dist/cli.js')));
  });

  afterAll(() => {
    for (const child of children) child.kill();
    rmSync(folder, { recursive: true });
  });

  return { write, start, run: (args, env) => outcomeOf(start(args, env)) };
}
