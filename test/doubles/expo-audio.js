/** The iOS module. The app does not use Android's. */
import { Platform } from 'react-native';

import { afterMs, isInForeground, native, onDevice } from '../support/device';

const CLIP_MS = 500;

/** For tests: the system's side. */
export const system = onDevice('audio', () => ({
  /** An error with which the audio session is refused, as during a call. */
  refusal: null,
  /** A player is made, but never plays or reports. */
  isPlayerBroken: false,
}));

let mode = {};
let isActive = false;

/** For doubles: whether other apps' music is turned down. */
export const isSessionDucking = () => mode.interruptionMode === 'duckOthers' && isActive;

/** For doubles: iOS mutes an app on silent or in the background, unless its session says not to. */
export const isSessionAudible = () =>
  Boolean(mode.playsInSilentMode && (isInForeground() || mode.shouldPlayInBackground));

/** For tests: when a call that interrupted the app ends, the module activates the session unasked. */
export function endCall() {
  isActive = true;
}

export const setAudioModeAsync = native((next) => {
  if (Platform.OS === 'android') throw new Error('This would switch the speakerphone on.');
  const needsPlayback = next.interruptionMode === 'duckOthers' || next.shouldPlayInBackground;
  if (needsPlayback && !next.playsInSilentMode) {
    throw new Error('Impossible audio mode: playsInSilentMode == false');
  }
  mode = next;
});

export const setIsAudioActiveAsync = native((active) => {
  if (active && system.refusal) throw system.refusal;
  isActive = active;
});

export function createAudioPlayer() {
  const listeners = [];
  const finish = () => {
    for (const listener of listeners) listener({ didJustFinish: true, error: null });
  };
  let cancel;
  return {
    addListener: (_event, listener) => void listeners.push(listener),
    play: () => {
      if (!system.isPlayerBroken) cancel = afterMs(CLIP_MS, finish);
    },
    release: () => cancel?.(),
  };
}
