import type { Fix } from '@/engine';
import type { LocationPort } from '@/runtime/drive/port';

let receive: ((fixes: Fix[]) => Promise<void>) | undefined;
let watchId: number | undefined;

const toFix = ({ coords, timestamp }: GeolocationPosition): Fix => ({
  lat: coords.latitude,
  lon: coords.longitude,
  at: timestamp,
  speedMps: coords.speed,
  headingDeg: coords.heading,
  accuracyM: coords.accuracy,
});

/** A browser chooses its own rate. */
export const location: LocationPort = {
  onFixes: (listener) => {
    receive = listener;
  },
  track: () => {
    watchId ??= navigator.geolocation.watchPosition(
      (position) => void receive?.([toFix(position)]),
      () => void receive?.([]),
      { enableHighAccuracy: true },
    );
    return Promise.resolve();
  },
  stop: () => {
    if (watchId !== undefined) navigator.geolocation.clearWatch(watchId);
    watchId = undefined;
    return Promise.resolve();
  },
};
