import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import { centre } from './notifications';
import { phone } from './phone';
import { standIn } from './standIn';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('expo-secure-store', () => require('./phone').secureStore);
jest.mock('expo-file-system', () => require('./phone').fileSystem);
jest.mock('expo-linking', () => require('./phone').linking);
jest.mock('expo-localization', () => require('./phone').localization);
// Start-up's late work must not land in the middle of a test.
jest.mock('../src/app/settling', () => ({ SETTLE_MS: 0 }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-intent-launcher', () => ({
  startActivityAsync: jest.fn(() => Promise.reject(new Error('No app opens this'))),
}));
jest.mock('expo-notifications', () => require('./notifications').notifications);
jest.mock('expo-font', () => ({ loadAsync: async () => {} }));

axios.defaults.adapter = standIn.adapter;

beforeEach(async () => {
  // A real server answers when it will, not inside act(). Tests wait with `settle` instead.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  standIn.reset();
  phone.reset();
  centre.reset();
  await AsyncStorage.clear();
});
