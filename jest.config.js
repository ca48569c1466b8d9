// These packages ship only ES modules or untranspiled React Native code.
const NEEDS_TRANSFORM = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@maplibre',
  '@rapideditor',
  '@reduxjs',
  '@exodus',
  '@turf',
  'birpc',
  'clipper2-ts',
  'country-to-currency',
  'd3-',
  'ensure-string',
  'flatbush',
  'flatqueue',
  'image-dimensions',
  'immer',
  'parsedbf',
  'polylabel',
  'react-redux',
  'robust-predicates',
  'tinyqueue',
  'uuid',
];

const common = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dist/', '<rootDir>/server/dist/', '<rootDir>/.cache/'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `/node_modules/(?!${NEEDS_TRANSFORM.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
  ],
};

const phone = (platform) => ({
  ...common,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver',
  testMatch: ['<rootDir>/test/phone/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/test/phone/support/setup.ts'],
});

module.exports = {
  passWithNoTests: false,
  // With an empty cache, the first test of a phone suite compiles most of React Native.
  testTimeout: 300_000,
  projects: [
    {
      ...common,
      displayName: 'unit',
      transform: { '\\.m?[jt]sx?$': 'babel-jest' },
      testMatch: ['<rootDir>/test/unit/**/*.test.ts'],
    },
    phone('ios'),
    phone('android'),
  ],
};
