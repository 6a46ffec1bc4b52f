import { addCalendarDays } from './calendarDate.js';

export const POLICY_FIELD_NAMES = ['insurer', 'policyNumber', 'startDate', 'expiryDate'];

export const getPolicyDocumentId = (uid, uploadId) => `insurance-${uid}-${uploadId}`;

/** Splits an `insurancePolicies` record, or null, into `{ current, renewal }`. Each is a policy or null. */
export function splitPolicyRecord(record) {
  if (!record) return { current: null, renewal: null };
  const { insurer, policyNumber, startDate, expiryDate, documentId, remindersSent, renewal } = record;
  return { current: { insurer, policyNumber, startDate, expiryDate, documentId, remindersSent }, renewal };
}

/** Makes the renewal current once `today` has reached its start date, or if there is no current policy. */
export function promoteRenewal({ current, renewal }, today) {
  if (!renewal || (current && renewal.startDate > today)) return { current, renewal };
  return { current: { ...renewal, remindersSent: [] }, renewal: null };
}

export const listPolicies = ({ current, renewal }) => [current, renewal].filter(Boolean);

export const findPolicy = (policies, documentId) =>
  listPolicies(policies).find((policy) => policy.documentId === documentId);

/** True if a new policy with `startDate` is stored as the renewal of `current` instead of replacing it. */
export const isRenewalStart = (current, startDate, today) =>
  Boolean(current) && current.startDate <= today && startDate > today;

/** Returns the first and last uncovered dates between the two policies, or null if no date is uncovered. */
export function getCoverageGap({ current, renewal }) {
  if (!current?.expiryDate || !renewal) return null;
  const firstDate = addCalendarDays(current.expiryDate, 1);
  const lastDate = addCalendarDays(renewal.startDate, -1);
  return firstDate <= lastDate ? { firstDate, lastDate } : null;
}

export const isRenewedWithoutGap = (policies) => Boolean(policies.renewal) && !getCoverageGap(policies);
