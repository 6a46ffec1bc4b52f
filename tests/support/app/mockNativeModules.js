import { installNetwork } from './network';
import {
  addCacheFile as mockAddCacheFile,
  getNetworkState as mockGetNetworkState,
  phone as mockPhone,
  subscribeToPhone as mockSubscribe,
  throwNativeError as mockThrowNativeError,
} from './phone';

// Only modules with native code are mocked. The app's own device services run unchanged on top of them.

installNetwork();

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-background-task', () => require('./mocks/backgroundTask'));
jest.mock('expo-task-manager', () => ({
  defineTask: (name, executor) => mockPhone.taskExecutors.set(name, executor),
}));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
// The motion tests use the real sheet. Other files save its load time.
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
jest.mock('expo-file-system', () => require('./mocks/fileSystem'));
jest.mock('expo-document-picker', () => require('./mocks/documentPicker'));
jest.mock('expo-print', () => require('./mocks/print'));
jest.mock('expo-sharing', () => require('./mocks/sharing'));
jest.mock('expo-image', () => require('./mocks/image'));
jest.mock('expo-image-manipulator', () => require('./mocks/imageManipulator'));
jest.mock('expo-notifications', () => require('./mocks/notifications'));

jest.mock('@react-native-community/netinfo', () => ({
  configure() {},
  refresh: async () => mockGetNetworkState(),
  addEventListener(listener) {
    listener(mockGetNetworkState());
    return mockSubscribe('connectivity', listener).remove;
  },
}));

jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  // An image file is JSON, and its `qrContents` lists the content of each QR code in it.
  scanFromURLAsync: async (uri) => JSON.parse(mockPhone.files.get(uri)).qrContents.map((data) => ({ data })),
  useCameraPermissions: () => [{ granted: mockPhone.isCameraGranted }],
}));

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: mockPhone.isCameraGranted }),
  async launchCameraAsync() {
    mockThrowNativeError('launchCameraAsync');
    return mockPhone.pickerResult;
  },
  async launchImageLibraryAsync() {
    mockThrowNativeError('launchImageLibraryAsync');
    return mockPhone.pickerResult;
  },
  getPendingResultAsync: async () => mockPhone.pendingPickerResult,
}));

jest.mock('expo-linking', () => ({
  async openURL(url) {
    mockThrowNativeError('openURL');
    mockPhone.openedUrls.push(url);
  },
  openSettings: async () => mockPhone.openedUrls.push('settings'),
  getInitialURL: async () => mockPhone.launchUrl,
  addEventListener: (eventName, listener) => mockSubscribe(eventName, listener),
}));

jest.mock('expo-calendar/legacy', () => ({
  requestCalendarPermissionsAsync: async () => ({ granted: mockPhone.isCalendarGranted }),
  async createEventInCalendarAsync(event) {
    mockThrowNativeError('createEventInCalendarAsync');
    if (mockPhone.calendarAction === 'saved') mockPhone.calendarEvents.push(event);
    return { action: mockPhone.calendarAction };
  },
}));

jest.mock('expo-asset', () => ({
  Asset: { loadAsync: async () => [{ localUri: mockAddCacheFile('<html>') }] },
}));
jest.mock('expo-constants', () => ({
  __esModule: true,
  default: { expoConfig: require('../../../app.json').expo },
}));
jest.mock('expo-crypto', () => ({ getRandomBytes: require('node:crypto').randomBytes }));
jest.mock('expo-localization', () => ({
  getLocales: () => mockPhone.languageCodes.map((languageCode) => ({ languageCode })),
}));
jest.mock('expo-font', () => ({ useFonts: () => [true], isLoaded: () => true }));
jest.mock('react-native-webview', () => require('./mocks/webView'));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

// There is no layout engine, so lists are told that the screen is 900 points high and each row 100.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));
