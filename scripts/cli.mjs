// Runs the command in a checkout just as it runs when installed.
import './install.mjs';

import { createRequire } from 'node:module';

const { buildCli } = await import('./build-cli.mjs');
const cli = await buildCli();
// npm runs scripts in the project's root, but paths are meant from where the command was typed.
process.chdir(process.env.INIT_CWD ?? '.');
createRequire(import.meta.url)(cli);
