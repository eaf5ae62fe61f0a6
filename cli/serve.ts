import { existsSync } from 'node:fs';
import path from 'node:path';

import { InvalidArgumentError, Option, type Command } from 'commander';

import { serveFolder } from './staticServer';
import { describeSystemError, isSystemError } from './systemError';
import { complain, ExitStatus, warn } from './terminal';

const USUAL_PORT = 8080;
/** A browser keeps trips by port, so the same few are tried before any free one. */
const DEFAULT_PORTS = [...Array.from({ length: 10 }, (_, index) => USUAL_PORT + index), 0];
const MAX_PORT = 65_535;

function parsePorts(text: string): number[] {
  if (text === '') return DEFAULT_PORTS;
  if (/^\d+$/.test(text) && Number(text) <= MAX_PORT) return [Number(text)];
  throw new InvalidArgumentError(`A port is a whole number from 0 to ${MAX_PORT}.`);
}

async function serveOnFirstFree(folder: string, ports: readonly number[]): Promise<void> {
  for (const port of ports) {
    try {
      const { url } = await serveFolder(folder, port);
      if (port !== ports[0]) {
        warn('The usual port is busy. A browser keeps separate trips and settings for each port.');
      }
      console.log(`Average Speed Tracker is running at ${url}\nPress Ctrl+C to stop it.`);
      return;
    } catch (error) {
      if (!isSystemError(error)) throw error;
      if (port !== ports.at(-1)) continue;
      const cause = describeSystemError(error);
      complain(`Cannot serve on port ${port}: ${cause}. Choose another with --port or PORT.`);
    }
  }
}

export function defineServe(command: Command): void {
  command
    .addOption(
      new Option('-p, --port <number>', 'the port of the browser app')
        .env('PORT')
        .argParser(parsePorts)
        .default(DEFAULT_PORTS, `${USUAL_PORT}, or the next free one`),
    )
    .addHelpText('after', '\nWith no command, it serves the browser app to this computer only.')
    .allowExcessArguments()
    .action(async ({ port: ports }: { port: number[] }) => {
      // The command runs as one bundled file, which lies beside the browser app.
      const folder = path.join(__dirname, 'web');
      const [unknown] = command.args;
      if (unknown !== undefined) {
        const usage = `${command.name()} replay FILE`;
        complain(`Unknown command "${unknown}". To check a log: ${usage}`, ExitStatus.misused);
      } else if (existsSync(path.join(folder, 'index.html'))) {
        await serveOnFirstFree(folder, ports);
      } else {
        complain('The browser app is not built yet. `npm start` builds and serves it.');
      }
    });
}
