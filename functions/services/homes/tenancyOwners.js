import { readDocument, readQuery } from '../firestore.js';
import { runMigration } from '../migrations.js';
import { findTenancy, getTenancyOwnerReference } from './homes.js';

async function findLastRedeemerId({ firestore }, tenancyId, transaction) {
  const query = firestore.collection('invites').where('tenancyId', '==', tenancyId);
  const usedInvites = (await readQuery(query, transaction)).filter((invite) => invite.usedByTenantId);
  return usedInvites.sort((left, right) => right.usedAt - left.usedAt)[0]?.usedByTenantId ?? null;
}

/**
 * Resolves to the uid of the tenancy's permanent owner, or null if nobody has joined it. A tenancy of
 * release 1.0.1 has no owner record until it is migrated, so its `tenantId` or its used invite identifies the owner.
 */
export async function findTenancyOwnerId(context, tenancy, transaction) {
  const owner = await readDocument(getTenancyOwnerReference(context, tenancy.id), transaction);
  return owner?.tenantId ?? tenancy.tenantId ?? findLastRedeemerId(context, tenancy.id, transaction);
}

/**
 * Stores the owner record, and clears a `tenantId` that differs from it. Restoring the owner's uid instead would
 * expose the next tenant's charges to the owner and to the owner's autopay. `previousTenancy` is the record
 * before a write or deletion. Idempotent.
 */
export function enforceTenancyOwner(context, tenancyId, previousTenancy) {
  const { firestore } = context;
  return firestore.runTransaction(async (transaction) => {
    const tenancy = await findTenancy(context, tenancyId, transaction);
    const { tenantId } = previousTenancy ?? tenancy ?? {};
    const ownerId = await findTenancyOwnerId(context, { id: tenancyId, tenantId }, transaction);
    if (!ownerId) return;
    transaction.set(getTenancyOwnerReference(context, tenancyId), { tenantId: ownerId });
    if (tenancy?.tenantId && tenancy.tenantId !== ownerId) {
      transaction.update(firestore.doc(`tenancies/${tenancyId}`), { tenantId: null });
    }
  });
}

/** Stores the owner record of each tenancy of release 1.0.1. */
export function migrateTenancyOwners(context) {
  return runMigration(context, { name: 'tenancyOwners', collectionName: 'tenancies' }, (tenancyId) =>
    enforceTenancyOwner(context, tenancyId),
  );
}
