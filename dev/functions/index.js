import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { createFunctions } from '../../functions/createFunctions.js';
import { createFakeProviders } from '../fakes/server/providers.js';
import { createFirestoreRecordStore } from '../fakes/server/recordStores.js';
import { createProviderEndpoint } from './providerEndpoint.js';

const app = initializeApp();
const providers = createFakeProviders(
  createFirestoreRecordStore(getFirestore(app)),
  process.env.GCLOUD_PROJECT,
);

export const tenant = createFunctions({ app, getCurrentTime: () => new Date(), ...providers });

export const fakeProviders = createProviderEndpoint(providers);
