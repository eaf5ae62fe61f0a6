import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { pipeline } from 'node:stream';

import { DecodeStream } from 'encoding-sniffer';

import { InputError } from './errors';

const MEGABYTE = 1_000_000;
const STANDARD_INPUT = '-';

async function* readBytes(file: string, limitMb: number): AsyncGenerator<Buffer> {
  const check = (byteCount: number): void => {
    if (byteCount > limitMb * MEGABYTE)
      throw new InputError(`larger than the limit of ${limitMb} MB`);
  };

  if (file !== STANDARD_INPUT) {
    const stats = await stat(file);
    if (stats.isDirectory()) throw new InputError('a folder, not a file');
    check(stats.size);
  }

  // A pipe has no size to ask for.
  let byteCount = 0;
  const chunks: AsyncIterable<Buffer> =
    file === STANDARD_INPUT ? process.stdin : createReadStream(file);
  for await (const chunk of chunks) {
    byteCount += chunk.length;
    check(byteCount);
    yield chunk;
  }
}

/** A file's text, piece by piece. A failure is thrown at whoever is reading it. */
export const readText = (file: string, limitMb: number): AsyncIterable<string> =>
  pipeline(readBytes(file, limitMb), new DecodeStream({ defaultEncoding: 'utf-8' }), () => {});
