import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';

import type * as z from 'zod';

import { SECOND_MS } from '@/engine';

import { causeOf, InputError, messageOf, within } from '../../cli/inputError';
import { limited } from '../../cli/sizeLimit';

/** For every file, download and unzipped KML. The agency's map is a small fraction of this. */
export const MAX_INPUT_MB = 50;

export async function readBytes(file: string): Promise<Uint8Array> {
  try {
    return await buffer(limited(createReadStream(file), MAX_INPUT_MB));
  } catch (error) {
    throw new InputError(`${file}: cannot be read: ${causeOf(error)}`);
  }
}

export async function download(url: string, deadlineS: number): Promise<Uint8Array> {
  const signal = AbortSignal.timeout(Math.ceil(deadlineS * SECOND_MS));
  try {
    const { status, body } = await fetch(url, { signal });
    if (status === 200 && body) return await buffer(limited(body, MAX_INPUT_MB));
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
