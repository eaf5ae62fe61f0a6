import type { Status, Timestamp } from '@/engine';

import type { Lead } from '../zoneView';

/** Sets a display's colour and shape. */
export type LiveStatus =
  Status | 'notMeasured' | 'stale' | 'waiting' | 'idle' | 'outsideCoverage' | 'ended';

/** What a display shows: rounded figures and translated words. Null is left out. */
export interface LiveContent {
  status: LiveStatus;
  avgKmh: number | null;
  /** Only where it is fit to advise: neither a crawl nor far above the limit. */
  maxToEndKmh: number | null;
  lead: Lead | null;
  remainingKm: number | null;
  lengthKm: number | null;
  limit: number | null;
  /** The status as a word: "Watch". */
  title: string;
  /** "Average 142 km/h". */
  average: string | null;
  /** "Limit 140". */
  limitLabel: string | null;
  /** What to do: "Slow to 110 km/h". */
  advice: string | null;
  /** To the next camera: "4.2 km left", and "4.2 km" where there is no room. */
  distance: { long: string; short: string } | null;
  /** The zone's name, or how the zone before it ended. */
  footnote: string | null;
  /** That the voice is not working, so that its silence means nothing. */
  warning: string | null;
}

/** All that fits over a navigation app. */
export interface Glance {
  /** The one figure that matters, in at most seven characters: "↓110". */
  figure: string;
  /** "4.2 km left". */
  caption: string;
}

export const LIVE_COMMANDS = ['mute', 'unmute', 'stop'] as const;
export type LiveCommand = (typeof LIVE_COMMANDS)[number];

export interface LiveFrame {
  content: LiveContent;
  /** Always in the future. Unless another frame comes first, the system then shows `whenStale`. */
  staleAt: Timestamp;
  whenStale: LiveContent;
  /** For a display that the system will not let live as long as the session. */
  whenRetired: LiveContent;
  /** For Android's chip and badge. Null unless the car is in or just before a zone. */
  glance: { fresh: Glance; stale: Glance } | null;
  isBadgeOn: boolean;
  /** The buttons of a display that can have any. */
  commands: { id: LiveCommand; label: string }[];
  /** `name` is the display's in the system's settings, and `asOf` the figures' time: "at 14:05". */
  labels: { name: string; kmh: string; asOf: string };
}

/** `disabled` in the system's settings, or `deferred` until the app is on screen. */
export type ShowOutcome = 'shown' | 'disabled' | 'deferred';

/** The Live Activity on iOS, and the notification and badge on Android. Calls never overlap. */
export interface LiveDisplayPort {
  /** Creates the display, or updates it, or takes over one that an earlier process left. */
  show: (frame: LiveFrame) => Promise<ShowOutcome>;
  /** Also ends a display left by an earlier process. A farewell stays for the driver to find. */
  end: (farewell?: LiveFrame) => Promise<void>;
  /** Where the system wakes the app as a frame goes stale, calls the listener then. */
  onStale?: (listener: () => Promise<void>) => void;
  onCommand?: (listener: (command: LiveCommand) => Promise<void>) => void;
}
