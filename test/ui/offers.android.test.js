import { createPhone } from '../support/phone';
import { renderApp } from '../support/renderApp';

const OVERLAY_PAGE = 'android.settings.action.MANAGE_OVERLAY_PERMISSION';
const BATTERY_PAGE = 'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS';

async function openApp(settings, prepare = () => {}) {
  const phone = createPhone();
  prepare(phone);
  const app = await renderApp(phone, { hasFinishedWelcome: true, ...settings });
  const comeBack = () => app.act(() => phone.toBackground().then(phone.toForeground));
  return { ...app, phone, comeBack, notice: () => app.screen.queryByTestId('notice') };
}

describe('the offer of the badge', () => {
  test('leads to the permission, and stays until that is given', async () => {
    const { phone, screen, press, comeBack, notice } = await openApp();
    await press(/^Float your figure/);
    expect(phone.openedSettings).toEqual([OVERLAY_PAGE]);
    await comeBack();
    expect(screen.getByText(/needs “Display over other apps”/)).toBeTruthy();

    phone.inCar.isOverlayAllowed = true;
    await comeBack();
    expect(notice()).toBeNull();
  });

  test('is declined for good, and Settings still has the badge', async () => {
    const { phone, runtime, press } = await openApp();
    await press('Dismiss');
    expect(runtime.settings.values.badgeOn).toBe(false);

    await press('Settings');
    await press(/^Floating badge/);
    await press('Show', 'radio');
    expect([runtime.settings.values.badgeOn, phone.openedSettings]).toEqual([true, [OVERLAY_PAGE]]);
  });

  test('is not made during a drive', async () => {
    const { press, notice } = await openApp();
    await press('Start');
    expect(notice()).toBeNull();
  });
});

test('battery optimisation is one tap away: once on Drive, and in Settings while it lasts', async () => {
  const { phone, screen, press, notice, comeBack } = await openApp(
    { badgeOn: false },
    ({ notifications }) => (notifications.isBatteryOptimised = true),
  );
  await press(/Exempt this app/);
  expect(notice()).toBeNull();
  await press('Settings');
  await press('Exempt this app');
  expect(phone.openedSettings).toEqual([BATTERY_PAGE, BATTERY_PAGE]);

  phone.notifications.isBatteryOptimised = false;
  await comeBack();
  expect(screen.queryByText('Exempt this app')).toBeNull();
});

test('a battery saver that stops GPS is named while it is on, during a drive too', async () => {
  const { phone, press, comeBack, notice } = await openApp();
  await press('Start');
  phone.inCar.isSaverOn = true;
  await comeBack();
  await press(/^Battery saver stops GPS/);
  expect(phone.openedSettings).toEqual(['android.settings.BATTERY_SAVER_SETTINGS']);

  phone.inCar.isSaverOn = false;
  await comeBack();
  expect(notice()).toBeNull();
});

test('beside the sound check, FM radio is explained and a missing voice can be installed', async () => {
  const { phone, screen, press } = await openApp({ voiceLang: 'bg' }, ({ speech }) => {
    speech.voices = speech.voices.filter(({ language }) => language !== 'bg-BG');
  });
  await press('Settings');
  await press(/^Voice alerts/);
  expect(screen.getByText(/FM radio/)).toBeTruthy();
  await press('Install voice');
  expect(phone.openedSettings).toEqual(['android.speech.tts.engine.INSTALL_TTS_DATA']);
});

test('a missing voice can be installed from its notice, but not during a drive', async () => {
  const { phone, screen, press } = await openApp({ voiceLang: 'ro' }, ({ speech }) => {
    speech.voices = speech.voices.filter(({ language }) => language !== 'ro-RO');
  });
  await press(/Install voice/);
  expect(phone.openedSettings).toEqual(['android.speech.tts.engine.INSTALL_TTS_DATA']);

  await press('Start');
  expect(screen.getByText(/alerts are in English/)).toBeTruthy();
  expect(screen.queryByText('Install voice')).toBeNull();
});
