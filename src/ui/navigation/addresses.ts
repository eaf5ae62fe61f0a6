import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';

import type { Routes } from './routes';

const PATHS: Record<keyof Routes, string> = {
  Welcome: 'welcome',
  Drive: '',
  Practice: 'practice/:zoneId?',
  Zones: 'zones',
  MapFocus: 'zones/:zoneId',
  History: 'history',
  TripDetail: 'history/:tripId',
  TripMap: 'history/:tripId/map',
  Settings: 'settings',
  Licences: 'licences',
};

/** In a browser each screen has an address, so that Back, Forward and reload do as expected. */
export const addressesFrom = (home: 'Welcome' | 'Drive'): LinkingOptions<Routes> => ({
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: { initialRouteName: home, screens: PATHS },
});
