import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import GitHost from 'hosted-git-info';

/** EAS uploads the source without git's folder, so this file carries the repository's name there. */
const NOTE = '.repository';

/** Where the zone list is published, if the project comes from a repository on GitHub. */
export function findZonesUrl(root: string, env = process.env): string | undefined {
  const note = path.join(root, NOTE);
  const name = findRepository(root, env) ?? (existsSync(note) && readFileSync(note, 'utf8'));
  return name ? `https://raw.githubusercontent.com/${name}/HEAD/assets/zones.json` : undefined;
}

export function noteRepository(root: string, env = process.env): void {
  writeFileSync(path.join(root, NOTE), findRepository(root, env) ?? '');
}

/** As `owner/name`, and nothing else of its URL, which may hold a token. */
function findRepository(root: string, env: NodeJS.ProcessEnv): string | undefined {
  const { GITHUB_SERVER_URL: server = 'https://github.com', GITHUB_REPOSITORY: name } = env;
  const host = GitHost.fromUrl(name ? `${server}/${name}` : remoteOf(root));
  return host?.type === 'github' ? `${host.user}/${host.project}` : undefined;
}

/** Makes no request. `--git-dir` keeps git from taking a repository that lies around the project. */
function remoteOf(root: string): string {
  const { status, stdout } = spawnSync('git', ['--git-dir=.git', 'ls-remote', '--get-url'], {
    cwd: root,
    encoding: 'utf8',
  });
  return status === 0 ? stdout.trim() : '';
}
