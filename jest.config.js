/** Packages that publish ES modules, Flow or JSX. Each entry is a name prefix. */
const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@shopify/flash-list',
  '@exodus/bytes',
  'clipper2-ts',
];

const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
    '/node_modules/(@react-native/babel-preset|react-native-(reanimated|worklets)/plugin)/',
  ],
};

function createNodeProject(directoryName) {
  return {
    ...sharedOptions,
    displayName: directoryName,
    testEnvironment: 'node',
    testMatch: [`<rootDir>/test/${directoryName}/**/*.test.ts`],
    transform: {
      '\\.[jt]sx?$': 'babel-jest',
      '\\.png$': 'jest-expo/src/preset/assetFileTransformer.js',
    },
  };
}

function createPhoneProject(platform) {
  // Babel's preset reads these from its caller. The compiler runs here as it does in the app.
  const caller = { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true };
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/{screens,device}/**/*.test.{ts,tsx}'],
    transform: { '\\.[jt]sx?$': ['babel-jest', { caller }] },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/native-mocks.tsx'],
  };
}

module.exports = {
  // The first test of a cold run also transpiles the modules that React Native loads lazily.
  testTimeout: 120_000,
  // The default leaves one core idle, which is half of a CI machine.
  maxWorkers: '100%',
  projects: process.env.SAMPLES_DIRECTORY
    ? [createNodeProject('samples')]
    : [createNodeProject('unit'), createPhoneProject('ios'), createPhoneProject('android')],
};
