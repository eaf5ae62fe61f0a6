import { readFile } from 'node:fs/promises';

import { parseDownload } from '@/platform/zones/parseDownload';
import { ZoneSourceError, type ZoneSource } from '@/runtime/zones/port';

/** A zone source that reads a local file, and judges it as a download is judged. */
export const createFileSource = (file: string): ZoneSource => ({
  fetchDataset: async () => {
    const bytes = await readFile(file).catch((error: unknown) => {
      throw new ZoneSourceError({ kind: 'unreachable' }, error);
    });
    return parseDownload(new TextDecoder().decode(bytes));
  },
});
