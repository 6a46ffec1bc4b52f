import { TOTP } from 'otpauth';
import { TEST_TOTP_SECRET } from '../seed/logins.js';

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
      const consent = { runDate, baseCents: 120_000, surchargeCents: 0 };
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
