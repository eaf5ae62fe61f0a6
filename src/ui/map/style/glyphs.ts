/** MapLibre draws no tile at all if one of its labels needs a glyph range that is not bundled. */

/** Characters of the Material Icons font. Drawn as text, they need no sprite sheet. */
export const ICONS = { camera: '\uE04B', arrow: '\uE55D' } as const;

/**
 * Named `font-first-last`: Latin-1 and Cyrillic in two weights, the other Latin letters that the
 * catalogues' landmarks may have, and the icons.
 */
export const GLYPH_RANGES = [
  'medium-0-255',
  'medium-256-511',
  'medium-512-767',
  'medium-1024-1279',
  'bold-0-255',
  'bold-1024-1279',
  'icons-57344-57599',
  'icons-58624-58879',
] as const;
export type GlyphRange = (typeof GLYPH_RANGES)[number];

/** How a style asks for one of `GLYPH_RANGES`. */
export const GLYPH_RANGE_TEMPLATE = '{fontstack}-{range}';

/** All but printable Latin-1 and the Cyrillic letters of Bulgaria and its neighbours. */
const UNBUNDLED = /[^ -~\u00A1-\u00AC\u00AE-\u00FF\u0400-\u045F]/g;

/** Spells a label with bundled glyphs only: "Călărași" becomes "Calarasi". */
export const drawable = (label: string): string =>
  label
    .replace(/[„“”]/g, '"')
    .replace(/[‘’]/g, "'")
    .replace(/[‐-―]/g, '-')
    .replace(/ı/g, 'i')
    .replace(UNBUNDLED, (character) => character.normalize('NFKD').replace(UNBUNDLED, ''))
    .trim();
