import { AppError } from '../domain/errors.js';
import { readAccessState } from '../services/accounts/access.js';
import { readDocument } from '../services/firestore.js';

function requireSignIn(auth) {
  if (!auth) throw new AppError('not-signed-in', 'The request has no ID token');
}

/** Builds a guard that admits a signed-in caller whose access state is one of `allowedStates`. */
function createStateGuard(allowedStates) {
  return async (context, auth) => {
    requireSignIn(auth);
    const state = await readAccessState(context, auth);
    if (!allowedStates.includes(state)) throw new AppError('access-denied', `Access state is ${state}`);
    return { role: 'tenant' };
  };
}

export const allowAnyone = async () => ({});

export const allowSignedIn = createStateGuard(['ready', 'needs-invite', 'needs-code', 'closed']);

export const allowTenant = createStateGuard(['ready']);

export const allowTenantOrNewUser = createStateGuard(['ready', 'needs-invite']);

export const allowTenantBeforeCode = createStateGuard(['ready', 'needs-code']);

export async function allowTenantOrManager(context, auth) {
  requireSignIn(auth);
  const manager = await readDocument(context.firestore.doc(`managers/${auth.uid}`));
  return manager ? { role: 'manager', propertyIds: manager.propertyIds } : allowTenant(context, auth);
}
