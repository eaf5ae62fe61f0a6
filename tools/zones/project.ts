/** The three files of the zone data, inside a project folder. */

import { readFile } from 'node:fs/promises';
import path from 'node:path';

import writeFileAtomic from 'write-file-atomic';

import { InvalidZonesError, type ZoneDataset } from '@/engine';

import { correctionsSchema, type Correction } from './corrections';
import { buildDataset, formatDataset } from './dataset';
import { readJson } from './input';
import { formatSource, sourceSchema, type SectionSource } from './source';
import { InputError } from '../../cli/inputError';

export const SOURCE_FILE = 'data/sections.json';
const CORRECTIONS_FILE = 'data/corrections.json';
export const DATASET_FILE = 'assets/zones.json';

export interface ZoneData {
  source: SectionSource;
  /** What the source builds. */
  dataset: ZoneDataset;
}

export async function readZoneData(folder: string): Promise<ZoneData> {
  const file = path.join(folder, SOURCE_FILE);
  const source = await readJson(file, sourceSchema);
  try {
    return { source, dataset: buildDataset(source) };
  } catch (error) {
    throw error instanceof InvalidZonesError ? new InputError(`${file}: ${error.message}`) : error;
  }
}

export const readCorrections = (folder: string): Promise<Correction[]> =>
  readJson(path.join(folder, CORRECTIONS_FILE), correctionsSchema);

export const writeDataset = (folder: string, { source, dataset }: ZoneData): Promise<void> =>
  writeFileAtomic(path.join(folder, DATASET_FILE), formatDataset(dataset, source.credit));

/**
 * Writes both files or neither. The source goes last, so that after a kill between the two the
 * same import still finds its differences and finishes the job.
 */
export async function writeZoneData(folder: string, data: ZoneData): Promise<void> {
  const datasetFile = path.join(folder, DATASET_FILE);
  const previous = await readFile(datasetFile);
  await writeDataset(folder, data);
  try {
    await writeFileAtomic(path.join(folder, SOURCE_FILE), formatSource(data.source));
  } catch (error) {
    await writeFileAtomic(datasetFile, previous);
    throw error;
  }
}
