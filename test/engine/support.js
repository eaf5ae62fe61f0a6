import {
  bearingOf,
  createPlayback,
  lerp,
  parseZoneDataset,
  Session,
  translate,
  vectorBetween,
  ZoneIndex,
} from '@/engine';

import { simulate, START_AT } from '../../dev/simulator/journey';

const ORIGIN = { lat: 42.5, lon: 25 };

/** A point on a road that runs north-east from the origin. */
export const onTestRoad = (alongM) =>
  translate(ORIGIN, { east: alongM * 0.6, north: alongM * 0.8 });

export function straightZone(id, fromM, toM, facts = {}) {
  const [entry, exit] = [onTestRoad(fromM), onTestRoad(toM)];
  const zone = {
    id,
    nameBg: id,
    nameEn: id,
    road: 'A9',
    direction: 'N',
    entry,
    exit,
    polyline: [entry, exit].map(({ lat, lon }) => [lat, lon]),
    lengthM: Math.abs(toM - fromM),
    limits: { car: 130, bus: 100, truck: 90 },
    ...facts,
  };
  return parseZoneDataset({ version: '1', dataDate: '2026-01-01', zones: [zone] }).zones[0];
}

/** 10 km with a limit of 130, so the least lawful time is 276.9 s. */
export const ZONE = straightZone('north', 0, 10_000);
export const OPPOSITE = straightZone('south', 10_000, 0);
export const NEXT = straightZone('next', 10_000, 15_000, {
  limits: { car: 120, bus: 100, truck: 90 },
});

/** Perfect fixes of a drive, each with the true `alongM`. */
export function fixesOf(plan) {
  const journey = simulate({ zones: [ZONE], ...plan });
  return journey.fixes().map((fix) => ({ ...fix, alongM: journey.alongAt(fix.at) }));
}

/** Perfect fixes along the test road. Each leg, forward or back, is `[toM, speedKmh]`. */
export function legs(fromM, ...plan) {
  const fixes = [];
  let [startM, startS] = [fromM, 0];
  for (const [toM, speedKmh] of plan) {
    const speedMps = speedKmh / 3.6;
    const endS = startS + Math.abs(toM - startM) / speedMps;
    const headingDeg = bearingOf(vectorBetween(onTestRoad(startM), onTestRoad(toM)));
    for (let timeS = fixes.length; timeS < endS; timeS++) {
      const alongM = lerp(startM, toM, (timeS - startS) / (endS - startS));
      const at = START_AT + timeS * 1000;
      fixes.push({ ...onTestRoad(alongM), at, speedMps, headingDeg, accuracyM: 5, alongM });
    }
    [startM, startS] = [toM, endS];
  }
  return fixes;
}

export const without = (fixes, fromM, toM) =>
  fixes.filter(({ alongM }) => alongM < fromM || alongM > toM);

export function collect(effects) {
  const alerts = effects.flatMap((effect) => effect.alert ?? []);
  const samples = effects.flatMap((effect) => effect.samples ?? []);
  return {
    alerts,
    kinds: alerts.map((alert) => alert.cause ?? alert.kind),
    trips: effects.flatMap((effect) => effect.trip ?? []),
    /** Of the last pass. */
    samples: samples.slice(samples.findLastIndex(({ tOffsetS }) => tOffsetS === 0)),
  };
}

export function play(fixes, zones = [ZONE, OPPOSITE]) {
  const steps = fixes.map(createPlayback(new ZoneIndex(zones), 'car'));
  const views = steps.flatMap(({ view }, index) =>
    view ? { ...view, alongM: fixes[index].alongM } : [],
  );
  const changes = (values) => values.filter((value, index) => value !== values[index - 1]);
  return {
    ...collect(steps.flatMap((step) => step.effects)),
    views,
    viewAt: (alongM) => views.find((view) => view.alongM >= alongM - 0.01),
    states: changes(views.map((view) => view.state)),
    statuses: changes(views.flatMap((view) => view.figures?.status ?? [])),
  };
}

/** A running session whose events all come with these zones. */
export function startSession(options = {}, zones = [ZONE, OPPOSITE]) {
  const index = new ZoneIndex(zones);
  const session = new (class extends Session {
    send = (event, list = index) => super.send(event, list);
  })();
  session.send({
    type: 'start',
    at: START_AT,
    options: { vehicleClass: 'car', autoStopHours: null, ...options },
  });
  return session;
}

export const feed = (session, fixes) =>
  collect(fixes.flatMap((fix) => session.send({ type: 'fix', at: fix.at, fix })));
