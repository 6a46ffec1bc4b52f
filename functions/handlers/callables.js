import { randomUUID } from 'node:crypto';
import * as v from 'valibot';
import { REPORT_INPUT_ENTRIES } from '../domain/conditionReports.js';
import { DAILY_LIMITS } from '../domain/dailyLimits.js';
import { requiredId } from '../domain/recordFields.js';
import { MAX_READ_MESSAGE_IDS, REQUEST_STATUS_LABELS } from '../domain/requests.js';
import {
  availableTimesSchema,
  createDateSchema,
  createPolicySchema,
  fullNameSchema,
  LIMITS,
  REQUEST_CHANGE_ENTRIES,
} from '../domain/schemas.js';
import { CATALOGUES, DEFAULT_LANGUAGE } from '../domain/translation.js';
import { getAccessState, getSignOutReason } from '../services/accounts/access.js';
import { deleteAccount } from '../services/accounts/accountDeletion.js';
import { checkDailyLimit } from '../services/accounts/dailyLimits.js';
import { redeemInvite, validateInvite } from '../services/accounts/invites.js';
import {
  getRecoveryCodeStatus,
  getIssuedRecoveryCodes,
  replaceRecoveryCodes,
} from '../services/accounts/recoveryCodes.js';
import { signOutOtherPhones } from '../services/accounts/sessions.js';
import {
  confirmTwoFactorSetup,
  disableTwoFactor,
  startTwoFactorSetup,
  verifyTwoFactorCode,
} from '../services/accounts/twoFactor.js';
import {
  disableAutopay,
  getAutopayRunDate,
  saveAutopay,
  setAutopaySkipped,
  setChargeExcluded,
} from '../services/autopay/autopaySettings.js';
import { markDocumentOpened } from '../services/documents/documents.js';
import {
  editInsurancePolicy,
  removeInsurancePolicy,
  saveInsurancePolicy,
} from '../services/documents/insurance.js';
import { getUtcOffsets } from '../services/homes/utcOffsets.js';
import { registerDeviceToken, unregisterDeviceToken } from '../services/notifications/deviceTokens.js';
import {
  addPaymentMethod,
  removePaymentMethod,
  setDefaultPaymentMethod,
} from '../services/payments/paymentMethods.js';
import { confirmPayment, createPaymentIntent } from '../services/payments/payments.js';
import { createConditionReport } from '../services/reports/conditionReports.js';
import { dismissReportSuggestion } from '../services/reports/reportSuggestions.js';
import { markThreadRead } from '../services/requests/readReceipts.js';
import { changeRequest, declineVisit } from '../services/requests/requestChanges.js';
import { updateRequestStatus } from '../services/requests/requests.js';
import { isKnownTimeZone } from '../services/timeZone.js';
import { createCallable } from './createCallable.js';
import {
  allowAnyone,
  allowSignedIn,
  allowTenant,
  allowTenantBeforeCode,
  allowTenantOrManager,
  allowTenantOrNewUser,
} from './guards.js';

const createStringSchema = (maxLength) => v.pipe(v.string(), v.nonEmpty(), v.maxLength(maxLength));
const createIntegerSchema = (min, max) => v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));

const MAX_EPOCH_MILLISECONDS = Date.UTC(9999, 0);

const codeSchema = createStringSchema(200);
const uidSchema = v.pipe(requiredId, v.maxLength(128));
const tokenSchema = createStringSchema(4096);
const dayOfMonthSchema = v.nullable(createIntegerSchema(1, 28));
// A UUID cannot collide with the ids that the server derives for autopay payments and receipts.
const clientIdSchema = v.pipe(v.string(), v.uuid());

const defineTenantCallable = (runService, entries = {}) => ({
  authorizeCaller: allowTenant,
  schema: v.object(entries),
  runService,
});

