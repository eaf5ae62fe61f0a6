export interface AudioSession {
  /** Ducks other audio, and resolves once a Bluetooth speaker has had time to wake. */
  open: () => Promise<void>;
  /** Restores other audio. */
  close: () => Promise<void>;
}
