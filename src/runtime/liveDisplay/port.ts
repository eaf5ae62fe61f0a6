import type { RunningDriveView } from '@/engine';

/** The Live Activity on iOS, and the ongoing notification on Android. */
export interface LiveDisplayPort {
  /** Creates the display if there is none and the system allows it now, and updates it otherwise. */
  show: (view: RunningDriveView) => Promise<void>;
  /** Also ends a display left by an earlier process. */
  end: () => Promise<void>;
}
