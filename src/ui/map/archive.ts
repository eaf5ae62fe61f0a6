/**
 * Checks a PMTiles file before MapLibre sees it: on a phone, a damaged one can abort the process.
 * The map tools put a CRC-32 of the index and one of the tiles into the file's metadata.
 */

import { buf as crc32 } from 'crc-32';
import * as z from 'zod';

export const HEADER_BYTES = 127;
/** The format's name and its version, 3. */
export const SIGNATURE = 'PMTiles\u0003';
/** Where the header holds each section's 64-bit offset, which its length follows. */
export const SECTIONS = { root: 8, metadata: 24, leaves: 40, tiles: 56 } as const;
export const SECTIONS_END = 72;

const checksumsSchema = z.object({ indexCrc32: z.number(), tilesCrc32: z.number() });
export type Checksums = z.infer<typeof checksumsSchema>;

export interface ByteSource {
  size: number;
  read: (offset: number, length: number) => Uint8Array;
}

export class DamagedMapError extends Error {
  override readonly name = 'DamagedMapError';

  constructor(fault: string) {
    super(`The map file ${fault}.`);
  }
}

/** The header's offsets are left out: they depend on the length of this very number. */
export const indexCrc32 = (header: Uint8Array, root: Uint8Array, leaves: Uint8Array): number =>
  crc32(leaves, crc32(root, crc32(header.subarray(SECTIONS_END))));

function parseChecksums(metadata: Uint8Array): Checksums {
  try {
    return checksumsSchema.parse(JSON.parse(new TextDecoder().decode(metadata)));
  } catch {
    throw new DamagedMapError('is corrupt, or was not made by the map tools');
  }
}

function open({ size, read }: ByteSource): (section: keyof typeof SECTIONS) => Uint8Array {
  if (size < HEADER_BYTES) throw new DamagedMapError('is truncated');
  const bytes = read(0, HEADER_BYTES);
  if (!String.fromCharCode(...bytes).startsWith(SIGNATURE)) {
    throw new DamagedMapError('is not a PMTiles archive');
  }

  const header = new DataView(bytes.buffer, bytes.byteOffset);
  const numberAt = (at: number): number => Number(header.getBigUint64(at, true));
  if (Object.values(SECTIONS).some((at) => numberAt(at) + numberAt(at + 8) > size)) {
    throw new DamagedMapError('is truncated');
  }
  return (section) => read(numberAt(SECTIONS[section]), numberAt(SECTIONS[section] + 8));
}

/**
 * Checks the size, the header and the directories, which takes reading some 25 kB.
 * @throws {DamagedMapError}
 */
export function checkIndex(source: ByteSource): Checksums {
  const section = open(source);
  const checksums = parseChecksums(section('metadata'));
  if (
    indexCrc32(source.read(0, HEADER_BYTES), section('root'), section('leaves')) !==
    checksums.indexCrc32
  ) {
    throw new DamagedMapError('has a corrupt index');
  }
  return checksums;
}

/**
 * Checks a file that is in memory, its tiles too.
 * @throws {DamagedMapError}
 */
export function checkArchive(file: Uint8Array): void {
  const source: ByteSource = {
    size: file.length,
    read: (offset, length) => file.subarray(offset, offset + length),
  };
  if (checkIndex(source).tilesCrc32 !== crc32(open(source)('tiles'))) {
    throw new DamagedMapError('has corrupt tiles');
  }
}
