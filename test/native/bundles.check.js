import { existsSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { expo, exportBundle, scratchFolder } from './run';
import { projectPath } from '../../tools/paths';

const MAX_BYTECODE_BYTES = 4_500_000;
const FULL_MAP = 'assets/map/bulgaria.pmtiles';

const output = scratchFolder();
const linesOf = (file) => readFileSync(projectPath(file), 'utf8').split('\n');

test.each(['ios', 'android'])('the %s bundle is at most 4.5 MB of Hermes bytecode', (platform) => {
  const { bundle } = exportBundle(platform, output);
  const { size } = statSync(bundle);
  process.stdout.write(`${platform}: ${size} bytes of bytecode\n`);

  expect(bundle).toMatch(/\.hbc$/);
  expect(size).toBeLessThanOrEqual(MAX_BYTECODE_BYTES);
});

test('a release is bundled, as Xcode and Gradle do it, only with the full map', () => {
  const embed = [
    'export:embed',
    '--platform',
    'android',
    '--dev',
    'false',
    '--entry-file',
    'src/ui/map/renderer/bundledFiles.ts',
  ];
  let refusal = '';
  try {
    expo([...embed, '--bundle-output', path.join(output, 'release.js')]);
  } catch (error) {
    refusal = /A release build needs the full map/.exec(error.message)?.[0] ?? error.message;
  }
  expect(refusal).toBe(
    existsSync(projectPath(FULL_MAP)) ? '' : 'A release build needs the full map',
  );
});

test('EAS is sent the full map, and nothing else that git ignores', () => {
  const leftOut = linesOf('.easignore');
  expect(linesOf('.gitignore').filter((line) => !leftOut.includes(line))).toEqual([`/${FULL_MAP}`]);
});
