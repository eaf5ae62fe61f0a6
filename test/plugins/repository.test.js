import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { scripts } from '../../package.json';
import { findZonesUrl, noteRepository } from '../../plugins/repository';
import { newFolder } from '../support/disk';

const listIn = (name) => `https://raw.githubusercontent.com/${name}/HEAD/assets/zones.json`;

function cloneOf(remote) {
  const cwd = newFolder();
  execFileSync('git', ['init', '--quiet'], { cwd });
  if (remote) execFileSync('git', ['remote', 'add', 'origin', remote], { cwd });
  return cwd;
}

test.each([
  'https://github.com/owner/zones.app',
  'https://github.com/owner/zones.app/',
  'https://github.com/owner/zones.app.git',
  'https://x-access-token:secret@github.com/owner/zones.app.git',
  'git@github.com:owner/zones.app.git',
  'ssh://git@github.com/owner/zones.app.git',
])('a clone of %s finds the list in that repository', (remote) => {
  expect(findZonesUrl(cloneOf(remote), {})).toBe(listIn('owner/zones.app'));
});

test.each([
  null,
  '/srv/git/app.git',
  '../app',
  'https://gitlab.com/owner/app.git',
  'https://github.com.example.org/owner/app.git',
])('a clone of %s has no address', (remote) => {
  expect(findZonesUrl(cloneOf(remote), {})).toBeUndefined();
});

test('source that was unpacked inside another repository has no address', () => {
  const root = path.join(cloneOf('https://github.com/owner/dotfiles'), 'app');
  mkdirSync(root);
  expect(findZonesUrl(root, {})).toBeUndefined();
});

test.each([
  ['https://github.com', listIn('fork/app')],
  ['https://git.example.org', undefined],
])('Actions on %s name the repository themselves', (server, url) => {
  const env = { GITHUB_SERVER_URL: server, GITHUB_REPOSITORY: 'fork/app' };
  expect(findZonesUrl(newFolder(), env)).toBe(url);
});

test('an upload to EAS carries the name of the repository, and no token', () => {
  expect(scripts['build:eas']).toMatch(/noteRepository\.ts && .*eas-cli build/);
  const root = cloneOf('https://user:secret@github.com/owner/app.git');
  noteRepository(root, {});
  rmSync(path.join(root, '.git'), { recursive: true });

  expect(readFileSync(path.join(root, '.repository'), 'utf8')).toBe('owner/app');
  expect(findZonesUrl(root, {})).toBe(listIn('owner/app'));
});
