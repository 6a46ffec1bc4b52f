import { createUnconfiguredProvider } from '../../functions/domain/errors';

/**
 * A method that gets no response should reject with the code `unavailable`. Any error without a known code is
 * reported as a bug.
 *
 * @typedef {object} PushService
 * @property {() => Promise<string>} register Resolves to this device's token.
 * @property {(handler: (push: {title: string, body: string, data: object}) => void) => () => void} onReceive
 *   Calls `handler` for each push that arrives in the foreground. Returns the unsubscribe function.
 * @property {() => Promise<void>} unregister Invalidates the token.
 *
 * @typedef {object} MediaStore
 * @property {(file: {uri: string, mimeType: string}, path: string, options?: {onProgress: (fraction: number) => void}) => Promise<{url: string}>} upload
 *   Overwrites `path`. `url` is `media://` followed by `path`.
 * @property {(url: string) => Promise<void>} remove Idempotent.
 * @property {(path: string) => Promise<string>} getUrl Resolves to a URL that a plain GET can download.
 *
 * @typedef {object} PaymentGateway
 * @property {() => Promise<?{providerRef: string}>} linkBank Shows the provider's sheet. Resolves to null if it is dismissed.
 * @property {() => Promise<?{providerRef: string}>} addCard Shows the provider's sheet. Resolves to null if it is dismissed.
 * @property {(intentId: string, clientToken?: string) => Promise<void>} confirm Debits at most once per intent, and
 *   shows the bank's verification step if there is one. `clientToken` comes from the server's `createIntent`, and must
 *   not be stored, logged or put in an error.
 * @property {(intentId: string) => Promise<{status: string}>} getStatus
 */

export const unconfiguredMediaStore = createUnconfiguredProvider('MediaStore', [
  'upload',
  'remove',
  'getUrl',
]);

export const unconfiguredPaymentGateway = createUnconfiguredProvider('PaymentGateway', [
  'linkBank',
  'addCard',
  'confirm',
  'getStatus',
]);
