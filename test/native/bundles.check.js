import { existsSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { expo, exportBundle, scratchFolder } from './run';
import { projectPath } from '../../tools/paths';

const FULL_MAP = 'assets/map/bulgaria.pmtiles';

const output = scratchFolder();
const linesOf = (file) => readFileSync(projectPath(file), 'utf8').split('\n');

test.each(['ios', 'android'])('Hermes compiles the %s bundle', (platform) => {
  const { bundle } = exportBundle(platform, output);
  process.stdout.write(`${platform}: ${statSync(bundle).size} bytes of bytecode\n`);

  expect(bundle).toMatch(/\.hbc$/);
});

/** The name of the map that Xcode and Gradle would bundle, or else why they would fail. */
function bundledMap(env) {
  const bundle = path.join(output, 'release.js');
  const files = ['--entry-file', 'src/ui/map/renderer/bundledFiles.ts', '--bundle-output', bundle];
  try {
    expo(['export:embed', '--platform', 'android', '--dev', 'false', ...files], { env });
    return /name"?: ?"(base|bulgaria)"/.exec(readFileSync(bundle, 'utf8'))[1];
  } catch (error) {
    return error.message;
  }
}

test('without the full map a test build takes the base map, and one for a store is refused', () => {
  const hasFullMap = existsSync(projectPath(FULL_MAP));
  expect(bundledMap({ APP_STORE: '' })).toBe(hasFullMap ? 'bulgaria' : 'base');
  expect(bundledMap({ APP_STORE: '1' })).toMatch(hasFullMap ? /^bulgaria$/ : 'needs the full map');
});

test('EAS is sent the full map and the name of the repository, and nothing else that git ignores', () => {
  const leftOut = linesOf('.easignore');
  expect(linesOf('.gitignore').filter((line) => !leftOut.includes(line))).toEqual([
    `/${FULL_MAP}`,
    '/.repository',
  ]);
});
