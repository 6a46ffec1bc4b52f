import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { setLogLevel } from 'firebase/firestore';
import { setLogLevel as setLiteLogLevel } from 'firebase/firestore/lite';
import { AccessibilityInfo, AppState } from 'react-native';
import { phone, resetPhone, subscribeToPhone } from './phone';

configure({ asyncUtilTimeout: 60_000 });
setLogLevel('silent');
setLiteLogLevel('silent');

AppState.addEventListener = (eventName, listener) => subscribeToPhone('app-state', listener);
AccessibilityInfo.isReduceMotionEnabled = async () => phone.isMotionReduced;

beforeEach(async () => {
  // State changes arrive from a real network, outside any act() scope.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  resetPhone();
  await AsyncStorage.clear();
});

// The app is not imported here, so that a test file's own `jest.mock` calls apply to it.
afterEach(() => require('./lifecycle').quitApp());
