import * as z from 'zod';

import { toKmh, VEHICLE_CLASSES, type Timestamp, type Zone } from '@/engine';
import type { Catalogue } from '@/i18n/language';
import { parseDay, parseLengthM, parseNumber, parseTimeOfDay } from '@/i18n/typed';

import { restoreTolerance } from './law';
import { zonesMeantBy } from './places';
import type { Claim, Ticket } from './ticket';
import { momentsOf, timeBetweenCameras } from './times';

type Range = [least: number, most: number];

const SPEEDS_KMH: Range = [20, 400];
const LIMITS_KMH: Range = [20, 140];
const LENGTHS_M: Range = [500, 100_000];
/** No section takes as long at any speed that can earn a ticket. */
const LONGEST_PASS_S = 3 * 3600;
/** Of average-speed control in Bulgaria. */
const FIRST_YEAR = 2025;
/** As many as can end at a crossroads. Text that fits more is not a place's name. */
const MOST_ZONES = 4;

const isIn = ([least, most]: Range, value: number): boolean => value >= least && value <= most;

/** A text that `parse` can read, or an empty one, which gives null. */
const optional = <T>(parse: (text: string) => T | null, error: string) =>
  z
    .string()
    .trim()
    .transform((text, context) => {
      const value = text === '' ? null : parse(text);
      if (text !== '' && value === null) context.addIssue(error);
      return value;
    });

const required = <T>(parse: (text: string) => T | null, error: string) =>
  optional(parse, error).pipe(z.custom<Awaited<T>>((value) => value !== null, error));

const within = (range: Range, parse: typeof parseNumber, error: (...range: Range) => string) =>
  optional(
    (text) => {
      const value = parse(text);
      return value !== null && isIn(range, value) ? value : null;
    },
    error(...range),
  );

type TicketErrors = Catalogue['typing'] & Catalogue['ticketForm']['errors'];

const fieldsSchema = (errors: TicketErrors) =>
  z.object({
    place: z.string().trim().min(1, errors.noPlace),
    day: required(parseDay, errors.notADay),
    time: required(parseTimeOfDay, errors.notATime),
    vehicleClass: z.enum(VEHICLE_CLASSES),
    isPublicOrDangerous: z.boolean(),
    speed: within(SPEEDS_KMH, parseNumber, errors.notInRange),
    isToleranceDeducted: z.boolean(),
    entryTime: optional(parseTimeOfDay, errors.notATime),
    limit: within(LIMITS_KMH, parseNumber, errors.notInRange),
    sectionLength: within(LENGTHS_M, parseLengthM, errors.notInRange),
    receivedOn: optional(parseDay, errors.notADay),
  });

export type TicketFields = z.input<ReturnType<typeof fieldsSchema>>;
type Values = z.output<ReturnType<typeof fieldsSchema>>;

export const EMPTY_FIELDS: Omit<TicketFields, 'vehicleClass'> = {
  place: '',
  day: '',
  time: '',
  isPublicOrDangerous: false,
  speed: '',
  isToleranceDeducted: false,
  entryTime: '',
  limit: '',
  sectionLength: '',
  receivedOn: '',
};

/** Fields that are each readable, but cannot be true together. */
class Conflict extends Error {
  constructor(
    readonly field: keyof TicketFields,
    message: string,
  ) {
    super(message);
  }
}

function checkDays({ day, receivedOn }: Values, now: Timestamp, errors: TicketErrors): void {
  if (day.year < FIRST_YEAR) throw new Conflict('day', errors.tooEarly(FIRST_YEAR));
  if (day.toMillis() > now) throw new Conflict('day', errors.inFuture);
  if (!receivedOn) return;
  if (receivedOn < day) throw new Conflict('receivedOn', errors.beforeOffence);
  if (receivedOn.toMillis() > now) throw new Conflict('receivedOn', errors.inFuture);
}

function timesOf(values: Values, errors: TicketErrors): Pick<Ticket, 'exits' | 'durationS'> {
  const { day, time, entryTime } = values;
  const exits = momentsOf(day, time);
  if (exits.length === 0) throw new Conflict('time', errors.lostHour);
  if (!entryTime) return { exits, durationS: null };

  if (time.second === null) throw new Conflict('time', errors.noSeconds);
  if (entryTime.second === null) throw new Conflict('entryTime', errors.noSeconds);
  const times = timeBetweenCameras(day, entryTime, exits);
  if (times.durationS > LONGEST_PASS_S) throw new Conflict('entryTime', errors.notBeforeExit);
  return times;
}

function claimOf(zone: Zone | null, values: Values, durationS: number | null): Claim | null {
  const { speed, isToleranceDeducted } = values;
  const limitKmh = values.limit ?? zone?.limits[values.vehicleClass];
  const lengthM = values.sectionLength ?? zone?.statedLengthM ?? zone?.lengthM ?? null;
  const statedKmh = speed && isToleranceDeducted ? restoreTolerance(speed) : speed;
  const measuredKmh = statedKmh ?? (lengthM && durationS && toKmh(lengthM / durationS));
  return limitKmh && measuredKmh ? { zone, limitKmh, lengthM, measuredKmh } : null;
}

function ticketOf(values: Values, zones: readonly Zone[], errors: TicketErrors): Ticket {
  const meant = zonesMeantBy(values.place, zones);
  if (meant.length > MOST_ZONES) throw new Conflict('place', errors.manyPlaces);
  const times = timesOf(values, errors);
  if (!values.speed && !times.durationS) throw new Conflict('speed', errors.noSpeed);

  const claims = (meant.length > 0 ? meant : [null]).flatMap(
    (zone) => claimOf(zone, values, times.durationS) ?? [],
  );
  if (claims.length === 0) throw new Conflict('place', errors.unlisted);
  const [first, ...others] = claims.filter(({ measuredKmh }) => isIn(SPEEDS_KMH, measuredKmh));
  if (!first) throw new Conflict('entryTime', errors.impossibleSpeed);

  return {
    ...times,
    claims: [first, ...others],
    statesSpeed: values.speed !== null,
    statesLimit: values.limit !== null,
    vehicleClass: values.vehicleClass,
    fineTable: values.isPublicOrDangerous ? 'publicOrDangerous' : 'general',
    receivedOn: values.receivedOn?.toMillis() ?? null,
  };
}

/** The rules of the ticket form. Each refusal belongs to one field. */
export const ticketSchema = (
  zones: readonly Zone[],
  now: () => Timestamp,
  errors: TicketErrors,
): z.ZodType<Ticket, TicketFields> =>
  fieldsSchema(errors).transform((values, context) => {
    try {
      checkDays(values, now(), errors);
      return ticketOf(values, zones, errors);
    } catch (error) {
      if (!(error instanceof Conflict)) throw error;
      context.addIssue({ code: 'custom', path: [error.field], message: error.message });
      // eslint-disable-next-line @typescript-eslint/no-unsafe-never -- how zod refuses in a transform
      return z.NEVER;
    }
  });
