jest.mock('../../src/device/api-address', () => ({API_URL: process.env.TEST_API_URL}));

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock(
  'react-native-gesture-handler/ReanimatedSwipeable',
  () =>
    ({children}) =>
      children,
);
jest.mock('expo-image', () => ({Image: 'Image'}));
jest.mock('@react-native-vector-icons/ionicons/static', () => ({Ionicons: 'Ionicons'}));

jest.mock('react-native-keychain', () => {
  let entry = false;
  return {
    ACCESSIBLE: {},
    getGenericPassword: async () => entry,
    setGenericPassword: async (username, password) => (entry = {username, password}),
    resetGenericPassword: async () => (entry = false),
  };
});

// Tests put a code in view by calling this element's `onObjectsScanned`.
jest.mock('react-native-vision-camera', () => ({
  Camera: ({outputs: [{onObjectsScanned}], onError}) =>
    require('react').createElement('Camera', {testID: 'camera', onObjectsScanned, onError}),
  useObjectOutput: options => options,
  isScannedCode: object => 'value' in object,
}));
