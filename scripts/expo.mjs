import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';

export const { resolve } = createRequire(import.meta.url);

/** Runs the Expo CLI with its telemetry and its look-ups on the network switched off. */
export function expo(...args) {
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
  };
  execFileSync(process.execPath, [resolve('expo/bin/cli'), ...args], { env, stdio: 'inherit' });
}
