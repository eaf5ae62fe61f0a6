import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { themes } from '@/look/colors';
import { GLYPH_RANGES } from '@/ui/map/style/glyphs';

import { DAMAGE } from './damage';
import { zoneById } from '../../../dev/bundledZones';
import { simulate } from '../../../dev/simulator/journey';
import { createPhone } from '../../support/phone';
import { renderApp } from '../../support/renderApp';

const zone = zoneById('a3-balgarchevo-pokrovnik');
const { marks } = themes.light;

/** To half a metre. */
const near = (...degrees) => degrees.map((each) => expect.closeTo(each, 5));

/** React reports each error that a boundary catches. */
const silenceReact = () => jest.spyOn(console, 'error').mockImplementation(() => {});
afterEach(() => console.error.mockRestore?.());

async function open({ damage } = {}) {
  const phone = createPhone();
  if (damage) require('expo-asset').damage['base.pmtiles'] = damage;
  const app = await renderApp(phone);
  const { screen, act } = app;
  await act(() =>
    screen
      .getByTestId('map')
      .props.onLayout({ nativeEvent: { layout: { width: 390, height: 400 } } }),
  );
  await act(() => {});

  const journey = simulate({ zones: [zone], speedKmh: 110, fromM: -200 });
  let sent = 0;
  return {
    ...app,
    phone,
    native: require('@maplibre/maplibre-react-native').system,
    propsOf: (id) => screen.getByTestId(id).props,
    async driveTo(alongM) {
      if (sent === 0) await act(() => app.runtime.drive.start());
      const fixes = journey.fixes().filter(({ at }) => journey.alongAt(at) <= alongM);
      for (const fix of fixes.slice(sent)) await act(() => phone.drive([fix]));
      sent = fixes.length;
      return fixes.at(-1);
    },
  };
}

test('the map reads plain files, and no request leaves the phone', async () => {
  const { native, propsOf, screen, phone } = await open();
  const { sources, glyphs } = propsOf('native-map').mapStyle;

  expect(sources.tiles.url).toMatch(/^pmtiles:\/\/file:\/\/\//);
  expect(native.files).toContainEqual(expect.stringMatching(/\.pmtiles$/));
  const isThere = (range) =>
    existsSync(fileURLToPath(glyphs.replace('{fontstack}-{range}', range)));
  expect(GLYPH_RANGES.filter(isThere)).toEqual(GLYPH_RANGES);
  expect(native.requests).toEqual([]);
  expect(screen.getByText(/© OpenStreetMap/)).toBeTruthy();
  expect(phone.logged).toEqual([]);
});

test('the camera follows each fix, and no fix sends a source again', async () => {
  const { driveTo, native, propsOf } = await open();
  await driveTo(400);
  expect(propsOf('layer-marked-zone-line').paint['line-color']).toBe(marks.safe);

  native.sentSources.length = 0;
  const { lat, lon } = await driveTo(900);
  expect(propsOf('native-camera').stop.center).toEqual(near(lon, lat));
  expect(native.sentSources).toEqual([]);
});

test('a gesture frees the camera, and the button gives it back', async () => {
  const { driveTo, native, propsOf, act, press, screen } = await open();
  const move = (userInteraction) =>
    act(() => propsOf('native-map').onRegionWillChange({ nativeEvent: { userInteraction } }));
  await driveTo(400);
  await move(false);
  expect(screen.queryByRole('button', { name: 'Recentre the map' })).toBeNull();

  await move(true);
  native.sentSources.length = 0;
  const { lat, lon } = await driveTo(700);
  expect(propsOf('native-camera').stop).toEqual({});
  expect(JSON.parse(propsOf('source-driver').data).features[0].geometry.coordinates).toEqual(
    near(lon, lat),
  );
  expect(new Set(native.sentSources)).toEqual(new Set(['driver']));

  await press('Recentre the map');
  expect(propsOf('native-camera').stop.center).toEqual(near(lon, lat));
});

test('the map stands still while another screen covers it', async () => {
  const { driveTo, press, screen } = await open();
  const { lat, lon } = await driveTo(400);
  await press('History');
  await driveTo(700);
  const camera = screen.getByTestId('native-camera', { includeHiddenElements: true });
  expect(camera.props.stop.center).toEqual(near(lon, lat));
});

test.each(Object.entries(DAMAGE))(
  'a file that is %s never reaches the native map',
  async (_, damage) => {
    silenceReact();
    const { driveTo, native, screen } = await open({ damage });
    await driveTo(600);
    expect(screen.getByText('Map unavailable')).toBeTruthy();
    expect(native.files).toEqual([]);
    expect(screen.getByTestId('average').children.join('')).toMatch(/^(109|110|111)$/);
  },
);

test('Map focus says so when its zone is no longer in the list', async () => {
  const runtime = await createPhone().launch();
  const { act, render } = require('@testing-library/react-native/pure');
  const { RuntimeContext } = require('@/ui/hooks/useRuntime');
  const { MapFocusScreen } = require('@/ui/screens/mapFocus/MapFocusScreen');
  const route = { params: { zoneId: 'a9-gone' } };
  const { createElement } = require('react');
  const view = render(
    createElement(RuntimeContext, { value: runtime }, createElement(MapFocusScreen, { route })),
  );
  await act(async () => {});
  expect(view.getByText('Zone no longer in list')).toBeTruthy();
});

test('a map that fails to load gives way to the notice', async () => {
  silenceReact();
  const { act, propsOf, screen } = await open();
  await act(() => propsOf('native-map').onDidFailLoadingMap());
  expect(screen.getByText('Map unavailable')).toBeTruthy();
});
