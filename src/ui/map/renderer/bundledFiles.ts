// Where the full map has been built, metro.config.js puts it in the base map's place.
import tiles from '@assets/map/base.pmtiles';
import boldLatin from '@assets/map/glyphs/bold-0-255.pbf';
import boldCyrillic from '@assets/map/glyphs/bold-1024-1279.pbf';
import cameraIcon from '@assets/map/glyphs/icons-57344-57599.pbf';
import arrowIcon from '@assets/map/glyphs/icons-58624-58879.pbf';
import mediumLatin from '@assets/map/glyphs/medium-0-255.pbf';
import mediumCyrillic from '@assets/map/glyphs/medium-1024-1279.pbf';
import mediumLatinA from '@assets/map/glyphs/medium-256-511.pbf';
import mediumLatinB from '@assets/map/glyphs/medium-512-767.pbf';

import type { GlyphRange } from '../style/glyphs';

export const TILES_ASSET = tiles;

export const GLYPH_ASSETS: Record<GlyphRange, number> = {
  'medium-0-255': mediumLatin,
  'medium-256-511': mediumLatinA,
  'medium-512-767': mediumLatinB,
  'medium-1024-1279': mediumCyrillic,
  'bold-0-255': boldLatin,
  'bold-1024-1279': boldCyrillic,
  'icons-57344-57599': cameraIcon,
  'icons-58624-58879': arrowIcon,
};
