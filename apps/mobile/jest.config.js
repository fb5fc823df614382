/** Name patterns of the packages that resolve to Flow, TypeScript or ES modules. */
const UNTRANSPILED_PACKAGES = [
  '@react-native',
  '@react-navigation',
  'immer',
  'lucide-react-native',
  'nanoid',
  'react-native(-[a-z-]+)?',
  'react-redux',
  'standard-navigation',
  'uuid',
];

function createProject(platform, testMatch) {
  return {
    id: `mobile-${platform}`,
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch,
    transform: { '\\.(js|mjs|ts|tsx)$': '<rootDir>/test/setup/transformer.js' },
    transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
    setupFilesAfterEnv: [
      '<rootDir>/test/setup/disable-act-warnings.ts',
      '<rootDir>/test/setup/fail-on-console.ts',
      '<rootDir>/test/setup/reset-time-zone.ts',
    ],
  };
}

/** @type {import('jest').Config} */
module.exports = {
  projects: [
    createProject('ios', ['**/*.test.{ts,tsx}']),
    createProject('android', ['<rootDir>/test/acceptance/**/*.test.{ts,tsx}']),
  ],
  globalSetup: '<rootDir>/test/setup/global-setup.ts',
  globalTeardown: '<rootDir>/test/setup/global-teardown.ts',
  // React Native loads its components lazily, so the first render includes their transformation.
  testTimeout: 120_000,
};