const CALLABLES = {
  validateInvite: {
    authorizeCaller: allowAnyone,
    schema: v.object({ code: codeSchema }),
    runService: validateInvite,
  },
  redeemInvite: {
    authorizeCaller: allowTenantOrNewUser,
    schema: v.object({
      code: codeSchema,
      fullName: v.nullish(fullNameSchema),
      language: v.fallback(v.picklist(Object.keys(CATALOGUES)), DEFAULT_LANGUAGE),
    }),
    runService: redeemInvite,
  },
  getAccessState: { authorizeCaller: allowSignedIn, runService: getAccessState },
  getSignOutReason: {
    authorizeCaller: allowAnyone,
    schema: v.object({ uid: uidSchema }),
    runService: getSignOutReason,
  },
  deleteAccount: {
    authorizeCaller: allowTenantOrNewUser,
    schema: v.object({ confirmation: v.literal('DELETE') }),
    runService: deleteAccount,
  },

  signOutOtherPhones: defineTenantCallable(signOutOtherPhones),

  startTwoFactorSetup: defineTenantCallable(startTwoFactorSetup),
  confirmTwoFactorSetup: defineTenantCallable(confirmTwoFactorSetup, {
    code: codeSchema,
    idempotencyKey: v.nullish(clientIdSchema, () => randomUUID()),
  }),
  verifyTwoFactorCode: {
    authorizeCaller: allowTenantBeforeCode,
    schema: v.object({ code: codeSchema }),
    runService: verifyTwoFactorCode,
  },
  disableTwoFactor: defineTenantCallable(disableTwoFactor, { code: codeSchema }),
  getRecoveryCodeStatus: defineTenantCallable(getRecoveryCodeStatus),
  replaceRecoveryCodes: defineTenantCallable(replaceRecoveryCodes, {
    idempotencyKey: clientIdSchema,
    code: v.nullish(v.pipe(v.string(), v.maxLength(200)), ''),
  }),
  getIssuedRecoveryCodes: {
    authorizeCaller: allowTenantBeforeCode,
    schema: v.object({ idempotencyKey: clientIdSchema }),
    runService: getIssuedRecoveryCodes,
  },

  registerDeviceToken: defineTenantCallable(registerDeviceToken, {
    token: tokenSchema,
    platform: createStringSchema(20),
  }),
  unregisterDeviceToken: defineTenantCallable(unregisterDeviceToken, { token: tokenSchema }),

  getUtcOffsets: defineTenantCallable(getUtcOffsets, {
    timeZone: v.pipe(createStringSchema(100), v.check(isKnownTimeZone)),
  }),

  checkDailyLimit: defineTenantCallable(checkDailyLimit, { kind: v.picklist(Object.keys(DAILY_LIMITS)) }),

  updateRequestStatus: {
    authorizeCaller: allowTenantOrManager,
    schema: v.object({
      requestId: requiredId,
      status: v.picklist(Object.keys(REQUEST_STATUS_LABELS)),
      scheduledFor: v.nullish(createIntegerSchema(0, MAX_EPOCH_MILLISECONDS)),
    }),
    runService: updateRequestStatus,
  },
  changeRequest: defineTenantCallable(changeRequest, {
    requestId: requiredId,
    changeId: clientIdSchema,
    changes: v.pipe(v.partial(v.strictObject(REQUEST_CHANGE_ENTRIES)), v.minEntries(1)),
  }),
  declineVisit: defineTenantCallable(declineVisit, {
    requestId: requiredId,
    changeId: clientIdSchema,
    scheduledFor: createIntegerSchema(1, MAX_EPOCH_MILLISECONDS),
    availableTimes: availableTimesSchema,
  }),
  markThreadRead: {
    authorizeCaller: allowTenantOrManager,
    schema: v.object({
      requestId: requiredId,
      messageIds: v.nullish(v.pipe(v.array(requiredId), v.maxLength(MAX_READ_MESSAGE_IDS))),
    }),
    runService: markThreadRead,
  },

  addPaymentMethod: defineTenantCallable(addPaymentMethod, { providerRef: requiredId }),
  setDefaultPaymentMethod: defineTenantCallable(setDefaultPaymentMethod, { methodId: requiredId }),
  removePaymentMethod: defineTenantCallable(removePaymentMethod, { methodId: requiredId }),
  createPaymentIntent: defineTenantCallable(createPaymentIntent, {
    paymentId: clientIdSchema,
    tenancyId: requiredId,
    chargeIds: v.pipe(
      v.array(requiredId),
      v.nonEmpty(),
      v.check((ids) => new Set(ids).size === ids.length),
    ),
    methodId: requiredId,
    expectedTotalCents: createIntegerSchema(1, LIMITS.amountCents),
    part: v.nullish(
      v.object({
        amountCents: createIntegerSchema(1, LIMITS.amountCents),
        expectedOwedCents: createIntegerSchema(1, LIMITS.amountCents),
      }),
    ),
  }),
  confirmPayment: defineTenantCallable(confirmPayment, { paymentId: clientIdSchema }),

  getAutopayRunDate: defineTenantCallable(getAutopayRunDate, {
    tenancyId: requiredId,
    dayOfMonth: dayOfMonthSchema,
  }),
  saveAutopay: defineTenantCallable(saveAutopay, {
    tenancyId: requiredId,
    methodId: requiredId,
    dayOfMonth: dayOfMonthSchema,
    maxAmountCents: v.nullable(createIntegerSchema(1, LIMITS.amountCents)),
    consent: v.object({
      runDate: createDateSchema(),
      baseCents: createIntegerSchema(0, LIMITS.amountCents),
      surchargeCents: createIntegerSchema(0, LIMITS.amountCents),
      isOverLimit: v.nullish(v.boolean(), false),
      debitCents: v.nullish(createIntegerSchema(0, LIMITS.amountCents), null),
    }),
  }),
  disableAutopay: defineTenantCallable(disableAutopay, { tenancyId: requiredId }),
  setAutopaySkipped: defineTenantCallable(setAutopaySkipped, {
    tenancyId: requiredId,
    runDate: createDateSchema(),
    isSkipped: v.boolean(),
  }),
  setChargeExcluded: defineTenantCallable(setChargeExcluded, {
    tenancyId: requiredId,
    chargeId: requiredId,
    isExcluded: v.boolean(),
  }),

  markDocumentOpened: defineTenantCallable(markDocumentOpened, { documentId: requiredId }),
  saveInsurancePolicy: {
    authorizeCaller: allowTenant,
    schema: createPolicySchema({ tenancyId: requiredId, uploadId: clientIdSchema }),
    runService: saveInsurancePolicy,
  },
  editInsurancePolicy: {
    authorizeCaller: allowTenant,
    schema: createPolicySchema({ tenancyId: requiredId, documentId: requiredId }),
    runService: editInsurancePolicy,
  },
  removeInsurancePolicy: defineTenantCallable(removeInsurancePolicy, {
    tenancyId: requiredId,
    documentId: requiredId,
  }),

  createConditionReport: defineTenantCallable(createConditionReport, {
    reportId: clientIdSchema,
    tenancyId: requiredId,
    ...REPORT_INPUT_ENTRIES,
  }),
  dismissReportSuggestion: defineTenantCallable(dismissReportSuggestion, { tenancyId: requiredId }),
};

export function createCallables(context) {
  return Object.fromEntries(
    Object.entries(CALLABLES).map(([name, definition]) => [name, createCallable(context, definition)]),
  );
}
