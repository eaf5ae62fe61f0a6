export const NO_FIGURE = '–';

export interface Column {
  heading: string;
  /** A column with a unit holds numbers, and is aligned to the right. */
  unit?: string;
}

export interface Grid {
  /** The headings, with the units on a second line. */
  head: string[];
  line: (cells: readonly string[]) => string;
}

/** Lines up columns, each wide enough for its heading and for its cell in each of the rows. */
export function gridFor(columns: readonly Column[], rows: readonly string[][]): Grid {
  const head = [columns.map(({ heading }) => heading), columns.map(({ unit = '' }) => unit)];
  const widths = columns.map((_, index) =>
    [...head, ...rows].reduce((width, cells) => Math.max(width, cells[index]?.length ?? 0), 0),
  );
  const line: Grid['line'] = (cells) =>
    widths
      .map((width, index) =>
        (cells[index] ?? '')[columns[index]?.unit ? 'padStart' : 'padEnd'](width),
      )
      .join('  ')
      .trimEnd();
  return { head: head.map(line), line };
}
