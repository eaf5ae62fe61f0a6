import { randomUUID } from 'node:crypto';
import { appendFileSync, closeSync, openSync, readSync, unlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { InputError } from '../../inputError';
import { describeSystemError, isSystemError } from '../../systemError';

const BLOCK_SIZE = 256 * 1024;

/** The file has no name once it is open, so nothing is left behind however the process ends. */
function openScratchFile(): number {
  const file = path.join(tmpdir(), `replay-${randomUUID()}`);
  const descriptor = openSync(file, 'wx+', 0o600);
  unlinkSync(file);
  return descriptor;
}

/** Holds a list of texts until it can be printed, on disk once it outgrows one block. */
export class Spool {
  private descriptor: number | undefined;
  private tail = '';
  private isEmpty = true;

  constructor(private readonly separator: string) {}

  add(text: string): void {
    this.tail += this.isEmpty ? text : this.separator + text;
    this.isEmpty = false;
    if (this.tail.length >= BLOCK_SIZE) this.spill();
  }

  *contents(): Generator<Buffer> {
    let position = 0;
    while (this.descriptor !== undefined) {
      const block = Buffer.allocUnsafe(BLOCK_SIZE);
      const byteCount = readSync(this.descriptor, block, { position });
      if (byteCount === 0) break;
      position += byteCount;
      yield block.subarray(0, byteCount);
    }
    yield Buffer.from(this.tail);
  }

  close(): void {
    if (this.descriptor !== undefined) closeSync(this.descriptor);
  }

  private spill(): void {
    try {
      this.descriptor ??= openScratchFile();
      appendFileSync(this.descriptor, this.tail);
      this.tail = '';
    } catch (error) {
      if (!isSystemError(error)) throw error;
      throw new InputError(`cannot keep its ticks in ${tmpdir()}: ${describeSystemError(error)}`);
    }
  }
}
