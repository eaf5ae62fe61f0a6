import { recogniseColumn, type Column, type Field } from './csvColumns';
import { splitCells } from './csvRows';
import { ConvertibleError } from './otherFormats';
import { InputError, quote } from '../../inputError';

const DELIMITERS = [',', ';', '\t', '|'];
const REQUIRED = ['time', 'lat', 'lon'] as const;
/** Room for a title and an export's details above the table. */
const MAX_LINES_ABOVE = 100;
const MAX_HEADER_LENGTH = 20_000;

export interface Header {
  line: number;
  delimiter: string;
  /** Without the empty ones that trailing separators leave. */
  headings: string[];
  columns: Partial<Record<Field, Column & { index: number }>>;
}

const missingFrom = ({ columns }: Header): Field[] => REQUIRED.filter((field) => !columns[field]);

function readHeader(text: string, line: number, delimiter: string): Header {
  const cells = splitCells(text.slice(0, MAX_HEADER_LENGTH), delimiter) ?? [];
  const headings = cells.slice(0, cells.findLastIndex(Boolean) + 1);
  const columns: Header['columns'] = {};
  for (const [index, heading] of headings.entries()) {
    const column = recogniseColumn(heading);
    if (column && column.rank < (columns[column.field]?.rank ?? Infinity)) {
      columns[column.field] = { ...column, index };
    }
  }
  // A lone date column holds the time as well.
  const { date, ...others } = columns;
  return {
    line,
    delimiter,
    headings,
    columns: date && !columns.time ? { ...others, time: date } : columns,
  };
}

function checkUnique({ line, headings, columns }: Header): void {
  const names = headings.map((heading) => heading.toLowerCase());
  for (const { index } of Object.values(columns)) {
    const name = names[index] ?? '';
    if (names.lastIndexOf(name) !== index) {
      throw new InputError(`the header on line ${line} has two columns named ${quote(name)}`);
    }
  }
}

/** Looks for the first line that names the required columns, which also shows the separator. */
export class HeaderSearch {
  private lineCount = 0;
  private firstText: string | undefined;
  private closest: Header | undefined;

  consider(text: string, line: number): Header | undefined {
    this.firstText ??= text;
    for (const delimiter of DELIMITERS) {
      const header = readHeader(text, line, delimiter);
      const missingCount = missingFrom(header).length;
      if (missingCount === 0) {
        checkUnique(header);
        return header;
      }
      if (missingCount < (this.closest ? missingFrom(this.closest) : REQUIRED).length)
        this.closest = header;
    }
    this.lineCount += 1;
    if (this.lineCount > MAX_LINES_ABOVE) throw this.failure();
    return undefined;
  }

  failure(): InputError {
    const { closest, firstText = '' } = this;
    return new ConvertibleError(
      'CSV',
      closest
        ? `no ${missingFrom(closest).join(' or ')} column in the header on line ${closest.line}: ${quote(closest.headings.join(closest.delimiter))}`
        : `neither GPX nor CSV with a header that names the columns time, lat and lon; it starts ${quote(firstText)}`,
    );
  }
}
