import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { arrayBuffer } from 'node:stream/consumers';

import { PMTiles, TileType } from 'pmtiles';

import { TILE_ZOOMS } from '@/ui/map/style/tileLayers';

import { visibleTiles, type TileSet } from './tiles';

/** The part of a PMTiles file that lies in and around Bulgaria. The file may cover the planet. */
export async function readArchive(file: string): Promise<TileSet> {
  const { size } = await stat(file);
  const archive = new PMTiles({
    getKey: () => file,
    getBytes: async (start, length) => ({
      data: await arrayBuffer(createReadStream(file, { start, end: start + length - 1 })),
    }),
  });
  const header = await archive.getHeader().catch((cause: unknown) => {
    throw new Error(`${file} is not a PMTiles archive.`, { cause });
  });

  if (header.tileDataOffset + (header.tileDataLength ?? 0) > size) {
    throw new Error(`${file} is truncated.`);
  }
  if (header.tileType !== TileType.Mvt) throw new Error(`${file} does not hold vector tiles.`);
  if (header.maxZoom < TILE_ZOOMS.max) {
    throw new Error(`${file} ends at zoom ${header.maxZoom}, and the map needs ${TILE_ZOOMS.max}.`);
  }

  return {
    addresses: visibleTiles(),
    read: async (address) => {
      const tile = await archive.getZxy(...address);
      return tile && new Uint8Array(tile.data);
    },
  };
}
