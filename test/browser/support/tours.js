/**
 * Walks through every screen and state of the app, in any language. A tour calls `visit` with a
 * name at each, for an accessibility check or a screenshot.
 */
import { openDrive, setOff, startDrive, stopDrive } from './app';
import { expect } from './fixtures';
import { createReceiver, denyLocation } from './geolocation';
import { history, ticket } from './historyTour';
import { CHAIN, PLACES, SPEEDING, TURNING_OFF } from './journeys';
import { journey } from './journeyTour';
import { inAnyLanguage } from './languages';
import { simulate } from '../../../dev/simulator/journey';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/engine';

async function welcome(page, visit) {
  await page.goto('/');
  for (const step of ['intro', 'location', 'vehicle']) {
    await expect(page.getByTestId('welcome-next')).toBeVisible();
    await visit(step);
    await page.getByTestId('welcome-next').click();
  }
}

async function denied(page, visit) {
  await denyLocation(page);
  await openDrive(page);
  await expect(page.getByTestId('start')).toBeDisabled();
  await visit('banner');
}

async function road(page, visit) {
  const receiver = await createReceiver(page);
  await openDrive(page);
  await visit('off');
  await startDrive(page);
  await visit('waiting');

  for (const [name, fix] of Object.entries(PLACES)) {
    await stopDrive(page);
    await receiver.place(fix);
    await startDrive(page);
    await expect(page.getByTestId('speed')).toHaveText(/\d/);
    await visit(name);
  }

  await page.clock.setFixedTime(PLACES.parked.at + 4 * HOUR_MS);
  await receiver.lose();
  await expect(page.getByTestId('start')).toBeVisible();
  await visit('auto-stopped');
}

async function approach(page, visit) {
  const { driveTo } = await setOff(page, TURNING_OFF);
  await driveTo(-380);
  await visit('ahead');
  await driveTo(50);
  await visit('entering');
  await driveTo(1450);
  await visit('left');
}

async function zone(page, visit) {
  const { receiver, driveTo } = await setOff(page, SPEEDING);

  const stops = {
    safe: 900,
    hold: 2500,
    crawl: 3900,
    over: 4040,
    summary: 4400,
  };
  for (const [name, alongM] of Object.entries(stops)) {
    await driveTo(alongM);
    await visit(name);
  }

  const last = await driveTo(5000);
  await page.clock.setFixedTime(last.at + 10 * SECOND_MS);
  await expect(page.getByTestId('speed')).toHaveText('—');
  await visit('stale');

  await stopDrive(page);
  const driveOnTo = await receiver.begin(
    simulate({ zones: CHAIN, speedKmh: 124, fromM: 6000, startAt: last.at + MINUTE_MS }),
  );
  await startDrive(page);
  await driveOnTo(6400);
  await visit('not-measured');
}

async function practice(page, visit) {
  await page.clock.install();
  await page.goto('/');
  await page.getByTestId('welcome-practice').click();
  await expect(page.getByRole('switch', { name: /×/ })).toBeVisible();
  await page.clock.runFor(24 * SECOND_MS);
  await visit('running');
  await page.clock.runFor(45 * SECOND_MS);
  await expect(page.getByTestId('summary')).toBeVisible();
  await visit('finished');
}

async function zoneList(page, visit) {
  await openDrive(page);
  await page.getByTestId('open-Zones').click();
  for (const [name, query] of Object.entries({ all: '', found: 'A4', none: 'Paris' })) {
    await page.getByRole('searchbox').fill(query);
    await visit(name);
  }
}

async function mapFocus(page, visit) {
  await openDrive(page);
  await page.getByTestId('open-Zones').click();
  await page.getByRole('searchbox').fill('Vakarel');
  await page
    .getByRole('button', { name: /Vakarel|Вакарел/ })
    .first()
    .click();
  await expect(page.getByTestId('map-focus').locator('canvas')).toBeVisible();
  await visit('zone');
}

async function settings(page, visit) {
  const press = (labelOf) => page.getByRole('button', { name: inAnyLanguage(labelOf) }).click();
  const open = (name) => page.getByTestId(`open-${name}`).click();
  await openDrive(page);
  await open('Settings');
  await visit('topics');
  for (const topic of ['voice', 'autoStop', 'language', 'recorder', 'webApp']) {
    await open(topic);
    await visit(topic);
    await page.goBack();
  }
  await open('retention');
  await page.getByRole('radio').first().click();
  await visit('history-off');
  await press(({ common }) => common.cancel);
  await page.goBack();
  await open('zoneData');
  await press(({ zoneUpdates }) => zoneUpdates.check);
  await visit('zone-data');
  await page.goBack();
  await open('about');
  await visit('about');
  await press(({ common }) => common.screens.Licences);
  await visit('licences');
  await page.goBack();
  await press(({ common }) => common.screens.Privacy);
  await visit('privacy');
}

export const TOURS = {
  welcome,
  denied,
  road,
  approach,
  zone,
  practice,
  history,
  ticket,
  zoneList,
  journey,
  mapFocus,
  settings,
};
