import { InputError } from './inputError';

const MEGABYTE = 1_000_000;

export function checkSize(sizeBytes: number, limitMb: number): void {
  if (sizeBytes > limitMb * MEGABYTE) {
    throw new InputError(`larger than the limit of ${limitMb} MB`);
  }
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
