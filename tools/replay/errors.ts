/** A file cannot be used. The message says why, and is printed after the file's name. */
export class InputError extends Error {
  override readonly name = 'InputError';
}

const MAX_QUOTED_LENGTH = 60;

export const quoted = (text: string): string =>
  `"${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}"`;
