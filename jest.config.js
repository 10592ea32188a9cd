module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testTimeout: 60_000,
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: '100%',
  resolver: 'react-native-reanimated/jest/resolver',
  transformIgnorePatterns: [
    'node_modules/(?!@?react-native|@react-navigation|@notifee|standard-navigation|uuid)',
  ],
};
