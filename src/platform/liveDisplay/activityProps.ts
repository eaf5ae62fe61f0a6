import type { ImageProps } from '@expo/ui/swift-ui';

import { roadSign, themes, type Palette } from '@/look/colors';
import type { LiveContent, LiveFrame, LiveStatus } from '@/runtime/liveDisplay/port';

import { markOf, TONES } from './tones';

type SymbolName = NonNullable<ImageProps['systemName']>;

/** Content with its look. */
interface Face extends LiveContent {
  symbol: SymbolName;
  light: Palette;
  dark: Palette;
  /** On the Dynamic Island, which is always black. */
  mark: string;
}

/** All that the layout knows, since it can import nothing. iOS allows 4 KB of it. */
export interface ActivityProps {
  fresh: Face;
  stale: Face;
  kmh: string;
  sign: typeof roadSign;
}

const SYMBOLS: Record<LiveStatus, SymbolName> = {
  safe: 'checkmark.circle.fill',
  watch: 'exclamationmark.triangle.fill',
  over: 'exclamationmark.octagon.fill',
  notMeasured: 'minus.circle',
  stale: 'location.slash.fill',
  waiting: 'location',
  idle: 'location.north.fill',
  outsideCoverage: 'globe',
  ended: 'stop.circle',
};

/** More than a line holds. A downloaded name of any length then fits in the 4 KB. */
const MAX_FOOTNOTE_LENGTH = 80;

const faceOf = (content: LiveContent): Face => ({
  ...content,
  footnote: content.footnote?.slice(0, MAX_FOOTNOTE_LENGTH) ?? null,
  symbol: SYMBOLS[content.status],
  light: themes.light.tones[TONES[content.status]],
  dark: themes.dark.tones[TONES[content.status]],
  mark: markOf(content.status, themes.dark),
});

export const propsOf = ({ content, whenStale, labels }: LiveFrame): ActivityProps => ({
  fresh: faceOf(content),
  stale: faceOf(whenStale),
  kmh: labels.kmh,
  sign: roadSign,
});

/** An activity's last words, which stand whether or not iOS counts it as stale. */
export const lastPropsOf = (frame: LiveFrame, content: LiveContent): ActivityProps =>
  propsOf({ ...frame, content, whenStale: content });
