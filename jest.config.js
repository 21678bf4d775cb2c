// No market is in this time zone, so code that uses the device's zone fails on every machine.
process.env.TZ = 'America/New_York';

const ESM_ONLY_PACKAGES = ['cheap-ruler', 'flatbush', 'flatqueue', 'osm-pbf-parser-node', 'pbf'];
const UNTRANSPILED_PHONE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'nativewind',
  '@gorhom',
  '@maplibre',
  '@protomaps',
  '@shopify/flash-list',
  'firebase/',
  '@firebase',
  'immer',
  '@reduxjs',
  'react-redux',
  'react-error-boundary',
];

/** A test file with this suffix needs the Firebase emulators. */
const EMULATOR_TEST_PATTERN = '\\.emulator\\.test\\.tsx?$';

const createIgnorePattern = (packagePrefixes) => `/node_modules/(?!(${packagePrefixes.join('|')}))`;

const commonOptions = {
  modulePathIgnorePatterns: ['<rootDir>/.cache', '<rootDir>/build'],
};

const nodeOptions = {
  ...commonOptions,
  testEnvironment: 'node',
  transform: {
    '\\.m?[jt]sx?$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: [
          '@babel/plugin-transform-modules-commonjs',
          '@babel/plugin-transform-dynamic-import',
          ['@babel/plugin-transform-react-jsx', { runtime: 'automatic' }],
        ],
      },
    ],
  },
  transformIgnorePatterns: [createIgnorePattern(ESM_ONLY_PACKAGES)],
  setupFiles: ['<rootDir>/dev/stack/disableCloudMetadata.ts'],
};

const createPhoneOptions = (platform) => ({
  ...commonOptions,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver',
  globalSetup: '<rootDir>/test/phone/compileStyles.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/phone/setup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/phone/setupAfterEnv.js'],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/phone/registerStyles.js',
    '\\.svg$': '<rootDir>/test/phone/svgMock.js',
    '^@/(.*)$': '<rootDir>/src/$1',
  },
  transform: {
    '\\.mjs$': 'babel-jest',
    '\\.(pmtiles|pbf|wav|mp3)$': 'jest-expo/src/preset/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    createIgnorePattern([...UNTRANSPILED_PHONE_PACKAGES, ...ESM_ONLY_PACKAGES]),
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

const createPhoneProject = (platform) => ({
  ...createPhoneOptions(platform),
  displayName: platform,
  testMatch: ['<rootDir>/{app,src}/**/*.test.ts?(x)'],
  testPathIgnorePatterns: [EMULATOR_TEST_PATTERN],
});

const iosOptions = createPhoneOptions('ios');

module.exports = {
  // Contended emulator transactions stall for up to 8 s, and the first render of a screen compiles it.
  testTimeout: 60_000,
  projects: [
    {
      ...nodeOptions,
      displayName: 'node',
      testMatch: ['<rootDir>/{packages,functions,web,scripts,dev,benchmarks,test/runner}/**/*.test.ts?(x)'],
      testPathIgnorePatterns: ['/node_modules/', EMULATOR_TEST_PATTERN],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
    {
      ...nodeOptions,
      displayName: 'server',
      globalSetup: '<rootDir>/test/globalSetup.js',
      testMatch: [
        '<rootDir>/{packages,functions,scripts,dev}/**/*.emulator.test.ts?(x)',
        '<rootDir>/test/{rules,server}/**/*.test.ts',
      ],
    },
    {
      ...iosOptions,
      displayName: 'phone-emulator',
      globalSetup: '<rootDir>/test/phoneEmulator/globalSetup.js',
      testEnvironment: '<rootDir>/test/phoneEmulator/environment.js',
      setupFilesAfterEnv: ['<rootDir>/test/phoneEmulator/restoreNodeGlobals.js', ...iosOptions.setupFilesAfterEnv],
      testMatch: ['<rootDir>/test/acceptance/**/*.test.ts?(x)', '<rootDir>/{app,src}/**/*.emulator.test.ts?(x)'],
    },
  ],
};
