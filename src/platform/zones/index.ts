import NetInfo from '@react-native-community/netinfo';
import { Platform } from 'react-native';

import type { ZonesPort } from '@/runtime/zones/port';

import { ownAddress } from './address';
import { createHttpsSource } from './httpsSource';

const url = process.env.EXPO_PUBLIC_ZONES_URL || ownAddress();

/**
 * A phone would name its system version and languages, and ignores the `cache` option. In a browser
 * these headers need a CORS preflight, which static hosts do not answer.
 */
const headers = Platform.select({
  native: {
    'Accept-Language': '*',
    'Cache-Control': 'no-cache, no-store',
    'User-Agent': 'average-speed-tracker',
  },
});

// Left alone, NetInfo polls Google every minute on iOS, and the page's own server in a browser.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const zones: ZonesPort = {
  readBundled: (): unknown => require('@assets/zones.json'),
  source: url ? createHttpsSource(url, headers) : null,
  // Unlike `fetch`, `refresh` never answers from before the app was suspended. Null is "unknown".
  isOnline: async () => (await NetInfo.refresh()).isConnected !== false,
};
