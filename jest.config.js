import preset from 'jest-expo/jest-preset.js';

const [ignored, ...alsoIgnored] = preset.transformIgnorePatterns;
const ESM_ONLY = 'rettime|until-async|@open-draft|@shopify/flash-list|unicode-segmenter|@noble';

// Jest cannot run import(), which the app uses to load code on demand.
const [babel, options] = preset.transform['\\.[jt]sx?$'];
const transformer = [babel, { ...options, plugins: ['dynamic-import-node'] }];

export default {
  preset: 'jest-expo',
  roots: ['components', 'core', 'lib', 'modules', 'schemas', 'state', 'tests'],
  testMatch: ['<rootDir>/(components|lib|modules|state)/**/tests/**/*.test.ts?(x)'],
  resolver: 'react-native-worklets/jest/resolver.js',
  transform: { '\\.[jt]sx?$': transformer, '\\.mjs$': transformer },
  transformIgnorePatterns: [ignored.replace('(?!(', `(?!(${ESM_ONLY}|`), ...alsoIgnored],
  moduleNameMapper: {
    '^msw/node$': '<rootDir>/node_modules/msw/lib/node/index.js',
    '^@/(.*)$': '<rootDir>/$1',
  },
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/jest/device.ts'],
  testTimeout: 60_000,
};
