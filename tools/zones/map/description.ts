/** The label and value pairs in the agency's descriptions. */

import { Parser } from 'htmlparser2';

import type { Limits, VehicleClass } from '@/engine';

import { InputError, quote } from '../../../cli/inputError';
import { fold, plain } from '../spelling';

export interface SectionFacts {
  road: string;
  statedLengthM: number | null;
  limits: Limits;
}

interface Pair {
  /** Folded. */
  label: string;
  value: string;
}

/** Driving licence categories. B1, quadricycles, is in no class of the app's. */
const CATEGORIES: Record<VehicleClass, string[]> = {
  car: ['A', 'A2', 'B'],
  bus: ['BE', 'C1', 'C1E', 'D', 'D1', 'D1E', 'DE'],
  truck: ['C', 'CE'],
};

const ROAD = 'Път';
const LENGTH = 'Дължина';
const CATEGORY = 'Категория';
const PLACE = 'Местоположение';
const KM_POST = 'км';
/** Rows that hold nothing of use, but end the value before them. */
const OTHER_LABELS = ['Номер', 'Ограничение', 'Сертифициран'];

const LICENCE = '[A-D][12M]?E?';
const LABELS = [
  `${fold(LENGTH)}(?: ${fold('на участъка')})?(?:,? \\(?(?:B )?(?:${fold('метри')}|M)\\)?)?`,
  `${fold(CATEGORY)}:? ${LICENCE}(?:[ ,;/И]{1,4}${LICENCE}){0,20}`,
  ...[ROAD, PLACE, KM_POST, ...OTHER_LABELS].map(fold),
];
const LABEL = new RegExp(`^(?:${LABELS.join('|')})(?![\\p{L}\\d])[ .:=]*`, 'u');

const ROAD_NUMBER = /(?<![\p{L}\d])(A|I{1,3}) ?-? ?(\d{1,4})(?!\d)/u;
/** No section is under 100 m, so three digits after a comma or a point are thousands. */
const METRES = new RegExp(
  `^(?:- )?(\\d{1,3}(?:[ ,.'’]\\d{3})+|\\d+)(?:[.,](\\d+))? ?(?:M\\.?|${fold('метра')})?$`,
);
const NOT_STATED = /^(-*|NULL|NONE|N\/A)$/;
const SPEED = new RegExp(`^[- ]*(\\d{1,3})(?:[.,]0+)? ?(?:${fold('км ?/ ?[hч]')}\\.?)?$`);
/** A <br> that was escaped twice is still text after parsing. */
const LINE_BREAK = /[\r\n]|<br ?\/?>/i;
const INLINE_TAGS = new Set(['a', 'b', 'em', 'font', 'i', 'span', 'strong', 'u']);

function rowsOf(html: string): string[] {
  let text = '';
  const breakAt = (tag: string): void => {
    text += INLINE_TAGS.has(tag) ? ' ' : '\n';
  };
  new Parser({ ontext: (part) => (text += part), onopentag: breakAt, onclosetag: breakAt }).end(
    html,
  );
  return text.split(LINE_BREAK).map(plain).filter(Boolean);
}

/** A value follows its label on the same row, or stands alone on the next. */
function pairsOf(html: string): Pair[] {
  const pairs: Pair[] = [];
  for (const row of rowsOf(html)) {
    const [label] = LABEL.exec(fold(row)) ?? [];
    const last = pairs.at(-1);
    if (label) pairs.push({ label, value: row.slice(label.length) });
    else if (last?.value === '') last.value = row.replace(/^: ?/, '');
  }
  return pairs;
}

const labelled = (pairs: Pair[], name: string): Pair[] =>
  pairs.filter(({ label }) => label.startsWith(fold(name)));

/** A fact may be given twice, but not in two ways. */
function agreed<T>(what: string, values: T[]): T | undefined {
  const [first, second] = new Set(values);
  if (second === undefined) return first;
  throw new InputError(`its description gives ${what} as both ${[first, second].join(' and ')}`);
}

function unreadable(what: string, pair: Pair | undefined): never {
  throw new InputError(
    pair ? `cannot read ${what} from ${quote(pair.value)}` : `its description lacks ${what}`,
  );
}

function readRoad(pairs: Pair[]): string {
  const what = `the road (${ROAD})`;
  const rows = labelled(pairs, ROAD);
  const roads = rows.flatMap(({ value }) => {
    const [, rank, number] = ROAD_NUMBER.exec(fold(value)) ?? [];
    return rank ? `${rank}${rank === 'A' ? '' : '-'}${Number(number)}` : [];
  });
  return agreed(what, roads) ?? unreadable(what, rows[0]);
}

function readLengthM(pairs: Pair[]): number | null {
  const what = `the length (${LENGTH})`;
  const lengthsM = labelled(pairs, LENGTH)
    .filter(({ value }) => !NOT_STATED.test(fold(value)))
    .map((pair) => {
      const [, whole = '0', fraction = '0'] = METRES.exec(fold(pair.value)) ?? [];
      const lengthM = Math.round(Number(`${whole.replace(/\D/g, '')}.${fraction}`));
      return lengthM > 0 && Number.isSafeInteger(lengthM) ? lengthM : unreadable(what, pair);
    });
  return agreed(what, lengthsM) ?? null;
}

function readLimitKmh(pairs: Pair[], vehicleClass: VehicleClass): number {
  const categories = CATEGORIES[vehicleClass];
  const what = `the ${vehicleClass} limit (${CATEGORY} ${categories.join(',')})`;
  const limitsKmh = labelled(pairs, CATEGORY)
    .filter(({ label }) =>
      label
        .slice(CATEGORY.length)
        .split(/\W+/)
        .some((category) => categories.includes(category)),
    )
    .map((pair) => Number(SPEED.exec(fold(pair.value))?.[1] ?? unreadable(what, pair)));
  return agreed(what, limitsKmh) ?? unreadable(what, undefined);
}

export function readSectionFacts(html: string): SectionFacts {
  const pairs = pairsOf(html);
  return {
    road: readRoad(pairs),
    statedLengthM: readLengthM(pairs),
    limits: {
      car: readLimitKmh(pairs, 'car'),
      bus: readLimitKmh(pairs, 'bus'),
      truck: readLimitKmh(pairs, 'truck'),
    },
  };
}

export const givesLimits = (html: string): boolean => labelled(pairsOf(html), CATEGORY).length > 0;

/** No figure depends on these, so what cannot be read is left out. */
export function readCameraFacts(html: string): { place: string; kmPost: string | null } {
  const pairs = pairsOf(html);
  const valueOf = (name: string): string => labelled(pairs, name)[0]?.value ?? '';
  const [kmPost = null] = /^\d{1,3}\+\d{3}$/.exec(valueOf(KM_POST).replaceAll(' ', '')) ?? [];
  return { place: valueOf(PLACE), kmPost };
}
