import { cpSync, existsSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { XML } from 'expo/config-plugins';

import { catalogues, LANGUAGES } from '@/i18n/language';
import { drawableOf, LOOKS } from '@/platform/liveDisplay/looks';

import { ANDROID_COMPONENTS_EXPORTED, ANDROID_PERMISSIONS, INFO_PLIST_KEYS } from './allowed';
import { expo, linked, scratchFolder } from './run';
import { projectPath } from '../../tools/paths';

const APP_ID = 'test.prebuild.app';
const IOS = 'ios/AverageSpeedTracker';
const ANDROID = 'android/app/src/main';

const copy = scratchFolder();
const read = (file) => readFileSync(path.resolve(copy, file), 'utf8');
const readPlist = (file) => plist.parse(read(file));
const readXml = (file) => XML.parseXMLAsync(read(file));
const nameOf = ({ $ }) => $['android:name'].replace('android.permission.', '');
const namesOf = (elements) => [...new Set(elements.map(nameOf))].sort();

function prebuild(folder, platform, env) {
  for (const entry of [
    'app.config.ts',
    'package.json',
    'tsconfig.json',
    'assets/icons',
    'plugins',
    'src',
  ]) {
    cpSync(projectPath(entry), path.join(folder, entry), { recursive: true });
  }
  symlinkSync(projectPath('node_modules'), path.join(folder, 'node_modules'), 'junction');
  expo(['prebuild', '--no-install', '--platform', platform], { cwd: folder, env });
}

/** The app's manifest, and those that Gradle merges into it from the linked modules. */
async function readManifests(project) {
  const files = [
    ...linked('resolve').modules.flatMap(({ projects }) => projects),
    ...Object.values(linked('react-native-config').dependencies).map(
      ({ platforms }) => platforms.android,
    ),
  ]
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main'))
    .flatMap((folder) =>
      readdirSync(folder)
        .filter((file) => file.startsWith('AndroidManifest'))
        .map((file) => path.join(folder, file)),
    );
  const own = path.join(project, ANDROID, 'AndroidManifest.xml');
  return (await Promise.all([own, ...files].map(readXml))).map(({ manifest }) => manifest);
}

function permissionsIn(manifests) {
  const declaredIn = (manifest) =>
    [manifest['uses-permission'] ?? [], manifest['uses-permission-sdk-23'] ?? []].flat();
  const removed = namesOf(declaredIn(manifests[0]).filter(({ $ }) => $['tools:node'] === 'remove'));
  return namesOf(manifests.flatMap(declaredIn)).filter((name) => !removed.includes(name));
}

beforeAll(() => prebuild(copy, 'all', { APP_ID, APP_STORE: '' }));

describe('Android', () => {
  let app;
  let manifests;

  beforeAll(async () => {
    manifests = await readManifests(copy);
    [app] = manifests[0].application;
  });

  const components = (...kinds) =>
    manifests.flatMap(({ application }) => kinds.flatMap((kind) => application?.[0][kind] ?? []));

  test('has exactly the allowed permissions', () => {
    expect(permissionsIn(manifests)).toEqual(ANDROID_PERMISSIONS);
  });

  test('explains each permission on the privacy page', () => {
    const page = readFileSync(projectPath('docs/privacy.md'), 'utf8');
    expect(page.match(/(?<=`)[A-Z_]+(?=`)/g).sort()).toEqual(ANDROID_PERMISSIONS);
  });

  test('opens only the allowed components to other apps', () => {
    const all = components('activity', 'service', 'receiver', 'provider');
    expect(namesOf(all.filter(({ $ }) => $['android:exported'] === 'true'))).toEqual(
      ANDROID_COMPONENTS_EXPORTED,
    );
  });

  test('has a foreground service for location and for nothing else', () => {
    expect(
      components('service').flatMap(({ $ }) => $['android:foregroundServiceType'] ?? []),
    ).toEqual(['location']);
  });

  test('keeps its files out of backups and transfers', async () => {
    expect(app.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    const { 'data-extraction-rules': rules } = await readXml(
      `${ANDROID}/res/xml/data_extraction_rules.xml`,
    );
    for (const [section] of [rules['cloud-backup'], rules['device-transfer']]) {
      expect(section).toEqual({
        exclude: expect.arrayContaining(
          ['root', 'file', 'database', 'sharedpref'].map((domain) => ({
            $: { domain, path: '.' },
          })),
        ),
      });
    }
  });

  test('declares its languages, and keeps their letters', () => {
    expect(readPlist(`${IOS}/Info.plist`).CFBundleLocalizations).toEqual(LANGUAGES);
    expect(read(`${IOS}/Supporting/tr.lproj/InfoPlist.strings`)).toContain('dışına hiç çıkmaz');
  });

  test('turns with the phone and answers its links', () => {
    const [activity] = app.activity;
    expect(activity.$['android:screenOrientation']).toBe('unspecified');
    expect(activity['intent-filter'].flatMap(({ data }) => data ?? [])).toEqual([
      { $: { 'android:scheme': 'averagespeed' } },
    ]);
  });

  test('forgets the link that launched an activity before it reopens that activity', () => {
    expect(read(`${ANDROID}/java/${APP_ID.replaceAll('.', '/')}/MainActivity.kt`)).toMatch(
      /fun onCreate\(savedInstanceState.*LAUNCHED_FROM_HISTORY.*intent.data = null.*super.onCreate/s,
    );
  });

  test.each(LANGUAGES)('declares %s, and has its name in it', (language) => {
    expect(read(`${ANDROID}/res/xml/locale_config.xml`)).toContain(`android:name="${language}"`);
    expect(read(`${ANDROID}/res/values-b+${language}/strings.xml`)).toContain(
      catalogues[language].system.launcherName,
    );
  });

  test.each(Object.keys(LOOKS))('has the status bar icon for %s', (status) => {
    expect(
      existsSync(path.join(copy, ANDROID, `res/drawable-xxhdpi/${drawableOf(status)}.png`)),
    ).toBe(true);
  });
});

describe('iOS', () => {
  test('has exactly the allowed Info.plist keys', () => {
    const keys = Object.keys(readPlist(`${IOS}/Info.plist`)).filter(
      (key) => !key.startsWith('CFBundle'),
    );
    expect(keys.sort()).toEqual(INFO_PLIST_KEYS);
  });

  test('has scenes, without which iOS 27 ends it at launch', () => {
    const { UISceneConfigurations } = readPlist(`${IOS}/Info.plist`).UIApplicationSceneManifest;
    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
    ]);
    expect(read(`${IOS}/AppDelegate.swift`)).toContain('ExpoReactNativeFactoryProvider');
  });

  test('runs in the background for speech and location only', () => {
    expect(readPlist(`${IOS}/Info.plist`)).toMatchObject({
      UIBackgroundModes: ['audio', 'location'],
      NSSupportsLiveActivities: true,
      ExpoWidgets_EnablePushNotifications: false,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
    });
  });

  test.each([`${IOS}/AverageSpeedTracker`, 'ios/ExpoWidgetsTarget/ExpoWidgetsTarget'])(
    '%s is entitled to the app group and nothing else',
    (target) => {
      expect(readPlist(`${target}.entitlements`)).toEqual({
        'com.apple.security.application-groups': [`group.${APP_ID}`],
      });
    },
  );

  test('has the Live Activity extension', () => {
    expect(read('ios/ExpoWidgetsTarget/index.swift')).toContain('WidgetLiveActivity()');
    expect(read(`${IOS}.xcodeproj/project.pbxproj`)).toContain(`${APP_ID}.live`);
  });

  test.each([
    ['en', '[A-Z]'],
    ['bg', '[А-Я]'],
    ['ro', '[A-Z]'],
    ['tr', '[A-Z]'],
    ['de', '[A-Z]'],
  ])('has its name and every permission text in %s', (language, capital) => {
    const strings = read(`${IOS}/Supporting/${language}.lproj/InfoPlist.strings`);
    for (const key of [
      'CFBundleDisplayName',
      ...INFO_PLIST_KEYS.filter((each) => each.endsWith('UsageDescription')),
    ]) {
      expect(strings).toMatch(new RegExp(`^${key} = "${capital}[^"]+";$`, 'm'));
    }
  });

  test('declares its languages, and keeps their letters', () => {
    expect(readPlist(`${IOS}/Info.plist`).CFBundleLocalizations).toEqual(LANGUAGES);
    expect(read(`${IOS}/Supporting/tr.lproj/InfoPlist.strings`)).toContain('dışına hiç çıkmaz');
  });

  test('turns with the phone and answers its links', () => {
    const info = readPlist(`${IOS}/Info.plist`);
    expect(info.UISupportedInterfaceOrientations).toHaveLength(4);
    expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('averagespeed');
  });

  test("excludes expo-sqlite's folder from backups before the app starts", () => {
    expect(read('node_modules/expo-sqlite/ios/SQLiteModule.swift')).toContain(
      'documentDirectory?.appendingPathComponent("SQLite")',
    );
    expect(read(`${IOS}/AppDelegate.swift`)).toMatch(
      /didFinishLaunching.*"SQLite".*isExcludedFromBackup = true.*ExpoReactNativeFactory\(/s,
    );
  });

  test('writes a source map, which keeps the debug tables out of the app', () => {
    expect(read('ios/.xcode.env')).toMatch(/^export SOURCEMAP_FILE=/m);
  });

  test('links MapLibre', () => {
    expect(read('ios/Podfile')).toContain('$MLRN.post_install(installer)');
  });
});

describe("the stores' profile", () => {
  const folder = path.join(copy, 'store');
  const { env } = JSON.parse(read(projectPath('eas.json'))).build.production;
  beforeAll(() => prebuild(folder, 'all', env));

  test('has a motion text, since the App Store refuses an upload without one', () => {
    const info = readPlist(path.join(folder, IOS, 'Info.plist'));
    expect(info.NSMotionUsageDescription).toContain('never asks');
  });

  test('has no background location, which Google Play refuses to an app that can do without', async () => {
    expect(permissionsIn(await readManifests(folder))).toEqual(
      ANDROID_PERMISSIONS.filter((name) => name !== 'ACCESS_BACKGROUND_LOCATION'),
    );
  });
});
