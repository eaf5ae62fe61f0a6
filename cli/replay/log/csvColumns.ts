import { SPEED_UNITS } from './speedUnit';
import type { Entry } from './types';

export type Field = keyof Entry | 'date';

export interface Column {
  field: Field;
  /** Where several columns could serve, the lowest rank wins. */
  rank: number;
  /** What turns its values into m/s, degrees or metres. Undefined for a unit that is not known. */
  scale: number | undefined;
}

type Units = ReadonlyMap<string, number>;

const units = (...groups: [scale: number, spellings: string][]): Units =>
  new Map(
    groups.flatMap(([scale, spellings]) => spellings.split(' ').map((unit) => [unit, scale])),
  );

/** A time's own text shows its unit. */
const TIME_UNITS = units([1, 'utc gmt local iso unix epoch s sec seconds ms millis milliseconds']);
const DEGREES = units([1, 'deg degree degrees dd wgs84 true градуси']);
const SPEEDS = units(
  [1, 'ms mps msec meterssecond meterspersecond metrespersecond мс'],
  [SPEED_UNITS['km/h'], 'kmh kph kmph kmhr кмч'],
  [SPEED_UNITS.mph, 'mph'],
  [SPEED_UNITS.knots, 'kn kt kts knots'],
);
const LENGTHS = units([1, 'm meters metres м'], [0.3048, 'ft feet']);

/** Names are in order of preference, in lower case and without punctuation. */
const FIELDS: [field: Field, names: string, units: Units][] = [
  [
    'time',
    'time timestamp datetime dateandtime unixtime unixtimestamp epoch epochtime utc recordedat ts devicetime време час датаичас',
    TIME_UNITS,
  ],
  ['date', 'date дата', TIME_UNITS],
  ['lat', 'lat latitude ширина географскаширина', DEGREES],
  ['lon', 'lon longitude lng long дължина географскадължина', DEGREES],
  ['speed', 'speed velocity groundspeed spd скорост', SPEEDS],
  ['bearing', 'bearing course heading cog gpstrack курс', DEGREES],
  ['accuracy', 'accuracy horizontalaccuracy haccuracy hacc точност', LENGTHS],
];

const LAST_RANK = 1000;
const SOURCE = /^(gps|gnss|location|position|coords|fix|utc|local)/;

const squash = (text: string): string => text.toLowerCase().replace(/[^\p{L}\d]/gu, '');

/** What a heading such as "GPS Speed (km/h)" or "speed_kmh" stands for, if anything. */
export function recogniseColumn(heading: string): Column | undefined {
  const [label = '', bracketed = ''] = heading.split(/[([]/, 2).map(squash);
  for (const [field, names, known] of FIELDS) {
    for (const [index, name] of names.split(' ').entries()) {
      for (const text of [label, label.replace(SOURCE, '')]) {
        const suffix = text.slice(name.length);
        if (!text.startsWith(name) || (suffix && !known.has(suffix))) continue;

        const unit = suffix || bracketed;
        const scale = unit ? known.get(unit) : 1;
        const isPlain = label === name && !unit;
        const rank =
          scale === undefined && field !== 'time' ? LAST_RANK : 2 * index + (isPlain ? 0 : 1);
        return { field, rank, scale };
      }
    }
  }
  return undefined;
}
