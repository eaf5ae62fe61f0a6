/** Input that cannot be used. Its message is one line, and is all that the maintainer sees. */
export class InputError extends Error {
  override readonly name = 'InputError';
}

/** Reads by shape, since Node's own errors are not instances of Error in every realm. */
export const messageOf = (error: unknown): string =>
  String(error && typeof error === 'object' && 'message' in error ? error.message : error);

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
  JSON.stringify(text.length > QUOTED_CHARACTERS ? `${text.slice(0, QUOTED_CHARACTERS)}…` : text);
