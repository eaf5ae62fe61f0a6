import type { Report, Tick } from '../replay';

/** One way to print results. Ticks are laid out as they come, since there may be millions. */
export interface Layout {
  tick: (tick: Tick) => string;
  tickSeparator: string;
  report: (file: string, report: Report, ticks?: Iterable<Buffer>) => Iterable<string | Buffer>;
}
