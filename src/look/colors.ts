/** The colours of LOOK.md, for the screens, the live displays and the icons alike. */

/** What a field of colour means. `plain` is the ground itself, and `quiet` a shade of it. */
export type Tone = 'plain' | 'quiet' | 'safe' | 'watch' | 'over' | 'neutral' | 'practice';

/** A field of colour, and what is drawn on it. */
export interface Palette {
  ground: string;
  ink: string;
  /** For secondary text. */
  softInk: string;
  /** For hairlines, outlines and the empty part of a bar. */
  line: string;
}

export interface Theme {
  isDark: boolean;
  tones: Record<Tone, Palette>;
  /** Each tone as a line, icon or word on the plain ground. */
  marks: Record<Exclude<Tone, 'plain' | 'quiet'>, string>;
}

const flood = (ground: string, ink: string): Palette => ({
  ground,
  ink,
  softInk: ink,
  line: `${ink}52`,
});

export const themes: Record<'light' | 'dark', Theme> = {
  light: {
    isDark: false,
    tones: {
      plain: { ground: '#FFFFFF', ink: '#101114', softInk: '#555B66', line: '#D5D8DE' },
      quiet: { ground: '#EEF0F3', ink: '#101114', softInk: '#4B515B', line: '#C5C9D1' },
      safe: flood('#075E36', '#FFFFFF'),
      watch: flood('#FFC21A', '#1A1200'),
      over: flood('#AB0F1C', '#FFFFFF'),
      neutral: flood('#474D57', '#FFFFFF'),
      practice: flood('#1436C4', '#FFFFFF'),
    },
    marks: {
      safe: '#0A7D47',
      watch: '#A36400',
      over: '#C8101F',
      neutral: '#626975',
      practice: '#1436C4',
    },
  },
  dark: {
    isDark: true,
    tones: {
      plain: { ground: '#0B0C0E', ink: '#F4F5F7', softInk: '#A6ACB7', line: '#33373F' },
      quiet: { ground: '#1A1C21', ink: '#F4F5F7', softInk: '#B0B6C0', line: '#3E434C' },
      safe: flood('#06361F', '#A6F5C8'),
      watch: flood('#523700', '#FFDF85'),
      over: flood('#7A0A14', '#FFE9E9'),
      neutral: flood('#2A2E35', '#E2E5EA'),
      practice: flood('#182C8A', '#DCE4FF'),
    },
    marks: {
      safe: '#3DDC8B',
      watch: '#FFC21A',
      over: '#FF6B72',
      neutral: '#9AA1AD',
      practice: '#8AA4FF',
    },
  },
};

/** A road sign has the same colours by day and by night. */
export const roadSign = { ring: '#D3121F', ground: '#FFFFFF', ink: '#101114' } as const;
export const scrim = '#000000A6';
/** Of a figure that is no longer live: as faint as it can be and keep a contrast of 4.5:1. */
export const staleOpacity = 0.65;

/** Whether a field is dark enough to need a light status bar. */
export const isDarkField = ({ isDark }: Theme, tone: Tone): boolean =>
  isDark || !['plain', 'quiet', 'watch'].includes(tone);
