import { FieldValue } from 'firebase-admin/firestore';
import { readOwnTenancy } from '../homes/homes.js';

/** Hides Home's move-in report suggestion for `tenancyId` on all of the caller's phones. Idempotent. */
export async function dismissReportSuggestion(context, caller, { tenancyId }) {
  await readOwnTenancy(context, caller, tenancyId);
  await context.firestore
    .doc(`tenants/${caller.uid}`)
    .update({ dismissedReportTenancyIds: FieldValue.arrayUnion(tenancyId) });
}
