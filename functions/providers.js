import { createUnconfiguredProvider } from './domain/errors.js';

/**
 * @typedef {object} IntentReading
 * @property {'requires-confirmation'|'processing'|'succeeded'|'failed'|'cancelled'|'returned'|'refunded'} status
 * @property {?string} failureReason A sentence that the tenant can read.
 *
 * @typedef {object} ServerPaymentGateway
 * @property {(input: {providerRef: string, tenantId: string}) => Promise<?{kind: 'bank'|'card', last4: string, brand: ?string, funding: ?string}>} attachMethod
 *   Idempotent. Resolves to null if `providerRef` is unknown or belongs to another tenant.
 * @property {(providerRef: string) => Promise<void>} detachMethod Idempotent. Leaves confirmed intents running.
 * @property {(input: {idempotencyKey: string, amountCents: number, currency: string, providerRef: string}) => Promise<{intentId: string}>} createIntent
 *   Moves no money. One key always yields the same intent.
 * @property {(intentId: string) => Promise<void>} confirm Debits at most once per intent.
 * @property {(intentId: string) => Promise<void>} cancel Has no effect on an intent that is already confirmed.
 * @property {(intentId: string) => Promise<IntentReading>} getStatus
 * @property {(request: import('express').Request) => Promise<?{idempotencyKey: string}>} parseEvent
 *   Verifies a webhook's signature. Resolves to null if the signature is invalid.
 *
 * @typedef {object} ServerMediaStore
 * @property {(file: {bytes: Uint8Array, mimeType: string}, path: string) => Promise<{url: string}>} upload
 *   Overwrites `path`. `url` is `media://` followed by `path`.
 * @property {(url: string) => Promise<?Uint8Array>} read Resolves to null if the file does not exist.
 * @property {(url: string) => Promise<void>} remove Idempotent.
 * @property {(pathPrefix: string) => Promise<void>} removeAll Idempotent.
 *
 * @typedef {object} ServerPushService
 * @property {(device: {token: string, platform: string}) => Promise<void>} register Idempotent. Prepares delivery to a device.
 * @property {(devices: {token: string, platform: string}[], push: {title: string, body: string, channelId: string, data: object}) => Promise<{deadTokens: string[]}>} send
 */

export const unconfiguredProviders = {
  paymentGateway: createUnconfiguredProvider('PaymentGateway', [
    'attachMethod',
    'detachMethod',
    'createIntent',
    'confirm',
    'cancel',
    'getStatus',
    'parseEvent',
  ]),
  mediaStore: createUnconfiguredProvider('MediaStore', ['upload', 'read', 'remove', 'removeAll']),
  pushService: createUnconfiguredProvider('PushService', ['register', 'send']),
};
