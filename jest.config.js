const UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@lucide/icons',
  '@react-navigation',
  '@shopify/flash-list',
  '@?expo',
  'd3-',
  'internmap',
  'standard-navigation',
  'uuid',
];

const GENERATED = ['<rootDir>/.expo'];

const phone = (platform, patterns) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: patterns.map((pattern) => `<rootDir>/tests/${pattern}.test.js`),
  testEnvironment: '<rootDir>/tests/support/phoneEnvironment.js',
  setupFilesAfterEnv: ['<rootDir>/tests/support/setup.js'],
  modulePathIgnorePatterns: GENERATED,
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join('|')})`],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // The source, as Metro takes it.
    '^react-native-gesture-handler/jest-utils$':
      '<rootDir>/node_modules/react-native-gesture-handler/src/jestUtils',
    '^react-native-gesture-handler$': '<rootDir>/node_modules/react-native-gesture-handler/src/index.ts',
    // The stand-ins for native code lie behind these packages' export maps.
    '^(expo-file-system/mocks|expo-sqlite/build|expo-local-authentication/build)/(.*)$':
      '<rootDir>/node_modules/$1/$2',
  },
});

module.exports = {
  testTimeout: 60_000,
  // Each file leaves a whole app as garbage. A worker with a gigabyte of it cannot exit in the half second that Jest allows.
  workerIdleMemoryLimit: '500MB',
  projects: [
    // Pure logic and the long simulations have no platform, so one preset runs them.
    phone('ios', ['domain/*', 'services/*', 'screens/*']),
    phone('android', ['services/!(damage|lives)', 'screens/*']),
    {
      displayName: 'node',
      testMatch: ['<rootDir>/tests/{native,heap}/**/*.test.js'],
      transform: {},
      modulePathIgnorePatterns: GENERATED,
    },
  ],
};
