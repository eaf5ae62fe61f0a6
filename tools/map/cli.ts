import { Command } from 'commander';

import { buildBaseMap } from './base';
import { FULL_MAP_FILE } from './files';
import { buildFullMap, ensureFullMap, type FullMapOptions } from './fullMap';
import { buildGlyphs } from './glyphs';
import { complain, warn } from '../../cli/terminal';

const EXTRACT_URL = 'https://download.geofabrik.de/europe/bulgaria-latest.osm.pbf';

const messageOf = (error: unknown): string =>
  error instanceof Error ? error.message : String(error);

const program = new Command('map');

const fullMapCommand = (name: string): Command =>
  program
    .command(name)
    .option('--from <file>', 'a local .osm.pbf, or a .pmtiles in the OpenMapTiles schema')
    .option('--url <address>', 'where to download the extract from', EXTRACT_URL)
    .option('--output <file>', 'where to write the map', FULL_MAP_FILE);

fullMapCommand('build').description('Build the full map.').action(buildFullMap);
fullMapCommand('ensure')
  .description('Build the full map if it is absent or damaged.')
  .action(ensureFullMap);
fullMapCommand('try')
  .description('The same, but where it cannot be built, leave the base map to serve.')
  .action((options: FullMapOptions) =>
    ensureFullMap(options).catch((error: unknown) => {
      warn(`${messageOf(error)} Until then, a test build has the base map.`);
    }),
  );
program.command('base').description('Rebuild the committed base map.').action(buildBaseMap);
program.command('glyphs').description('Rebuild the committed glyphs.').action(buildGlyphs);

// npm runs scripts in the project's root, but paths are meant from where the command was typed.
process.chdir(process.env.INIT_CWD ?? '.');
program.parseAsync().catch((error: unknown) => complain(messageOf(error)));
