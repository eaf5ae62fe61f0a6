import { SaxesParser } from 'saxes';

import type { Entries } from './entries';
import type { Entry, Stage } from './types';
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

/** Reads the points of every track and segment, in file order. */
export class GpxReader implements Stage<string> {
  private readonly parser = new SaxesParser();
  private depth = 0;
  private point: { entry: Entry; line: number; depth: number } | null = null;
  /** The value whose element is open. */
  private field: { name: keyof Entry; text: string } | undefined;
  private readonly pointKinds = new Set<'trkpt' | 'rtept' | 'wpt'>();

  constructor(
    private readonly entries: Entries,
    firstLine: number,
  ) {
    const { parser } = this;
    const addText = (text: string): void => {
      if (this.field) this.field.text += text;
    };
    parser.line = firstLine;
    parser.on('opentag', ({ name, attributes }) => this.open(localName(name), attributes));
    parser.on('text', addText);
    parser.on('cdata', addText);
    parser.on('closetag', () => this.close());
    parser.on('error', ({ message }) => {
      throw new InputError(
        `broken XML on line ${parser.line}: ${message.replace(/^[\d:]+ |\.$/g, '')}`,
      );
    });
  }

  write(text: string): void {
    this.parser.write(text);
  }

  end(): void {
    if (this.depth > 0) {
      throw new InputError(
        `the XML is cut short: it ends on line ${this.parser.line}, before </gpx>`,
      );
    }
    this.parser.close();

    const kinds = this.pointKinds;
    if (kinds.has('trkpt')) return;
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
    if (depth === 1 && name !== 'gpx')
      throw new InputError(`not GPX: its root element is ${quote(name)}`);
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
      this.pointKinds.add(name);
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
