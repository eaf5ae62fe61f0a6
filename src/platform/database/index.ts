import { openDatabaseAsync } from 'expo-sqlite';

import type { DatabasePort } from '@/runtime/storage/port';

export const database: DatabasePort = {
  open: () => openDatabaseAsync('tracker.db'),
  setAside: () => Promise.reject(new Error('The database cannot be set aside.')),
};
