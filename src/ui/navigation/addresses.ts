import { getPathFromState, getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';

import { SETTINGS_TOPICS, type Routes } from './routes';

const PATHS: Record<keyof Routes, string> = {
  Welcome: 'welcome',
  Drive: '',
  Practice: 'practice/:zoneId?',
  Zones: 'zones',
  Journey: 'journey',
  JourneyPlace: 'journey/:stop(from|via|to)',
  JourneyMap: 'journey/map',
  MapFocus: 'zones/:zoneId',
  History: 'history',
  TripDetail: 'history/:tripId',
  TripMap: 'history/:tripId/map',
  Ticket: 'ticket',
  Settings: 'settings',
  SettingsTopic: `settings/:topic(${SETTINGS_TOPICS.join('|')})`,
  Licences: 'licences',
  Privacy: 'privacy',
};

/** The path under which the app is hosted, with no slash at its end. */
const hostPath = (): string => new URL(document.baseURI).pathname.slice(0, -1);

/** In a browser each screen has an address, so that Back, Forward and reload do as expected. */
export const addressesFrom = (home: 'Welcome' | 'Drive'): LinkingOptions<Routes> => ({
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: { initialRouteName: home, screens: PATHS },
  // `config.path` would drop the slash after that path, and so leave the service worker's scope.
  getStateFromPath: (path, config) => getStateFromPath(path.slice(hostPath().length), config),
  getPathFromState: (state, config) => hostPath() + getPathFromState(state, config),
});
