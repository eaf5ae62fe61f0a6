import type { Status, Timestamp } from '@/engine';

/** Sets a display's colour and shape. */
export type LiveStatus =
  Status | 'notMeasured' | 'stale' | 'waiting' | 'idle' | 'outsideCoverage' | 'ended';

/** What a display shows: rounded figures and translated words. Null is left out. */
export interface LiveContent {
  status: LiveStatus;
  avgKmh: number | null;
  /** Only where it is fit to advise: neither a crawl nor far above the limit. */
  maxToEndKmh: number | null;
  remainingKm: number | null;
  lengthKm: number | null;
  limit: number | null;
  /** The status as a word: "Watch". */
  title: string;
  /** "Average 142 km/h". */
  average: string | null;
  /** "Limit 140". */
  limitLabel: string | null;
  /** What to do: "Hold 114 km/h". */
  advice: string | null;
  /** To the next camera: "4.2 km left", and "4.2 km" where there is no room. */
  distance: { long: string; short: string } | null;
  /** The zone's name, or how the zone before it ended. */
  footnote: string | null;
}

export interface LiveFrame {
  content: LiveContent;
  /** Always in the future. Unless another frame comes first, the system then shows `whenStale`. */
  staleAt: Timestamp;
  whenStale: LiveContent;
  /** For a display that the system will not let live as long as the session. */
  whenRetired: LiveContent;
  /** `name` is the display's in the system's settings. */
  labels: { name: string; kmh: string };
}

/** `disabled` in the system's settings, or `deferred` until the app is on screen. */
export type ShowOutcome = 'shown' | 'disabled' | 'deferred';

/** The Live Activity on iOS, and the ongoing notification on Android. Calls never overlap. */
export interface LiveDisplayPort {
  /** Creates the display, or updates it, or takes over one that an earlier process left. */
  show: (frame: LiveFrame) => Promise<ShowOutcome>;
  /** Also ends a display left by an earlier process. A farewell stays for the driver to find. */
  end: (farewell?: LiveFrame) => Promise<void>;
  /** Where the system wakes the app as a frame goes stale, calls the listener then. */
  onStale?: (listener: () => Promise<void>) => void;
}
