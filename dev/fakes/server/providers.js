import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createFakeMediaStore } from './mediaStore.js';
import { createFakePaymentGateway } from './paymentGateway.js';
import { createFakePushService } from './pushService.js';

export const getMediaDirectory = (projectId) => join(tmpdir(), 'porchlight-media', projectId);

export function createFakeProviders(recordStore, projectId) {
  return {
    paymentGateway: createFakePaymentGateway(recordStore),
    mediaStore: createFakeMediaStore(recordStore, getMediaDirectory(projectId)),
    pushService: createFakePushService(recordStore),
  };
}
