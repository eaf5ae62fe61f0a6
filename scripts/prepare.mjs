// npm runs this after an install in a checkout, and before it packs the project, which it also does
// to install it from a git URL. Only a package needs dist/ built.
import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, realpathSync, unlinkSync } from 'node:fs';
import path from 'node:path';

const { env } = process;
const SKIA = 'node_modules/@shopify/react-native-skia';

const leadsHere = (file = '') => existsSync(file) && realpathSync(file) === realpathSync('.');

/** Shows a command's standard output only if it fails. */
function run(command, cwd) {
  const options = { cwd, shell: true, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] };
  const { status, stdout } = spawnSync(command, options);
  if (status === 0) return;
  console.error(stdout);
  process.exit(status ?? 1);
}

function finishInstall() {
  run('patch-package --error-on-fail');
  // npm 11 skips Skia's install script, which puts the libraries for a phone build in place.
  if (!existsSync(`${SKIA}/libs/android`)) run('npm run --silent postinstall', SKIA);
}

/**
 * For `npm install -g` from a git URL, npm links the package's folder to a temporary clone, unpacks
 * through the link, and then deletes the clone. A real folder in the link's place survives that.
 */
function unlinkFromGlobalFolder() {
  const lib = process.platform === 'win32' ? '' : 'lib';
  const folder = path.join(env.npm_config_global_prefix, lib, 'node_modules', env.npm_package_name);
  if (!leadsHere(folder)) return;
  unlinkSync(folder);
  mkdirSync(folder);
}

const isPacking = leadsHere(env.npm_package_resolved);
const isGlobal = env.npm_config_global === 'true' || env.npm_config_location === 'global';

if (isPacking || isGlobal) {
  run('node scripts/build-web.mjs');
  const { buildCli } = await import('./build-cli.mjs');
  await buildCli();
} else {
  finishInstall();
}
if (isPacking && isGlobal) unlinkFromGlobalFolder();
