import { bundledZones } from '../../dev/bundledZones';
import { simulate } from '../../dev/simulator/journey';
import { createPhone } from '../support/phone';

test('a pass survives a kill in mid-zone', async () => {
  const fixes = simulate({ zones: [bundledZones[0]], speedKmh: 80 }).fixes();
  const phone = createPhone();
  await (await phone.launch()).drive.start();
  await phone.toBackground();
  await phone.drive(fixes.slice(0, 120));
  phone.kill();
  await phone.launch({ headless: true });
  await phone.drive(fixes.slice(120));

  expect(phone.runtime.history.recent.trip.avgKmh).toBeCloseTo(80, 0);
  expect(phone.logged).toEqual([]);
});
