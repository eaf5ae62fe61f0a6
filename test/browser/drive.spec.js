import { openDrive } from './support/app';
import { expect, test } from './support/fixtures';
import { createReceiver } from './support/geolocation';
import { bundledZones } from '../../dev/bundledZones';
import { simulate } from '../../dev/simulator/journey';

test('x', async ({ page }) => {
  const zone = bundledZones.toSorted((a, b) => a.lengthM - b.lengthM)[0];
  const fixes = simulate({ zones: [zone], speedKmh: 80, fromM: -300 }).fixes();
  const r = await createReceiver(page);
  await r.place(fixes[0]);
  await openDrive(page);
  await page.getByTestId('start').click();
  await expect(page.getByTestId('stop')).toBeVisible();
  const t = Date.now();
  await r.drive(fixes.slice(1, 60));
  console.log(Date.now() - t);
  await expect(page.getByTestId('average')).toHaveText('80');
});
