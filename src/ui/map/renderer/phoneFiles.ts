/**
 * MapLibre cannot read ranges of a file inside an APK, so on both phones it is given plain files.
 * Their paths are found anew at each launch, since iOS moves an app's folders when it updates.
 */

import { Asset } from 'expo-asset';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { checkIndex, DamagedMapError } from '../archive';
import { GLYPH_ASSETS, TILES_ASSET } from './bundledFiles';
import { GLYPH_RANGE_TEMPLATE } from '../style/glyphs';

function mapFolder(): Directory {
  const folder = new Directory(Paths.cache, 'map');
  folder.create({ idempotent: true });
  return folder;
}

/** Android copies an asset to the cache, and again if the copy is damaged. iOS reads it in place. */
async function unpack(module: number): Promise<{ file: File; md5: string | null }> {
  const { localUri, hash } = await Asset.fromModule(module).downloadAsync();
  if (localUri === null) throw new DamagedMapError('is missing');
  return { file: new File(localUri), md5: hash };
}

export async function prepareTiles(): Promise<string> {
  const { file, md5 } = await unpack(TILES_ASSET);
  const handle = file.open(FileMode.ReadOnly);
  try {
    checkIndex({
      size: file.size,
      read: (offset, length) => {
        handle.offset = offset;
        return handle.readBytes(length);
      },
    });
  } finally {
    handle.close();
  }

  // Hashing the whole file blocks JavaScript, so it is done once for each map.
  const receipt = new File(mapFolder(), `${String(md5)}.checked`);
  if (!receipt.exists) {
    if (file.md5 !== md5) throw new DamagedMapError('has corrupt tiles');
    receipt.create();
  }
  return `pmtiles://${file.uri}`;
}

/** Bundling renames assets, and a style can only ask for glyphs by a pattern of names. */
export async function prepareGlyphs(): Promise<string> {
  const folder = mapFolder();
  await Promise.all(
    Object.entries(GLYPH_ASSETS).map(async ([range, module]) => {
      const { file } = await unpack(module);
      new File(folder, `${range}.pbf`).write(await file.bytes());
    }),
  );
  return `${folder.uri}${GLYPH_RANGE_TEMPLATE}.pbf`;
}

export function prepareBlankStyle(): string {
  const file = new File(mapFolder(), 'blank-style.json');
  file.write(JSON.stringify({ version: 8, sources: {}, layers: [] }));
  return file.uri;
}
