import { createReadStream } from 'node:fs';

import type * as z from 'zod';

import { SECOND_MS } from '@/engine';

import { describeSystemError, isSystemError } from '../systemError';
import { InputError, messageOf, within } from './errors';

const MEGABYTE = 1_000_000;
/** For every file, download and unzipped KML. The agency's map is a small fraction of this. */
export const MAX_INPUT_BYTES = 50 * MEGABYTE;
export const TOO_LARGE = `larger than the limit of ${MAX_INPUT_BYTES / MEGABYTE} MB`;

async function collect(chunks: AsyncIterable<Uint8Array>): Promise<Uint8Array> {
  const collected = [];
  let sizeBytes = 0;
  for await (const chunk of chunks) {
    sizeBytes += chunk.length;
    if (sizeBytes > MAX_INPUT_BYTES) throw new InputError(TOO_LARGE);
    collected.push(chunk);
  }
  return Buffer.concat(collected);
}

export async function readBytes(file: string): Promise<Uint8Array> {
  try {
    return await collect(createReadStream(file));
  } catch (error) {
    const cause = isSystemError(error) ? describeSystemError(error) : messageOf(error);
    throw new InputError(`${file}: cannot be read: ${cause}`);
  }
}

export async function download(url: string, deadlineS: number): Promise<Uint8Array> {
  const signal = AbortSignal.timeout(Math.ceil(deadlineS * SECOND_MS));
  try {
    const { status, body } = await fetch(url, { signal });
    if (status === 200 && body) return await collect(body);
    await body?.cancel();
    throw new InputError(`the server answered with status ${status}`);
  } catch (error) {
    const cause = signal.aborted ? `no whole answer within ${deadlineS} s` : messageOf(error);
    throw new InputError(`${url}: cannot be downloaded: ${cause}`);
  }
}

export function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new InputError('not UTF-8 text');
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new InputError(`not JSON: ${messageOf(error)}`);
  }
}

export async function readJson<T>(file: string, schema: z.ZodType<T>): Promise<T> {
  const bytes = await readBytes(file);
  return within(file, () => {
    const parsed = schema.safeParse(parseJson(decodeText(bytes)));
    if (parsed.success) return parsed.data;
    const [issue] = parsed.error.issues;
    throw new InputError([issue?.path.join('.'), issue?.message].filter(Boolean).join(': '));
  });
}
