import type { Field } from './csvColumns';
import { HeaderSearch, type Header } from './csvHeader';
import { RowJoiner } from './csvRows';
import type { Entries } from './entries';
import { Flaw } from './flaws';
import { splitLines } from './lines';
import { isUnknown } from './numbers';
import { ConvertibleError } from './otherFormats';
import { isClockOnly } from './time';
import { EXTRAS, type Entry, type Scales, type Stage, type Warn } from './types';
import { InputError, quote } from '../../inputError';

function entryOf(cells: readonly string[], columns: Header['columns']): Entry {
  const cell = (field: Field): string => {
    const column = columns[field];
    return (column && cells[column.index]) ?? '';
  };
  const time = cell('time');
  return {
    time: isClockOnly(time) ? `${cell('date')} ${time}`.trim() : time,
    lat: cell('lat'),
    lon: cell('lon'),
    speed: cell('speed'),
    bearing: cell('bearing'),
    accuracy: cell('accuracy'),
  };
}

/** Torque, and others that log more sensors than GPS, go on writing rows while they have no fix. */
const hasNoFix = ({ time, lat, lon }: Entry): boolean =>
  time === '-' || (isUnknown(lat) && isUnknown(lon));

function readRows(header: Header, entries: Entries, warn: Warn): RowJoiner {
  const { headings, delimiter } = header;
  const columns = { ...header.columns };
  const scales: Scales = {};
  for (const name of EXTRAS) {
    const column = columns[name];
    scales[name] = column?.scale;
    if (column && column.scale === undefined) {
      warn(`ignored the column ${quote(headings[column.index] ?? name)}: its unit is not known`);
      columns[name] = undefined;
    }
  }

  const width = headings.length;
  let previousWidth = width;

  return new RowJoiner(delimiter, width, ({ text, line, cells }) => {
    const skip = (problem: string): void => entries.skip(new Flaw('row', text, problem), line);
    if (!cells) {
      skip('has a stray quote');
      return;
    }

    const filledWidth = cells.findLastIndex(Boolean) + 1;
    const isHeaderAgain = headings.every((heading, index) => heading === cells[index]);
    if (isHeaderAgain) entries.beginTrack();
    if (filledWidth === 0 || isHeaderAgain) return;

    // One short row was cut off. A run of them is a writer that leaves out empty last cells.
    const isCutOff = cells.length < width && cells.length !== previousWidth;
    previousWidth = cells.length;
    if (isCutOff) {
      skip('has fewer cells than the header');
    } else if (filledWidth > width) {
      const hint = delimiter === ',' ? ' (decimal commas need quotes)' : '';
      skip(`has more cells than the header${hint}`);
    } else {
      const entry = entryOf(cells, columns);
      if (!hasNoFix(entry)) entries.add(entry, line, scales);
    }
  });
}

export function createCsvReader(entries: Entries, firstLine: number, warn: Warn): Stage<string> {
  const search = new HeaderSearch();
  let rows: RowJoiner | undefined;

  const lines = splitLines(firstLine, (text, line) => {
    if (rows) {
      rows.add(text, line);
      return;
    }
    const header = search.consider(text, line);
    rows = header && readRows(header, entries, warn);
  });

  return {
    write: lines.write,
    end() {
      lines.end();
      if (!rows) throw search.failure();
      rows.flush();
      if (entries.failure) throw new ConvertibleError('CSV', entries.failure);
      if (!entries.hasFixes) throw new InputError('no rows with a position below the header');
      entries.end();
      if (entries.hasAssumedUtc) warn('times with no zone were read as UTC');
    },
  };
}
