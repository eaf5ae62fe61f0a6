export const VEHICLE_CLASSES = ['car', 'bus', 'truck'] as const;
export type VehicleClass = (typeof VEHICLE_CLASSES)[number];

/** In km/h. */
export type Limits = Record<VehicleClass, number>;

/** Road Traffic Act, article 21. Signs may set less. */
export const STATUTORY_LIMITS = {
  motorway: { car: 140, bus: 100, truck: 90 },
  expressway: { car: 120, bus: 100, truck: 90 },
  other: { car: 90, bus: 80, truck: 80 },
} as const satisfies Record<string, Limits>;

/** Motorways are numbered A1, A2 and so on; other roads I-4 or II-55. */
export const isMotorway = (road: string): boolean => /^A-?\d/.test(road);

/** The time between the cameras at exactly the limit. One division keeps whole seconds whole. */
export const leastLawfulTimeS = (lengthM: number, limitKmh: number): number =>
  (lengthM * 3600) / (limitKmh * 1000);

/** In whole seconds, rounded up, since a second less would be over the limit. */
export const leastTimeOf = ({ lengthM, limitKmh }: { lengthM: number; limitKmh: number }): number =>
  Math.ceil(leastLawfulTimeS(lengthM, limitKmh));

/** An average is judged as it is shown: in whole km/h. */
export const isWithinLimit = (avgKmh: number, limitKmh: number): boolean =>
  Math.round(avgKmh) <= limitKmh;
