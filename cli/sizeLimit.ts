import { InputError } from './inputError';

export const MEGABYTE = 1_000_000;

export const tooLarge = (limitMb: number): string => `larger than the limit of ${limitMb} MB`;

export function checkSize(sizeBytes: number, limitMb: number): void {
  if (sizeBytes > limitMb * MEGABYTE) throw new InputError(tooLarge(limitMb));
}

/** Counts bytes as they come, since a pipe or a download has no size to ask for. */
export async function* limited(
  chunks: AsyncIterable<Uint8Array>,
  limitMb: number,
): AsyncGenerator<Uint8Array> {
  let sizeBytes = 0;
  for await (const chunk of chunks) {
    sizeBytes += chunk.length;
    checkSize(sizeBytes, limitMb);
    yield chunk;
  }
}
