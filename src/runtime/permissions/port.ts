/** Why a session cannot start. */
export type LocationProblem =
  | 'notAsked'
  | 'denied'
  | 'approximate'
  | 'servicesOff'
  /** Browsers give no location to a page from plain HTTP, other than this computer's own. */
  | 'insecureOrigin';

export interface PermissionStatus {
  /** Null when precise location is allowed while the app is in use, which is all that it needs. */
  problem: LocationProblem | null;
  /** Null where the platform has no such permission. */
  hasAlways: boolean | null;
  hasNotifications: boolean | null;
  /** "Display over other apps". This and the rest are Android's alone. */
  hasOverlay?: boolean;
  isBatteryOptimised?: boolean;
  doesSaverStopGps?: boolean;
}

export type Permission = 'whileUsing' | 'always' | 'notifications';

/** What Android has no dialog for. A request opens its page in the system's settings. */
export type SystemSwitch = 'overlay' | 'battery' | 'saver';

export interface PermissionsPort {
  check: () => Promise<PermissionStatus>;
  request: (permission: Permission | SystemSwitch) => Promise<void>;
  /** Calls the listener when the status may have changed with the app still on screen. */
  onChange?: (listener: () => void) => void;
  /** Null in a browser, which lets no page open its settings. */
  openSettings: ((problem: LocationProblem | null) => Promise<void>) | null;
}
