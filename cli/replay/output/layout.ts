import type { Report, Tick } from '../replay';

/** One way to print results. Ticks are laid out as they come, since there may be millions. */
export interface Layout {
  /** Null for a tick that is left out. */
  tick: (tick: Tick) => string | null;
  tickSeparator: string;
  report: (file: string, report: Report, ticks?: Iterable<Buffer>) => Iterable<string | Buffer>;
}
