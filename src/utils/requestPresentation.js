import { isDailyLimitCode } from '../../functions/domain/dailyLimits';
import { getRequestStatusLabel } from '../../functions/domain/requests';
import { formatTimeAgo } from './dates';
import { ERROR_MESSAGES } from './errorMessages';

const CATEGORY_PRESENTATIONS = {
  plumbing: { label: 'Plumbing', icon: 'water', tone: 'info' },
  electrical: { label: 'Electrical', icon: 'flash', tone: 'warning' },
  appliance: { label: 'Appliance', icon: 'cube', tone: 'accent' },
  heating_cooling: { label: 'Heating/cooling', icon: 'thermometer', tone: 'danger' },
  pest: { label: 'Pest', icon: 'bug', tone: 'success' },
  other: { label: 'Other', icon: 'ellipsis-horizontal', tone: 'neutral' },
};

const STATUS_PRESENTATIONS = {
  reported: { tone: 'warning', nextStep: 'Your manager has your request and will review it next.' },
  acknowledged: { tone: 'accent', nextStep: 'Your manager has seen this and is arranging the repair.' },
  scheduled: { tone: 'info', nextStep: 'A visit is booked. Send a message if the time doesn’t work.' },
  in_progress: { tone: 'info', nextStep: 'Work has started. We’ll tell you when it’s finished.' },
  resolved: { tone: 'success', nextStep: 'Your manager marked this as fixed. If it isn’t, tell them.' },
  cancelled: { tone: 'neutral', nextStep: 'This request was cancelled, so no one will visit.' },
};

const UNKNOWN_STATUS = {
  tone: 'neutral',
  nextStep: 'Your manager updated this request. Message them for details.',
};

export const describeCategory = (category) =>
  CATEGORY_PRESENTATIONS[category] ?? CATEGORY_PRESENTATIONS.other;

export const describeRequestStatus = (status) => ({
  label: getRequestStatusLabel(status),
  ...(STATUS_PRESENTATIONS[status] ?? UNKNOWN_STATUS),
});

export const getVisitTime = (request) => (request.status === 'scheduled' ? request.scheduledFor : null);

export function describeRequestActivity(request, now, clock) {
  const visitTime = getVisitTime(request);
  return visitTime
    ? `Visit ${clock.formatVisitTime(visitTime)}`
    : `Updated ${formatTimeAgo(request.updatedAt, now, clock)}`;
}

/** Describes an outbox item from its delivery state. */
export function describeDelivery(delivery, isOffline) {
  if (isDailyLimitCode(delivery)) return { detail: ERROR_MESSAGES[delivery], needsAttention: true };
  if (delivery === 'refused') return { detail: 'Porchlight couldn’t accept this', needsAttention: true };
  if (delivery === 'failed') return { detail: 'Something went wrong on our side', needsAttention: true };
  if (isOffline) return { detail: 'Sends when you’re online', needsAttention: false };
  if (delivery === 'upload-failed') return { detail: 'A photo didn’t upload', needsAttention: true };
  return { detail: delivery === 'waiting' ? 'We’ll keep trying' : 'Sending now', needsAttention: false };
}

/** Gives a queued request the shape of a stored one, so that it appears in place. */
export function toQueuedRequest({ id, fields, attachments, createdAt }) {
  return {
    ...fields,
    id,
    attachments,
    photos: [],
    statusTimes: {},
    createdAt,
    updatedAt: createdAt,
    isQueued: true,
  };
}
