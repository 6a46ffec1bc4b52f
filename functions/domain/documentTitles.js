import { formatChargeLabels } from './payments.js';
import { t } from './translation.js';

export const formatPolicyTitle = ({ insurer, policyNumber }) =>
  t('{{insurer}} policy {{policyNumber}}', { insurer, policyNumber });

/** Translates a generated title. A document with neither `policy` nor `items` shows its stored `title`. */
export function formatDocumentTitle({ title, policy, items }) {
  if (policy) return formatPolicyTitle(policy);
  return items?.length > 0 ? formatChargeLabels(items) : title;
}
