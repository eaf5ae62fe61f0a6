import { zoneById } from '../../dev/bundledZones';
import { madeUpTrip } from '../../dev/madeUpTrip';
import { createPhone } from '../support/phone';
import { renderApp } from '../support/renderApp';
import { saveTrips } from '../support/stored';

test('a journey is planned, drawn and reversed on a phone', async () => {
  const phone = createPhone();
  const { screen, press, act } = await renderApp(phone);
  await press('Zones');
  await press(/Plan a journey/);
  await press('From: Choose a place');
  await press('Sofia');
  await press('To: Choose a place');
  await press('Plovdiv');
  expect(screen.getByText(/^4 zones, and 1 in part/)).toBeTruthy();

  const layout = { width: 390, height: 200 };
  await act(() => screen.getByTestId('map').props.onLayout({ nativeEvent: { layout } }));
  await act(() => {});
  expect(screen.getByTestId('layer-stops-name')).toBeTruthy();

  await press('Reverse the journey');
  expect(screen.getByRole('button', { name: /^Tsaratsovo – Radinovo.*you join/ })).toBeTruthy();
  expect(phone.logged).toEqual([]);
});

test('a zone’s page gives the stated length only where it differs by over 0.5%', async () => {
  const { screen, press, act } = await renderApp(createPhone());
  const { fireEvent } = require('@testing-library/react-native/pure');
  await press('Zones');
  const field = screen.getByLabelText('Search by place or road');
  await act(() => fireEvent.changeText(field, 'A3'));
  const close = screen.getByRole('button', { name: /^Balgarchevo – Pokrovnik/ });

  await press(/^Sofia – Malo Buchino/);
  expect(screen.getByText(/agency states 7777/)).toBeTruthy();
  await act(() => fireEvent.press(close));
  expect(screen.getByRole('heading', { name: 'Balgarchevo – Pokrovnik' })).toBeTruthy();
  expect(screen.queryByText(/agency states/)).toBeNull();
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
