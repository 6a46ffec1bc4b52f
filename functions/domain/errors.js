/** Every typed error code, with the callable protocol status that carries it. */
export const ERROR_STATUSES = {
  'not-signed-in': 'unauthenticated',
  'access-denied': 'permission-denied',
  forbidden: 'permission-denied',
  'invalid-input': 'invalid-argument',
  'provider-not-configured': 'unimplemented',

  'not-found': 'not-found',
  expired: 'failed-precondition',
  'already-used': 'failed-precondition',
  'tenancy-already-owned': 'failed-precondition',
  'invite-tenancy-ended': 'failed-precondition',
  'rate-limited': 'resource-exhausted',
  'tenancy-ended': 'failed-precondition',
  'landlord-data-invalid': 'failed-precondition',

  'request-limit-reached': 'resource-exhausted',
  'message-limit-reached': 'resource-exhausted',
  'policy-limit-reached': 'resource-exhausted',
  'report-limit-reached': 'resource-exhausted',
  'payment-limit-reached': 'resource-exhausted',

  'invalid-transition': 'failed-precondition',
  'request-closed': 'failed-precondition',
  'visit-changed': 'failed-precondition',

  'online-payments-off': 'failed-precondition',
  'part-payments-off': 'failed-precondition',
  'too-many-charges': 'invalid-argument',
  'charge-unavailable': 'failed-precondition',
  'amount-changed': 'failed-precondition',
  'method-unavailable': 'failed-precondition',
  'payment-abandoned': 'failed-precondition',
  'too-many-methods': 'resource-exhausted',
  'schedule-changed': 'failed-precondition',

  'file-type-unsupported': 'invalid-argument',
  'file-too-large': 'invalid-argument',
  'file-missing': 'failed-precondition',
  'policy-replaced': 'failed-precondition',

  'too-many-rooms': 'invalid-argument',
  'too-many-photos': 'invalid-argument',
  'too-many-items': 'invalid-argument',
  'too-many-meters': 'invalid-argument',
  'too-many-keys': 'invalid-argument',

  'wrong-code': 'invalid-argument',
  'code-already-used': 'invalid-argument',
  'account-locked': 'resource-exhausted',
  'two-factor-state-changed': 'failed-precondition',
};

/** A definite refusal. Any other error from a callable means that the outcome is unknown. */
export class AppError extends Error {
  constructor(code, message = code, details = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}

/** Builds a provider whose methods all reject with `provider-not-configured`. */
export function createUnconfiguredProvider(providerName, methodNames) {
  const createMethod = (methodName) => async () => {
    throw new AppError('provider-not-configured', `${providerName}.${methodName} has no adapter`);
  };
  return Object.fromEntries(methodNames.map((methodName) => [methodName, createMethod(methodName)]));
}
