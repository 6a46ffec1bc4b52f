import { AppError } from '../../functions/domain/errors';
import { getLanguage } from '../../functions/domain/translation';

/** @typedef {ReturnType<typeof createApi>} Api */

/**
 * Names every callable and every direct write of the app. `onError` sees each failure before its caller does.
 * A refusal means that nothing happened. After any other failure the outcome is unknown.
 *
 * @param {Pick<import('./types').Services, 'callFunction' | 'database'>} services
 * @param {(error: Error) => void} onError
 */
export function createApi({ callFunction, database }, onError) {
  function observeFailure(promise) {
    return promise.catch((error) => {
      onError(error);
      throw error;
    });
  }
  const callServer = (name, input) => observeFailure(callFunction(name, input));

  /** The rules deny without a reason. After a denial, each of `checks` rejects with its typed code if it applies. */
  async function explainDenial(operation, checks) {
    try {
      return await observeFailure(operation);
    } catch (error) {
      if (error.code === 'permission-denied') {
        for (const runCheck of checks) await runCheck();
      }
      throw error;
    }
  }

  const checkDailyLimit = (kind) => callServer('checkDailyLimit', { kind });

  async function checkRequestExists(requestId) {
    if (!(await database.hasRequest(requestId))) {
      throw new AppError('request-deleted', `Request ${requestId} does not exist`);
    }
  }

  async function checkTenancyAllowsRequest({ tenancyId, isQuestion }) {
    if (!isQuestion && (await database.hasTenancyEnded(tenancyId))) {
      throw new AppError('tenancy-ended', `Tenancy ${tenancyId} has ended`);
    }
  }

  return {
    // Joining and access

    /** @returns {Promise<{code: string, email: string, propertyName: string, unitLabel: string, addressLine: string}>} */
    validateInvite: (code) => callServer('validateInvite', { code }),
    /** `fullName` is required for a first home. @returns {Promise<{tenancyId: string}>} */
    redeemInvite: ({ code, fullName }) =>
      callServer('redeemInvite', { code, fullName, language: getLanguage() }),
    /** @returns {Promise<{state: 'ready' | 'needs-invite' | 'needs-code' | 'ended' | 'closed', reason?: string}>} */
    getAccessState: () => callServer('getAccessState'),
    /** Needs no sign-in. @returns {Promise<{reason: import('../stores/session/sessionStore').SignOutReason}>} */
    getSignOutReason: (uid) => callServer('getSignOutReason', { uid }),
    /** @returns {Promise<{secret: string, uri: string, isSecretReplaced: boolean}>} */
    startTwoFactorSetup: () => callServer('startTwoFactorSetup'),
    /** @returns {Promise<{customToken: string, recoveryCodes: string[]}>} */
    confirmTwoFactorSetup: ({ code, idempotencyKey }) =>
      callServer('confirmTwoFactorSetup', { code, idempotencyKey }),
    /** `code` is a TOTP or recovery code. @returns {Promise<{customToken: string}>} */
    verifyTwoFactorCode: (code) => callServer('verifyTwoFactorCode', { code }),
    disableTwoFactor: (code) => callServer('disableTwoFactor', { code }),
    /** @returns {Promise<{remainingCount: number, isCodeRequired: boolean}>} */
    getRecoveryCodeStatus: () => callServer('getRecoveryCodeStatus'),
    /** @returns {Promise<{recoveryCodes: string[]}>} */
    replaceRecoveryCodes: ({ code, idempotencyKey }) =>
      callServer('replaceRecoveryCodes', { code, idempotencyKey }),
    /** @returns {Promise<{recoveryCodes: ?string[], customToken: ?string}>} */
    getIssuedRecoveryCodes: (idempotencyKey) => callServer('getIssuedRecoveryCodes', { idempotencyKey }),
    signOutOtherPhones: () => callServer('signOutOtherPhones'),
    deleteAccount: () => callServer('deleteAccount', { confirmation: 'DELETE' }),

    // Profile, home and notifications

    /** @param {{fullName?: string, phone?: ?string}} changes */
    updateProfile: (uid, changes) => observeFailure(database.updateProfile(uid, changes)),
    /** Offline, the write waits in the Firestore SDK's queue. @param {{language: string, chosenLanguage?: ?string}} changes */
    setProfileLanguage: (uid, changes) => observeFailure(database.setProfileLanguage(uid, changes)),
    setPushEnabled: (uid, kind, isEnabled) => observeFailure(database.setPushEnabled(uid, kind, isEnabled)),
    /** @returns {Promise<{periods: import('../utils/homeClock').OffsetPeriod[]}>} */
    getUtcOffsets: (timeZone) => callServer('getUtcOffsets', { timeZone }),
    /** Offline, the write waits in the Firestore SDK's queue. */
    markNotificationRead: (id) => observeFailure(database.markNotificationRead(id)),
    /** Marks every row created at or before `time`. */
    markNotificationsReadThrough: (uid, time) =>
      observeFailure(database.markNotificationsReadThrough(uid, time)),
    registerDeviceToken: ({ token, platform }) => callServer('registerDeviceToken', { token, platform }),
    unregisterDeviceToken: (token) => callServer('unregisterDeviceToken', { token }),

    // Requests. Screens queue the first two in the outbox, which repeats them until the server confirms.

    createRequest: (id, fields) =>
      explainDenial(database.createRequest(id, fields), [
        () => checkTenancyAllowsRequest(fields),
        () => checkDailyLimit('requests'),
      ]),
    createMessage: (id, fields) =>
      explainDenial(database.createMessage(id, fields), [
        () => checkRequestExists(fields.requestId),
        () => checkDailyLimit('messages'),
      ]),
    hasRequest: (id) => observeFailure(database.hasRequest(id)),
    hasMessage: (requestId, id) =>
      explainDenial(database.hasMessage(requestId, id), [() => checkRequestExists(requestId)]),
    cancelRequest: (requestId) => callServer('updateRequestStatus', { requestId, status: 'cancelled' }),
    /** @param {{requestId: string, changeId: string, changes: {entryAllowed?: boolean, isUrgent?: boolean, preferredTime?: ?string}}} input */
    changeRequest: (input) => callServer('changeRequest', input),
    /** @param {{requestId: string, changeId: string, scheduledFor: number, availableTimes: string}} input */
    declineVisit: (input) => callServer('declineVisit', input),
    markThreadRead: (requestId, messageIds) => callServer('markThreadRead', { requestId, messageIds }),

    // Payments. Screens pay through the checkout store, which calls the last two.

    /** @returns {Promise<{methodId: string}>} */
    addPaymentMethod: (providerRef) => callServer('addPaymentMethod', { providerRef }),
    setDefaultPaymentMethod: (methodId) => callServer('setDefaultPaymentMethod', { methodId }),
    /** Also turns off each autopay that uses the method. */
    removePaymentMethod: (methodId) => callServer('removePaymentMethod', { methodId }),
    /**
     * @param {{paymentId: string, tenancyId: string, chargeIds: string[], methodId: string, expectedTotalCents: number, part?: {amountCents: number, expectedOwedCents: number}}} input
     * @returns {Promise<{intentId: ?string, clientToken?: string}>} `intentId` is null if the provider refused.
     */
    createPaymentIntent: (input) => callServer('createPaymentIntent', input),
    /** Moves no money, so it is safe to repeat. @returns {Promise<{status: string}>} */
    confirmPayment: (paymentId) => callServer('confirmPayment', { paymentId }),

    // Autopay

    /** @returns {Promise<{runDate: string}>} */
    getAutopayRunDate: ({ tenancyId, dayOfMonth }) =>
      callServer('getAutopayRunDate', { tenancyId, dayOfMonth }),
    /** @param {{tenancyId: string, methodId: string, dayOfMonth: ?number, maxAmountCents: ?number, consent: object}} input */
    saveAutopay: (input) => callServer('saveAutopay', input),
    disableAutopay: (tenancyId) => callServer('disableAutopay', { tenancyId }),
    setAutopaySkipped: ({ tenancyId, runDate, isSkipped }) =>
      callServer('setAutopaySkipped', { tenancyId, runDate, isSkipped }),
    setChargeExcluded: ({ tenancyId, chargeId, isExcluded }) =>
      callServer('setChargeExcluded', { tenancyId, chargeId, isExcluded }),

    // Condition reports

    hasConditionReport: (id) => observeFailure(database.hasConditionReport(id)),
    createConditionReport: ({ reportId, tenancyId, kind, rooms, meters, keys }) =>
      callServer('createConditionReport', { reportId, tenancyId, kind, rooms, meters, keys }),
    dismissReportSuggestion: (tenancyId) => callServer('dismissReportSuggestion', { tenancyId }),

    // Documents and insurance

    markDocumentOpened: (documentId) => callServer('markDocumentOpened', { documentId }),
    /** @param {{tenancyId: string, uploadId: string, insurer: string, policyNumber: string, startDate: string, expiryDate: string}} input */
    saveInsurancePolicy: (input) => callServer('saveInsurancePolicy', input),
    /** @param {{tenancyId: string, documentId: string, insurer: string, policyNumber: string, startDate: string, expiryDate: string}} input */
    editInsurancePolicy: (input) => callServer('editInsurancePolicy', input),
    /** Deletes the current policy, the renewal or an archived file, whichever has `documentId`. */
    removeInsurancePolicy: ({ tenancyId, documentId }) =>
      callServer('removeInsurancePolicy', { tenancyId, documentId }),
  };
}
