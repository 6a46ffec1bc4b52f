import { TOTP } from 'otpauth';
import { planAutopay } from '../../functions/domain/autopayPlan.js';
import { parseRecord } from '../../functions/domain/records.js';
import { readBalanceCharges } from '../../functions/services/charges/chargeQueries.js';
import { readDocument } from '../../functions/services/firestore.js';
import { readHome, readPaymentSettings } from '../../functions/services/homes/homes.js';
import { TEST_TOTP_SECRET } from '../seed/logins.js';

/** Resolves to the plan that the consent screen shows for `settings`. */
async function readConsentPlan(context, settings, nextRunDate) {
  const { firestore } = context;
  const { tenancyId, methodId } = settings;
  const autopay = await readDocument(firestore.doc(`autopays/${tenancyId}`));
  const { property } = await readHome(context, tenancyId);
  return planAutopay({
    autopay: parseRecord('autopays', { ...autopay, ...settings, id: tenancyId, nextRunDate }),
    charges: await readBalanceCharges(context, tenancyId),
    paymentMethod: await readDocument(firestore.doc(`paymentMethods/${methodId}`)),
    paymentSettings: await readPaymentSettings(context, property.id),
  });
}

/** What a tenant sets up in the app, done through the real callables. */
export function createTenantActions({ firestore, paymentGateway, getCurrentTime, callFunction }) {
  return {
    async addPaymentMethod(tenant, details) {
      const { methodId } = await callFunction(
        tenant,
        'addPaymentMethod',
        await paymentGateway.createMethod(details),
      );
      return methodId;
    },

    async enableAutopay(tenant, settings) {
      const fields = { tenancyId: tenant.tenancyId, dayOfMonth: null, maxAmountCents: null, ...settings };
      const { runDate } = await callFunction(tenant, 'getAutopayRunDate', fields);
      const { quote, debitCents, blocker } = await readConsentPlan({ firestore }, fields, runDate);
      const consent = {
        runDate,
        baseCents: quote.baseCents,
        surchargeCents: quote.surchargeCents,
        debitCents,
        isOverLimit: blocker === 'over-limit',
      };
      await callFunction(tenant, 'saveAutopay', { ...fields, consent });
    },

    /** Enrolls with the test secret. Resolves to the recovery codes and the session's token claims. */
    async enableTwoFactor(tenant) {
      const reference = firestore.doc(`twoFactorSecrets/${tenant.uid}`);
      await reference.set({ secret: TEST_TOTP_SECRET, enrollmentId: null });
      const code = new TOTP({ secret: TEST_TOTP_SECRET }).generate({ timestamp: getCurrentTime().getTime() });
      const { recoveryCodes } = await callFunction(tenant, 'confirmTwoFactorSetup', { code });
      // Frees the current time step, so that the tenant can sign in at once.
      await reference.update({ lastUsedStep: 0 });
      return { recoveryCodes, token: { twoFactorEnrollmentId: (await reference.get()).get('enrollmentId') } };
    },
  };
}
