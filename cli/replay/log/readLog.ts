import { Audit } from './audit';
import { createCsvReader } from './csv';
import type { DateOrder } from './day';
import { Entries } from './entries';
import { GpxReader } from './gpx';
import { LINE_END } from './lines';
import { checkOpening, OPENING_LENGTH } from './otherFormats';
import { SpeedUnitCheck } from './speedUnit';
import type { FixListener, Stage, Warn } from './types';
import { InputError } from '../../inputError';

/** XML allows nothing before its declaration, but a tab before a CSV header is an empty cell. */
const LEADING_BLANK_LINES = /^\s*([\r\n]|(?=<)|$)/;

/** The format is told from the content, since logs are often saved under other names. */
function createReader(entries: Entries, warn: Warn): Stage<string> {
  let reader: Stage<string> | undefined;
  let held = '';
  let firstLine = 1;

  function begin(): void {
    checkOpening(held);
    const opening = held.replace(LEADING_BLANK_LINES, '');
    firstLine += held.slice(0, held.length - opening.length).split(LINE_END).length - 1;
    held = '';
    if (!opening) return;
    reader = opening.startsWith('<')
      ? new GpxReader(entries, firstLine, warn)
      : createCsvReader(entries, firstLine, warn);
    reader.write(opening);
  }

  return {
    write(piece) {
      if (reader) reader.write(piece);
      else held += piece;
      if (held.length >= OPENING_LENGTH) begin();
    },
    end() {
      if (!reader) begin();
      if (!reader) throw new InputError('the file is empty');
      reader.end();
    },
  };
}

/**
 * Hands on the fixes of a GPX or CSV log in file order, and returns warnings of whatever it had to
 * skip or assume.
 * @throws {InputError} if the log cannot be used.
 */
export async function readLog(
  text: AsyncIterable<string>,
  dateOrder: DateOrder | undefined,
  onFix: FixListener,
): Promise<string[]> {
  const warnings: string[] = [];
  const warn: Warn = (message) => warnings.push(message);
  const audit = new Audit(warn);
  const speeds = new SpeedUnitCheck(onFix, warn);
  const entries = new Entries(
    (fix) => {
      audit.write(fix);
      speeds.write(fix);
    },
    warn,
    dateOrder,
  );

  const reader = createReader(entries, warn);
  for await (const piece of text) reader.write(piece);
  reader.end();
  speeds.end();
  audit.end();
  return warnings;
}
