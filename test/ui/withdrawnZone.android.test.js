import { bundledDataset } from '../../dev/bundledZones';
import { madeUpTrip } from '../../dev/madeUpTrip';
import { simulate } from '../../dev/simulator/journey';
import { createPhone } from '../support/phone';
import { renderApp } from '../support/renderApp';
import { saveTrips } from '../support/stored';

const zone = bundledDataset.zones.find(({ active }) => !active);

test('a withdrawn zone gives no new trip, and its old one still opens', async () => {
  const phone = createPhone();
  const { runtime, screen, act, press } = await renderApp(phone);
  await saveTrips(runtime.storage, [madeUpTrip({ zone, speedKmh: () => 83 })]);
  await press('Start');
  await act(() => phone.toBackground());
  await act(() => phone.drive(simulate({ zones: [zone], speedKmh: 170 }).fixes()));
  await act(() => phone.toForeground());

  await press('History');
  expect(screen.getAllByTestId('trip-row')).toHaveLength(1);
  await press(new RegExp(zone.nameEn));
  expect(screen.getByText('Zone no longer in list')).toBeTruthy();
  expect(screen.getAllByText(/^83\b/)).not.toEqual([]);
});
