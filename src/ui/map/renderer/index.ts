import { TransformRequestManager } from '@maplibre/maplibre-react-native';

import { PhoneCanvas } from './PhoneCanvas';
import { prepareBlankStyle, prepareGlyphs, prepareTiles } from './phoneFiles';
import type { LoadRenderer } from './types';

export const loadRenderer: LoadRenderer = async () => {
  const [tiles, glyphs] = await Promise.all([prepareTiles(), prepareGlyphs()]);

  // On iOS a new map starts to fetch MapLibre's online demo style before it is given ours.
  TransformRequestManager.addUrlTransform({
    id: 'offline',
    find: '^https?://.*',
    replace: prepareBlankStyle(),
  });
  return { urls: { tiles, glyphs }, Canvas: PhoneCanvas };
};
