const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify/flash-list',
  '@formatjs',
  '@open-draft',
  'openapi-msw',
  'rettime',
  'until-async',
  'yaml',
];

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const babelTransform = preset.transform['\\.[jt]sx?$'];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
    modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/output/'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    setupFiles: [
      '<rootDir>/dev/testing/wrap-timers.ts',
      '<rootDir>/dev/testing/mock-native-modules.ts',
    ],
    setupFilesAfterEnv: [
      '<rootDir>/dev/testing/setup.ts',
      '<rootDir>/dev/testing/fail-on-console.ts',
    ],
    transform: { '\\.mjs$': babelTransform },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  testTimeout: 30_000,
};
