import { databaseWith, openOnDatabase } from './database';
import { expect } from './fixtures';
import { checkTicket } from './ticket';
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

async function openHistory(page) {
  await page.clock.setFixedTime(START_AT);
  await openOnDatabase(page, await databaseWith(TRIPS));
  await page.getByTestId('open-History').click();
}

export async function history(page, visit) {
  await openHistory(page);
  const rows = page.getByTestId('trip-row');
  await expect(rows).toHaveCount(TRIPS.length);
  await visit('list');

  for (const [index, name] of ['over', 'under', 'overnight'].entries()) {
    await rows.first().click();
    await expect(page.getByTestId('graph').locator('canvas')).toBeVisible({ timeout: 60_000 });
    await visit(name);
    await page.getByTestId('graph').hover();
    await visit(`${name}-scrubbed`);
    await page.getByTestId('working').scrollIntoViewIfNeeded();
    if (name === 'overnight') await visit('working');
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

export async function ticket(page, visit) {
  await openHistory(page);
  await page.getByTestId('go-to-date').click();
  await visit('go-to-date');
  await page.getByTestId('open-Ticket').click();
  await checkTicket(page, { place: 'Ихтиман', day: '31.09.2026', time: '09:08:00', speed: '155' });
  await visit('form');
  await checkTicket(page, {
    day: '14.09.2026',
    entryTime: '09:00:00',
    limit: '140',
    sectionLength: '19500',
  });
  await expect(page.getByTestId('matching-trip')).toBeVisible();
  await visit('result');
  for (const part of ['findings', 'charge']) {
    await page.getByTestId(part).scrollIntoViewIfNeeded();
    await visit(part);
  }
}
