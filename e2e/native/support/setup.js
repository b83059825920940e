import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanupAsync, configure } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { AppState } from 'react-native';
import { readFile, resetDevice, subscribe } from './device';
import { startServer, stopServer } from './server';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => require('./modules/dateTimePicker'));
jest.mock('@react-native-community/netinfo', () => require('./modules/netInfo'));
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => false,
  reloadAppAsync: async () => void (require('./device').device.reloads += 1),
}));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: require('../../../app.config').default, executionEnvironment: 'bare' },
}));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-document-picker', () => require('./modules/documentPicker'));
jest.mock('expo-image-manipulator', () => require('./modules/imageManipulator'));
jest.mock('expo-image-picker', () => require('./modules/imagePicker'));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: () => require('react-native').Linking.getInitialURL(),
}));
jest.mock('expo-location', () => require('./modules/location'));
jest.mock('expo-notifications', () => require('./modules/notifications'));
jest.mock('expo-secure-store', () => require('./modules/secureStore'));
jest.mock('expo-sharing', () => require('./modules/sharing'));
jest.mock('react-native-maps', () => require('./modules/maps'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const { outside } = globalThis;

// As on a phone: Hermes lacks the first three, and events are React Native's own.
delete Array.prototype.toSorted;
delete Intl.PluralRules;
delete globalThis.MessageEvent;
globalThis.Event = require('react-native/src/private/webapis/dom/events/Event').default;
globalThis.EventTarget = require('react-native/src/private/webapis/dom/events/EventTarget').default;

globalThis.WebSocket = outside.WebSocket;

// React Native's FormData takes a file as { uri, name, type } and reads it when it sends.
globalThis.FormData = class extends outside.FormData {
  append(field, part) {
    if (!part?.uri) return super.append(field, part);
    return super.append(field, new Blob([readFile(part.uri)], { type: part.type }), part.name);
  }
};

AppState.addEventListener = (type, listener) => subscribe(`app:${type}`, listener);

configure({ asyncUtilTimeout: 15_000 });

function mute(level, text) {
  const log = console[level];
  console[level] = (message, ...details) => {
    if (!String(message).includes(text)) log(message, ...details);
  };
}

// A real server answers when it will, outside any act(); tests wait with findBy and waitFor.
mute('error', 'not wrapped in act');
// The stack navigator and react-native-modal still use it.
mute('warn', 'InteractionManager has been deprecated');

beforeEach(async () => {
  AppState.currentState = 'active';
  await startServer();
  // Any POST tells the app the time, which has gone back since the last test.
  const { api } = require('../../../utils/api');
  await api.post('/auth/sign-out', { refreshToken: 'none' });
});

afterEach(async () => {
  await cleanupAsync();
  const { signOut } = require('../../../store/session');
  const { queryClient } = require('../../../store/queryClient');
  await signOut({ discardUnsent: true });
  queryClient.clear();
  await stopServer();
  await AsyncStorage.clear();
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
  resetDevice();
});
