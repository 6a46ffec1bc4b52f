import * as v from 'valibot';
import { REQUEST_STATUS_LABELS } from '../domain/requests.js';
import { createDateSchema, createPolicySchema, fullNameSchema, idSchema, LIMITS } from '../domain/schemas.js';
import { getAccessState } from '../services/access.js';
import { deleteAccount } from '../services/accountDeletion.js';
import {
  disableAutopay,
  getAutopayRunDate,
  saveAutopay,
  setAutopaySkipped,
} from '../services/autopaySettings.js';
import { registerDeviceToken, unregisterDeviceToken } from '../services/deviceTokens.js';
import { markDocumentOpened } from '../services/documents.js';
import { removeInsurancePolicy, saveInsurancePolicy } from '../services/insurance.js';
import { redeemInvite, validateInvite } from '../services/invites.js';
import {
  addPaymentMethod,
  removePaymentMethod,
  setDefaultPaymentMethod,
} from '../services/paymentMethods.js';
import { confirmPayment, createPaymentIntent } from '../services/payments.js';
import { markThreadRead, updateRequestStatus } from '../services/requests.js';
import {
  confirmTwoFactorSetup,
  disableTwoFactor,
  startTwoFactorSetup,
  verifyTwoFactorCode,
} from '../services/twoFactor.js';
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

const MAX_CENTS = 100_000_000_000;
const MAX_EPOCH_MILLISECONDS = Date.UTC(9999, 0);

const code = createStringSchema(200);
const token = createStringSchema(4096);
const dayOfMonth = v.nullable(createIntegerSchema(1, 28));
// A UUID cannot collide with the ids that the server derives for autopay payments and receipts.
const clientId = v.pipe(v.string(), v.uuid());

const defineTenantCallable = (service, entries = {}) => ({
  guard: allowTenant,
  schema: v.object(entries),
  service,
});

const CALLABLES = {
  validateInvite: { guard: allowAnyone, schema: v.object({ code }), service: validateInvite },
  redeemInvite: {
    guard: allowTenantOrNewUser,
    schema: v.object({ code, fullName: v.nullish(fullNameSchema) }),
    service: redeemInvite,
  },
  getAccessState: { guard: allowSignedIn, service: getAccessState },
  deleteAccount: {
    guard: allowTenantOrNewUser,
    schema: v.object({ confirmation: v.literal('DELETE') }),
    service: deleteAccount,
  },

  startTwoFactorSetup: defineTenantCallable(startTwoFactorSetup),
  confirmTwoFactorSetup: defineTenantCallable(confirmTwoFactorSetup, { code }),
  verifyTwoFactorCode: {
    guard: allowTenantBeforeCode,
    schema: v.object({ code }),
    service: verifyTwoFactorCode,
  },
  disableTwoFactor: defineTenantCallable(disableTwoFactor, { code }),

  registerDeviceToken: defineTenantCallable(registerDeviceToken, { token, platform: createStringSchema(20) }),
  unregisterDeviceToken: defineTenantCallable(unregisterDeviceToken, { token }),

  updateRequestStatus: {
    guard: allowTenantOrManager,
    schema: v.object({
      requestId: idSchema,
      status: v.picklist(Object.keys(REQUEST_STATUS_LABELS)),
      scheduledFor: v.nullish(createIntegerSchema(0, MAX_EPOCH_MILLISECONDS)),
    }),
    service: updateRequestStatus,
  },
  markThreadRead: {
    guard: allowTenantOrManager,
    schema: v.object({ requestId: idSchema }),
    service: markThreadRead,
  },

  addPaymentMethod: defineTenantCallable(addPaymentMethod, { providerRef: idSchema }),
  setDefaultPaymentMethod: defineTenantCallable(setDefaultPaymentMethod, { methodId: idSchema }),
  removePaymentMethod: defineTenantCallable(removePaymentMethod, { methodId: idSchema }),
  createPaymentIntent: defineTenantCallable(createPaymentIntent, {
    paymentId: clientId,
    tenancyId: idSchema,
    chargeIds: v.pipe(
      v.array(idSchema),
      v.nonEmpty(),
      v.maxLength(LIMITS.chargeCount),
      v.check((ids) => new Set(ids).size === ids.length),
    ),
    methodId: idSchema,
    expectedTotalCents: createIntegerSchema(1, MAX_CENTS),
  }),
  confirmPayment: defineTenantCallable(confirmPayment, { paymentId: clientId }),

  getAutopayRunDate: defineTenantCallable(getAutopayRunDate, { tenancyId: idSchema, dayOfMonth }),
  saveAutopay: defineTenantCallable(saveAutopay, {
    tenancyId: idSchema,
    methodId: idSchema,
    dayOfMonth,
    maxAmountCents: v.nullable(createIntegerSchema(1, MAX_CENTS)),
    consent: v.object({
      runDate: createDateSchema(),
      baseCents: createIntegerSchema(0, MAX_CENTS),
      surchargeCents: createIntegerSchema(0, MAX_CENTS),
    }),
  }),
  disableAutopay: defineTenantCallable(disableAutopay, { tenancyId: idSchema }),
  setAutopaySkipped: defineTenantCallable(setAutopaySkipped, {
    tenancyId: idSchema,
    runDate: createDateSchema(),
    isSkipped: v.boolean(),
  }),

  markDocumentOpened: defineTenantCallable(markDocumentOpened, { documentId: idSchema }),
  saveInsurancePolicy: {
    guard: allowTenant,
    schema: createPolicySchema({ tenancyId: idSchema, uploadId: clientId }),
    service: saveInsurancePolicy,
  },
  removeInsurancePolicy: defineTenantCallable(removeInsurancePolicy, {
    tenancyId: idSchema,
    documentId: idSchema,
  }),
};

export function createCallables(context) {
  return Object.fromEntries(
    Object.entries(CALLABLES).map(([name, definition]) => [name, createCallable(context, definition)]),
  );
}
