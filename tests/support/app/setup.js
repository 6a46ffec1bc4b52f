import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { setLogLevel } from 'firebase/firestore';
import { setLogLevel as setLiteLogLevel } from 'firebase/firestore/lite';
import { AccessibilityInfo, AppState } from 'react-native';
import { quitApp } from './lifecycle';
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

afterEach(quitApp);
