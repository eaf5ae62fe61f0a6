import { existsSync } from 'node:fs';
import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';

import { fromVectorTileJs } from '@maplibre/vt-pbf';

import { checkArchive, DamagedMapError } from '@/ui/map/archive';
import { BACKDROP_LAYERS, DETAIL_CLASSES, TILE_ZOOMS } from '@/ui/map/style/tileLayers';

import { detailLayers } from './detail';
import { download } from './download';
import { BASE_MAP_FILE, FULL_MAP_FILE, withTempFolder } from './files';
import { readArchive } from './readArchive';
import { requireTilemaker, runTilemaker } from './tilemaker';
import { countryTiles, layersOf, type TileAddress, type TileSet } from './tiles';
import { writePackage } from './writePackage';

const MAX_BYTES = 26e6;

export interface FullMapOptions {
  /** A local .osm.pbf or .pmtiles file, to use instead of downloading `url`. */
  from?: string;
  url: string;
  output: string;
}

async function openSource({ from, url }: FullMapOptions, folder: string): Promise<TileSet> {
  if (from !== undefined) {
    if (!existsSync(from)) throw new Error(`${from} does not exist.`);
    if (/\.pmtiles$/i.test(from)) return readArchive(from);
    if (!/\.pbf$/i.test(from)) throw new Error(`${from} is neither .osm.pbf nor .pmtiles.`);
  }
  requireTilemaker();
  const extract = from ?? path.join(folder, 'extract.osm.pbf');
  if (from === undefined) await download(url, extract);
  return runTilemaker(extract, folder);
}

async function hasRoads(source: TileSet, addresses: TileAddress[]): Promise<boolean> {
  for (const address of addresses) {
    if (layersOf(await source.read(address)).transportation) return true;
  }
  return false;
}

const overBackdrop = (source: TileSet, base: TileSet): TileSet => ({
  addresses: [...base.addresses, ...source.addresses],
  read: async (address) => {
    const backdrop = layersOf(await base.read(address));
    const layers = [
      ...BACKDROP_LAYERS.flatMap((name) => backdrop[name] ?? []),
      ...detailLayers(layersOf(await source.read(address))),
    ];
    return fromVectorTileJs({
      layers: Object.fromEntries(layers.map((layer) => [layer.name, layer])),
    });
  },
});

export const buildFullMap = (options: FullMapOptions): Promise<void> =>
  withTempFolder(async (folder) => {
    const source = await openSource(options, folder);
    if (!(await hasRoads(source, source.addresses))) {
      throw new Error('The source has no roads. Ready tiles must be in the OpenMapTiles schema.');
    }
    const isForApp = path.resolve(options.output) === FULL_MAP_FILE;
    if (isForApp && !(await hasRoads(source, countryTiles(TILE_ZOOMS.max)))) {
      throw new Error('The source has no roads in Bulgaria. To build it anyway, pass --output.');
    }

    await writePackage(options.output, {
      name: 'Bulgaria',
      attribution: '© OpenStreetMap contributors, © OpenMapTiles, GeoNames',
      layers: [...BACKDROP_LAYERS, ...Object.keys(DETAIL_CLASSES)],
      maxBytes: MAX_BYTES,
      tiles: overBackdrop(source, await readArchive(BASE_MAP_FILE)),
    });
  });

/** Builds the map unless a sound one is there. */
export async function ensureFullMap(options: FullMapOptions): Promise<void> {
  if (existsSync(options.output)) {
    try {
      checkArchive(await readFile(options.output));
      console.log(`The full map is in place: ${options.output}`);
      return;
    } catch (error) {
      if (!(error instanceof DamagedMapError)) throw error;
      console.log(`${error.message} Building it again.`);
      // Otherwise it would be bundled if the new one cannot be built.
      await rm(options.output);
    }
  }
  await buildFullMap(options);
}
