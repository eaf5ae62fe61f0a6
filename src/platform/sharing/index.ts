import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { SharingPort } from '@/runtime/history/port';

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
  discardCopies: () => Promise.resolve().then(discardCopies),
};
