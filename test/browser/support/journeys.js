import { zoneById } from '../../../dev/bundledZones';
import { simulate } from '../../../dev/simulator/journey';

/** 4.1 km and then 10.9 km, at a limit of 140, with a camera in common. */
export const CHAIN = ['a1-tsaratsovo-radinovo', 'a1-radinovo-tsalapitsa'].map(zoneById);
/** 2.3 km at a limit of 140, with no zone before or after it. */
export const LONE_ZONE = zoneById('a3-balgarchevo-pokrovnik');

/** Safe for the first kilometre of the chain, and then too fast until its shared camera. */
export const SPEEDING = simulate({
  zones: CHAIN,
  fromM: -200,
  speedKmh: (alongM) => (alongM > 1000 && alongM < 4100 ? 172 : 128),
});

/** Leaves the road 300 m after the entry camera. */
export const TURNING_OFF = simulate({
  zones: [LONE_ZONE],
  fromM: -450,
  speedKmh: 90,
  offsetM: (alongM) => Math.max(0, alongM - 300) / 2,
});

const [far] = simulate({
  zones: [zoneById('a2-devnya-ignatievo')],
  speedKmh: 96,
  fromM: -18_000,
}).fixes();

/** Single fixes outside the zones. */
export const PLACES = {
  farZone: far,
  noZone: { ...far, lat: 41.6, lon: 24.7 },
  abroad: { ...far, lat: 40.6, lon: 22.9 },
  parked: { ...far, speedMps: 0, headingDeg: undefined },
};
