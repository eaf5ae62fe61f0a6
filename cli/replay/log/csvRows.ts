import Papa from 'papaparse';

/** A quoted note may run over a few lines, but a stray quote must not swallow the drive. */
const MAX_LINES_IN_ROW = 10;

/** Trims a cell, and takes off the quotes that a space after the separator hid from the parser. */
function tidy(cell: string): string {
  const text = cell.trim();
  return text.startsWith('"') && text.endsWith('"') ? text.slice(1, -1) : text;
}

/** Null if the row's quotes do not pair up. */
export function splitCells(text: string, delimiter: string): string[] | null {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  return errors.length > 0 || data.length > 1 ? null : (data[0] ?? []).map(tidy);
}

export interface Row {
  text: string;
  line: number;
  cells: string[] | null;
}

/** Makes rows of lines. They differ only where a quoted cell holds a line end. */
export class RowJoiner {
  /** The lines since one that left a quote open, each read as if it stood alone. */
  private held: Row[] = [];

  constructor(
    private readonly delimiter: string,
    private readonly width: number,
    private readonly onRow: (row: Row) => void,
  ) {}

  add(text: string, line: number): void {
    const row = { text, line, cells: splitCells(text, this.delimiter) };
    const [opening] = this.held;
    this.held.push(row);

    const standsAlone = row.cells && (!opening || row.cells.length >= this.width);
    if (standsAlone || this.held.length > MAX_LINES_IN_ROW) {
      this.flush();
      return;
    }
    if (!opening) return;

    const joined = this.held.map((each) => each.text).join('\n');
    const cells = splitCells(joined, this.delimiter);
    if (cells) {
      this.held = [{ text: joined, line: opening.line, cells }];
      this.flush();
    }
  }

  flush(): void {
    for (const row of this.held) this.onRow(row);
    this.held = [];
  }
}
