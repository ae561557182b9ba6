const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'immer',
  'react-redux',
  '@shopify/flash-list',
  'uuid',
  'ensure-string',
];

/** Applies React Compiler to the app's source, as the bundle does. */
function createSourceTransform(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, options] = transform['\\.[jt]sx?$'];
  const caller = { ...options.caller, supportsReactCompiler: true };
  return { '/apps/mobile/src/.+\\.tsx?$': [transformer, { ...options, caller }] };
}

const createProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  // Without this resolver the router's testing library replaces Reanimated with an empty object.
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@dev/(.*)$': '<rootDir>/dev/$1' },
  transform: createSourceTransform(platform),
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 120_000 };
