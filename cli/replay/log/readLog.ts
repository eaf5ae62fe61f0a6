import { Audit } from './audit';
import { createCsvReader } from './csv';
import type { DateOrder } from './day';
import { Entries } from './entries';
import { GpxReader } from './gpx';
import { LINE_END } from './lines';
import { SpeedUnitCheck } from './speedUnit';
import type { FixListener, Stage, Warn } from './types';
import { InputError } from '../../inputError';

/** XML allows nothing before its declaration, but a tab before a CSV header is an empty cell. */
const LEADING_BLANK_LINES = /^\s*([\r\n]|(?=<)|$)/;

/** How files that are mistaken for logs begin, and what to say of each. */
const OTHER_FORMATS: [opening: RegExp, message: string][] = [
  [/^PK\p{Cc}{2}/u, 'a ZIP archive or a workbook, not GPX or CSV: unpack it, or save it as CSV'],
  [/^(\{|\[\s*[[{])/, 'JSON, not GPX or CSV'],
  [
    /^[^\n\r]{0,40}\0/,
    'not GPX or CSV: it is binary, compressed, or UTF-16 with no byte-order mark',
  ],
];

/** The format is told from the content, since logs are often saved under other names. */
function readerFor(
  opening: string,
  firstLine: number,
  entries: Entries,
  warn: Warn,
): Stage<string> {
  const other = OTHER_FORMATS.find(([pattern]) => pattern.test(opening));
  if (other) throw new InputError(other[1]);
  return opening.startsWith('<')
    ? new GpxReader(entries, firstLine)
    : createCsvReader(entries, firstLine, warn);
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
  const entries = new Entries((fix) => {
    audit.write(fix);
    speeds.write(fix);
  }, dateOrder);

  let reader: Stage<string> | undefined;
  let firstLine = 1;
  for await (const piece of text) {
    if (reader) {
      reader.write(piece);
      continue;
    }
    const opening = piece.replace(LEADING_BLANK_LINES, '');
    firstLine += piece.slice(0, piece.length - opening.length).split(LINE_END).length - 1;
    if (opening) {
      reader = readerFor(opening, firstLine, entries, warn);
      reader.write(opening);
    }
  }
  if (!reader) throw new InputError('the file is empty');

  reader.end();
  warnings.push(...entries.end());
  speeds.end();
  audit.end();
  return warnings;
}
