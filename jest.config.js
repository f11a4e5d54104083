import preset from 'jest-expo/jest-preset.js';

const [ignored, ...alsoIgnored] = preset.transformIgnorePatterns;
const ESM_ONLY = 'rettime|until-async|@open-draft|@shopify/flash-list|unicode-segmenter|@noble';

export default {
  preset: 'jest-expo',
  roots: ['components', 'core', 'lib', 'modules', 'schemas', 'state', 'tests'],
  testMatch: ['<rootDir>/(components|lib|modules|state)/**/tests/**/*.test.ts?(x)'],
  resolver: 'react-native-worklets/jest/resolver.js',
  transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [ignored.replace('(?!(', `(?!(${ESM_ONLY}|`), ...alsoIgnored],
  moduleNameMapper: {
    '^msw/node$': '<rootDir>/node_modules/msw/lib/node/index.js',
    '^@/(.*)$': '<rootDir>/$1',
  },
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/jest/device.ts'],
  testTimeout: 60_000,
};
