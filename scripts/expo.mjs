import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';

export const { resolve } = createRequire(import.meta.url);

/**
 * Runs the Expo CLI with its telemetry and its look-ups on the network switched off. Its output,
 * which lists every asset, is shown only if it fails.
 */
export function expo(...args) {
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
  };
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [resolve('expo/bin/cli'), ...args],
    {
      env,
      encoding: 'utf8',
      maxBuffer: Infinity,
    },
  );
  if (status !== 0) throw new Error(`expo ${args.join(' ')} failed:\n${stdout}${stderr}`);
}
