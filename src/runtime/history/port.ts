export interface SharingPort {
  /** Offers a CSV file through the share sheet, or as a download in a browser. */
  shareCsv: (fileName: string, text: string) => Promise<void>;
  /** Opens the system's print dialog, which can also save a PDF. Closing it is no failure. */
  print: (html: string) => Promise<void>;
  /** Deletes whatever copies sharing has left in the app's own folders. */
  discardCopies: () => Promise<void>;
}
