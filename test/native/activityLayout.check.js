import { readFileSync } from 'node:fs';
import vm from 'node:vm';

import { transformFileSync } from '@babel/core';

import { LANGUAGES } from '@/i18n/language';
import { themes } from '@/look/colors';
import { lastPropsOf, propsOf } from '@/platform/liveDisplay/activityProps';
import { autoStopFrame, frameOf } from '@/runtime/liveDisplay/frame';

import { run } from './run';
import { projectPath } from '../../tools/paths';
import { NOW, VIEWS } from '../liveDisplay/views';

const REGIONS = [
  'banner',
  'bannerSmall',
  'compactLeading',
  'compactTrailing',
  'minimal',
  'expandedLeading',
  'expandedTrailing',
  'expandedBottom',
];

const readLibrary = (file) => readFileSync(projectPath('node_modules/expo-widgets', file), 'utf8');
/** The widget extension draws nothing for any other view. */
const DRAWABLE_VIEWS = readLibrary('ios/Widgets/DynamicView.swift').match(/(?<=case ")\w+/g);

/** The widget extension's JavaScript: expo-widgets' own bundle, the layout, and nothing else. */
const extension = vm.createContext();

/** The layout as a release build stores it. */
function compileLayout() {
  const { code } = transformFileSync(projectPath('src/platform/liveDisplay/activityLayout.tsx'), {
    envName: 'production',
    caller: { name: 'metro', bundler: 'metro', platform: 'ios', engine: 'hermes', isDev: false },
  });
  const exports = {};
  vm.runInNewContext(code, { exports, require: () => ({}) });
  return exports.activityLayout;
}

beforeAll(() => {
  run('expo-widgets/scripts/build-bundle.mjs', []);
  vm.runInContext(readLibrary('bundle/build/ExpoWidgets.bundle'), extension);
  extension.__expoWidgetLayout = vm.runInContext(`(${compileLayout()})`, extension);
});

const render = (props, environment) =>
  extension.__expoWidgetRender(JSON.parse(JSON.stringify(props)), {
    colorScheme: 'light',
    isStale: false,
    ...environment,
  });
const propsFor = (name, language = 'en') => propsOf(frameOf(VIEWS[name], NOW, language));

const nodesIn = (node) => (node ? [node, ...[node.props.children].flat().flatMap(nodesIn)] : []);
const textsIn = (...regions) =>
  regions.flatMap(nodesIn).flatMap(({ props }) => props.text?.replaceAll('\u00A0', ' ') ?? []);
const symbolsIn = (region) => nodesIn(region).flatMap(({ props }) => props.systemName ?? []);
const groundOf = ({ props }) =>
  props.modifiers.find(({ $type }) => $type === 'activityBackgroundTint').color;

describe.each(LANGUAGES)('in %s', (language) => {
  const farewell = autoStopFrame(NOW, language);
  test.each([
    ...Object.keys(VIEWS).map((name) => [name, propsFor(name, language)]),
    ['autoStopped', lastPropsOf(farewell, farewell.content)],
    ['retired', lastPropsOf(farewell, farewell.whenRetired)],
  ])('%s is drawn in every region, with its word and its shape', (_name, props) => {
    const layout = render(props);
    const regions = Object.values(layout);

    expect(Object.keys(layout)).toEqual(REGIONS);
    expect(DRAWABLE_VIEWS).toEqual(
      expect.arrayContaining(regions.flatMap(nodesIn).map(({ type }) => type)),
    );
    expect(textsIn(...regions).join()).not.toMatch(/undefined|null|NaN/);
    for (const region of [layout.banner, layout.bannerSmall, layout.expandedBottom]) {
      expect(textsIn(region)).toContain(props.fresh.title);
    }
    for (const region of [
      layout.banner,
      layout.bannerSmall,
      layout.compactLeading,
      layout.minimal,
    ]) {
      expect(symbolsIn(region)).toEqual([props.fresh.symbol]);
    }
  });
});

test('watch puts the speed to hold wherever there is room for it', () => {
  const layout = render(propsFor('watch'));
  expect(
    Object.fromEntries(REGIONS.map((name) => [name, textsIn(layout[name]).join(' | ')])),
  ).toEqual({
    banner: '150 | Watch | km/h | 130 | Hold 114 km/h | Vakarel – Ihtiman | 4.2 km left',
    bannerSmall: 'Watch | 150 | 130 | Hold 114 km/h',
    compactLeading: '150',
    compactTrailing: '114',
    minimal: '150',
    expandedLeading: '150 | km/h',
    expandedTrailing: '130',
    expandedBottom: 'Watch | Hold 114 km/h | Vakarel – Ihtiman | 4.2 km left',
  });
  expect(
    nodesIn(layout.banner).find(({ type }) => type === 'ProgressView').props.value,
  ).toBeCloseTo(0.58);
});

test('a speed above the limit is kept out of the small regions', () => {
  const { bannerSmall, compactTrailing } = render(propsFor('safe'));
  expect(textsIn(bannerSmall, compactTrailing)).toEqual([
    'Safe',
    '120',
    '130',
    '4.2 km left',
    '4.2 km',
  ]);
});

test.each(['light', 'dark'])('the status floods the %s banners', (colorScheme) => {
  for (const status of ['safe', 'watch', 'over']) {
    const { banner, bannerSmall } = render(propsFor(status), { colorScheme });
    const { ground } = themes[colorScheme].tones[status];
    expect([banner, bannerSmall].map(groundOf)).toEqual([ground, ground]);
  }
});

test.each(Object.keys(VIEWS))('%s loses every figure once iOS marks it stale', (name) => {
  const layout = render(propsFor(name), { isStale: true });
  expect(textsIn(layout.banner)).toContain('No GPS signal');
  expect(textsIn(...Object.values(layout)).join()).not.toMatch(/\d/);
  expect(groundOf(layout.banner)).toBe(themes.light.tones.neutral.ground);
});

test("an update fits in ActivityKit's 4 KB, however long the zone's name", () => {
  const view = { ...VIEWS.watch, zone: { ...VIEWS.watch.zone, nameBg: 'Щ'.repeat(5000) } };
  const state = JSON.stringify({ props: JSON.stringify(propsOf(frameOf(view, NOW, 'bg'))) });
  expect(Buffer.byteLength(state)).toBeLessThan(4000);
});
