import { databaseWith, openOnDatabase } from './database';
import { expect } from './fixtures';
import { zoneById } from '../../../dev/bundledZones';
import { madeUpTrip } from '../../../dev/madeUpTrip';
import { START_AT } from '../../../dev/simulator/journey';
import { HOUR_MS } from '../../../src/engine';

const wavy = (meanKmh, swingKmh) => (second) =>
  meanKmh + swingKmh * Math.sin(second / 45) + 2 * Math.sin(second / 7);
const trip = (zone, hoursAgo, plan) =>
  madeUpTrip({ zone, entryAt: START_AT - hoursAgo * HOUR_MS, ...plan });

const TRIPS = [
  trip(zoneById('a1-vakarel-ihtiman'), 1, {
    speedKmh: wavy(143, 18),
    isGap: (second) => second > 240 && second < 275,
  }),
  trip(zoneById('a3-dolna-gradeshnitsa-sandanski'), 2.3, { speedKmh: wavy(126, 6) }),
  trip({ ...zoneById('i-5-polski-trambesh-polikraishte'), id: 'removed' }, 20, {
    speedKmh: (second) => (second > 400 && second < 43_000 ? 0 : wavy(85, 12)(second)),
  }),
  trip(zoneById('a3-balgarchevo-pokrovnik'), 200, { speedKmh: wavy(131, 4) }),
];

export async function history(page, visit) {
  await page.clock.setFixedTime(START_AT);
  await openOnDatabase(page, await databaseWith(TRIPS));
  await page.getByTestId('open-History').click();
  const rows = page.getByTestId('trip-row');
  await expect(rows).toHaveCount(TRIPS.length);
  await visit('list');

  for (const [index, name] of ['over', 'under', 'overnight'].entries()) {
    await rows.first().click();
    await expect(page.getByTestId('graph').locator('canvas')).toBeVisible({ timeout: 60_000 });
    await visit(name);
    await page.getByTestId('graph').hover();
    await visit(`${name}-scrubbed`);
    await page.getByTestId('delete-trip').scrollIntoViewIfNeeded();
    if (name === 'overnight') await visit('actions');
    await page.getByTestId('delete-trip').click();
    await expect(rows).toHaveCount(TRIPS.length - index - 1);
  }
  await visit('undo');
  await page.getByTestId('delete-all').click();
  await visit('confirm');
  await page.getByRole('dialog').getByRole('button').last().click();
  await expect(rows).toHaveCount(0);
  await visit('empty');
}
