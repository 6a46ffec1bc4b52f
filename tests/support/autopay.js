export const MARCH_RUN = '2027-03-01T11:00Z';
export const APRIL_RUN = '2027-04-01T10:00Z';

/** Creates a tenant whose autopay will take March rent of $1,200.00, with the actions that autopay tests share. */
export async function createAutopayTenant(backend, { method, ...settings } = {}) {
  const payer = await backend.createPayer(method);
  const { tenancyId, methodId } = payer;
  await backend.enableAutopay(payer, { methodId, ...settings });
  await backend.deliverTriggers();

  async function updateRecord(path, fields) {
    await backend.updateRecord(path, fields);
    await backend.deliverTriggers();
  }

  return {
    ...payer,
    readAutopay: () => backend.readRecord(`autopays/${tenancyId}`),
    readBodies: async (pattern) => (await backend.readInbox(payer, pattern)).map(({ body }) => body),
    saveSettings: (changes) => backend.enableAutopay(payer, { methodId, ...settings, ...changes }),
    setSkipped: (isSkipped, runDate = '2027-03-01') =>
      backend.callFunction(payer, 'setAutopaySkipped', { tenancyId, runDate, isSkipped }),
    setExcluded: (chargeId, isExcluded = true) =>
      backend.callFunction(payer, 'setChargeExcluded', { tenancyId, chargeId, isExcluded }),
    updateRent: (fields) => updateRecord(`charges/${payer.chargeId}`, fields),
    updateTenancy: (fields) => updateRecord(`tenancies/${tenancyId}`, fields),
    updateProperty: (fields) => updateRecord(`properties/${payer.propertyId}`, fields),
    updatePaymentSettings: (fields) => updateRecord(`paymentSettings/${payer.propertyId}`, fields),
    async addCharge(fields) {
      const chargeId = await backend.addCharge(payer, fields);
      await backend.deliverTriggers();
      return chargeId;
    },
  };
}
