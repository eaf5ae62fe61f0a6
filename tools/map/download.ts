import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';

import { megabytes } from './files';
import { messageOf } from '../../cli/inputError';

const BYTES_PER_REPORT = 10e6;

/** Saves a URL to a file, with a line of progress for every 10 MB. */
export async function download(url: string, file: string): Promise<void> {
  console.log(`Downloading ${url}`);
  try {
    const { ok, status, headers, body } = await fetch(url);
    if (!ok || !body) throw new Error(`the server answered ${status}`);
    const totalBytes = Number(headers.get('content-length'));
    const ofTotal = totalBytes > 0 ? ` of ${megabytes(totalBytes)}` : '';

    await pipeline(async function* () {
      let bytes = 0;
      let nextReport = BYTES_PER_REPORT;
      for await (const chunk of body) {
        bytes += chunk.length;
        if (bytes >= nextReport || bytes === totalBytes) {
          console.log(`  ${megabytes(bytes)}${ofTotal}`);
          nextReport += BYTES_PER_REPORT;
        }
        yield chunk;
      }
    }, createWriteStream(file));
  } catch (error) {
    throw new Error(
      `The download failed: ${messageOf(error)}. Try again, or pass an extract with "npm run map:build -- --from FILE".`,
      { cause: error },
    );
  }
}
