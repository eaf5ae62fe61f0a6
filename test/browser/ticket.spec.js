import { readFileSync } from 'node:fs';

import { goBack } from './support/app';
import { databaseWith, openOnDatabase, storedText } from './support/database';
import { expect, test } from './support/fixtures';
import { checkTicket } from './support/ticket';
import { zoneById } from '../../dev/bundledZones';
import { madeUpTrip } from '../../dev/madeUpTrip';
import { LANGUAGES } from '../../src/i18n/language';
import { recordHtml } from '../../src/runtime/history/record/record';

const button = (page, name) => page.getByRole('button', { name, exact: true });

// The ticket has followed the driver home.
test.use({ timezoneId: 'America/Los_Angeles' });
test.beforeEach(({ page }) => page.clock.setSystemTime(Date.parse('2026-12-01T12:00Z')));

test('a ticket is held against a trip that the first release stored', async ({ page }) => {
  // An answered check for zones would store its time.
  await page.route('**/zones.json', (route) => route.abort());
  await openOnDatabase(page, readFileSync('test/fixtures/database-v1-browser.db'));
  await page.getByTestId('open-History').click();
  await expect(page.getByTestId('history')).toHaveText(
    /15 September 2026.*10:00.*142.*14 September 2026.*12:00.*120.*10:00.*160/,
  );
  const stored = await storedText(page);

  await button(page, 'Check a ticket').click();
  await checkTicket(page, {
    place: 'Malo Buchino',
    day: '31.09.2026',
    time: '10:03:23',
    speed: 'x',
  });
  await expect(page.getByRole('alert')).toHaveText([
    'Date: enter a date such as 14.09.2026',
    'Average speed, km/h: enter a number from 20 to 400',
  ]);
  await expect(page.getByTestId('ticket-day')).toBeFocused();

  const rest = { entryTime: '10:00:05', limit: '140', receivedOn: '25.11.2026' };
  await checkTicket(page, { day: '15.09.2026', speed: '160', ...rest });
  // That release counted a true 137 km/h on the stated 7,777 m.
  await expect(page.getByTestId('matching-trip')).toHaveText(
    /160\skm\/h.*142\skm\/h.*10:00:05.*7,777\sm ÷ 197.7\ss.*average is 137.0\skm\/h/,
  );
  await expect(page.getByTestId('findings')).toHaveText(
    /limit agrees.*arithmetic differs.*198\ss = 141.4\skm\/h.*length differs.*154.8\skm\/h/,
  );
  await expect(page.getByTestId('fine')).toContainText('11–20 km/h over the limit€25.56');
  await expect(page.getByTestId('deadline')).toHaveText([/2 December 2026/, /9 December 2026/]);
  await expect(page.getByText(/Not legal advice.*16 June 2026/)).toBeVisible();

  await button(page, 'Open the trip').click();
  await expect(page.getByText('counted on the zone’s listed length')).toBeVisible();
  await expect(page.getByTestId('graph')).toHaveAttribute('aria-valuemax', '197');
  await goBack(page);
  await expect(page).toHaveURL(/\/ticket$/);
  expect(await storedText(page)).toBe(stored);

  await button(page, 'Change the details').click();
  await checkTicket(page, { place: 'Malo Buchino – Sofia' });
  await expect(page.getByText('No saved trip fits')).toBeVisible();
  await expect(button(page, 'Sofia – Malo Buchino')).toBeVisible();

  await goBack(page);
  await expect(page.getByTestId('ticket-place')).toHaveValue('Malo Buchino – Sofia');
  await page.goBack();
  await button(page, 'Leave').click();
  await button(page, 'Check a ticket').click();
  await expect(page.getByTestId('ticket-place')).toHaveValue('');
});

test('the fullest record is one page in any language, and markup in a name stays text', async ({
  page,
  context,
}) => {
  const nameBg = '<img src="/x"> Полски Тръмбеш – <b>Поликраище</b>, с още по-дълго име';
  const record = madeUpTrip({
    zone: { ...zoneById('i-5-polski-trambesh-polikraishte'), nameBg },
    entryAt: Date.parse('2026-10-24T23:00+03:00'),
    speedKmh: (second) => (second > 400 && second < 30_000 ? 0 : 110),
    isGap: (second) => second > 100 && second < 200,
  });
  await page.addInitScript(() => {
    globalThis.print = () => (globalThis.top.printed = globalThis.frameElement.srcdoc);
  });
  await openOnDatabase(page, await databaseWith([record]));
  await page.getByTestId('open-History').click();
  await page.getByTestId('trip-row').click();
  await button(page, 'In Bulgarian').click();
  const html = await (await page.waitForFunction(() => globalThis.printed)).jsonValue();

  const paper = await context.newPage();
  await paper.setContent(html);
  await expect(paper.locator('h1')).toHaveText(nameBg);
  await expect(paper.getByText('българско време (UTC+3 → UTC+2)')).toBeVisible();
  for (const language of LANGUAGES) {
    await paper.setContent(recordHtml(record, language, record.trip.exitAt));
    const path = test.info().outputPath(`record-${language}.pdf`);
    const pdf = await paper.pdf({ preferCSSPageSize: true, path });
    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g), language).toHaveLength(1);
  }
});
