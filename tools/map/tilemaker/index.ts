import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { DETAIL_CLASSES, TILE_ZOOMS } from '@/ui/map/style/tileLayers';

import type { TileAddress, TileSet } from '../tiles';

/** About 20 m, or under a point on screen at zoom 11. It doubles with each zoom below. */
const SIMPLIFY_DEG = 0.0002;

const CONFIG = {
  layers: Object.fromEntries(
    Object.keys(DETAIL_CLASSES).map((name) => [
      name,
      {
        minzoom: TILE_ZOOMS.min,
        maxzoom: TILE_ZOOMS.max,
        simplify_below: TILE_ZOOMS.max,
        simplify_level: SIMPLIFY_DEG,
      },
    ]),
  ),
  settings: {
    minzoom: TILE_ZOOMS.min,
    maxzoom: TILE_ZOOMS.max,
    basezoom: TILE_ZOOMS.max,
    combine_below: TILE_ZOOMS.max + 1,
    include_ids: false,
    compress: 'none',
    name: 'Bulgaria',
    version: '1',
    description: '',
  },
};

export function requireTilemaker(): void {
  if (spawnSync('tilemaker', ['--help']).error) {
    throw new Error(
      'tilemaker is not installed. Get it with "apt install tilemaker" or from https://github.com/systemed/tilemaker, or pass ready tiles with "npm run map:build -- --from FILE.pmtiles".',
    );
  }
}

/** Turns an OpenStreetMap extract into tiles inside the folder. tilemaker prints its progress. */
export async function runTilemaker(extract: string, folder: string): Promise<TileSet> {
  const config = path.join(folder, 'config.json');
  const output = path.join(folder, 'tiles');
  await writeFile(config, JSON.stringify(CONFIG));
  await mkdir(output);

  console.log('Running tilemaker');
  const options = { input: extract, output, config, process: path.join(__dirname, 'process.lua') };
  const args = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  if (spawnSync('tilemaker', args, { stdio: 'inherit' }).status !== 0) {
    throw new Error(
      'tilemaker failed. The extract must be a whole .osm.pbf file with a bounding box in its header.',
    );
  }

  const files = await readdir(output, { recursive: true });
  return {
    addresses: files.flatMap((file): TileAddress[] => {
      const [, zoom, x, y] = /^(\d+)\D(\d+)\D(\d+)\.pbf$/.exec(file) ?? [];
      return zoom ? [[Number(zoom), Number(x), Number(y)]] : [];
    }),
    read: async (address) => {
      const file = path.join(output, `${address.join(path.sep)}.pbf`);
      return existsSync(file) ? readFile(file) : undefined;
    },
  };
}
