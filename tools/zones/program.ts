import path from 'node:path';

import { Command, CommanderError, InvalidArgumentError } from 'commander';

import {
  build,
  check,
  EXIT,
  importMap,
  type ExitStatus,
  type Options,
  type Caller,
} from './commands';
import { InputError, messageOf } from '../../cli/inputError';
import { printable } from '../../cli/terminal';
import { projectPath } from '../paths';

const AGENCY_MAP_URL = 'https://www.google.com/maps/d/kml?mid=1bydr93x-u18Oz3lm7ngmWhVTgsP2Eys';
const DEADLINE_S = 30;
const MAX_DEADLINE_S = 3600;

function parseSeconds(text: string): number {
  const seconds = Number(text);
  if (seconds > 0 && seconds <= MAX_DEADLINE_S) return seconds;
  throw new InvalidArgumentError(`Give a number of seconds, up to ${MAX_DEADLINE_S}.`);
}

/** Runs `build`, `check` or `import`. It never throws: every failure is status 2. */
export async function runZones(args: readonly string[], caller: Caller): Promise<ExitStatus> {
  let status: ExitStatus = EXIT.unusable;
  const toPath = (file: string): string => path.resolve(caller.folder, file);

  const program = new Command('zones').exitOverride().configureOutput({
    writeOut: (text) => caller.log(text.trimEnd()),
    writeErr: (text) => caller.error(text.trimEnd()),
  });
  const command = (name: string, description: string): Command =>
    program
      .command(name)
      .description(description)
      .option(
        '--project <folder>',
        'work on the data/ and assets/ of another folder',
        toPath,
        projectPath(),
      );
  const mapCommand = (name: string, description: string): Command =>
    command(name, description)
      .argument('[file]', "the agency's KMZ or KML; downloaded if left out", toPath)
      .option('--cameras <geojson>', 'cross-check with these camera positions too', toPath)
      .option('--url <address>', 'where to download the map', AGENCY_MAP_URL)
      .option('--timeout <seconds>', 'for the whole download', parseSeconds, DEADLINE_S)
      .option('--verbose', 'say which corrections were needed');

  command('build', 'Rebuild the zone list from its source.').action(async (options: Options) => {
    status = await build(options, caller);
  });
  mapCommand(
    'check',
    "List how the agency's map differs. Exits 0 if it does not, 1 if it does, 2 if it cannot be used.",
  ).action(async (file: string | undefined, options: Options) => {
    status = await check({ ...options, file }, caller);
  });
  mapCommand('import', "Apply the agency's map to the zone list. Exits 2 if it is refused.")
    .option('--allow-removals', 'let over a tenth of the sections be withdrawn')
    .option('--renew', 'give a new date to a list four weeks old, if the map confirms it')
    .action(async (file: string | undefined, options: Options) => {
      status = await importMap({ ...options, file }, caller);
    });

  try {
    await program.parseAsync(args, { from: 'user' });
    return status;
  } catch (error) {
    if (error instanceof CommanderError) return error.exitCode === 0 ? EXIT.ok : EXIT.unusable;
    const line = printable(messageOf(error));
    caller.error(error instanceof InputError ? line : `Failed: ${line}`);
    return EXIT.unusable;
  }
}
