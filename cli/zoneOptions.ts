import { json } from 'node:stream/consumers';

import { Option, type Command } from 'commander';

import {
  InvalidZonesError,
  parseZoneDataset,
  VEHICLE_CLASSES,
  type VehicleClass,
  type ZoneDataset,
} from '@/engine';
import { LANGUAGES, type Language } from '@/i18n/language';
import bundled from '@assets/zones.json';

import { causeOf } from './inputError';
import { complain, ExitStatus } from './terminal';
import { readText } from './textFile';

const MAX_ZONES_MB = 5;

/** What every command that speaks of zones takes. */
export interface ZoneOptions {
  vehicle: VehicleClass;
  lang: Language;
  zones?: string;
}

export const addZoneOptions = (command: Command): Command =>
  command
    .addOption(
      new Option('--vehicle <class>', 'whose limits apply').choices(VEHICLE_CLASSES).default('car'),
    )
    .addOption(new Option('--lang <language>', 'of the answer').choices(LANGUAGES).default('en'))
    .option('--zones <file>', 'a zone list to use in place of the bundled one');

function flawOf(error: unknown): string {
  if (error instanceof SyntaxError) return `not valid JSON: ${error.message}`;
  if (error instanceof InvalidZonesError) return `not a valid zone list: ${error.message}`;
  return causeOf(error);
}

/** The list to use, or nothing after a complaint. */
export async function zoneListOf({ zones: file }: ZoneOptions): Promise<ZoneDataset | undefined> {
  if (file === undefined) return parseZoneDataset(bundled);
  try {
    return parseZoneDataset(await json(readText(file, MAX_ZONES_MB)));
  } catch (error) {
    complain(`${file}: ${flawOf(error)}`, ExitStatus.misused);
    return undefined;
  }
}
