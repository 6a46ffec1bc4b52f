import { formatMonthDay } from '../../functions/domain/calendarDate';
import { isChargeValid } from '../../functions/domain/charges';
import {
  getRequestStatusLabel,
  getStatusLabel,
  getVisitTime,
  isVisitDeclined,
} from '../../functions/domain/requests';
import { LIMITS } from '../../functions/domain/schemas';
import { truncateText } from '../../functions/domain/text';
import { t } from '../../functions/domain/translation';
import { formatTimeAgo } from './dates';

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

const QUESTION_ICON = { icon: 'chatbubble-ellipses', tone: 'accent' };

const QUESTION_STATUS_PRESENTATIONS = {
  reported: {
    tone: 'warning',
    nextStep: 'Your manager has your question and will reply here.',
  },
  resolved: { tone: 'success', nextStep: 'Your manager closed this. You can still reply.' },
  cancelled: {
    tone: 'neutral',
    nextStep: 'This question was withdrawn. You can still reply.',
  },
};

const SEEN_QUESTION_STATUS = {
  tone: 'accent',
  nextStep: 'Your manager has seen your question.',
};

const MAX_SUBJECT_LABEL_LENGTH = LIMITS.titleLength - 'Question about  (due Jan 31)'.length;

export const describeCategory = (category) =>
  CATEGORY_PRESENTATIONS[category] ?? CATEGORY_PRESENTATIONS.other;

export const describeRequestStatus = (status) => ({
  label: getRequestStatusLabel(status),
  ...(STATUS_PRESENTATIONS[status] ?? UNKNOWN_STATUS),
});

/** The `icon` and `tone` of a repair or a question. */
export const describeRequestIcon = ({ isQuestion, category }) =>
  isQuestion ? QUESTION_ICON : describeCategory(category);

/** The `label`, `tone` and `nextStep` of a stored repair or question. */
export function describeRequestState({ isQuestion, status }) {
  if (!isQuestion) return describeRequestStatus(status);
  return {
    label: getStatusLabel({ isQuestion, status }),
    ...(QUESTION_STATUS_PRESENTATIONS[status] ?? SEEN_QUESTION_STATUS),
  };
}

/** The stored `title` of a question about `charge`, which identifies it in a console that ignores `chargeId`. */
export function formatChargeSubject(charge) {
  const label = truncateText(charge.label, MAX_SUBJECT_LABEL_LENGTH);
  return isChargeValid(charge)
    ? `Question about ${label} (due ${formatMonthDay(charge.dueDate)})`
    : `Question about ${label}`;
}

export function describeRequestActivity(request, now, clock) {
  if (isVisitDeclined(request)) return t('You asked for a new time');
  const visitTime = getVisitTime(request);
  return visitTime
    ? `Visit ${clock.formatVisitTime(visitTime)}`
    : `Updated ${formatTimeAgo(request.updatedAt, now, clock)}`;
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
