import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { scratchFolder } from './run';
import { projectPath } from '../../tools/paths';

/** `gh` prints its arguments and keeps the files. `apksigner` appends the key and its password. */
const STAND_INS = {
  gh: 'for arg; do if [ -f "$arg" ]; then cp "$arg" published; else echo "$arg"; fi; done',
  apksigner: `[ "$1" = verify ] && exec echo 'certificate SHA-256 digest: c0ffee'
    { cat "\${10}" "$3"; printenv "\${5#env:}"; } >"$9"`,
};
const KEY = { ANDROID_KEYSTORE: btoa('key '), ANDROID_KEYSTORE_PASSWORD: 'secret' };

const scratch = scratchFolder();
const sha256 = (text) => createHash('sha256').update(text).digest('hex');

function publish(secrets) {
  const cwd = mkdtempSync(path.join(scratch, 'release-'));
  const [tools, published] = ['build-tools', 'published'].map((name) => path.join(cwd, name));
  for (const folder of [tools, published]) mkdirSync(folder);
  for (const [name, script] of Object.entries(STAND_INS)) {
    writeFileSync(path.join(tools, name), `#!/bin/sh\n${script}`, { mode: 0o755 });
  }
  for (const name of ['apk', 'map']) writeFileSync(path.join(cwd, name), `${name} `);

  const env = { PATH: `${tools}:${process.env.PATH}`, ANDROID_HOME: cwd, ...secrets };
  const script = projectPath('scripts/publish-release.sh');
  const result = spawnSync(script, ['v1.2.3', 'apk', 'map'], { cwd, env, encoding: 'utf8' });
  const read = (name) => [name, readFileSync(path.join(published, name), 'utf8')];
  return { ...result, files: Object.fromEntries(readdirSync(published).map(read)) };
}

test('a release has the signed APK, the map and the checksums of both, and not the key', () => {
  const { files, stdout } = publish(KEY);
  const signed = 'apk key secret\n';
  expect(files).toEqual({
    'average-speed-tracker-v1.2.3.apk': signed,
    'bulgaria.pmtiles': 'map ',
    SHA256SUMS: `${sha256(signed)}  average-speed-tracker-v1.2.3.apk\n${sha256('map ')}  bulgaria.pmtiles\n`,
  });
  expect(stdout).toContain('c0ffee');
  expect(stdout).not.toMatch(/test build|prerelease|secret/);
});

test('without a key, its title, its notes and the file’s name say that it is a test build', () => {
  const { files, stdout } = publish({ ANDROID_KEYSTORE: '', ANDROID_KEYSTORE_PASSWORD: '' });
  expect(files['average-speed-tracker-v1.2.3-test-build.apk']).toBe('apk ');
  expect(stdout).toContain('v1.2.3 (test build)\n--prerelease\n--notes\n**This is a test build.**');
});

test.each(Object.keys(KEY))('with only %s missing, nothing is published', (name) => {
  const { status, stderr, files } = publish({ ...KEY, [name]: '' });
  expect({ status, files }).toEqual({ status: 1, files: {} });
  expect(stderr).toContain(`${name}: is missing`);
});
