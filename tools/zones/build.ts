import { writeFile } from 'node:fs/promises';

import { buildDataset, DATASET_FILE, formatDataset } from './dataset';
import { readSource } from './source';

async function main(): Promise<void> {
  const source = await readSource();
  const dataset = buildDataset(source);
  await writeFile(DATASET_FILE, formatDataset(dataset, source.credit));
  console.log(`Wrote ${dataset.zones.length} zones, version ${dataset.version}.`);
}

void main();
