import type { SharingPort } from '@/runtime/history/port';

export const sharing: SharingPort = {
  shareCsv: () => Promise.reject(new Error('Sharing is not available.')),
};
