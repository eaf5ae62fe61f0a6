// Usage: run.mjs PACKAGE [ARGUMENT...]
// Runs a package's command, such as jest or tsx, also on a fresh clone.
import './install.mjs';

import { createRequire } from 'node:module';
import { pathToFileURL } from 'node:url';

const require = createRequire(import.meta.url);
const [name] = process.argv.splice(2, 1);
const manifest = require.resolve(`${name}/package.json`);
await import(new URL(require(manifest).bin, pathToFileURL(manifest)));
