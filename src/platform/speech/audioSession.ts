import { createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';

import { createSerial } from '@/runtime/serial';
import silence from '@assets/silence.wav';

/** The clip lasts half a second. A player that has not finished by now is not going to. */
const LEAD_IN_DEADLINE_MS = 1500;

const ALWAYS_AUDIBLE = { playsInSilentMode: true, shouldPlayInBackground: true };

/** So that a stop during `openAudio` closes the session after it has opened, not before. */
const inTurn = createSerial();

/** A car's Bluetooth drops the beginning of a sound, so the beginning is silence. */
async function leadIn(): Promise<void> {
  const player = createAudioPlayer(silence, { keepAudioSessionActive: true });
  try {
    await new Promise<void>((resolve) => {
      setTimeout(resolve, LEAD_IN_DEADLINE_MS);
      player.addListener('playbackStatusUpdate', ({ didJustFinish, error }) => {
        if (didJustFinish || error) resolve();
      });
      player.play();
    });
  } finally {
    player.release();
  }
}

/**
 * Ducks other audio, as a navigation prompt once expo-audio is patched. By itself expo-speech sets
 * no category and never deactivates: it is mute when locked, and leaves music low.
 */
export const openAudio = (): Promise<void> =>
  inTurn(async () => {
    await setAudioModeAsync({ ...ALWAYS_AUDIBLE, interruptionMode: 'duckOthers' });
    await setIsAudioActiveAsync(true);
    await leadIn();
  });

/** When a phone call ends, expo-audio activates the session by itself. That must duck nothing. */
export const closeAudio = (): Promise<void> =>
  inTurn(() =>
    setIsAudioActiveAsync(false).finally(() =>
      setAudioModeAsync({ ...ALWAYS_AUDIBLE, interruptionMode: 'mixWithOthers' }),
    ),
  );
