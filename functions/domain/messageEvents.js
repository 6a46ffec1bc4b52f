import { parseISO } from 'date-fns/parseISO';
import { formatVisitTime } from './calendarDate.js';
import { getStatusLabel } from './requests.js';
import { t } from './translation.js';

// An event's `visitTime` is the property's local time, `YYYY-MM-DDTHH:mm`, or null if its zone was unknown.
const formatLocalTime = (visitTime) => formatVisitTime(parseISO(visitTime));

const CHANGE_FORMATTERS = {
  isUrgent: (isUrgent) => (isUrgent ? t('This is now urgent.') : t('This is no longer urgent.')),
  entryAllowed: (isAllowed) =>
    isAllowed ? t('It’s now OK to enter if I’m out.') : t('Please enter only when I’m home.'),
  preferredTime: (time) =>
    time ? t('My preferred time is now: {{time}}', { time }) : t('I no longer have a preferred time.'),
};

const EVENT_FORMATTERS = {
  'status-changed': ({ status, isQuestion, visitTime }) =>
    visitTime
      ? t('Scheduled for {{time}}', { time: formatLocalTime(visitTime) })
      : getStatusLabel({ status, isQuestion }),
  'visit-rescheduled': ({ visitTime }) =>
    visitTime ? t('Rescheduled for {{time}}', { time: formatLocalTime(visitTime) }) : t('Rescheduled'),
  'request-changed': ({ changes }) =>
    Object.entries(CHANGE_FORMATTERS)
      .filter(([name]) => name in changes)
      .map(([name, formatChange]) => formatChange(changes[name]))
      .join('\n'),
  'visit-declined': ({ visitTime, availableTimes }) =>
    [
      visitTime
        ? t('I can’t make the visit on {{time}}.', { time: formatLocalTime(visitTime) })
        : t('I can’t make the scheduled visit.'),
      t('Times that suit me: {{availableTimes}}', { availableTimes }),
    ].join('\n'),
  'photo-sent': () => t('Sent a photo'),
};

export const formatMessageEvent = (event) => EVENT_FORMATTERS[event.type](event);

/** Returns the text of a message or a `lastMessage`. The record schema parses an unknown `event` to null. */
export const formatMessageBody = ({ event, body }) => (event ? formatMessageEvent(event) : body);
