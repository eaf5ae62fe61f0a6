import { InputError } from '../../inputError';

/** The arguments with which GPSBabel reads each format as a track. */
const GPSBABEL_INPUTS = {
  NMEA: '-i nmea',
  KML: '-i kml',
  TCX: '-i gtrnctr',
  FIT: '-i garmin_fit',
  CSV: '-t -i unicsv',
};

type Format = keyof typeof GPSBABEL_INPUTS;

/** A name that means the same between double quotes in every shell, and is no option. */
const PLAIN_NAME = /^(?!-)[\p{L}\p{N} _.,:/()+@-]+$/u;

/** A log that cannot be read here, but that GPSBabel may turn into GPX. */
export class ConvertibleError extends InputError {
  constructor(
    private readonly format: Format,
    message = `${format}, not GPX or CSV`,
  ) {
    super(message);
  }

  commandFor(file: string): string {
    const name = PLAIN_NAME.test(file) ? file : 'FILE';
    return `gpsbabel ${GPSBABEL_INPUTS[this.format]} -f "${name}" -o gpx -F "${name}.gpx"`;
  }
}

/** How much of a file's opening tells its format. */
export const OPENING_LENGTH = 500;

const OPENINGS: [opening: RegExp, refusal: () => InputError][] = [
  // A logger may write a title first, and a capture may begin in mid-sentence.
  [/^\$(G[A-Z]|BD)(RMC|GGA|GLL|GSA|GSV|VTG),/m, () => new ConvertibleError('NMEA')],
  // The signature follows eight bytes, of which the first is the header's size: 12 or 14.
  [/^\p{Cc}.{3,7}\.FIT/su, () => new ConvertibleError('FIT')],
  [
    /^PK\p{Cc}{2}/u,
    () =>
      new InputError(
        'a ZIP archive, a KMZ or a workbook, not GPX or CSV: unpack it, or save it as CSV',
      ),
  ],
  [/^\s*(\{|\[\s*[[{])/, () => new InputError('JSON, not GPX or CSV')],
  [
    /^[^\n\r]{0,40}\0/,
    () =>
      new InputError('not GPX or CSV: it is binary, compressed, or UTF-16 with no byte-order mark'),
  ],
];

/** @throws {InputError} if a file begins like one of those that are mistaken for GPX or CSV. */
export function checkOpening(opening: string): void {
  const other = OPENINGS.find(([pattern]) => pattern.test(opening.slice(0, OPENING_LENGTH)));
  if (other) throw other[1]();
}

/** The formats in XML, by their root elements in lower case. */
export const XML_FORMATS = new Map<string, Format>([
  ['kml', 'KML'],
  ['trainingcenterdatabase', 'TCX'],
]);
