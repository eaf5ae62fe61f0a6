import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { PbfReader } from 'pbf';

import { catalogues, LANGUAGES } from '@/i18n/language';
import { themes } from '@/look/colors';
import { checkArchive } from '@/ui/map/archive';
import {
  driverOverlay,
  entryArrowOverlay,
  markedZoneOverlay,
  zonesOverlay,
} from '@/ui/map/overlays';
import { createStyle, withOverlays } from '@/ui/map/style';
import { drawable, GLYPH_RANGES } from '@/ui/map/style/glyphs';

import { bundledZones } from '../../../dev/bundledZones';
import landmarks from '../../../tools/map/base/landmarks.json';
import { BASE_MAP_FILE, GLYPHS_FOLDER } from '../../../tools/map/files';
import { labelsFor } from '../../../tools/map/labels';
import { visibleTiles } from '../../../tools/map/tiles';
import { contentsOf, openArchive, tileAt } from '../../support/tiles';

const [zone] = bundledZones;
const URLS = { tiles: 'pmtiles://map', glyphs: 'glyphs://{fontstack}-{range}' };

const wholeStyle = (theme, language) =>
  withOverlays(createStyle(URLS, theme, language), [
    zonesOverlay(bundledZones, theme, language),
    markedZoneOverlay(zone, 'watch', theme),
    entryArrowOverlay(zone, 'watch', theme),
    driverOverlay({ ...zone.entry, headingDeg: 90 }, theme),
  ]);

/** The characters in a font's files. Field 1 is a font, its 3 a glyph, and that one's 1 its code. */
function charactersOf(font) {
  const characters = new Set();
  const inField = (wanted, read) => (field, _, pbf) => field === wanted && read(pbf);
  const glyph = inField(1, (pbf) => characters.add(String.fromCharCode(pbf.readVarint())));
  const stack = inField(3, (pbf) => pbf.readMessage(glyph));
  for (const range of GLYPH_RANGES.filter((name) => name.startsWith(`${font}-`))) {
    const file = readFileSync(path.join(GLYPHS_FOLDER, `${range}.pbf`));
    new PbfReader(file).readFields(inField(1, (pbf) => pbf.readMessage(stack)));
  }
  return characters;
}

function missingFrom(font, text) {
  const bundled = charactersOf(font);
  return [...new Set(text)].filter((character) => !bundled.has(character));
}

const EVERY_CHARACTER = Array.from({ length: 0x20000 }, (_, code) =>
  String.fromCodePoint(code),
).join('');

describe.each(
  Object.keys(themes).flatMap((theme) => LANGUAGES.map((language) => [theme, language])),
)('the %s style in %s', (theme, language) => {
  const style = wholeStyle(themes[theme], language);

  test('passes the validator and names no address', () => {
    expect(validateStyleMin(style)).toEqual([]);
    expect(JSON.stringify(style)).not.toMatch(/https?:/);
  });

  test('labels in its own script only', () => {
    const local = style.layers.filter((layer) => layer['source-layer'] !== 'landmark');
    expect(new Set(JSON.stringify(local).match(/name:\w+/g))).toEqual(
      new Set([language === 'bg' ? 'name:bg' : 'name:en']),
    );
  });
});

describe('glyphs', () => {
  test('the files are exactly the ranges that the app loads', () => {
    const files = readdirSync(GLYPHS_FOLDER).filter((name) => name.endsWith('.pbf'));
    expect(files.sort()).toEqual(GLYPH_RANGES.map((range) => `${range}.pbf`).sort());
  });

  test('every label layer can draw whatever text may reach it', () => {
    const anyName = drawable(EVERY_CHARACTER);
    const labels = wholeStyle(themes.light, 'bg').layers.filter(({ type }) => type === 'symbol');
    const missing = labels.flatMap(({ layout: { 'text-font': font, 'text-field': field } }) =>
      missingFrom(font.join(), typeof field === 'string' ? field : anyName),
    );
    expect(labels.length).toBeGreaterThan(10);
    expect(missing).toEqual([]);
  });

  test.each(LANGUAGES)('each landmark has a name in %s that can be drawn', (language) => {
    const names = catalogues[language].map.landmarks;
    const inTiles = [...landmarks.areas, ...landmarks.cities].map(({ en }) => en);
    expect(Object.keys(names)).toEqual(inTiles);
    expect(missingFrom('medium', Object.values(names).join(''))).toEqual([]);
  });

  test('a downloaded zone may have any name', () => {
    const { data } = zonesOverlay(
      [{ ...zone, nameBg: 'Възел „№5“ – Ştefan 🚧' }],
      themes.light,
      'bg',
    );
    const names = data.features.flatMap(({ properties }) => properties.name ?? []);
    expect(names).toEqual(['Възел "No5"', 'Stefan']);
  });

  test.each([
    ['София', 'Sofia'],
    ['Велико Търново', 'Veliko Tarnovo'],
    ['Зајечар', 'Zajechar'],
    ['Călărași', 'Calarasi'],
    ['Kırklareli', 'Kirklareli'],
  ])('%s is %s in English', (name, english) => {
    expect(labelsFor(name)['name:en']).toBe(english);
  });

  test('an English label never holds Cyrillic, or a letter that is not bundled', () => {
    const english = labelsFor([...EVERY_CHARACTER.slice(0, 0x2200)].join(' '))['name:en'];
    expect(english).not.toMatch(/\p{Script=Cyrillic}/u);
    expect(missingFrom('medium', english)).toEqual([]);
  });
});

describe('the base map', () => {
  const archive = openArchive(BASE_MAP_FILE);

  test('is sound and at most 3 MB', () => {
    checkArchive(readFileSync(BASE_MAP_FILE));
    expect(statSync(BASE_MAP_FILE).size).toBeLessThanOrEqual(3e6);
  });

  test.each([
    ['the Black Sea', [42.7, 28.3], 'sea'],
    ['the Iskar reservoir', [42.46, 23.58], 'water'],
    ['the Danube at Ruse', [43.86, 25.95], 'water'],
    ['the border at Kulata', [41.38, 23.35], 'border'],
    ['the Trakia motorway at Vakarel', [42.55, 23.703], 'transportation'],
  ])('has %s', async (_, point, layer) => {
    expect(await contentsOf(archive, tileAt(point, 12))).toHaveProperty(layer);
  });

  test('has the 27 provincial capitals', async () => {
    const { place } = await contentsOf(archive, tileAt([42.7, 25], 3));
    expect(place.filter((each) => each.class === 'city')).toHaveLength(27);
    expect(place).toContainEqual({ class: 'city', 'name:bg': 'Кърджали', 'name:en': 'Kardzhali' });
  });

  test('has a glyph for every character of every label', async () => {
    let text = '';
    for (const address of visibleTiles().filter(([zoom]) => zoom === 6)) {
      const features = Object.values(await contentsOf(archive, address)).flat();
      text += features.flatMap(Object.values).join('');
    }
    expect(text).toContain('Black Sea');
    for (const font of ['medium', 'bold']) {
      expect(missingFrom(font, text)).toEqual([]);
    }
  });
});
