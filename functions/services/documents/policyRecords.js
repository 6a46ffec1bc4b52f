import { formatPolicyTitle } from '../../domain/documentTitles.js';
import { findPolicy, listPolicies, promoteRenewal, splitPolicyRecord } from '../../domain/insurance.js';
import { readDocument, readDocuments } from '../firestore.js';

// The tenancy id is the record's key, so concurrent uploads cannot leave two current policies.
const getPolicyReference = (firestore, tenancyId) => firestore.doc(`insurancePolicies/${tenancyId}`);

/** Returns a policy document's English `title`, and the `policy` from which the app derives a translated one. */
export function createTitleFields({ insurer, policyNumber }) {
  const policy = { insurer, policyNumber };
  return { title: formatPolicyTitle(policy), policy };
}

/**
 * Resolves to the state that `writePolicies` takes: the stored `record`, the `documents` that it names, and
 * `policies`, which is `{ current, renewal }` as of `today`.
 */
export async function readPolicyState({ firestore }, transaction, { tenancyId, today }) {
  const record = await readDocument(getPolicyReference(firestore, tenancyId), transaction);
  const storedPolicies = splitPolicyRecord(record);
  const documentIds = listPolicies(storedPolicies).flatMap(({ documentId }) => documentId ?? []);
  const documents = await readDocuments(firestore.collection('documents'), documentIds, transaction);
  const policies = promoteRenewal(storedPolicies, today);
  return { tenancyId, today, record, documents: documents.filter(Boolean), policies };
}

/** Stores `policies`, and updates each of `state.documents`: its title if its policy remains, or else `isArchived`. */
export function writePolicies(
  context,
  transaction,
  state,
  policies,
  nextReminderAt = context.getCurrentTime(),
) {
  const { firestore } = context;
  const { tenancyId, today, documents } = state;
  const { current, renewal } = promoteRenewal(policies, today);
  for (const { id } of documents) {
    const policy = findPolicy({ current, renewal }, id);
    const changes = policy ? createTitleFields(policy) : { isArchived: true };
    transaction.update(firestore.doc(`documents/${id}`), changes);
  }
  const reference = getPolicyReference(firestore, tenancyId);
  if (current) {
    transaction.set(reference, { ...current, tenancyId, renewal, nextReminderAt }, { merge: true });
  } else transaction.delete(reference);
}
