import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';
import { createBackendServices } from './backend';
import { createDeviceServices } from './device/deviceServices';
import { devicePushService } from './device/pushService';
import { createFirebase } from './firebase';
import { unconfiguredMediaStore, unconfiguredPaymentGateway } from './providers';

export function createProductionServices({ firebaseConfig, crashReporter }) {
  const firebase = createFirebase({
    config: firebaseConfig,
    persistence: getReactNativePersistence(AsyncStorage),
  });
  return {
    ...createBackendServices(firebase),
    ...createDeviceServices(),
    crashReporter,
    pushService: devicePushService,
    mediaStore: unconfiguredMediaStore,
    paymentGateway: unconfiguredPaymentGateway,
  };
}
