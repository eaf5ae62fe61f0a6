/** Why a session cannot start. */
export type LocationProblem = 'notAsked' | 'denied' | 'approximate' | 'servicesOff';

export interface PermissionStatus {
  /** Null when precise location is allowed while the app is in use, which is all that it needs. */
  problem: LocationProblem | null;
  /** Null where the platform has no such permission. */
  hasAlways: boolean | null;
  hasNotifications: boolean | null;
}

export type Permission = 'whileUsing' | 'always' | 'notifications';

export interface PermissionsPort {
  check: () => Promise<PermissionStatus>;
  request: (permission: Permission) => Promise<void>;
  /** Null in a browser, which lets no page open its settings. */
  openSettings: ((problem: LocationProblem | null) => Promise<void>) | null;
}
