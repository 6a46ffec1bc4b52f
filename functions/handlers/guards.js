import { AppError } from '../domain/errors.js';
import { readAccess } from '../services/accounts/access.js';
import { readDocument } from '../services/firestore.js';

function requireSignIn(auth) {
  if (!auth) throw new AppError('not-signed-in', 'The request has no ID token');
}

/** Builds a guard that admits a signed-in caller whose access state is one of `allowedStates`. */
function createStateGuard(allowedStates) {
  return async (context, auth) => {
    requireSignIn(auth);
    const access = await readAccess(context, auth);
    if (!allowedStates.includes(access.state)) {
      throw new AppError('access-denied', `Access state is ${access.state}`);
    }
    return { access };
  };
}

export const allowAnyone = async () => ({});

export const allowSignedIn = createStateGuard(['ready', 'needs-invite', 'needs-code', 'ended', 'closed']);

export const allowTenant = createStateGuard(['ready']);

export const allowTenantOrNewUser = createStateGuard(['ready', 'needs-invite']);

export const allowTenantBeforeCode = createStateGuard(['ready', 'needs-code']);

/** A manager needs no account, but one who has an account passes the same checks as any tenant. */
export async function allowTenantOrManager(context, auth) {
  requireSignIn(auth);
  const manager = await readDocument(context.firestore.doc(`managers/${auth.uid}`));
  const authorizeCaller = manager ? allowTenantOrNewUser : allowTenant;
  return { ...(await authorizeCaller(context, auth)), managedPropertyIds: manager?.propertyIds ?? [] };
}
