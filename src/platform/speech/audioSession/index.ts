import type { AudioSession } from './port';

/**
 * On Android the patched expo-speech ducks and leads in by itself. expo-audio must not be used
 * there: setting its mode switches the speakerphone on, and the driver may be on a call.
 */
export const audioSession: AudioSession | null = null;
