import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { projectPath } from '../../tools/paths';

const OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Runs a script from node_modules with no network, and returns what it printed. */
export const run = (script, args, { cwd = projectPath(), env } = {}) =>
  execFileSync(process.execPath, [projectPath('node_modules', script), ...args], {
    cwd,
    env: { ...process.env, NODE_ENV: undefined, JEST_WORKER_ID: undefined, ...OFFLINE, ...env },
    encoding: 'utf8',
    stdio: 'pipe',
  });

export const expo = (args, options) => run('expo/bin/cli', args, options);

/** What Gradle and CocoaPods are told: Expo's modules by `resolve`, others by `react-native-config`. */
export const linked = (command, platform = 'android') =>
  JSON.parse(run('expo/bin/autolinking', [command, '--platform', platform, '--json']));

export function exportBundle(platform, folder, ...flags) {
  expo(['export', '--platform', platform, '--output-dir', folder, ...flags]);
  const { fileMetadata } = JSON.parse(readFileSync(path.join(folder, 'metadata.json'), 'utf8'));
  const bundle = path.join(folder, fileMetadata[platform].bundle);
  return { platform, bundle, assetFolder: path.join(folder, 'assets') };
}

/** An empty folder that is deleted after the file's tests. */
export function scratchFolder() {
  const folder = mkdtempSync(path.join(tmpdir(), 'average-speed-'));
  afterAll(() => rmSync(folder, { recursive: true }));
  return folder;
}
