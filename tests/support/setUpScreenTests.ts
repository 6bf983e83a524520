import 'expo-router/testing-library';

// The router's testing library replaces Reanimated with a mock on which the bottom sheet fails.
jest.dontMock('react-native-reanimated');

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
