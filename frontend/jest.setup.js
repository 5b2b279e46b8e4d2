// Each native module is replaced by the mock that its own package publishes.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
require('@notifee/react-native').default.getInitialNotification.mockResolvedValue(null);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

// expo-crypto's own mock returns constants, which would repeat ids.
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

// expo-notifications publishes no mock: this is a phone on which permission was never requested.
jest.mock('expo-notifications', () => ({
  getPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
  addNotificationReceivedListener: () => ({ remove() {} }),
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  getLastNotificationResponse: () => null,
  clearLastNotificationResponse() {},
  async dismissAllNotificationsAsync() {},
  async unregisterForNotificationsAsync() {},
}));

// The package requires its native module on import, which Jest's Android preset lacks.
jest.mock('@react-native-community/datetimepicker', () => ({}));

// Jest has no layout; FlashList renders the cells that fit these measurements.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 300 }),
}));

// React Native's mock of ScrollView omits this static property.
require('react-native').ScrollView.Context ??= require('react').createContext(null);

// Makes React Native's animations finish at once.
require('react-native').Platform.constants.isDisableAnimations = true;
