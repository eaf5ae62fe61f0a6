import type { Stage } from './types';
import { InputError } from '../../inputError';

export const LINE_END = /\r\n|\r|\n/;
const MAX_LINE_LENGTH = 1_000_000;

/** Splits text at every kind of line end, since a file edited on two systems mixes them. */
export function splitLines(
  firstLine: number,
  onLine: (text: string, line: number) => void,
): Stage<string> {
  let line = firstLine;
  let rest = '';
  let endedInReturn = false;

  return {
    write(piece) {
      const text = endedInReturn && piece.startsWith('\n') ? piece.slice(1) : piece;
      endedInReturn = piece.endsWith('\r');
      const lines = (rest + text).split(LINE_END);
      rest = lines.pop() ?? '';
      for (const each of lines) onLine(each, line++);
      if (rest.length > MAX_LINE_LENGTH) {
        throw new InputError(`not GPX or CSV: line ${line} is over a million characters long`);
      }
    },
    end: () => onLine(rest, line),
  };
}
