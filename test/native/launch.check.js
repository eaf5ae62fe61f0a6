import { launch } from './host';
import { exportBundle, scratchFolder } from './run';
import { zoneById } from '../../dev/bundledZones';
import { simulate } from '../../dev/simulator/journey';

const output = scratchFolder();

async function drive({ native }, fixes) {
  for (const { lat, lon, at, speedMps, headingDeg, accuracyM } of fixes) {
    await jest.advanceTimersByTimeAsync(at - Date.now());
    const coords = {
      latitude: lat,
      longitude: lon,
      speed: speedMps,
      heading: headingDeg,
      accuracy: accuracyM,
    };
    native.ExpoTaskManager.emit('TaskManager.executeTask', {
      executionInfo: { taskName: 'location' },
      data: { locations: [{ coords, timestamp: at }] },
    });
  }
}

describe.each(['ios', 'android'])(
  "the %s bundle, with the libraries' real JavaScript,",
  (platform) => {
    let phone;
    const viewsNamed = (name) => phone.screen.views().filter((view) => view.name === name);

    async function press(testID) {
      await phone.screen.press(testID);
      expect(phone.complaints).toEqual([]);
    }

    let exported;
    beforeAll(() => {
      exported = exportBundle(platform, output, '--no-bytecode');
    });

    beforeEach(async () => {
      jest.useFakeTimers();
      phone = launch(exported);
      await jest.advanceTimersByTimeAsync(1000);
    });
    afterEach(() => jest.useRealTimers());

    test('loads with no screen, as for a background task', () => {
      expect(phone.complaints).toEqual([]);
      expect(phone.native.ExpoLocation.hasStartedLocationUpdatesAsync).toHaveBeenCalled();
    });

    test('measures a pass and opens its screens', async () => {
      const { native, screen } = phone;
      phone.open();
      await jest.advanceTimersByTimeAsync(1000);
      expect(phone.complaints).toEqual([]);
      for (let step = 0; step < 10 && !screen.find('start'); step++) await press('welcome-next');
      await press('start');
      expect(viewsNamed('MLRNCamera')).toHaveLength(1);

      const zones = [zoneById('a3-balgarchevo-pokrovnik')];
      await drive(phone, simulate({ zones, speedKmh: 120, startAt: Date.now() + 1000 }).fixes());
      await press('stop');
      const display =
        native.NotifeeApiModule?.displayNotification ?? native.ExpoWidgets.activity.update;
      expect(JSON.stringify(display.mock.calls)).toMatch(/Safe.*120/);
      const { speak } = native.InCarGuidance ?? native.ExpoSpeech;
      expect(speak.mock.lastCall.join()).toMatch(/average 120/i);

      await press('open-History');
      await press('trip-row');
      expect(screen.texts()).toContain('120 km/h');
      expect(native.SkiaViewApi.setJsiProperty).toHaveBeenCalled();

      for (const name of ['Zones', 'Settings', 'Practice']) await press(`open-${name}`);
      expect(viewsNamed('RNSScreen')).toHaveLength(6);
    });
  },
);
