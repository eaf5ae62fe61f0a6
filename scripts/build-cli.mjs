import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { build } from 'esbuild';

/** Bundles the command with its libraries and the zones, and returns the path of the one file. */
export async function buildCli() {
  const outfile = path.resolve('dist/cli.js');
  const { outputFiles } = await build({
    entryPoints: ['cli/index.ts'],
    outfile,
    bundle: true,
    platform: 'node',
    target: 'node20',
    banner: { js: '#!/usr/bin/env node' },
    write: false,
  });

  // Another run may be loading the file at this moment, so it is swapped in whole.
  const draft = `${outfile}.${process.pid}`;
  mkdirSync(path.dirname(outfile), { recursive: true });
  writeFileSync(draft, outputFiles[0].contents, { mode: 0o755 });
  renameSync(draft, outfile);
  return outfile;
}
