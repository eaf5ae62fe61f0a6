import { once } from 'node:events';

import { Option, type Command } from 'commander';

import { ZoneIndex } from '@/engine';

import { causeOf } from '../inputError';
import { complain, warn } from '../terminal';
import { DATE_ORDERS, type DateOrder } from './log/day';
import { ConvertibleError } from './log/otherFormats';
import { jsonLayout } from './output/json';
import type { Layout } from './output/layout';
import { Spool } from './output/spool';
import { tableLayout } from './output/table';
import { replay } from './replay';
import { readText } from '../textFile';
import { addZoneOptions, zoneListOf, type ZoneOptions } from '../zoneOptions';

const MAX_LOG_MB = 200;

interface Options extends ZoneOptions {
  json?: true;
  ticks?: true;
  dateOrder?: DateOrder;
}

function refuse(file: string, error: unknown): void {
  const remedy =
    error instanceof ConvertibleError ? `. To convert it: ${error.commandFor(file)}` : '';
  complain(`${file}: ${causeOf(error)}${remedy}`);
}

/** Prints nothing until the whole file has proved usable. */
async function replayFile(
  file: string,
  zones: ZoneIndex,
  layout: Layout,
  options: Options,
): Promise<void> {
  const ticks = options.ticks && new Spool(layout.tickSeparator);
  try {
    const report = await replay(readText(file, MAX_LOG_MB), {
      zones,
      vehicleClass: options.vehicle,
      dateOrder: options.dateOrder,
      onTick: (tick) => {
        const text = ticks && layout.tick(tick);
        if (text) ticks.add(text);
      },
    });
    for (const piece of layout.report(file, report, ticks?.contents())) {
      if (!process.stdout.write(piece)) await once(process.stdout, 'drain');
    }
    for (const warning of report.warnings) warn(`${file}: warning: ${warning}`);
  } finally {
    ticks?.close();
  }
}

async function replayFiles(files: string[], options: Options): Promise<void> {
  const list = await zoneListOf(options);
  if (!list) return;

  const index = new ZoneIndex(list.zones);
  const layout = options.json
    ? jsonLayout(options.lang)
    : tableLayout(options.lang, options.vehicle);
  for (const file of files) {
    await replayFile(file, index, layout, options).catch((error: unknown) => refuse(file, error));
  }
}

export function defineReplay(command: Command): void {
  addZoneOptions(command)
    .summary('check GPX or CSV drive logs against the zones')
    .description('Feeds each drive log to the engine of the app, and prints what it measures.')
    .argument('<file...>', `GPX or CSV, up to ${MAX_LOG_MB} MB each; - is standard input`)
    .option('--json', 'print one line of JSON for each file')
    .option('--ticks', 'add the figures at every accepted fix')
    .addOption(new Option('--date-order <order>', 'for dates like 03/04/2026').choices(DATE_ORDERS))
    .addHelpText(
      'after',
      `
A CSV file needs the columns time, lat and lon, and may have speed (m/s),
bearing and accuracy (m). A time with no zone is read as UTC.

Exit status: 0 if every file was read, 1 if one could not be used, and 2 for a
wrong option or zone list.`,
    )
    .action(replayFiles);
}
