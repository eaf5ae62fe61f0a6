import { zoneById } from '../../../dev/bundledZones';
import { simulate } from '../../../dev/simulator/journey';
import { launch } from '../../support/launch';
import { settle } from '../../support/timers';

const ZONE = zoneById('a3-balgarchevo-pokrovnik');
const TO_MID_ZONE = simulate({ zones: [ZONE], speedKmh: 80, toM: 1000 }).fixes();

const stored = async ({ database }) => (await launch({ database })).settings.values;

async function reopen({ fake }) {
  fake.comeToForeground();
  await settle();
}

test('a new install has the stated defaults', async () => {
  expect((await launch()).settings.values).toMatchObject({
    vehicleClass: 'car',
    voiceOn: true,
    uiLang: 'system',
    retentionMonths: 3,
    autoStopHours: 3,
    lastUpdateCheck: null,
  });
});

test('a change is in effect before it is stored, and outlives a restart', async () => {
  const app = await launch();
  const changes = { vehicleClass: 'bus', voiceOn: false, retentionMonths: 0, autoStopHours: null };
  const saving = app.settings.update(changes);
  expect(app.settings.values).toMatchObject(changes);

  await saving;
  expect(await stored(app)).toMatchObject(changes);
});

test('of changes in quick succession the last is stored', async () => {
  const app = await launch();
  await Promise.all(
    ['bus', 'car', 'truck'].map((vehicleClass) => app.settings.update({ vehicleClass })),
  );
  expect(await stored(app)).toMatchObject({ vehicleClass: 'truck' });
});

test('a stored value that makes no sense gives its default and spoils no other', async () => {
  const app = await launch();
  await app.database.sqlite.execAsync(`REPLACE INTO settings VALUES
    ('vehicleClass', '"truck"'), ('autoStopHours', '4'), ('voiceOn', '{broken'),
    ('uiLang', '"xx"'), ('lastUpdateCheck', '"yesterday"'), ('systemLanguage', '"de"')`);

  expect(await stored(app)).toMatchObject({
    vehicleClass: 'truck',
    autoStopHours: 3,
    voiceOn: true,
    uiLang: 'system',
    lastUpdateCheck: null,
    systemLanguage: 'en',
  });
});

test('a failed save is reported, stays in effect and is stored on return', async () => {
  const app = await launch();
  app.database.failOn = /INTO settings/;
  await app.settings.update({ vehicleClass: 'truck' });
  await app.settings.update({ voiceOn: false });
  expect(app.settings.values).toMatchObject({ vehicleClass: 'truck', hasFailedSave: true });

  app.database.failOn = null;
  await reopen(app);
  expect(app.settings.values.hasFailedSave).toBe(false);
  expect(await stored(app)).toMatchObject({ vehicleClass: 'truck', voiceOn: false });
});

test('a save that fails during a drive is stored at a later fix', async () => {
  const app = await launch();
  await app.drive.start();
  app.database.failOn = /INTO settings/;
  await app.settings.update({ vehicleClass: 'truck' });
  await app.fake.deliver(TO_MID_ZONE[0]);
  await settle();

  app.database.failOn = null;
  await app.fake.deliver(TO_MID_ZONE[1]);
  await settle();
  expect(await stored(app)).toMatchObject({ vehicleClass: 'truck' });
});

describe('settings that cannot be read at launch', () => {
  async function launchLocked() {
    const { settings, database } = await launch();
    await settings.update({ vehicleClass: 'truck', autoStopHours: 6 });
    database.failOn = /./;
    const app = await launch({ database });
    expect(app.settings.values).toMatchObject({ isLoaded: false, vehicleClass: 'car' });
    return app;
  }

  test('are read on return, under what the driver has chosen since', async () => {
    const app = await launchLocked();
    await app.settings.update({ autoStopHours: null });
    app.database.failOn = null;
    await reopen(app);

    const expected = { isLoaded: true, vehicleClass: 'truck', autoStopHours: null };
    expect(app.settings.values).toMatchObject(expected);
    expect(await stored(app)).toMatchObject(expected);
  });

  test('are read during a drive, which then has the right limit', async () => {
    const app = await launchLocked();
    await app.drive.start();
    app.database.failOn = null;
    for (const fix of TO_MID_ZONE) await app.fake.deliver(fix);

    expect(app.drive.session.view).toMatchObject({ state: 'inZone', limitKmh: ZONE.limits.truck });
  });
});

test('both languages follow the system on return, each until it is chosen', async () => {
  const app = await launch();
  const { settings } = app;
  const seen = [];
  settings.state.subscribe(() => seen.push(`${settings.uiLanguage} ${settings.voiceLanguage}`));

  app.fake.ports.device.language = () => 'bg';
  await reopen(app);
  await settings.update({ uiLang: 'en' });
  await settings.update({ voiceLang: 'bg' });
  await reopen(app);
  expect(seen).toEqual(['bg bg', 'en en', 'en bg']);
});
