/**
 * Writes PMTiles version 3, for which the `pmtiles` package has only a reader. Tiles are gzipped.
 * Directories are not, since MapLibre on iOS has been reported to fail on gzipped ones.
 */

import { gzipSync } from 'node:zlib';

import { buf as crc32 } from 'crc-32';
import { PbfWriter } from 'pbf';
import { Compression, tileIdToZxy, TileType, zxyToTileId, type Entry } from 'pmtiles';

import {
  indexCrc32,
  HEADER_BYTES,
  SECTIONS,
  SECTIONS_END,
  SIGNATURE,
  type Checksums,
} from '@/ui/map/archive';
import { TILE_ZOOMS } from '@/ui/map/style/tileLayers';

import { boundsOf, type TileSet } from './tiles';

/** The root directory must fit in 16 kB, so it only points at leaves of this many entries. */
const ENTRIES_PER_LEAF = 1024;

/** Blobs laid end to end, and the directory entries that point at them. */
class Section {
  readonly entries: Entry[] = [];
  readonly blobs: Uint8Array[] = [];
  private readonly offsets = new Map<string, number>();
  private size = 0;

  /** Equal blobs, such as tiles of open sea, are stored once. A run of 0 marks a leaf. */
  add(tileId: number, blob: Uint8Array, runLength: 0 | 1): void {
    const content = Buffer.from(blob).toString('latin1');
    const offset = this.offsets.get(content) ?? this.size;
    if (offset === this.size) {
      this.offsets.set(content, offset);
      this.blobs.push(blob);
      this.size += blob.length;
    }
    this.entries.push({ tileId, offset, length: blob.length, runLength });
  }
}

function encodeDirectory(entries: Entry[]): Uint8Array {
  const writer = new PbfWriter();
  const numbers = [
    entries.length,
    ...entries.map(({ tileId }, index) => tileId - (entries[index - 1]?.tileId ?? 0)),
    ...entries.map(({ runLength }) => runLength),
    ...entries.map(({ length }) => length),
    ...entries.map(({ offset }) => offset + 1),
  ];
  for (const number of numbers) writer.writeVarint(number);
  return writer.finish();
}

function encodeHeader(tiles: Section): Buffer {
  const header = Buffer.alloc(HEADER_BYTES);
  header.write(SIGNATURE);

  let at = SECTIONS_END;
  const writeBytes = (...bytes: number[]): void => {
    for (const byte of bytes) at = header.writeUInt8(byte, at);
  };
  const writeDegrees = (...angles: number[]): void => {
    for (const degrees of angles) at = header.writeInt32LE(degrees * 1e7, at);
  };

  for (const count of [tiles.entries.length, tiles.entries.length, tiles.blobs.length]) {
    at = header.writeBigUInt64LE(BigInt(count), at);
  }
  const isClustered = 1;
  const [west, south, east, north] = boundsOf(
    tiles.entries.map(({ tileId }) => tileIdToZxy(tileId)),
  );
  writeBytes(isClustered, Compression.None, Compression.Gzip, TileType.Mvt);
  writeBytes(TILE_ZOOMS.min, TILE_ZOOMS.max);
  writeDegrees(west, south, east, north);
  writeBytes(TILE_ZOOMS.min);
  writeDegrees((west + east) / 2, (south + north) / 2);
  return header;
}

interface Metadata {
  name: string;
  attribution: string;
  vector_layers: { id: string; fields: object }[];
}

export async function encodeArchive(source: TileSet, metadata: Metadata): Promise<Buffer> {
  const tileIds = new Set(source.addresses.map((address) => zxyToTileId(...address)));
  const tiles = new Section();
  for (const tileId of [...tileIds].sort((a, b) => a - b)) {
    const tile = await source.read(tileIdToZxy(tileId));
    if (tile?.length) tiles.add(tileId, gzipSync(tile, { level: 9 }), 1);
  }

  const leaves = new Section();
  tiles.entries.forEach(({ tileId }, index, entries) => {
    if (index % ENTRIES_PER_LEAF > 0) return;
    leaves.add(tileId, encodeDirectory(entries.slice(index, index + ENTRIES_PER_LEAF)), 0);
  });

  const header = encodeHeader(tiles);
  const root = encodeDirectory(leaves.entries);
  const leafData = Buffer.concat(leaves.blobs);
  const tileData = Buffer.concat(tiles.blobs);
  const checksums: Checksums = {
    indexCrc32: indexCrc32(header, root, leafData),
    tilesCrc32: crc32(tileData),
  };
  const sections = new Map([
    [SECTIONS.root, root],
    [SECTIONS.metadata, Buffer.from(JSON.stringify({ ...metadata, ...checksums }))],
    [SECTIONS.leaves, leafData],
    [SECTIONS.tiles, tileData],
  ]);

  let offset = HEADER_BYTES;
  for (const [at, { length }] of sections) {
    header.writeBigUInt64LE(BigInt(offset), at);
    header.writeBigUInt64LE(BigInt(length), at + 8);
    offset += length;
  }
  return Buffer.concat([header, ...sections.values()]);
}
