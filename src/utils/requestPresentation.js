import { formatMonthDay } from '../../functions/domain/calendarDate';
import { formatChargeLabel } from '../../functions/domain/chargeLabels';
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

const getCategoryPresentations = () => ({
  plumbing: { label: t('Plumbing'), icon: 'water', tone: 'info' },
  electrical: { label: t('Electrical'), icon: 'flash', tone: 'warning' },
  appliance: { label: t('Appliance'), icon: 'cube', tone: 'accent' },
  heating_cooling: { label: t('Heating/cooling'), icon: 'thermometer', tone: 'danger' },
  pest: { label: t('Pest'), icon: 'bug', tone: 'success' },
  other: { label: t('Other'), icon: 'ellipsis-horizontal', tone: 'neutral' },
});

const getStatusPresentations = () => ({
  reported: { tone: 'warning', nextStep: t('Your manager has your request and will review it next.') },
  acknowledged: { tone: 'accent', nextStep: t('Your manager has seen this and is arranging the repair.') },
  scheduled: { tone: 'info', nextStep: t('A visit is booked. Send a message if the time doesn’t work.') },
  in_progress: { tone: 'info', nextStep: t('Work has started. We’ll tell you when it’s finished.') },
  resolved: { tone: 'success', nextStep: t('Your manager marked this as fixed. If it isn’t, tell them.') },
  cancelled: { tone: 'neutral', nextStep: t('This request was cancelled, so no one will visit.') },
});

const getUnknownStatus = () => ({
  tone: 'neutral',
  nextStep: t('Your manager updated this request. Message them for details.'),
});

const QUESTION_ICON = { icon: 'chatbubble-ellipses', tone: 'accent' };

const getQuestionStatusPresentations = () => ({
  reported: {
    tone: 'warning',
    nextStep: t('Your manager has your question and will reply here.'),
  },
  resolved: { tone: 'success', nextStep: t('Your manager closed this. You can still reply.') },
  cancelled: {
    tone: 'neutral',
    nextStep: t('This question was withdrawn. You can still reply.'),
  },
});

const getSeenQuestionStatus = () => ({
  tone: 'accent',
  nextStep: t('Your manager has seen your question.'),
});

export const describeCategory = (category) =>
  getCategoryPresentations()[category] ?? getCategoryPresentations().other;

export const describeRequestStatus = (status) => ({
  label: getRequestStatusLabel(status),
  ...(getStatusPresentations()[status] ?? getUnknownStatus()),
});

/** The `icon` and `tone` of a repair or a question. */
export const describeRequestIcon = ({ isQuestion, category }) =>
  isQuestion ? QUESTION_ICON : describeCategory(category);

/** The `label`, `tone` and `nextStep` of a stored repair or question. */
export function describeRequestState({ isQuestion, status }) {
  if (!isQuestion) return describeRequestStatus(status);
  return {
    label: getStatusLabel({ isQuestion, status }),
    ...(getQuestionStatusPresentations()[status] ?? getSeenQuestionStatus()),
  };
}

/** The stored `title` of a question about `charge`, which identifies it in a console that ignores `chargeId`. */
export function formatChargeSubject(charge) {
  const formatSubject = (label) =>
    isChargeValid(charge)
      ? t('Question about {{label}} (due {{date}})', { label, date: formatMonthDay(charge.dueDate) })
      : t('Question about {{label}}', { label });
  return formatSubject(
    truncateText(formatChargeLabel(charge), LIMITS.titleLength - formatSubject('').length),
  );
}

export function describeRequestActivity(request, now, clock) {
  if (isVisitDeclined(request)) return t('You asked for a new time');
  const visitTime = getVisitTime(request);
  return visitTime
    ? t('Visit {{time}}', { time: clock.formatVisitTime(visitTime) })
    : t('Updated {{time}}', { time: formatTimeAgo(request.updatedAt, now, clock) });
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
