import { types } from 'node:util';

import { describeSystemError, isSystemError } from './systemError';

/** Input that cannot be used. Its message is one line, and is all that the user sees. */
export class InputError extends Error {
  override readonly name = 'InputError';
}

/** The innermost cause, which says more than "fetch failed". */
export function messageOf(error: unknown): string {
  if (!types.isNativeError(error)) return String(error);
  return error.cause ? messageOf(error.cause) || error.message : error.message;
}

/** Why a file could not be used. */
export function causeOf(error: unknown): string {
  if (error instanceof InputError) return error.message;
  return isSystemError(error) ? describeSystemError(error) : `internal error: ${String(error)}`;
}

/** Runs `read`, and says in which file or section its input failed. */
export function within<T>(place: string, read: () => T): T {
  try {
    return read();
  } catch (error) {
    throw error instanceof InputError ? new InputError(`${place}: ${error.message}`) : error;
  }
}

const QUOTED_CHARACTERS = 60;

export const quote = (text: string): string =>
  `"${text.length > QUOTED_CHARACTERS ? `${text.slice(0, QUOTED_CHARACTERS)}…` : text}"`;
