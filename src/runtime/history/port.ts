export interface SharingPort {
  /** Offers a CSV file through the share sheet, or as a download in a browser. */
  shareCsv: (fileName: string, text: string) => Promise<void>;
  /** Deletes whatever copies sharing has left in the app's own folders. */
  discardCopies: () => Promise<void>;
}
