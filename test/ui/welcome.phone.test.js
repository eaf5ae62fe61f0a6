import { createPhone } from '../support/phone';
import { renderApp } from '../support/renderApp';

async function firstLaunch(answer = 'always') {
  const phone = createPhone({ location: { permission: 'notAsked', answer } });
  phone.notifications.isGranted = false;
  const app = await renderApp(phone, {});
  // A Live Activity needs no permission.
  return { ...app, phone, isAndroid: require('react-native').Platform.OS === 'android' };
}

test('asks for each permission in turn, and only on a tap', async () => {
  const { phone, screen, press, runtime, isAndroid } = await firstLaunch();
  expect(screen.getByText(/The figures are GPS estimates/)).toBeTruthy();
  await press('Continue');
  expect(phone.location.permission).toBe('notAsked');
  // Apple refuses an app that offers a way round its prompt.
  expect(screen.queryByText('Not now') !== null).toBe(isAndroid);

  await press(isAndroid ? 'Allow location' : 'Continue');
  expect(phone.location.permission).toBe('whileUsing');
  await press('Continue');
  await press(isAndroid ? 'Allow always' : 'Continue');
  expect(phone.location.permission).toBe('always');
  await press('Continue');
  for (const button of isAndroid ? ['Allow notifications', 'Continue'] : []) await press(button);
  expect(phone.notifications.isGranted).toBe(isAndroid);

  await press(/^Truck/, 'radio');
  await press('Done');
  expect(runtime.settings.values.vehicleClass).toBe('truck');
  expect(screen.getByRole('button', { name: 'Start', disabled: false })).toBeTruthy();
});

test('a refusal is acknowledged, skips "always", and leads to the banner', async () => {
  const { screen, press, isAndroid } = await firstLaunch('denied');
  await press('Continue');
  await press(isAndroid ? 'Allow location' : 'Continue');
  expect(screen.getByText(/^Not allowed/)).toBeTruthy();

  await press('Continue');
  if (isAndroid) await press('Not now');
  await press('Done');
  expect(screen.getByText('Location is not allowed')).toBeTruthy();
});

test('the language changes at once, and Back returns to it', async () => {
  const { screen, press } = await firstLaunch();
  await press('Language: English');
  await press('Български', 'radio');
  await press('Напред');
  await press('Назад');
  expect(screen.getByRole('button', { name: 'Език: Български' })).toBeTruthy();
});
