import type { Theme } from '@/look/colors';

const light = {
  land: '#F5F6F7',
  abroad: '#E7E9EC',
  wood: '#EAEEEB',
  builtUp: '#E6E7EA',
  water: '#C6D3DE',
  grid: 'rgba(16, 17, 20, 0.06)',
  border: '#A3A9B4',
  road: '#FFFFFF',
  roadEdge: '#B9BEC7',
  minorRoad: '#D0D4DA',
  waterInk: '#44566A',
};

const dark: typeof light = {
  land: '#17191D',
  abroad: '#0F1013',
  wood: '#181D1C',
  builtUp: '#202329',
  water: '#1B2733',
  grid: 'rgba(244, 245, 247, 0.06)',
  border: '#4C525D',
  road: '#4A505B',
  roadEdge: '#3A3F48',
  minorRoad: '#2F333B',
  waterInk: '#8FA2B6',
};

export type MapColours = ReturnType<typeof mapColours>;

/** Greys, so that on the map too a strong colour is a status or the driver. */
export const mapColours = ({ isDark, tones }: Theme): typeof light & Theme['tones']['plain'] => ({
  ...tones.plain,
  ...(isDark ? dark : light),
});

export type MarkTone = keyof Theme['marks'];

export interface MarkColours {
  colour: string;
  /** For a mark's outline and its icon. */
  rim: string;
}

/** An amber that stands out on a pale map by itself is brown, so there it gets a dark rim instead. */
export const markColours = (tone: MarkTone, { isDark, marks, tones }: Theme): MarkColours =>
  tone === 'watch' && !isDark
    ? { colour: tones.watch.ground, rim: tones.watch.ink }
    : { colour: marks[tone], rim: tones.plain.ground };
