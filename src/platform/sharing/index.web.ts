import type { SharingPort } from '@/runtime/history/port';

import { discardPrintFrame, printInFrame } from './printFrame';

/** Kept past the click, because Safari reads it only when the download has been allowed. */
let lastUrl = '';

export const sharing: SharingPort = {
  async shareCsv(fileName, text) {
    await sharing.discardCopies();
    lastUrl = URL.createObjectURL(new Blob([text], { type: 'text/csv;charset=utf-8' }));
    Object.assign(document.createElement('a'), { href: lastUrl, download: fileName }).click();
  },
  print: printInFrame,
  discardCopies() {
    discardPrintFrame();
    URL.revokeObjectURL(lastUrl);
    return Promise.resolve();
  },
};
