import { json } from 'node:stream/consumers';

import { InvalidZonesError, parseZoneDataset, type Zone } from '@/engine';
import bundled from '@assets/zones.json';

import { InputError } from '../inputError';
import { readText } from './textFile';

const MAX_ZONES_MB = 5;

export const bundledZones = (): Zone[] => parseZoneDataset(bundled).zones;

export async function readZoneFile(file: string): Promise<Zone[]> {
  try {
    return parseZoneDataset(await json(readText(file, MAX_ZONES_MB))).zones;
  } catch (error) {
    if (error instanceof SyntaxError) throw new InputError(`not valid JSON: ${error.message}`);
    if (error instanceof InvalidZonesError)
      throw new InputError(`not a valid zone list: ${error.message}`);
    throw error;
  }
}
