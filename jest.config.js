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

const phone = (platform, folders) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: folders.map((folder) => `<rootDir>/tests/${folder}/**/*.test.js`),
  testEnvironment: '<rootDir>/tests/support/phoneEnvironment.js',
  setupFilesAfterEnv: ['<rootDir>/tests/support/setup.js'],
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
  projects: [
    // Pure logic has no platform, so one preset runs it.
    phone('ios', ['domain', 'services', 'screens']),
    phone('android', ['services', 'screens']),
    { displayName: 'node', testMatch: ['<rootDir>/tests/{native,heap}/**/*.test.js'], transform: {} },
  ],
};
