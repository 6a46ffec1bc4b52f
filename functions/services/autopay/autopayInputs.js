import { readDocumentById } from '../firestore.js';
import { findHome, readPaymentSettings, requireBillableHome, requireHome } from '../homes/homes.js';
import { InvalidRecordError } from '../invalidRecords.js';

export const getAutopayReference = ({ firestore }, tenancyId) => firestore.doc(`autopays/${tenancyId}`);

/**
 * Reads what the plan of an enabled `autopay` needs besides charges. Resolves to `{ disabledReason }` if the autopay
 * has to be disabled, and throws an InvalidRecordError if it has to wait for a correction.
 */
export async function readAutopayInputs(context, autopay, transaction) {
  const home = await findHome(context, autopay.id, transaction);
  if (!home.tenancy || home.tenancy.status === 'ended') return { disabledReason: 'tenancy-ended' };
  if (home.tenancy.status !== 'active') {
    throw new InvalidRecordError(
      `Document tenancies/${autopay.id} has status "${home.tenancy.status}", expected active or ended`,
    );
  }
  if (home.tenancy.tenantId !== autopay.tenantId) return { disabledReason: 'tenancy-ended' };
  requireBillableHome(requireHome(home, autopay.id));
  const [paymentMethod, paymentSettings] = await Promise.all([
    readDocumentById(context.firestore.collection('paymentMethods'), autopay.methodId, transaction),
    readPaymentSettings(context, home.property.id, transaction),
  ]);
  return paymentMethod ? { home, paymentMethod, paymentSettings } : { disabledReason: 'method-removed' };
}
