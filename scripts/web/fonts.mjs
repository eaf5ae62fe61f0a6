// A browser gets only the letters and icons that the app can show, a sixth of the whole fonts.
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import subsetFont from 'subset-font';

import { resolve } from '../expo.mjs';
import { filesIn } from '../files.mjs';

const WEIGHTS = ['500Medium', '700Bold', '800ExtraBold'];
const ICON_SET = '@expo/vector-icons/build/vendor/react-native-vector-icons';
/** Zone names are downloaded and searches are typed, so whole alphabets stay: Latin and Cyrillic. */
const ALPHABETS = [
  [0x20, 0x17f],
  [0x218, 0x21b],
  [0x400, 0x45f],
  [0x2010, 0x2026],
];
/** What number formats and official texts add to those. */
const SIGNS = '€№−\u202f';
/** What a browser applies by itself, Bulgarian letterforms among it, and tabular digits. */
const FEATURES = ['calt', 'ccmp', 'kern', 'liga', 'locl', 'mark', 'mkmk', 'tnum'];

const lettersOf = ([first, last]) =>
  Array.from({ length: last - first + 1 }, (_, index) => String.fromCodePoint(first + index));

function iconsNamedIn(source) {
  const codes = JSON.parse(readFileSync(resolve(`${ICON_SET}/glyphmaps/MaterialIcons.json`)));
  const quoted = new Set(source.match(/(?<=['"])[\w-]+(?=['"])/g));
  return Object.entries(codes)
    .filter(([name]) => quoted.has(name))
    .map(([, code]) => String.fromCodePoint(code));
}

export async function writeFonts(folder) {
  const source = filesIn('src')
    .map((file) => readFileSync(path.join('src', file), 'utf8'))
    .join('');

  async function write(font, characters) {
    const subset = await subsetFont(readFileSync(resolve(font)), characters.join(''), {
      targetFormat: 'woff2',
      keepFeatures: FEATURES,
    });
    writeFileSync(path.join(folder, `${path.basename(font, '.ttf')}.woff2`), subset);
  }

  const letters = [...new Set(source + SIGNS), ...ALPHABETS.flatMap(lettersOf)];
  for (const weight of WEIGHTS) {
    await write(`@expo-google-fonts/montserrat/${weight}/Montserrat_${weight}.ttf`, letters);
  }
  await write(`${ICON_SET}/Fonts/MaterialIcons.ttf`, iconsNamedIn(source));
}
