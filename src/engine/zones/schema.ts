import * as z from 'zod';

import { isInCoverage } from './coverage';
import { Line, toPoint } from '../geometry/line';
import { distanceBetween } from '../geometry/plane';

/** Two surveys of one camera differ by up to 83 m. */
const MAX_CAMERA_GAP_M = 100;
const MAX_LENGTH_ERROR = 0.05;
/** No Bulgarian road has a limit outside this range. */
const MIN_LIMIT_KMH = 20;
const MAX_LIMIT_KMH = 140;
const PROBLEMS_IN_MESSAGE = 5;

/** What a UTF-8 decoder puts in place of bytes in another encoding. */
const REPLACEMENT_CHARACTER = '\uFFFD';
const NOT_UTF_8 = 'not saved as UTF-8';
const NO_ACTIVE_ZONE = 'the list has no active zone';

const text = z
  .string('missing or not text')
  .trim()
  .min(1, 'empty')
  .refine((value) => !value.includes(REPLACEMENT_CHARACTER), NOT_UTF_8);
const point = z.object({ lat: z.number(), lon: z.number() });
const limit = z
  .number({ error: ({ input }) => (input === undefined ? 'missing limit' : 'not a number') })
  .refine((kmh) => Number.isInteger(kmh) && kmh >= MIN_LIMIT_KMH && kmh <= MAX_LIMIT_KMH, {
    error: ({ input }) => `impossible limit of ${String(input)} km/h`,
  });

const zoneShape = z.object({
  id: text,
  nameBg: text,
  nameEn: text,
  road: text,
  roadNameBg: text.optional(),
  roadNameEn: text.optional(),
  direction: text,
  entry: point,
  exit: point,
  polyline: z
    .array(z.tuple([z.number(), z.number()]))
    .min(2, { error: 'fewer than two points', abort: true }),
  lengthM: z.number().positive(),
  /** The agency's own figure. It is only shown: every average uses `lengthM`. */
  statedLengthM: z.number().positive().optional(),
  limits: z.object({ car: limit, bus: limit, truck: limit }, 'missing limits'),
  active: z.boolean().default(true),
  /** Awaiting a metrological check on the list's date. It is measured like any other. */
  suspended: z.boolean().optional(),
});

export type Zone = z.infer<typeof zoneShape>;

function geometryProblem({ entry, exit, polyline, lengthM }: Zone): string | undefined {
  const stray = [entry, exit, ...polyline.map(toPoint)].find((each) => !isInCoverage(each));
  if (stray) return `the point ${stray.lat}, ${stray.lon} is outside Bulgaria`;

  const line = new Line(polyline);
  if (line.lengthM === 0 || Math.abs(lengthM / line.lengthM - 1) > MAX_LENGTH_ERROR) {
    return `the length of ${lengthM} m is more than 5% from the polyline's ${Math.round(line.lengthM)} m`;
  }

  const farEnd = Object.entries({
    entry: distanceBetween(entry, line.pointAt(0)),
    exit: distanceBetween(exit, line.pointAt(line.lengthM)),
  }).find(([, gapM]) => gapM > MAX_CAMERA_GAP_M);
  return farEnd && `the polyline ends ${Math.round(farEnd[1])} m from the ${farEnd[0]} camera`;
}

const zoneSchema = zoneShape.superRefine((zone, context) => {
  const problem = geometryProblem(zone);
  if (problem) context.addIssue(problem);
});

const datasetSchema = z.object({
  version: z.string().regex(/^\d+(\.\d+)*$/, 'not numbers with dots, such as 2026.8.1'),
  dataDate: z.iso.date('not a date such as 2026-08-31'),
  zones: z
    .array(zoneSchema)
    .refine((zones) => zones.some(({ active }) => active), NO_ACTIVE_ZONE)
    .superRefine((zones, context) => {
      const seen = new Set<string>();
      zones.forEach(({ id }, index) => {
        if (seen.has(id))
          context.addIssue({ code: 'custom', path: [index], message: 'duplicate id' });
        seen.add(id);
      });
    }),
});

export type ZoneDataset = z.infer<typeof datasetSchema>;

export class InvalidZonesError extends Error {
  override readonly name = 'InvalidZonesError';

  constructor(
    problems: readonly string[],
    readonly kind: 'encoding' | 'noActiveZone' | 'invalid' = 'invalid',
  ) {
    const unlisted = problems.length - PROBLEMS_IN_MESSAGE;
    super(
      problems.slice(0, PROBLEMS_IN_MESSAGE).join('; ') +
        (unlisted > 0 ? `; and ${unlisted} more` : ''),
    );
  }
}

const idsSchema = z.object({ zones: z.array(z.object({ id: text }).nullable().catch(null)) });

/**
 * Checks a zone list in the download format, bundled or downloaded alike.
 * @throws {InvalidZonesError} naming each faulty zone and the cause, on one line.
 */
export function parseZoneDataset(json: unknown): ZoneDataset {
  const parsed = datasetSchema.safeParse(json);
  if (parsed.success) return parsed.data;

  const zones = idsSchema.safeParse(json).data?.zones;
  const { issues } = parsed.error;
  const has = (problem: string): boolean => issues.some(({ message }) => message === problem);
  throw new InvalidZonesError(
    issues.map(({ path, message }) => {
      const [, index, ...field] = path;
      const place =
        typeof index === 'number'
          ? [`zone ${zones?.[index]?.id ?? `number ${index + 1}`}`, field.join('.')]
          : [path.join('.')];
      return [...place, message].filter(Boolean).join(': ');
    }),
    has(NOT_UTF_8) ? 'encoding' : has(NO_ACTIVE_ZONE) ? 'noActiveZone' : 'invalid',
  );
}
