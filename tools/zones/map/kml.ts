import { unzipSync } from 'fflate';
import { SaxesParser } from 'saxes';

import { InputError, messageOf } from '../../../cli/inputError';
import { checkSize } from '../../../cli/sizeLimit';
import { decodeText, MAX_INPUT_MB } from '../input';
import { plain } from '../spelling';

export interface Placemark {
  name: string;
  /** The names of the folders around it. */
  folders: string[];
  /** HTML. */
  description: string;
  /** The coordinates of each Point and each LineString, as written. */
  points: string[];
  lines: string[];
}

const ZIP_SIGNATURE = Buffer.from('PK');
/** macOS adds a hidden twin of each file that it zips. */
const VISIBLE_KML = /(^|\/)[^./][^/]*\.kml$/i;

function unzipKml(bytes: Uint8Array): Uint8Array {
  let sizeBytes = 0;
  try {
    const files = unzipSync(bytes, {
      filter: ({ name, originalSize }) => {
        checkSize((sizeBytes += originalSize), MAX_INPUT_MB);
        return VISIBLE_KML.test(name);
      },
    });
    const [kml] = Object.values(files);
    if (kml) return kml;
  } catch (error) {
    throw new InputError(`cannot be unzipped: ${messageOf(error)}`);
  }
  throw new InputError('a zip archive with no KML file in it');
}

function parseKml(xml: string): Placemark[] {
  const placemarks: Placemark[] = [];
  const open: { tag: string; name: string; text: string }[] = [];
  let found: Omit<Placemark, 'name' | 'folders'> = { description: '', points: [], lines: [] };

  const addText = (text: string): void => {
    const element = open.at(-1);
    if (element) element.text += text;
  };
  const parser = new SaxesParser();
  parser.on('text', addText);
  parser.on('cdata', addText);
  parser.on('opentag', ({ name: tag }) => {
    open.push({ tag, name: '', text: '' });
    if (tag === 'Placemark') found = { description: '', points: [], lines: [] };
  });
  parser.on('closetag', () => {
    const [element, parent] = [open.pop(), open.at(-1)];
    if (!element || !parent) return;
    const { tag, name, text } = element;
    if (tag === 'name') parent.name = plain(text);
    if (tag === 'description') found.description = text;
    if (tag === 'coordinates' && parent.tag === 'Point') found.points.push(text);
    if (tag === 'coordinates' && parent.tag === 'LineString') found.lines.push(text);
    if (tag === 'Placemark') {
      const folders = open.filter((each) => each.tag === 'Folder').map((each) => each.name);
      placemarks.push({ name, folders, ...found });
    }
  });
  parser.on('error', ({ message }) => {
    throw new InputError(`damaged or cut short: line ${message}`);
  });
  parser.write(xml).close();
  return placemarks;
}

/** Reads a KMZ or a KML. Links in it are never followed. */
export function readPlacemarks(bytes: Uint8Array): Placemark[] {
  const isZip = ZIP_SIGNATURE.equals(bytes.subarray(0, ZIP_SIGNATURE.length));
  const xml = decodeText(isZip ? unzipKml(bytes) : bytes).trim();
  if (!xml.includes('<kml')) throw new InputError(xml ? 'not a KML or a KMZ' : 'it is empty');
  return parseKml(xml);
}
