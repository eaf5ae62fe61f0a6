import { Unzip, UnzipInflate } from 'fflate';
import { SaxesParser } from 'saxes';

import { InputError, messageOf, quote } from '../../../cli/inputError';
import { MEGABYTE, tooLarge } from '../../../cli/sizeLimit';
import { decodeText, MAX_INPUT_MB } from '../input';
import { plain } from '../spelling';

export interface Placemark {
  name: string;
  /** The names of the folders around it, outermost first. */
  folders: string[];
  /** HTML. Rows of ExtendedData follow it as further lines. */
  description: string;
  /** The coordinates of each Point and each LineString, as written. */
  points: string[];
  lines: string[];
}

interface Element {
  /** Without its namespace prefix. */
  tag: string;
  attributes: Record<string, string>;
  children: (Element | string)[];
}

const MAX_DEPTH = 100;
/** A section with its two cameras takes under a hundred. */
const MAX_ELEMENTS = 500_000;
const MAX_NAME_CHARACTERS = 200;
const MAX_DESCRIPTION_CHARACTERS = 100_000;
const ZIP_SIGNATURE = Buffer.from('PK');
const ZIP_STEP_BYTES = 16_384;
/** macOS adds a hidden twin of each file that it zips. */
const VISIBLE_KML = /(^|\/)[^./][^/]*\.kml$/i;

/** The main KML of a KMZ is doc.kml, or else the first one. */
function unzipKml(bytes: Uint8Array): Uint8Array {
  const kmls = new Map<string, Uint8Array[]>();
  let sizeBytes = 0;
  const unzip = new Unzip((file) => {
    if (!VISIBLE_KML.test(file.name)) return;
    const chunks: Uint8Array[] = [];
    kmls.set(file.name.toLowerCase(), chunks);
    file.ondata = (error, chunk) => {
      if (error) throw error;
      sizeBytes += chunk.length;
      chunks.push(chunk);
    };
    file.start();
  });
  unzip.register(UnzipInflate);

  // Bytes are counted as they come out, since the sizes that an archive declares may be false.
  for (let at = 0; at < bytes.length; at += ZIP_STEP_BYTES) {
    try {
      unzip.push(bytes.subarray(at, at + ZIP_STEP_BYTES), at + ZIP_STEP_BYTES >= bytes.length);
    } catch (error) {
      throw new InputError(`a damaged KMZ: ${messageOf(error)}`);
    }
    if (sizeBytes > MAX_INPUT_MB * MEGABYTE) {
      throw new InputError(`${tooLarge(MAX_INPUT_MB)} when unzipped`);
    }
  }

  const chunks = kmls.get('doc.kml') ?? [...kmls.values()][0];
  if (!chunks) throw new InputError('a zip archive with no KML file in it');
  return Buffer.concat(chunks);
}

function parseKml(xml: string): Element {
  const document: Element = { tag: '', attributes: {}, children: [] };
  const open = [document];
  let elements = 0;
  const append = (child: Element | string): void => void open.at(-1)?.children.push(child);

  const parser = new SaxesParser({ xmlns: false });
  parser.on('text', append);
  parser.on('cdata', append);
  parser.on('opentag', ({ name, attributes }) => {
    const element = { tag: name.slice(name.indexOf(':') + 1), attributes, children: [] };
    append(element);
    if (++elements > MAX_ELEMENTS) throw new InputError(`over ${MAX_ELEMENTS} XML elements`);
    if (open.push(element) > MAX_DEPTH) throw new InputError(`nested over ${MAX_DEPTH} deep`);
  });
  parser.on('closetag', () => open.pop());
  parser.on('error', ({ message }) => {
    throw new InputError(`damaged or cut short: line ${message}`);
  });
  parser.write(xml).close();
  return document;
}

const elementsOf = ({ children }: Element): Element[] =>
  children.filter((child) => typeof child !== 'string');

const findAll = (parent: Element, tag: string): Element[] =>
  elementsOf(parent).flatMap((child) => (child.tag === tag ? child : findAll(child, tag)));

/** Markup that was not escaped is kept, since a description's <br/> ends a line. */
const contentOf = ({ children }: Element): string =>
  children
    .map((each) =>
      typeof each === 'string' ? each : `<${each.tag}>${contentOf(each)}</${each.tag}>`,
    )
    .join('');

function fieldOf(parent: Element, tag: string): string {
  const field = elementsOf(parent).find((child) => child.tag === tag);
  return field ? contentOf(field) : '';
}

function placemarksIn(element: Element, folders: string[]): Placemark[] {
  const name = plain(fieldOf(element, 'name'));
  if (element.tag !== 'Placemark') {
    const inner = element.tag === 'Folder' ? [...folders, name] : folders;
    return elementsOf(element).flatMap((child) => placemarksIn(child, inner));
  }

  const rows = findAll(element, 'Data').map(
    (row) => `${row.attributes.name ?? ''} ${fieldOf(row, 'value')}`,
  );
  const description = [fieldOf(element, 'description'), ...rows].join('<br>');
  if (name.length > MAX_NAME_CHARACTERS || description.length > MAX_DESCRIPTION_CHARACTERS) {
    throw new InputError(`${quote(name)}: its name or its description is too long`);
  }

  const coordinatesOf = (tag: string): string[] =>
    findAll(element, tag).map((shape) => fieldOf(shape, 'coordinates'));
  return [
    {
      name,
      folders,
      description,
      points: coordinatesOf('Point'),
      lines: coordinatesOf('LineString'),
    },
  ];
}

/** Reads a KMZ or a KML. Links in it are never followed. */
export function readPlacemarks(bytes: Uint8Array): Placemark[] {
  const isZip = ZIP_SIGNATURE.equals(bytes.subarray(0, ZIP_SIGNATURE.length));
  const xml = decodeText(isZip ? unzipKml(bytes) : bytes).trim();
  if (xml === '') throw new InputError('it is empty');
  if (!/<(\w{1,20}:)?(kml|Placemark)\b/.test(xml)) {
    throw new InputError(/<html\b/i.test(xml) ? 'a web page, not a map' : 'not a KML or a KMZ');
  }

  const document = parseKml(xml);
  const placemarks = placemarksIn(document, []);
  if (placemarks.length === 0 && findAll(document, 'NetworkLink').length > 0) {
    throw new InputError('only a link to a map; export the map with its data');
  }
  return placemarks;
}
