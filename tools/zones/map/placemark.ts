/** The fields of a placemark, as the agency types and draws them by hand. */

import { DomUtils, parseDocument } from 'htmlparser2';

import { isInCoverage, Line, toPoint, type Limits, type VehicleClass } from '@/engine';

import { InputError } from '../../../cli/inputError';
import { SURVEY_ERROR_M, tidied, type Polyline } from '../lines';
import { fold } from '../spelling';

/** Driving licence categories. B1, quadricycles, is in no class of the app's. */
const CATEGORIES: Record<VehicleClass, string[]> = {
  car: ['A', 'A2', 'B'],
  bus: ['BE', 'C1', 'C1E', 'D', 'D1', 'D1E', 'DE'],
  truck: ['C', 'CE'],
};

/** A place's own name may hold a hyphen, so the dash that stands out most is tried first. */
const DASHES = [/ \p{Dash}+ /u, /[–—]/u, /\p{Dash}+ ?(?=\p{Lu})/u, /\p{Dash}+/u];
/** The most detailed line has under a thousand. */
const MAX_POINTS = 100_000;
/** Over five times the longest section. */
const MAX_LINE_M = 200_000;

/** "Вакарел - Ихтиман" names two cameras. */
export function readNames(title: string): [string, string] {
  for (const dash of DASHES) {
    const [from, to, ...more] = title.split(dash).map((part) => part.trim());
    if (from && to && more.length === 0) return [from, to];
  }
  throw new InputError('its name is not two cameras with one dash between; add a name correction');
}

/** What follows the label in each row of a description that begins with it, folded. */
function valuesOf(html: string, label: string): string[] {
  const start = fold(label);
  return html
    .split(/<br\b[^<>]*>|\n/i)
    .map((row) => fold(DomUtils.textContent(parseDocument(row))))
    .filter((row) => row.startsWith(start))
    .map((row) => row.slice(start.length));
}

export function readRoad(html: string): string {
  const [, rank, number] = / (A|I{1,3}) ?-? ?(\d+)/.exec(valuesOf(html, 'Път').join()) ?? [];
  if (!rank) throw new InputError('cannot read its road (Път)');
  return `${rank}${rank === 'A' ? '' : '-'}${Number(number)}`;
}

/** Null for "0" and whatever else is no length, since no figure depends on it. */
export function readStatedLengthM(html: string): number | null {
  const [value = ''] = valuesOf(html, 'Дължина');
  const digits = /^\D*([1-9]\d{0,2}[ ,.]?\d{3})\D*$/.exec(value)?.[1];
  return digits ? Number(digits.replace(/\D/, '')) : null;
}

export function readLimits(html: string): Limits {
  const rows = valuesOf(html, 'Категория');
  const limitOf = (vehicleClass: VehicleClass): number => {
    const categories = CATEGORIES[vehicleClass];
    const [kmh, ...others] = new Set(
      rows
        .filter((row) => row.split(/[^\p{L}\d]+/u).some((word) => categories.includes(word)))
        .flatMap((row) => row.match(/\b\d+/g) ?? ['']),
    );
    if (kmh && others.length === 0) return Number(kmh);
    throw new InputError(`cannot read its ${vehicleClass} limit (Категория ${categories.join()})`);
  };
  return { car: limitOf('car'), bus: limitOf('bus'), truck: limitOf('truck') };
}

export const readKmPost = (html: string): string | null =>
  /\d+\+\d{3}/.exec(valuesOf(html, 'км').join())?.[0] ?? null;

/** KML writes "longitude,latitude,altitude", with white space between the points. */
export const readCoordinates = (text: string): Polyline =>
  text
    .trim()
    .split(/(?<![,\s])\s+/, MAX_POINTS + 1)
    .map((tuple) => {
      const [lon, lat] = tuple.split(',');
      return [Number(lat), Number(lon)];
    });

export function readLine([text, ...more]: readonly string[]): Polyline {
  if (!text || more.length > 0) throw new InputError('it is not drawn as one line');
  const points = readCoordinates(text);
  if (points.length > MAX_POINTS) throw new InputError(`its line has over ${MAX_POINTS} points`);
  const stray = points.findIndex((point) => !isInCoverage(toPoint(point)));
  if (stray >= 0) throw new InputError(`point ${stray + 1} of its line is no place in Bulgaria`);
  const { lengthM } = new Line(points);
  if (lengthM >= SURVEY_ERROR_M && lengthM <= MAX_LINE_M) return tidied(points);
  throw new InputError(`a line of ${Math.round(lengthM)} m cannot be a section`);
}
