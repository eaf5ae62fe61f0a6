import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { pipeline } from 'node:stream';

import { DecodeStream } from 'encoding-sniffer';

import { InputError } from './inputError';
import { checkSize, limited } from './sizeLimit';

const STANDARD_INPUT = '-';

async function* readBytes(file: string, limitMb: number): AsyncGenerator<Uint8Array> {
  if (file !== STANDARD_INPUT) {
    const stats = await stat(file);
    if (stats.isDirectory()) throw new InputError('a folder, not a file');
    checkSize(stats.size, limitMb);
  }
  yield* limited(file === STANDARD_INPUT ? process.stdin : createReadStream(file), limitMb);
}

/** A file's text, piece by piece. A failure is thrown at whoever is reading it. */
export const readText = (file: string, limitMb: number): AsyncIterable<string> =>
  pipeline(readBytes(file, limitMb), new DecodeStream({ defaultEncoding: 'utf-8' }), () => {});
