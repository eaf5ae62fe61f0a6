import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import writeFileAtomic from 'write-file-atomic';

import { encodeArchive } from './encodeArchive';
import { megabytes } from './files';
import type { TileSet } from './tiles';

interface MapPackage {
  name: string;
  attribution: string;
  layers: string[];
  maxBytes: number;
  tiles: TileSet;
}

/** Replaces the file whole, or leaves it as it was. */
export async function writePackage(
  file: string,
  { name, attribution, layers, maxBytes, tiles }: MapPackage,
): Promise<void> {
  console.log('Packing the tiles');
  const archive = await encodeArchive(tiles, {
    name,
    attribution,
    vector_layers: layers.map((id) => ({ id, fields: {} })),
  });
  if (archive.length > maxBytes) {
    throw new Error(
      `The map would be ${megabytes(archive.length)}, over the limit of ${megabytes(maxBytes)}. Nothing was written.`,
    );
  }
  await mkdir(path.dirname(file), { recursive: true });
  await writeFileAtomic(file, archive);
  console.log(`Wrote ${file} (${megabytes(archive.length)})`);
}
