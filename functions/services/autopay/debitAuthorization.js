import { readDocument } from '../firestore.js';
import { findTenancy } from '../homes/homes.js';

/** Between an interrupted run and its reconciliation, autopay may have been turned off or the currency changed. */
export async function isDebitStillPlanned(context, payment) {
  const autopay = await readDocument(context.firestore.doc(`autopays/${payment.tenancyId}`));
  const tenancy = await findTenancy(context, payment.tenancyId);
  const isSameCurrency = tenancy?.currency === payment.currency;
  return autopay.enabled && !autopay.isPaused && autopay.methodId === payment.methodId && isSameCurrency;
}
