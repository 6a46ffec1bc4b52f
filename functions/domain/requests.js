export const REQUEST_CATEGORIES = ['plumbing', 'electrical', 'appliance', 'heating_cooling', 'pest', 'other'];

/** The statuses that a manager moves through, in order. */
export const REQUEST_STAGES = ['reported', 'acknowledged', 'scheduled', 'in_progress', 'resolved'];

export const CLOSED_REQUEST_STATUSES = ['resolved', 'cancelled'];

export const REQUEST_STATUS_LABELS = {
  reported: 'Reported',
  acknowledged: 'Received',
  scheduled: 'Scheduled',
  in_progress: 'In progress',
  resolved: 'Resolved',
  cancelled: 'Cancelled',
};

export const getRequestStatusLabel = (status) => REQUEST_STATUS_LABELS[status] ?? 'Updated';

/** A tenant may only cancel from `reported`. A manager may move to any later stage, or reschedule a visit. */
export function isTransitionAllowed({ role, fromStatus, toStatus }) {
  if (role === 'tenant') return fromStatus === 'reported' && toStatus === 'cancelled';
  if (fromStatus === 'scheduled' && toStatus === 'scheduled') return true;
  const fromIndex = REQUEST_STAGES.indexOf(fromStatus);
  return fromIndex >= 0 && REQUEST_STAGES.indexOf(toStatus) > fromIndex;
}
