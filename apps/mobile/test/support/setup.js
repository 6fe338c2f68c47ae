require('react-native-gesture-handler/jestSetup');

// Loads the TypeScript source that Metro bundles; the CommonJS build logs a mixed-worklet error.
jest.mock('react-native-gesture-handler', () => jest.requireActual('react-native-gesture-handler/src'));
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
