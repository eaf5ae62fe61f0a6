import { Command } from 'commander';

import { description, name, version } from '../package.json';
import { defineJourney } from './journey/command';
import { defineReplay } from './replay/command';
import { defineServe } from './serve';
import { complain, ExitStatus } from './terminal';

process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  // A reader such as `head` closes the pipe once it has seen enough.
  if (error.code !== 'EPIPE') complain(`cannot write the output: ${error.message}`);
  process.exit();
});

const program = new Command(name)
  .description(description)
  .version(version)
  .helpCommand(true)
  .enablePositionalOptions()
  .showHelpAfterError('(--help shows the usage)')
  .exitOverride(({ exitCode }) => process.exit(exitCode === 0 ? 0 : ExitStatus.misused));

defineServe(program);
defineReplay(program.command('replay'));
defineJourney(program.command('journey'));
void program.parseAsync();
