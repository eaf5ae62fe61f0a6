import { APPROACH, ENTRY, EXIT, journey, MID_ZONE, storedAverages } from '../../app/support';
import { startedPhone } from '../../support/drives';

/** From LOOK.md. */
const GREEN = '#075E36';
const AMBER = '#FFC21A';
const GREY = '#474D57';

const badge = () => require('@modules/in-car').badgeOnScreen();

async function behindNavigation(settings = { badgeOn: true }) {
  const phone = await startedPhone(settings, ({ inCar }) => (inCar.isOverlayAllowed = true));
  await phone.toBackground();
  return phone;
}

/** Half way through the zone, with the fixes that are still to come. */
async function inMidZone(settings) {
  const phone = await behindNavigation(settings);
  const fixes = journey().fixes();
  await phone.drive(fixes.slice(0, MID_ZONE));
  return { phone, rest: fixes.slice(MID_ZONE) };
}

test('it shows only in and just before a zone', async () => {
  const phone = await behindNavigation();
  const { fixes, alongAt } = journey({ fromM: -3000 });
  const rest = fixes();
  const badgeAt = async (alongM) => {
    while (alongAt(rest[0].at) < alongM) await phone.drive([rest.shift()]);
    return badge();
  };

  expect(await badgeAt(-2300)).toBeNull();
  expect(await badgeAt(-950)).toMatchObject({ figure: '1.0\u00A0km', caption: 'Zone ahead' });
  expect(await badgeAt(1200)).toMatchObject({
    ground: GREEN,
    drawable: 'status_safe',
    figure: '120',
    caption: expect.stringMatching(/^1\.[12]\skm left$/),
  });
  expect(await badgeAt(2550)).toBeNull();
});

test('in Watch it and the chip show the speed that was spoken', async () => {
  const phone = await behindNavigation();
  await phone.drive(
    journey({ speedKmh: (alongM) => (alongM < 600 ? 160 : 125), toM: 1200 }).fixes(),
  );
  const [, spoken] = /Slow to (\d+)/.exec(phone.heard.findLast((text) => /Slow to/.test(text)));

  expect(badge()).toMatchObject({ ground: AMBER, drawable: 'status_watch', figure: `↓${spoken}` });
  expect(phone.notifications.shade[0].data).toEqual({
    'android.requestPromotedOngoing': true,
    'android.shortCriticalText': `↓${spoken}`,
  });
});

test('it is off until the driver asks for it, even where the system would allow it', async () => {
  await inMidZone({});
  expect(badge()).toBeNull();
});

test('it gives way to the app at once, returns at once, and goes at Stop', async () => {
  const { phone } = await inMidZone();
  await phone.toForeground();
  expect(badge()).toBeNull();
  await phone.toBackground();
  expect(badge().figure).toBe('120');
  await phone.runtime.drive.stop();
  await phone.settle();
  expect(badge()).toBeNull();
});

test('it greys out by itself when updates stop', async () => {
  const { phone, rest } = await inMidZone();
  phone.inCar.badgeFault = 'hangs';
  await phone.drive(rest.slice(0, 5));
  expect(badge()).toMatchObject({ ground: GREY, figure: '–', caption: 'No GPS signal' });
});

test('it stays through a tunnel, but not for a night in a garage beside the zone', async () => {
  const { phone } = await inMidZone();
  await phone.wait(50_000);
  expect(badge().caption).toBe('No GPS signal');
  await phone.wait(600_000);
  expect(badge()).toBeNull();
});

test('it says when the voice is failing, and needs no notification', async () => {
  const phone = await behindNavigation();
  phone.lockScreen.allow(false);
  phone.speech.fault = 'fails';
  await phone.drive(journey().fixes().slice(0, MID_ZONE));
  expect(badge().caption).toMatch(/km left\nVoice not working$/);
});

test.each([
  ['its permission is withdrawn', { isOverlayAllowed: false }, 0],
  ['its window fails', { badgeFault: 'fails' }, 1],
  ['it never answers', { badgeFault: 'hangs' }, 0],
])('when %s in mid-zone, the pass is measured, spoken and shown', async (_, fault, logged) => {
  const { phone, rest } = await inMidZone();
  Object.assign(phone.inCar, fault);
  await phone.drive(rest);

  expect(await storedAverages(phone)).toEqual([120]);
  expect(phone.heard).toEqual([APPROACH, ENTRY, EXIT]);
  expect(phone.lockScreen.updates.map(({ text }) => text).join()).toContain('Under · Average 120');
  expect(phone.logged).toHaveLength(logged);
});

test('it goes with its permission, and returns with it', async () => {
  const { phone, rest } = await inMidZone();
  phone.inCar.isOverlayAllowed = false;
  await phone.drive(rest.slice(0, 4));
  expect(badge()).toBeNull();
  phone.inCar.isOverlayAllowed = true;
  await phone.drive(rest.slice(4, 8));
  expect(badge().figure).toBe('120');
});
