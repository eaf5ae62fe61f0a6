import { zoneById } from '../../dev/bundledZones';
import { madeUpTrip } from '../../dev/madeUpTrip';
import { newZone } from '../runtime/journey/support';
import { createPhone } from '../support/phone';
import { renderApp } from '../support/renderApp';
import { saveTrips } from '../support/stored';

async function planSofiaToPlovdiv(press) {
  await press('Zones');
  await press(/Plan a journey/);
  await press('From: Choose a place');
  await press('Sofia');
  await press('To: Choose a place');
  await press('Plovdiv');
}

test('a journey is planned, drawn and reversed on a phone', async () => {
  const phone = createPhone();
  const { screen, press, act } = await renderApp(phone);
  await planSofiaToPlovdiv(press);
  expect(screen.getByText(/4 zones, and 1 in part/)).toBeTruthy();

  const layout = { width: 390, height: 200 };
  await act(() => screen.getByTestId('map').props.onLayout({ nativeEvent: { layout } }));
  await act(() => {});
  expect(screen.getByTestId('layer-stops-name')).toBeTruthy();

  await press('Reverse the journey');
  expect(screen.getByRole('button', { name: /^Tsaratsovo – Radinovo.*you join/ })).toBeTruthy();
  expect(phone.logged).toEqual([]);
});

test('a later list’s suspension is dated, and its zone on an unknown road is told of', async () => {
  const { runtime, screen, press } = await renderApp(createPhone());
  const zones = [
    { ...zoneById('a1-vakarel-ihtiman'), suspended: true },
    newZone('Byway', 'III-9999', [42.3, 24], 90),
  ];
  const list = { ...runtime.zones.current, dataDate: '2027-03-02', zones };
  jest.spyOn(runtime.zones, 'current', 'get').mockReturnValue(list);
  await planSofiaToPlovdiv(press);

  expect(screen.getByText('Suspended as of 2 March 2027')).toBeTruthy();
  expect(screen.getByText('This list may be incomplete')).toBeTruthy();
  expect(screen.getByRole('button', { name: /^Byway. III-9999/ })).toBeTruthy();
});

test('a trip’s map keeps the length and the limit of its day', async () => {
  const { runtime, screen, press } = await renderApp(createPhone());
  const zone = { ...zoneById('a3-sofia-malo-buchino'), lengthM: 8000, limits: { car: 120 } };
  await saveTrips(runtime.storage, [madeUpTrip({ zone })]);
  await press('History');
  await press(/Sofia – Malo Buchino/);
  await press('Show on map');
  expect(screen.getByText(/· 8\.0.km$/)).toBeTruthy();
  expect(screen.getByText(/^Take at least 4.min 0.s$/)).toBeTruthy();
});
