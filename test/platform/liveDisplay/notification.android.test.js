import { AndroidImportance, AndroidVisibility } from 'react-native-notify-kit';

import { notificationOf } from '@/platform/liveDisplay/notification';

import { frameFor, VIEWS } from '../../runtime/liveDisplay/views';
import { driveTo, lastWords, parked, startedPhone } from '../../support/drives';

const notificationFor = (view) => notificationOf('id', frameFor(view).content);

test('it is ongoing, silent and readable on the lock screen', async () => {
  const { notifications } = await startedPhone();
  const [{ android }] = notifications.shade;
  const channel = notifications.channels.get(android.channelId);

  expect(android).toMatchObject({
    ongoing: true,
    autoCancel: false,
    onlyAlertOnce: true,
    visibility: AndroidVisibility.PUBLIC,
  });
  expect(channel).toMatchObject({ importance: AndroidImportance.DEFAULT, vibration: false });
  expect(channel.sound).toBeUndefined();
});

test('each status has a colour and a shape of its own', () => {
  const looks = ['safe', 'watch', 'over', 'notMeasured'].map(
    (name) => notificationFor(VIEWS[name]).android,
  );
  expect(new Set(looks.map(({ color }) => color)).size).toBe(4);
  expect(new Set(looks.map(({ smallIcon }) => smallIcon)).size).toBe(4);
});

test('the bar runs from camera to camera', () => {
  expect(notificationFor(VIEWS.safe).android.progress).toEqual({ max: 100, current: 58 });
  expect(notificationFor(VIEWS.zoneAhead).android.progress).toBeUndefined();
});

test("markup in a zone's name stays text", () => {
  const zone = { ...VIEWS.safe.zone, nameEn: '<b>A</b> & B' };
  expect(notificationFor({ ...VIEWS.safe, zone }).subtitle).toBe(
    'Limit 130 · &#60;b&#62;A&#60;/b&#62; &#38; B',
  );
});

test('the alarm for a dead app is set far less often than the figures are drawn', async () => {
  const phone = await startedPhone();
  await phone.drive(driveTo(3000));
  expect(phone.notifications.alarmsSet).toBeLessThan(phone.lockScreen.updates.length / 4);
});

test('its timeouts bring auto-stop to a phone that gets no fixes at all', async () => {
  const phone = await startedPhone({ autoStopHours: 3 });
  await phone.toBackground();
  await phone.drive(parked(60, 30));

  await phone.wait(3.3 * 3_600_000);
  expect(phone.runtime.drive.session.view).toEqual({ state: 'off', wasAutoStopped: true });
  expect(phone.lockScreen.showing).toEqual(lastWords(/^Tracking stopped/));
});

test('it asks for no chip far from a zone', async () => {
  const phone = await startedPhone();
  await phone.drive(parked(5, 1));
  expect(phone.notifications.shade[0].data).toEqual({});
});

describe('its buttons', () => {
  async function tap(phone, label) {
    await require('react-native-notify-kit').pressAction(label);
    await phone.settle();
  }

  test.each(['toBackground', 'toForeground'])(
    'mute and unmute, but not on a double tap (%s)',
    async (move) => {
      const phone = await startedPhone();
      const { settings } = phone.runtime;
      await phone[move]();
      await tap(phone, 'Mute');
      await phone.wait(300);
      await tap(phone, 'Unmute');
      expect(settings.values.voiceOn).toBe(false);

      await phone.wait(1000);
      await tap(phone, 'Unmute');
      expect(settings.values.voiceOn).toBe(true);
    },
  );

  test('stop the session without opening the app', async () => {
    const phone = await startedPhone();
    await phone.toBackground();
    await phone.drive(driveTo(500));
    expect(phone.notifications.shade[0].android.actions[1].pressAction).toEqual({ id: 'stop' });
    await tap(phone, 'Stop');
    expect([phone.tracking, phone.lockScreen.showing]).toEqual([null, []]);
  });

  test('stop it for good even if the tap is what launches a killed app', async () => {
    const phone = await startedPhone();
    await phone.drive(driveTo(500));
    phone.kill();
    await Promise.all([phone.launch({ headless: true }), tap(phone, 'Stop')]);
    expect([phone.tracking, phone.lockScreen.showing]).toEqual([null, []]);
  });
});
