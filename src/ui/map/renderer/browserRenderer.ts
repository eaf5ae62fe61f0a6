/** Tiles, glyphs and workers stay in memory, so that the map outlives the connection. */

import { Asset } from 'expo-asset';
import { addProtocol, prewarm, setWorkerUrl } from 'maplibre-gl';
import { FileSource, PMTiles, Protocol } from 'pmtiles';

import { checkArchive, DamagedMapError } from '../archive';
import { BrowserCanvas } from './BrowserCanvas';
import { GLYPH_ASSETS, TILES_ASSET } from './bundledFiles';
import type { LoadRenderer } from './types';
import { GLYPH_RANGE_TEMPLATE } from '../style/glyphs';

async function fetchAsset(module: number): Promise<Blob> {
  const response = await fetch(Asset.fromModule(module).uri);
  if (!response.ok) throw new DamagedMapError('is missing');
  return response.blob();
}

async function holdTiles(): Promise<string> {
  const file = new File([await fetchAsset(TILES_ASSET)], 'map');
  checkArchive(new Uint8Array(await file.arrayBuffer()));

  const protocol = new Protocol();
  protocol.add(new PMTiles(new FileSource(file)));
  addProtocol('pmtiles', protocol.tile);
  return `pmtiles://${file.name}`;
}

async function holdGlyphs(): Promise<string> {
  const urlOf = (range: string): string => `glyphs://${range}`;
  const ranges = new Map(
    await Promise.all(
      Object.entries(GLYPH_ASSETS).map(
        async ([range, module]) => [urlOf(range), await fetchAsset(module)] as const,
      ),
    ),
  );
  addProtocol('glyphs', async ({ url }) => {
    const glyphs = ranges.get(url);
    if (!glyphs) throw new Error(`${url} is not bundled.`);
    return { data: await glyphs.arrayBuffer() };
  });
  return urlOf(GLYPH_RANGE_TEMPLATE);
}

export const loadBrowserRenderer: LoadRenderer = async () => {
  setWorkerUrl('/vendor/maplibre-gl-worker.mjs');
  prewarm();
  const [tiles, glyphs] = await Promise.all([holdTiles(), holdGlyphs()]);
  return { urls: { tiles, glyphs }, Canvas: BrowserCanvas };
};
