import { Platform } from 'react-native';

import { afterMs, isInForeground, native, onDevice } from '../support/device';

const isAndroid = Platform.OS === 'android';
const CLIP_MS = 20_000;

/** For tests: the system's side. */
export const system = onDevice('audio', () => ({
  /** An error with which the audio session is refused, as during a call. */
  refusal: null,
  /** A player is made, but never plays or reports. */
  isPlayerBroken: false,
}));

let mode = {};
let isActive = isAndroid;
const playing = new Set();

/** For tests: whether other apps' music is turned down. Android does it only for a player. */
export const isDucking = () =>
  mode.interruptionMode === 'duckOthers' && isActive && (!isAndroid || playing.size > 0);

/** For doubles: iOS mutes an app on silent or in the background, unless its session says not to. */
export const isSessionAudible = () =>
  isAndroid || Boolean(mode.playsInSilentMode && (isInForeground() || mode.shouldPlayInBackground));

export const setAudioModeAsync = native((next) => {
  const needsPlayback = next.interruptionMode === 'duckOthers' || next.shouldPlayInBackground;
  if (!isAndroid && needsPlayback && !next.playsInSilentMode) {
    throw new Error('Impossible audio mode: playsInSilentMode == false');
  }
  mode = next;
});

export const setIsAudioActiveAsync = native((active) => {
  if (active && system.refusal) throw system.refusal;
  if (!active) for (const player of playing) player.pause();
  isActive = active;
});

export function createAudioPlayer(_source, { updateInterval = 500 } = {}) {
  const listeners = new Set();
  let playedMs = 0;
  let isReleased = false;
  let cancel;

  const advance = () => {
    playedMs += updateInterval;
    const didJustFinish = playedMs >= CLIP_MS;
    if (didJustFinish) player.pause();
    else cancel = afterMs(updateInterval, advance);
    const status = { currentTime: playedMs / 1000, playing: !didJustFinish, didJustFinish };
    for (const listener of [...listeners]) listener({ ...status, error: null });
  };

  const player = {
    addListener: (_event, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    play: () => {
      if (isReleased) throw new Error('Cannot use shared object that was already released');
      if (system.isPlayerBroken || playing.has(player) || (isAndroid && !isActive)) return;
      isActive = true;
      playing.add(player);
      cancel = afterMs(updateInterval, advance);
    },
    pause: () => {
      if (isReleased) throw new Error('Cannot use shared object that was already released');
      cancel?.();
      playing.delete(player);
    },
    /** Only takes the player off the module's list: it plays on. */
    remove: () => {},
    release: () => {
      if (!isReleased) player.pause();
      isReleased = true;
    },
  };
  return player;
}
