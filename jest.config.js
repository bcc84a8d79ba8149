const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };

/** Packages that ship ES modules, Flow or JSX, by the start of their name. */
const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'lucide-react-native',
  '@shopify/flash-list',
  '@gorhom',
];

/** Screen tests and device service tests run once for each phone platform. */
function createPlatformProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/app', '<rootDir>/dev/fakeServices', '<rootDir>/contract'],
    testMatch: ['**/__tests__/**/*.test.tsx', '**/services/device/__tests__/*.test.ts'],
    resolver: '<rootDir>/src/testing/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/src/testing/jest/setUpNativeMocks.ts'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    moduleNameMapper: {
      ...moduleNameMapper,
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  };
}

module.exports = {
  // The first test of a file loads the whole app.
  testTimeout: 180_000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      roots: ['<rootDir>/src', '<rootDir>/contract', '<rootDir>/plugins'],
      testMatch: ['**/__tests__/**/*.test.ts'],
      testPathIgnorePatterns: ['/services/device/'],
      moduleNameMapper,
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
