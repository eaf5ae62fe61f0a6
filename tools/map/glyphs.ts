import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { drawable, GLYPH_RANGES, ICONS } from '@/ui/map/style/glyphs';

import { GLYPHS_FOLDER } from './files';
import { withPackages } from './withPackages';

interface Fontnik {
  range: (
    options: { font: Buffer; start: number; end: number },
    done: (error: Error | null, glyphs: Buffer) => void,
  ) => void;
}

const isLetter = (character: string): boolean => drawable(`a${character}a`) === `a${character}a`;
const mayBeInLandmark = (character: string): boolean =>
  isLetter(character) || /[\u0100-\u017F\u0218-\u021B]/.test(character);
const isIcon = (character: string): boolean => Object.values<string>(ICONS).includes(character);

/** The interface's own fonts, and which of their characters the map uses. */
const FONTS = {
  medium: ['@expo-google-fonts/montserrat/500Medium/Montserrat_500Medium.ttf', mayBeInLandmark],
  bold: ['@expo-google-fonts/montserrat/700Bold/Montserrat_700Bold.ttf', isLetter],
  icons: [
    '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialIcons.ttf',
    isIcon,
  ],
} as const;

export const buildGlyphs = (): Promise<void> =>
  withPackages({ fontnik: '0.7.7' }, async (borrow) => {
    const render = promisify((borrow('fontnik') as Fontnik).range);
    for (const [name, [file, isUsed]] of Object.entries(FONTS)) {
      const font = await readFile(require.resolve(file));
      for (const range of GLYPH_RANGES.filter((each) => each.startsWith(name))) {
        const first = Number(range.split('-')[1]);
        const used = Array.from({ length: 256 }, (_, index) => first + index).filter((code) =>
          isUsed(String.fromCharCode(code)),
        );
        const glyphs = await render({ font, start: Math.min(...used), end: Math.max(...used) });
        await writeFile(path.join(GLYPHS_FOLDER, `${range}.pbf`), glyphs);
      }
    }
    console.log(`Wrote ${GLYPH_RANGES.length} ranges to ${GLYPHS_FOLDER}`);
  });
