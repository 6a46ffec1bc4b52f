import pTimeout from 'p-timeout';
import { createUnconfiguredProvider } from './domain/errors.js';

/**
 * @typedef {object} IntentReading
 * @property {'requires-confirmation'|'requires-verification'|'processing'|'succeeded'|'failed'|'cancelled'|'returned'|'refunded'} status
 * @property {?string} failureReason A sentence that the tenant can read.
 * @property {?{reason: string}} [dispute] Set on a `succeeded` intent whose money a dispute has taken back for good.
 *
 * @typedef {{refusalReason: string}} Refusal The call had no effect, and a repeat would have none. The tenant reads the reason.
 *
 * @typedef {object} ServerPaymentGateway A rejection means that the outcome is unknown.
 * @property {(input: {providerRef: string, tenantId: string}) => Promise<?{kind: 'bank'|'card', last4: string, brand: ?string, funding: ?string, expiryMonth?: ?string}>} attachMethod
 *   Idempotent. Resolves to null if `providerRef` is unknown or belongs to another tenant. `expiryMonth` is `YYYY-MM`.
 * @property {(providerRef: string) => Promise<void>} detachMethod Idempotent. Leaves confirmed intents running.
 * @property {(input: {idempotencyKey: string, amountCents: number, currency: string, providerRef: string}) => Promise<{intentId: string, clientToken?: string} | Refusal>} createIntent
 *   Moves no money. A key that has an intent always yields that intent, and is never refused.
 * @property {(intentId: string) => Promise<void | Refusal>} confirm Debits at most once per intent, without the tenant.
 * @property {(intentId: string) => Promise<void>} cancel Idempotent. Ends an intent that is unconfirmed, unverified or
 *   declined, so that it can never succeed. Has no effect on any other.
 * @property {(intentId: string) => Promise<IntentReading>} getStatus
 * @property {(request: import('express').Request) => Promise<?{idempotencyKey?: string, intentId?: string}>} parseEvent
 *   Verifies a webhook's signature. Resolves to null if it is invalid, and to `{}` if the event concerns no intent.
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

// Below the app's own timeout for a callable, which is 30 seconds.
const PROVIDER_TIMEOUT_MS = 20_000;

/** Returns the providers with a timeout on each method. A call that times out is not cancelled, and may still take effect. */
export function applyProviderTimeouts(providers, milliseconds = PROVIDER_TIMEOUT_MS) {
  function wrapProvider([providerName, interfaceMethods]) {
    const wrapMethod = (methodName) => [
      methodName,
      (...parameters) =>
        pTimeout(providers[providerName][methodName](...parameters), {
          milliseconds,
          // eslint-disable-next-line no-restricted-syntax -- An error message for the log.
          message: `${providerName}.${methodName} gave no response in ${milliseconds} ms`,
        }),
    ];
    return [providerName, Object.fromEntries(Object.keys(interfaceMethods).map(wrapMethod))];
  }
  return Object.fromEntries(Object.entries(unconfiguredProviders).map(wrapProvider));
}
