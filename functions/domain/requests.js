import { t } from './translation.js';

export const REQUEST_CATEGORIES = ['plumbing', 'electrical', 'appliance', 'heating_cooling', 'pest', 'other'];

/** The statuses that a manager moves through, in order. */
export const REQUEST_STAGES = ['reported', 'acknowledged', 'scheduled', 'in_progress', 'resolved'];

/** The most `messageIds` that one `markThreadRead` call takes. */
export const MAX_READ_MESSAGE_IDS = 100;

export const CLOSED_REQUEST_STATUSES = ['resolved', 'cancelled'];

export const REQUEST_STATUS_LABELS = {
  reported: () => t('Reported', { context: 'request' }),
  acknowledged: () => t('Received', { context: 'request' }),
  scheduled: () => t('Scheduled', { context: 'request' }),
  in_progress: () => t('In progress', { context: 'request' }),
  resolved: () => t('Resolved', { context: 'request' }),
  cancelled: () => t('Cancelled', { context: 'request' }),
};

export const getRequestStatusLabel = (status) =>
  REQUEST_STATUS_LABELS[status]?.() ?? t('Updated', { context: 'request' });

const QUESTION_STATUS_LABELS = {
  reported: () => t('Asked', { context: 'request' }),
  resolved: () => t('Closed', { context: 'request' }),
  cancelled: () => t('Withdrawn', { context: 'request' }),
};

/** A console can move a question through any repair stage. Each stage without a label of its own means received. */
export const getStatusLabel = ({ isQuestion, status }) =>
  isQuestion
    ? (QUESTION_STATUS_LABELS[status] ?? REQUEST_STATUS_LABELS.acknowledged)()
    : getRequestStatusLabel(status);

export const getVisitTime = ({ isQuestion, status, scheduledFor }) =>
  !isQuestion && status === 'scheduled' ? scheduledFor : null;

/** True if the tenant has declined the request's current visit time. */
export const isVisitDeclined = (request) =>
  Boolean(request.declinedVisit) && request.declinedVisit.scheduledFor === getVisitTime(request);
