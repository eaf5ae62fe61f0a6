import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { HOUR_MS, SECOND_MS, VEHICLE_CLASSES } from '@/engine';

import { launch } from './unreliablePhone';
import { bundledDataset, bundledZones } from '../../../dev/bundledZones';
import { openNodeDatabase } from '../../../dev/nodeDatabase';
import { simulate } from '../../../dev/simulator/journey';
import { createRandom } from '../../../dev/simulator/random';
import { createNoise } from '../../../dev/simulator/receiver';
import { chainFrom } from '../../../dev/simulator/ways';

const SEEDS = Array.from({ length: Number(process.env.SOAK_RUNS ?? 3) }, (_, index) => index + 1);
const JOURNEYS = 10;
/** Bulgaria's clocks go back an hour during the first pass. */
const SUMMER_TIME_ENDS_AT = Date.UTC(2026, 9, 25, 1);
/** Troubles may overlap, but never hide a camera for the minute after which no pass can be timed. */
const MAX_TROUBLE_S = 12;
const CALM_S = 15;

let folder;
beforeEach(() => {
  jest.useFakeTimers();
  folder = mkdtempSync(path.join(tmpdir(), 'soak-'));
});
afterEach(() => rmSync(folder, { recursive: true }));

/** Of a day before the first pass, since a list from the future is refused. */
const BUNDLED = { ...bundledDataset, dataDate: '2026-10-01' };

/** Each edition gives every zone another length, which would break a pass that it cut into. */
const edition = (number) => ({
  ...BUNDLED,
  version: `3000.${number}`,
  zones: bundledZones.map((zone) => ({ ...zone, lengthM: zone.lengthM + 1 + (number % 20) })),
});

/** What goes wrong in each second of a journey. */
function planTroubles(seconds, random) {
  const plan = Array.from({ length: seconds }, () => ({}));
  const upTo = (most) => Math.floor(random.between(0, most + 1));
  const mark = (from, count, trouble) =>
    plan.slice(from, from + count).forEach((each) => Object.assign(each, trouble));

  for (let second = CALM_S; second < seconds - 4 * MAX_TROUBLE_S; second += CALM_S + upTo(60)) {
    if (random.chance(0.2)) {
      mark(second, 1, { clockJumpMs: [HOUR_MS, -HOUR_MS, 20_000, -20_000][upTo(3)] });
      continue;
    }
    if (random.chance(0.5))
      mark(second + upTo(MAX_TROUBLE_S), upTo(MAX_TROUBLE_S), { isDiskFailing: true });
    if (random.chance(0.15)) mark(second + upTo(MAX_TROUBLE_S), 1, { updatesZones: true });
    if (random.chance(0.3)) {
      const settings = {
        vehicleClass: VEHICLE_CLASSES[upTo(2)],
        uiLang: ['bg', 'en'][upTo(1)],
        retentionMonths: [1, 3, 6][upTo(2)],
      };
      mark(second + upTo(MAX_TROUBLE_S), 1, { settings });
    }
    if (random.chance(0.6)) {
      const killedAt = second + upTo(MAX_TROUBLE_S);
      mark(killedAt, 1, { diesAfter: upTo(7) });
      mark(killedAt + 1, upTo(MAX_TROUBLE_S), { isDead: true });
    }
    second += 2 * MAX_TROUBLE_S;
  }
  return plan;
}

test.each(SEEDS)(
  'through kills, disk errors, clock jumps and updates, every pass is stored once and right (seed %d)',
  async (seed) => {
    const random = createRandom(seed);
    const file = path.join(folder, 'tracker.db');
    const world = { trouble: {}, editions: 0, clockMs: 0, kills: 0 };
    const source = { fetchDataset: async () => edition(++world.editions) };
    const isDiskFailing = () => world.trouble.isDiskFailing && random.chance(0.5);
    const relaunch = (now) =>
      launch({ file, now, zones: { readBundled: () => BUNDLED, source }, isDiskFailing });

    let startAt = SUMMER_TIME_ENDS_AT - 90 * SECOND_MS;
    let phone = relaunch(startAt);
    await phone.runtime.settings.update({ hasFinishedWelcome: true, autoStopHours: 6 });
    await phone.runtime.drive.start();

    const [truePasses, wrongFigures] = [[], []];
    const scaleOf = (id, lengthM) => lengthM / bundledZones.find((zone) => zone.id === id).lengthM;

    for (let count = 0; count < JOURNEYS; count++) {
      const zones = chainFrom(
        bundledZones[Math.floor(random.between(0, bundledZones.length))],
        bundledZones,
      );
      const journey = simulate({ zones, speedKmh: random.between(75, 160), startAt });
      const fixes = journey.fixes().map(createNoise(random));
      const troubles = planTroubles(fixes.length, random);
      truePasses.push(...journey.passes);
      startAt = Math.round(journey.endAt + 2 * HOUR_MS);

      for (const [second, trueFix] of fixes.entries()) {
        const {
          clockJumpMs = 0,
          isDead,
          diesAfter,
          settings,
          updatesZones,
        } = (world.trouble = troubles[second]);
        const fix = { ...trueFix, at: trueFix.at + (world.clockMs += clockJumpMs) };
        if (isDead) continue;
        phone ??= relaunch(fix.at);
        if (diesAfter !== undefined) {
          await phone.dieDuring(fix, diesAfter);
          [phone, world.kills] = [null, world.kills + 1];
          continue;
        }

        await phone.device.deliver(fix);
        if (settings) await phone.runtime.settings.update(settings);
        if (updatesZones) await phone.runtime.zoneUpdates.check();

        const { state, zone, figures } = phone.runtime.drive.session.view;
        if (state !== 'inZone' || zone.lengthM - figures.remainingM < 1000) continue;
        const truth = journey.passes.find(({ zoneId }) => zoneId === zone.id);
        const errorKmh =
          figures.avgKmh - truth.runningAvgKmh(trueFix.at) * scaleOf(zone.id, zone.lengthM);
        if (!(Math.abs(errorKmh) < 2)) wrongFigures.push({ zone: zone.id, second, errorKmh });
      }
    }
    await phone.runtime.drive.stop();

    const database = openNodeDatabase(file);
    const trips = await database.getAllAsync(
      `SELECT zoneId, lengthM, avgKmh, (exitAt - entryAt) / 1000 + 1 - count(tOffsetS) AS missingSamples
     FROM trips LEFT JOIN tripSamples ON tripNumber = number GROUP BY number ORDER BY number`,
      [],
    );
    await database.closeAsync();

    expect(
      trips.map(({ zoneId, lengthM, avgKmh, missingSamples }) => [
        zoneId,
        avgKmh / scaleOf(zoneId, lengthM),
        missingSamples,
      ]),
    ).toEqual(truePasses.map(({ zoneId, avgKmh }) => [zoneId, expect.closeTo(avgKmh, 0), 0]));
    expect(wrongFigures).toEqual([]);
    expect(phone.runtime.zones.current.source).toBe('downloaded');
    expect(Math.min(world.kills, world.editions)).toBeGreaterThan(2);
  },
  300_000,
);
