import { readFileSync } from 'node:fs';

import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import { PMTiles } from 'pmtiles';

/** Opens a file with the format's reference reader. */
export function openArchive(file) {
  const { buffer } = new Uint8Array(readFileSync(file));
  return new PMTiles({
    getKey: () => file,
    getBytes: async (offset, length) => ({ data: buffer.slice(offset, offset + length) }),
  });
}

/** The slippy map formula. */
export function tileAt([lat, lon], zoom) {
  const northing = Math.log(Math.tan(Math.PI / 4 + (lat * Math.PI) / 360));
  const [x, y] = [(lon + 180) / 360, (1 - northing / Math.PI) / 2];
  return [zoom, Math.floor(x * 2 ** zoom), Math.floor(y * 2 ** zoom)];
}

/** The properties of a tile's features, by layer. */
export async function contentsOf(archive, address) {
  const tile = await archive.getZxy(...address);
  const { layers } = new VectorTile(new PbfReader(new Uint8Array(tile?.data ?? [])));
  return Object.fromEntries(
    Object.entries(layers).map(([name, layer]) => [
      name,
      Array.from({ length: layer.length }, (_, index) => layer.feature(index).properties),
    ]),
  );
}
