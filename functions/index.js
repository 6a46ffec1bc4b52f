import { initializeApp } from 'firebase-admin/app';
import { createFunctions } from './createFunctions.js';
import { unconfiguredProviders } from './providers.js';

export const tenant = createFunctions({
  app: initializeApp(),
  getCurrentTime: () => new Date(),
  ...unconfiguredProviders,
});
