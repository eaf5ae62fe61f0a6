import type { FixReceiver, LocationPort } from '@/runtime/drive/port';

import { toFix } from './toFix';
import { noteAnswer } from '../permissions/browserAnswer';

let receive: FixReceiver | undefined;
let watchId: number | undefined;

function endWatch(): void {
  if (watchId !== undefined) navigator.geolocation.clearWatch(watchId);
  watchId = undefined;
}

function fail(error: GeolocationPositionError): void {
  noteAnswer(error);
  // A watch outlives a lost signal, but not a refusal.
  if (error.code === error.PERMISSION_DENIED) endWatch();
  void receive?.([]);
}

/** A browser chooses its own rate. */
export const location: LocationPort = {
  onFixes: (listener) => {
    receive = listener;
  },
  track: () => {
    watchId ??= navigator.geolocation.watchPosition(
      (position) => void receive?.([toFix(position)]),
      fail,
      { enableHighAccuracy: true },
    );
    return Promise.resolve();
  },
  stop: () => {
    endWatch();
    return Promise.resolve();
  },
};
