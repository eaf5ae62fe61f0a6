import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { projectPath } from '../paths';

export const FULL_MAP_FILE = projectPath('assets', 'map', 'bulgaria.pmtiles');
export const BASE_MAP_FILE = projectPath('assets', 'map', 'base.pmtiles');
export const GLYPHS_FOLDER = projectPath('assets', 'map', 'glyphs');

export const megabytes = (bytes: number): string => `${(bytes / 1e6).toFixed(1)} MB`;

export async function withTempFolder<T>(work: (folder: string) => Promise<T>): Promise<T> {
  const folder = await mkdtemp(path.join(tmpdir(), 'average-speed-map-'));
  try {
    return await work(folder);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
