import { roadSign, themes, type Palette } from '@/look/colors';
import type { LiveContent, LiveFrame } from '@/runtime/liveDisplay/port';

import { LOOKS, markOf, type Look } from './looks';

/** Content with its look. */
interface Face extends LiveContent {
  symbol: Look['symbol'];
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
  /** iOS may never redraw the activity of a force-quit app, so the figures carry their time. */
  asOf: string;
  sign: typeof roadSign;
}

/** More than a line holds. A downloaded name of any length then fits in the 4 KB. */
const MAX_FOOTNOTE_LENGTH = 80;

const faceOf = (content: LiveContent): Face => ({
  ...content,
  footnote: content.footnote?.slice(0, MAX_FOOTNOTE_LENGTH) ?? null,
  symbol: LOOKS[content.status].symbol,
  light: themes.light.tones[LOOKS[content.status].tone],
  dark: themes.dark.tones[LOOKS[content.status].tone],
  mark: markOf(content.status, themes.dark),
});

export const propsOf = ({ content, whenStale, labels }: LiveFrame): ActivityProps => ({
  fresh: faceOf(content),
  stale: faceOf(whenStale),
  kmh: labels.kmh,
  asOf: labels.asOf,
  sign: roadSign,
});

/** An activity's last words, which stand whether or not iOS counts it as stale. */
export const lastPropsOf = (frame: LiveFrame, content: LiveContent): ActivityProps =>
  propsOf({ ...frame, content, whenStale: content });
