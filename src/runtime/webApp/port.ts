/** How this browser installs a page: by its own prompt, or by one of three menus. */
export type InstallWay = 'prompt' | 'shareMenu' | 'fileMenu' | 'browserMenu';

export interface WebAppStatus {
  /** Of the copy that lets the app open and work with no connection. */
  offlineCopy: 'saving' | 'saved' | 'missing';
  /** A newer version is downloaded, and waits. */
  hasUpdate: boolean;
  /** Null in the installed app. */
  installWay: InstallWay | null;
  /** The browser has promised not to erase the app's data by itself. */
  isPersistent: boolean;
}

/** What only a page in a browser has. */
export interface WebAppPort {
  onStatus: (listener: (change: Partial<WebAppStatus>) => void) => void;
  onHidden: (listener: () => void) => void;
  onOnline: (listener: () => void) => void;
  /** Whether anything has been tapped or typed since the page was loaded. */
  wasUsed: () => boolean;
  /** Saves the offline copy if there is none, and otherwise looks for a newer version. */
  keepOffline: () => Promise<void>;
  promptInstall: () => Promise<void>;
  /** Makes the waiting version the one that the next load shows. */
  activateUpdate: () => Promise<void>;
  reload: () => void;
}
