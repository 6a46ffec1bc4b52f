import { updateHomeAccess } from '../accounts/homeAccess.js';
import { reconcileAutopay } from '../autopay/autopayReconciliation.js';
import { processQuery } from '../firestore.js';

const hasChanged = ({ before, after }, fieldNames) =>
  !before || fieldNames.some((name) => before[name] !== after[name]);

async function reconcileTenancy(context, tenancy) {
  await updateHomeAccess(context, tenancy.tenantId);
  await reconcileAutopay(context, tenancy.id);
}

export async function handleTenancyChange(context, change) {
  const { before, after } = change;
  if (!hasChanged(change, ['tenantId', 'unitId', 'status', 'dueDay'])) return;
  if (before?.tenantId !== after.tenantId) await updateHomeAccess(context, before?.tenantId);
  await reconcileTenancy(context, after);
}

export const handleTenancyDeletion = (context, tenancy) => updateHomeAccess(context, tenancy.tenantId);

export async function handleUnitChange(context, change) {
  if (!hasChanged(change, ['propertyId'])) return;
  const query = context.firestore.collection('tenancies').where('unitId', '==', change.after.id);
  await processQuery(query, (tenancy) => reconcileTenancy(context, tenancy));
}

/** Handles a write to a property or to its payment settings, which share the property's id. */
export function handlePropertyChange(context, { after }) {
  const query = context.firestore
    .collection('autopays')
    .where('propertyId', '==', after.id)
    .where('enabled', '==', true);
  return processQuery(query, (autopay) => reconcileAutopay(context, autopay.id));
}
