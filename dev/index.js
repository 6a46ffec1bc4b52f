import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { Platform } from 'react-native';
import App from '../src/App';
import { createDeviceServices } from '../src/services/device/deviceServices';
import { defineOutboxTask } from '../src/stores/outbox/outboxTask';
import { createDevServices } from './createDevServices';
import { GatewaySheets } from './fakes/app/GatewaySheets';
import { LOOPBACK_HOST, PROFILES } from './profiles';

function createBrowserServices() {
  // Required here so that a phone never evaluates the browser-only modules.
  const { createPreviewServices } = require('./preview/previewServices');
  const profile = Object.values(PROFILES).find(({ ports }) => String(ports.preview) === window.location.port);
  return createDevServices({
    profile,
    host: LOOPBACK_HOST,
    deviceServices: { ...createDeviceServices(), ...createPreviewServices() },
  });
}

function createPhoneServices() {
  const [host] = Constants.expoConfig.hostUri.split(':');
  return createDevServices({ profile: PROFILES.dev, host, deviceServices: createDeviceServices() });
}

const services = Platform.OS === 'web' ? createBrowserServices() : createPhoneServices();

defineOutboxTask(services);
registerRootComponent(() => createElement(App, { services }, createElement(GatewaySheets)));
