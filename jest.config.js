const { readdirSync } = require('node:fs');
const path = require('node:path');

// The drivers' own time zone, whose daylight-saving changes the tests meet.
process.env.TZ = 'Europe/Sofia';

const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@assets/(.*)$': '<rootDir>/assets/$1',
};

/** Packages that publish only ES modules or untranspiled source. */
const untranspiled = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@mapbox',
  '@maplibre',
  '@shopify/react-native-skia',
  '@exodus/bytes',
  'd3-',
  'encoding-sniffer',
  'flatbush',
  'flatqueue',
  'pbf',
  'uuid',
];
const transformIgnorePatterns = [`/node_modules/(?!${untranspiled.join('|')})`];

const doubles = Object.fromEntries(
  readdirSync(path.join(__dirname, 'test/doubles'), { recursive: true })
    .filter((file) => file.endsWith('.js'))
    .map((file) => file.replaceAll(path.sep, '/'))
    .map((file) => [`^${file.slice(0, -'.js'.length)}$`, `<rootDir>/test/doubles/${file}`]),
);

const setupFilesAfterEnv = ['<rootDir>/test/support/cleanDisk.js'];

/** Node runs today's JavaScript as it is, and faster than what the app's preset makes of it. */
const babelForNode = {
  configFile: false,
  presets: ['@babel/preset-typescript'],
  plugins: ['@babel/plugin-transform-modules-commonjs'],
};

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: [`<rootDir>/test/**/*.{phone,${platform}}.test.js`],
  moduleNameMapper: { ...moduleNameMapper, ...doubles },
  transform: {
    '\\.mjs$': 'babel-jest',
    '\\.(pmtiles|pbf)$': '<rootDir>/test/support/assetPath.js',
  },
  setupFilesAfterEnv,
  transformIgnorePatterns,
});

module.exports = {
  testTimeout: 60_000,
  // Each phone test loads the whole app anew. Left to grow to a gigabyte, a worker can need more
  // than the half second that Jest gives it to exit.
  workerIdleMemoryLimit: '500MB',
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      // Looking a global up through Jest's sandbox would otherwise be most of the engine's time.
      sandboxInjectedGlobals: [
        'Array',
        'Infinity',
        'JSON',
        'Map',
        'Math',
        'Number',
        'Object',
        'Set',
      ],
      transform: { '\\.m?[jt]s$': ['babel-jest', babelForNode] },
      testMatch: ['<rootDir>/test/**/*.test.js', '!**/*.{phone,ios,android}.test.js'],
      moduleNameMapper,
      setupFilesAfterEnv,
      transformIgnorePatterns,
    },
    phone('ios'),
    phone('android'),
  ],
};
