import { Directory, File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { SharingPort } from '@/runtime/history/port';

import { hasCode } from '../nativeError';

/** A4 with margins of 15 mm, in points. iOS does not read the document's own page rule. */
const PAGE = { width: 595, height: 842, margins: { top: 43, right: 43, bottom: 43, left: 43 } };

const exportFolder = (): Directory => new Directory(Paths.cache, 'exports');

function discardCopies(): void {
  const folder = exportFolder();
  if (folder.exists) folder.delete();
}

export const sharing: SharingPort = {
  /** The file outlives the sheet, because on Android the chosen app may read it later. */
  async shareCsv(fileName, text) {
    discardCopies();
    exportFolder().create();
    const file = new File(exportFolder(), fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'text/csv' });
  },
  async print(html) {
    try {
      await printAsync({ html, ...PAGE });
    } catch (error) {
      // iOS reports a dialog that was closed without printing as an error.
      if (!hasCode(error, 'ERR_PRINT_INCOMPLETE')) throw error;
    }
  },
  discardCopies: () => Promise.resolve().then(discardCopies),
};
