import { createPhone } from '../support/phone';
import { renderApp } from '../support/renderApp';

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
