import path from 'node:path';

/** A path inside the project, whichever folder the command was run from. */
export const projectPath = (...segments: string[]): string =>
  path.join(__dirname, '..', ...segments);
