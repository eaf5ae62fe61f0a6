import { isAndroid } from '../../app/support';
import { driveTo, lastWords, ongoing, parked, startedPhone, zone } from '../../support/drives';

const STALE = 'No GPS signal · If this lasts, open the app';
const textsOn = ({ lockScreen }) => lockScreen.showing.map(({ text }) => text);
const problemOf = ({ runtime }) => runtime.liveDisplay.state.getState().problem;

test('it appears at Start, follows a pass on a locked phone, and goes at Stop', async () => {
  const phone = await startedPhone();
  expect(phone.lockScreen.showing).toEqual(ongoing(/^Waiting for GPS$/));

  await phone.toBackground();
  await phone.drive(driveTo(zone.lengthM + 200, 160));
  const texts = phone.lockScreen.updates.map(({ text }) => text).join('\n');
  expect(texts).toMatch(
    /^↓ Slow to 1\d\d km\/h · Watch · Average 16[01] km\/h.*^Keep to the limit · Over · Average 16[01] km\/h.*(Zone ended|Last zone: 16[01])/ms,
  );

  await phone.runtime.drive.stop();
  await phone.wait(3_600_000);
  expect(phone.lockScreen.showing).toEqual([]);
  expect(phone.logged).toEqual([]);
});

test('it is drawn at most every 2 s, and never lapses while fixes come', async () => {
  const phone = await startedPhone();
  await phone.toBackground();
  for (const [index, fix] of driveTo(3000).entries()) {
    await phone.wait(fix.at + ((index * 370) % 700) - Date.now());
    await phone.deliver(fix);
  }

  const { updates } = phone.lockScreen;
  expect(updates.length).toBeGreaterThan(25);
  for (const [index, { at }] of updates.slice(1).entries()) {
    expect(at - updates[index].at).toBeGreaterThanOrEqual(2000);
    expect(at).toBeLessThan(updates[index].staleAt);
  }
});

test('the same words are drawn again only to keep them from going stale', async () => {
  const phone = await startedPhone();
  await phone.toBackground();
  for (const fix of parked(300, 1).slice(1)) {
    await phone.drive([fix]);
    expect(phone.lockScreen.showing).toEqual(ongoing(/^No zone nearby/));
  }
  expect(phone.lockScreen.updates.length).toBeLessThan(30);
});

test('an update that came too soon is drawn before the next slow fix', async () => {
  const phone = await startedPhone();
  await phone.drive(parked(1, 1));
  await phone.wait(2000);
  await phone.settle();
  expect(phone.lockScreen.showing).toEqual(ongoing(/^No zone nearby/));
});

test('in a tunnel it says so, though Android freezes timers, and recovers after it', async () => {
  const phone = await startedPhone();
  await phone.toBackground({ freezeTimers: isAndroid });
  const fixes = driveTo(3000);
  await phone.drive(fixes.slice(0, 40));

  await phone.wait(6000);
  expect(textsOn(phone)).toEqual([STALE]);

  await phone.drive(fixes.slice(70));
  expect(phone.lockScreen.showing).toEqual(ongoing(/^Safe · Average 12[01]/));
});

test('a killed app leaves no figures behind, and takes its display over when it is back', async () => {
  const phone = await startedPhone();
  await phone.toBackground();
  const fixes = driveTo(3000);
  await phone.drive(fixes.slice(0, 40));

  phone.kill();
  await phone.wait(isAndroid ? 5000 : 20_000);
  expect(textsOn(phone).join()).not.toMatch(/\d/);
  await phone.wait(15_000);
  expect(textsOn(phone)).toEqual([STALE]);

  await phone.launch({ headless: true });
  await phone.drive(fixes.slice(61));
  expect(phone.lockScreen.showing).toEqual(ongoing(/^Safe · Average 12[01]/));
});

test('a display left from another journey is cleared at launch', async () => {
  const phone = await startedPhone();
  await phone.drive(driveTo(500));
  phone.kill();
  await phone.wait(5 * 3_600_000);
  expect(textsOn(phone)).toEqual([STALE]);

  await phone.launch();
  expect(phone.lockScreen.showing).toEqual([]);
});

test('auto-stop ends it with a word to the driver, which the next Start clears', async () => {
  const phone = await startedPhone({ autoStopHours: 3 });
  await phone.toBackground();
  await phone.drive(parked(3 * 3600 + 120, 60));
  await phone.wait(3_600_000);
  expect(phone.lockScreen.showing).toEqual(lastWords(/^Tracking stopped at \d\d:\d\d · .*parked/));

  await phone.toForeground();
  await phone.runtime.drive.start();
  await phone.settle();
  expect(phone.lockScreen.showing).toEqual(ongoing(/^Waiting for GPS$/));
});

test('it changes with the interface language', async () => {
  const phone = await startedPhone();
  await phone.runtime.settings.update({ uiLang: 'bg' });
  await phone.wait(2000);
  await phone.settle();
  expect(textsOn(phone)).toEqual(['Изчакване на GPS']);
});

test('switched off in the system settings, it is reported, and returns when switched on', async () => {
  const phone = await startedPhone({}, ({ lockScreen }) => lockScreen.allow(false));
  expect(problemOf(phone)).toBe('disabled');
  expect(phone.lockScreen.showing).toEqual([]);

  await phone.toBackground();
  phone.lockScreen.allow(true);
  await phone.wait(2000);
  await phone.toForeground();
  expect(problemOf(phone)).toBeNull();
  expect(phone.lockScreen.showing).toHaveLength(1);
  expect(phone.logged).toEqual([]);
});

test('a failure is reported once, stops no measuring, and is recovered from', async () => {
  const phone = await startedPhone({}, ({ lockScreen }) => (lockScreen.system.fault = 'fails'));
  const fixes = driveTo(1500);
  await phone.drive(fixes.slice(0, 40));
  expect(problemOf(phone)).toBe('failed');
  expect(phone.logged).toHaveLength(1);
  expect(phone.runtime.drive.session.view.state).toBe('inZone');

  phone.lockScreen.system.fault = null;
  await phone.drive(fixes.slice(40));
  expect(problemOf(phone)).toBeNull();
  expect(phone.lockScreen.showing).toEqual(ongoing(/^Safe/));
});

test('a display that never answers holds up neither measuring nor Stop', async () => {
  const phone = await startedPhone({}, ({ lockScreen }) => (lockScreen.system.fault = 'hangs'));
  await phone.drive(driveTo(500));
  expect(phone.runtime.drive.session.view.state).toBe('inZone');
  await phone.runtime.drive.stop();
  expect(phone.runtime.drive.session.view.state).toBe('off');
});
