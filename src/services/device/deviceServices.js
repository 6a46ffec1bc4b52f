import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { getRandomBytes } from 'expo-crypto';
import { hideAsync } from 'expo-splash-screen';
import { Appearance, Platform } from 'react-native';
import { WebView } from 'react-native-webview';
import { v4 as createUuid } from 'uuid';
import { backgroundTask } from './backgroundTask';
import { calendar } from './calendar';
import { connectivity } from './connectivity';
import { files } from './files';
import { haptics } from './haptics';
import { links } from './links';
import { locales } from './locales';
import NativeDatePicker from './NativeDatePicker';
import { notifications } from './notifications';
import { loadPdfViewerPage } from './pdfViewerPage';
import { pickers } from './pickers';
import { qrCodes } from './qrCodes';
import { sharing } from './sharing';

/** Returns every service that the phone itself provides. */
export function createDeviceServices() {
  return {
    asyncStorage: AsyncStorage,
    backgroundTask,
    calendar,
    connectivity,
    files,
    haptics,
    links,
    locales,
    notifications,
    pickers,
    qrCodes,
    sharing,
    loadPdfViewerPage,
    DatePicker: NativeDatePicker,
    WebView,
    appVersion: Constants.expoConfig.version,
    platform: Platform.OS,
    getCurrentTime: Date.now,
    // uuid's default random source is a global `crypto`, which Hermes lacks.
    createId: () => createUuid({ random: getRandomBytes(16) }),
    hideSplashScreen: hideAsync,
    setColorScheme: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
  };
}
