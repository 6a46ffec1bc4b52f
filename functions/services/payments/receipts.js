import { getMediaPrefix } from '../../domain/media.js';
import { formatChargeLabels, getReceiptId, getReversal } from '../../domain/payments.js';
import { withLanguage } from '../../domain/translation.js';
import { readDocument, readDocumentById } from '../firestore.js';
import { findHome } from '../homes/homes.js';
import { requireRecord } from '../invalidRecords.js';
import { renderReceipt } from './receiptPage.js';

/** Deletion sets `payerName` before it anonymizes the profile, so the payment is read after `tenant`. */
async function readPayerName({ firestore }, payment, tenant) {
  const currentPayment = await readDocument(firestore.doc(`payments/${payment.id}`));
  return currentPayment.payerName ?? tenant.fullName;
}

/** A receipt proves a payment, so it is issued without the names of records that no longer exist. */
async function readParties(context, payment, tenant) {
  const { firestore } = context;
  const { unit, property } = await findHome(context, payment.tenancyId);
  const contact = await readDocumentById(firestore.collection('landlordContacts'), unit?.propertyId);
  return {
    tenantName: await readPayerName(context, payment, tenant),
    landlordName: contact?.name ?? property?.name,
    unitLabel: unit?.label,
    addressLine: unit?.addressLine,
  };
}

/** Stores the one receipt of a payment that has succeeded, in the payment's current state. Idempotent. */
export async function storeReceipt(context, paymentId) {
  const { firestore, mediaStore } = context;
  const paymentReference = firestore.doc(`payments/${paymentId}`);
  const payment = requireRecord(await readDocument(paymentReference), paymentReference.path);
  const tenant = await readDocument(firestore.doc(`tenants/${payment.tenantId}`));
  const parties = await readParties(context, payment, tenant);
  const html = withLanguage(tenant?.language, () => renderReceipt({ payment, parties }));
  // Each state has its own path, so a phone that cached the paid receipt downloads the reversed one.
  const path = `${getMediaPrefix(payment.tenantId, 'receipts')}${paymentId}-${payment.status}.html`;
  const { url } = await mediaStore.upload({ bytes: Buffer.from(html), mimeType: 'text/html' }, path);
  await firestore.runTransaction(async (transaction) => {
    // If the payment was reversed during the upload, the trigger for that write stores the newer receipt.
    if ((await readDocument(paymentReference, transaction)).status !== payment.status) return;
    transaction.set(firestore.doc(`documents/${getReceiptId(paymentId)}`), {
      tenancyId: payment.tenancyId,
      kind: 'receipt',
      title: formatChargeLabels(payment.items),
      items: payment.items,
      fileUrl: url,
      mimeType: 'text/html',
      paymentId,
      totalCents: payment.totalCents,
      reversal: getReversal(payment),
      createdAt: new Date(payment.paidAt),
    });
  });
}
