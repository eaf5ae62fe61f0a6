/** Tiles, glyphs and workers stay in memory, so that the map outlives the connection. */

import { Asset } from 'expo-asset';
import { addProtocol, prewarm, setWorkerUrl } from 'maplibre-gl';
import { FileSource, PMTiles, Protocol } from 'pmtiles';

import { checkArchive } from '../archive';
import { BrowserCanvas } from './BrowserCanvas';
import { GLYPH_ASSETS, TILES_ASSET } from './bundledFiles';
import type { LoadRenderer } from './types';
import { GLYPH_RANGE_TEMPLATE } from '../style/glyphs';

async function fetchFile(url: string): Promise<Blob> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`${url} is missing.`);
  return response.blob();
}

const fetchAsset = (module: number): Promise<Blob> => fetchFile(Asset.fromModule(module).uri);

/** Left to fetch its worker itself, maplibre-gl would meet a failure with a blank map. */
async function startWorker(): Promise<void> {
  setWorkerUrl(URL.createObjectURL(await fetchFile('vendor/maplibre-gl-worker.mjs')));
  prewarm();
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
  const [tiles, glyphs] = await Promise.all([holdTiles(), holdGlyphs(), startWorker()]);
  return { urls: { tiles, glyphs }, Canvas: BrowserCanvas };
};
