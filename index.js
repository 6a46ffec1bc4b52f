import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import App from './src/App';
import { readEnvironment } from './src/config/environment';
import { startCrashReporter } from './src/services/crashReporter';
import { createProductionServices } from './src/services/productionServices';
import { defineOutboxTask } from './src/stores/outbox/outboxTask';

const { firebaseConfig, bugsnagApiKey } = readEnvironment();
const services = createProductionServices({
  firebaseConfig,
  crashReporter: startCrashReporter(bugsnagApiKey),
});

defineOutboxTask(services);
registerRootComponent(() => createElement(App, { services }));
