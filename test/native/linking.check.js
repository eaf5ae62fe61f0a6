import { existsSync, readdirSync, readFileSync } from 'node:fs';

import { linked } from './run';
import { dependencies, devDependencies } from '../../package.json';
import { projectPath } from '../../tools/paths';

const read = (file) => readFileSync(file, 'utf8');
/** The folders of jest-expo hold presets. */
const libraries = Object.keys({ ...dependencies, ...devDependencies }).filter(
  (name) => name !== 'jest-expo',
);
const expoModules = { android: linked('resolve', 'android'), ios: linked('resolve', 'apple') };

describe.each([
  ['android', ['@expo/ui', 'expo-audio', 'expo-speech', 'expo-widgets']],
  ['ios', ['react-native-notify-kit']],
])('%s', (platform, othersOnly) => {
  const { modules, configuration } = expoModules[platform];

  test("links every library that has code for it, except the other system's", () => {
    const names = [
      ...modules.map(({ packageName }) => packageName),
      ...Object.keys(linked('react-native-config', platform).dependencies),
    ];
    const leftOut = libraries.filter(
      (name) => existsSync(projectPath('node_modules', name, platform)) && !names.includes(name),
    );
    expect(leftOut.sort()).toEqual(othersOnly);
  });

  test('builds each patched Expo module, since a precompiled one ignores its patch', () => {
    const patched = readdirSync(projectPath('patches'))
      .filter((file) => file.startsWith('expo'))
      .filter((file) => read(projectPath('patches', file)).includes(`/${platform}/`))
      .map((file) => file.split('+')[0]);
    expect(configuration.buildFromSource).toEqual(expect.arrayContaining(patched));
  });
});

describe('Gradle', () => {
  const { modules, configuration } = expoModules.android;
  const projects = modules
    .flatMap((module) => module.projects)
    .filter(
      ({ name, publication }) => !publication || configuration.buildFromSource.includes(name),
    );

  test('finds each project that another depends on, which a precompiled module is not', () => {
    const needed = projects.flatMap(
      ({ sourceDir }) => read(`${sourceDir}/build.gradle`).match(/(?<=project\(.:)[\w-]+/g) ?? [],
    );
    expect(projects.map(({ name }) => name)).toEqual(expect.arrayContaining(needed));
  });

  test("links each of the project's own modules, under the name that TypeScript asks for", () => {
    const { sourceDir, modules: classes } = projects.find(({ name }) => name === 'in-car');
    const kotlin = classes
      .map(({ classifier }) =>
        read(`${sourceDir}/src/main/java/${classifier.replaceAll('.', '/')}.kt`),
      )
      .join();
    const typescript = read(projectPath('modules/in-car/index.ts'));

    expect(kotlin.match(/(?<=(Name|AsyncFunction\S*)\(")\w+/g).sort()).toEqual(
      typescript.match(/(?<=>\(')\w+|\b(?!addListener)\w+(?=: \(.*Promise)/g).sort(),
    );
  });
});
