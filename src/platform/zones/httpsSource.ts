import { SECOND_MS } from '@/engine';
import { ZoneSourceError, type ZoneSource } from '@/runtime/zones/port';

import { parseDownload } from './parseDownload';

/** For the whole response, from the request to the last byte. */
const TIMEOUT_MS = 10 * SECOND_MS;
/** Room for over a thousand zones, counted after decompression. */
const MAX_BYTES = 5_000_000;
/** Plain HTTP is safe only where it never leaves the device. */
const SECURE_URL = /^(https:\/\/|http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?\/)/i;

/** One plain GET of a static file. On a phone the global `fetch` is Expo's, which streams. */
export const createHttpsSource = (url: string, headers?: Record<string, string>): ZoneSource => ({
  fetchDataset: async () => parseDownload(await download(url, headers)),
});

async function download(url: string, headers?: Record<string, string>): Promise<string> {
  const request = new AbortController();
  const timer = setTimeout(() => request.abort(), TIMEOUT_MS);
  let response: Response | undefined;
  try {
    requireSecure(url);
    response = await fetch(url, {
      headers,
      credentials: 'omit',
      referrerPolicy: 'no-referrer',
      // A cache sends the server's ETag back, which can serve as a cookie.
      cache: 'no-store',
      signal: request.signal,
    });
    requireSecure(response.url);
    const { status, body } = response;
    if (status !== 200) throw new ZoneSourceError({ kind: 'refused', status });
    return body ? await readText(body) : '';
  } catch (error) {
    if (error instanceof ZoneSourceError) throw error;
    if (request.signal.aborted) throw new ZoneSourceError({ kind: 'timeout' });
    throw new ZoneSourceError({ kind: response ? 'truncated' : 'unreachable' }, error);
  } finally {
    clearTimeout(timer);
    // Ends the transfer of a body that was not read to its end.
    request.abort();
  }
}

function requireSecure(url: string): void {
  if (!SECURE_URL.test(url)) throw new ZoneSourceError({ kind: 'insecure' });
}

async function readText(body: ReadableStream<Uint8Array>): Promise<string> {
  const reader = body.getReader();
  const decoder = new TextDecoder();
  let text = '';
  let bytes = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    bytes += chunk.value.byteLength;
    if (bytes > MAX_BYTES) throw new ZoneSourceError({ kind: 'tooLarge' });
    text += decoder.decode(chunk.value, { stream: true });
  }
  return text + decoder.decode();
}
