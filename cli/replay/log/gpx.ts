import { SaxesParser } from 'saxes';

import type { Entries } from './entries';
import { ConvertibleError, XML_FORMATS } from './otherFormats';
import type { Entry, Stage, Warn } from './types';
import { InputError, quote } from '../../inputError';

/**
 * What apps call each value, in a point or in its extensions. Left out are hdop, which is a ratio
 * and not metres, and heading, which is where the phone's compass pointed.
 */
const FIELDS = new Map<string, keyof Entry>([
  ['time', 'time'],
  ['speed', 'speed'],
  ['course', 'bearing'],
  ['bearing', 'bearing'],
  ['accuracy', 'accuracy'],
  ['hacc', 'accuracy'],
  ['horizontalaccuracy', 'accuracy'],
  ['accuracy_horizontal', 'accuracy'],
]);

/** Real files nest under ten deep, and the parser holds every open element in memory. */
const MAX_DEPTH = 100;

/** Apps use prefixes that they never declare, so namespaces are not resolved. */
const localName = (name: string): string => name.slice(name.indexOf(':') + 1).toLowerCase();

/** What a file system leaves of the last writes before the power failed. */
const UNWRITTEN_END = /(?<!\0)\0+$/;

/** Reads the points of every document, track and segment, in file order. */
export class GpxReader implements Stage<string> {
  /** A fragment may have several roots, as logs that were joined do. */
  private readonly parser = new SaxesParser({ fragment: true, xmlns: false });
  private depth = 0;
  private strayLine: number | undefined;
  private point: { entry: Entry; line: number; depth: number } | null = null;
  /** The value whose element is open. */
  private field: { name: keyof Entry; text: string } | undefined;
  private readonly pointKinds = new Set<'rtept' | 'wpt'>();

  constructor(
    private readonly entries: Entries,
    firstLine: number,
    private readonly warn: Warn,
  ) {
    const { parser } = this;
    const addText = (text: string): void => {
      if (this.field) this.field.text += text;
      else if (this.depth === 0 && text.trim()) this.strayLine ??= parser.line;
    };
    parser.line = firstLine;
    parser.on('opentag', ({ name, attributes }) => this.open(localName(name), attributes));
    parser.on('text', addText);
    parser.on('cdata', addText);
    parser.on('closetag', () => this.close());
    parser.on('error', ({ message }) => {
      // A fragment may have no declaration, but each document brings its own.
      if (this.depth === 0) return;
      throw new InputError(
        `broken XML on line ${parser.line}: ${message.replace(/^[\d:]+ |\.$/g, '')}`,
      );
    });
  }

  write(text: string): void {
    this.parser.write(text.replace(UNWRITTEN_END, ''));
  }

  end(): void {
    const { entries, parser, pointKinds: kinds } = this;
    if (this.depth === 0) parser.close();
    else this.warn(`the file is cut short on line ${parser.line}; the points before it were read`);
    if (this.strayLine) this.warn(`ignored text outside <gpx>, up to line ${this.strayLine}`);

    if (entries.failure) throw new InputError(entries.failure);
    entries.end();
    if (entries.hasFixes) return;
    if (this.depth > 0) throw new InputError('the file is cut short before its first track point');
    const instead = kinds.has('rtept')
      ? ', only a planned route'
      : kinds.has('wpt')
        ? ', only waypoints'
        : '';
    throw new InputError(`no track points with times${instead}`);
  }

  private open(name: string, { lat = '', lon = '' }: Record<string, string>): void {
    this.depth += 1;
    const { depth, point } = this;
    if (depth === 1 && name !== 'gpx') {
      const format = XML_FORMATS.get(name);
      if (format) throw new ConvertibleError(format);
      throw new InputError(`not GPX: its root element is ${quote(name)}`);
    }
    if (depth > MAX_DEPTH || (point && name === 'trkpt')) {
      throw new InputError(
        `broken XML on line ${this.parser.line}: an earlier element was never closed`,
      );
    }

    if (point) {
      const field = FIELDS.get(name);
      const isOtherTime = field === 'time' && depth > point.depth + 1;
      this.field = field && !isOtherTime ? { name: field, text: '' } : undefined;
    } else if (name === 'trkpt') {
      const entry = {
        time: '',
        lat: lat.trim(),
        lon: lon.trim(),
        speed: '',
        bearing: '',
        accuracy: '',
      };
      this.point = { entry, line: this.parser.line, depth };
    } else if (name === 'trk') {
      this.entries.beginTrack();
    } else if (name === 'rtept' || name === 'wpt') {
      this.pointKinds.add(name);
    }
  }

  private close(): void {
    const { point, field } = this;
    if (point && field) point.entry[field.name] ||= field.text.trim();
    if (point?.depth === this.depth) {
      this.entries.add(point.entry, point.line);
      this.point = null;
    }
    this.field = undefined;
    this.depth -= 1;
  }
}
