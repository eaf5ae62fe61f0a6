import { readFileSync } from 'node:fs';
import vm from 'node:vm';

import { transformFileSync } from '@babel/core';

import { LANGUAGES } from '@/i18n/language';
import { themes } from '@/look/colors';
import { lastPropsOf, propsOf } from '@/platform/liveDisplay/activityProps';
import { autoStopFrame } from '@/runtime/liveDisplay/frame';

import { run } from './run';
import { projectPath } from '../../tools/paths';
import { frameFor, NOW, VIEWS } from '../runtime/liveDisplay/views';

const AS_OF = `at ${new Date(NOW).toTimeString().slice(0, 5)}`;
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
const propsFor = (name, language = 'en') => propsOf(frameFor(VIEWS[name], { language }));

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
      expect(symbolsIn(region)).toContain(props.fresh.symbol);
    }
  });
});

test('watch leads with the speed to hold, and has the average wherever there is room', () => {
  const layout = render(propsFor('watch'));
  expect(
    Object.fromEntries(REGIONS.map((name) => [name, textsIn(layout[name]).join(' | ')])),
  ).toEqual({
    banner: `110 | Watch | km/h | ${AS_OF} | 130 | Average 150 km/h | Vakarel – Ihtiman | 4.2 km left`,
    bannerSmall: `Watch | 110 | 130 | Average 150 km/h | ${AS_OF}`,
    compactLeading: '110',
    compactTrailing: '4.2 km',
    minimal: '110',
    expandedLeading: '110 | km/h',
    expandedTrailing: '130',
    expandedBottom: 'Watch | Average 150 km/h | Vakarel – Ihtiman | 4.2 km left',
  });
  expect(
    nodesIn(layout.banner).find(({ type }) => type === 'ProgressView').props.value,
  ).toBeCloseTo(0.58);
});

test.each(['banner', 'bannerSmall'])(
  'in the %s the speed to hold has an arrow, and twice the size of the average',
  (name) => {
    const region = render(propsFor('watch'))[name];
    const sizeOf = (figure) =>
      nodesIn(region)
        .find(({ props }) => props.text?.includes(figure))
        .props.modifiers.find(({ $type }) => $type === 'font').size;
    expect(sizeOf('110')).toBeGreaterThanOrEqual(2 * sizeOf('150'));
    expect(symbolsIn(region)).toContain('arrow.down');
    expect(symbolsIn(render(propsFor('safe'))[name])).not.toContain('arrow.down');
  },
);

test('with no speed to hold, the limit leads and the average that is too high comes second', () => {
  const { banner, minimal } = render(propsFor('over'));
  expect(textsIn(banner).join(' | ')).toMatch(/^≤130 .* Keep to the limit \| Average 171/);
  expect(textsIn(minimal)).toEqual(['≤130']);
});

test('a zone that is not measured has its limit and the distance left in every form', () => {
  const { banner, bannerSmall, compactLeading, compactTrailing } = render(propsFor('notMeasured'));
  for (const form of [[banner], [bannerSmall], [compactLeading, compactTrailing]]) {
    expect(textsIn(...form).join()).toMatch(/130.*4\.2 km/);
  }
});

test('a failing voice shows in every form', () => {
  const layout = render(propsOf(frameFor(VIEWS.noZone, { voice: 'failing' })));
  for (const name of ['banner', 'bannerSmall', 'compactTrailing', 'expandedBottom']) {
    expect(symbolsIn(layout[name])).toContain('speaker.slash.fill');
  }
  expect(textsIn(layout.banner)).toContain('Voice not working');
});

test('a speed above the limit is kept out of the small regions', () => {
  const { bannerSmall, compactTrailing } = render(propsFor('safe'));
  expect(textsIn(bannerSmall, compactTrailing)).toEqual([
    'Safe',
    '120',
    '130',
    '4.2 km left',
    AS_OF,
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
  const state = JSON.stringify({
    props: JSON.stringify(propsOf(frameFor(view, { language: 'bg', voice: 'failing' }))),
  });
  expect(Buffer.byteLength(state)).toBeLessThan(4000);
});
