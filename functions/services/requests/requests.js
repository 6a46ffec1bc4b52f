import { AppError } from '../../domain/errors.js';
import { REQUEST_STAGES } from '../../domain/requests.js';
import { readDocument } from '../firestore.js';
import { findHome } from '../homes/homes.js';

/** A tenant may only cancel from `reported`. A manager may move to any later stage, or reschedule a visit. */
function isTransitionAllowed({ role, fromStatus, toStatus }) {
  if (role === 'tenant') return fromStatus === 'reported' && toStatus === 'cancelled';
  if (fromStatus === 'scheduled' && toStatus === 'scheduled') return true;
  const fromIndex = REQUEST_STAGES.indexOf(fromStatus);
  return fromIndex >= 0 && REQUEST_STAGES.indexOf(toStatus) > fromIndex;
}

/** Returns the request's reference and the caller's `roles` for it: `tenant`, `manager` or both, in that order. */
export async function authorizeRequest(context, caller, requestId) {
  const reference = context.firestore.doc(`maintenanceRequests/${requestId}`);
  const request = await readDocument(reference);
  const { tenancy, unit } = await findHome(context, request?.tenancyId);
  const roles = [
    ...(tenancy?.tenantId === caller.uid ? ['tenant'] : []),
    ...(caller.managedPropertyIds.includes(unit?.propertyId) ? ['manager'] : []),
  ];
  if (roles.length === 0) {
    throw new AppError('forbidden', `Request ${requestId} is not accessible to the caller`);
  }
  return { reference, roles };
}

export async function updateRequestStatus(context, caller, { requestId, status, scheduledFor }) {
  const { reference, roles } = await authorizeRequest(context, caller, requestId);
  const isScheduling = status === 'scheduled';
  if (isScheduling && !scheduledFor) {
    throw new AppError('invalid-input', 'Argument scheduledFor is required when status is scheduled');
  }
  await context.firestore.runTransaction(async (transaction) => {
    const request = await readDocument(reference, transaction);
    if (request.status === status && !isScheduling) return;
    if (!roles.some((role) => isTransitionAllowed({ role, fromStatus: request.status, toStatus: status }))) {
      throw new AppError(
        'invalid-transition',
        `A ${roles.join(' and ')} cannot move a request from ${request.status} to ${status}`,
        { status: request.status },
      );
    }
    const isNewVisit = isScheduling && scheduledFor !== request.scheduledFor;
    transaction.update(reference, {
      status,
      ...(isNewVisit && { scheduledFor: new Date(scheduledFor), declinedVisit: null }),
      ...(status === 'cancelled' && { isCancelledByTenant: true }),
    });
  });
}
