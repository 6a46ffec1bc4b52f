import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { format } from 'date-fns/format';
import { set } from 'date-fns/set';
import { formatMonthDay } from '../../functions/domain/calendarDate.js';
import { formatMessageEvent } from '../../functions/domain/messageEvents.js';
import { uploadPhoto } from './photos.js';

const RESOLUTION_EVENTS = [
  ['acknowledged'],
  ['in_progress'],
  ['manager', 'All done. Tell us if it comes back.'],
  ['resolved'],
];

// An event is a status, or a sender and a message.
export const OPEN_REPAIRS = [
  {
    id: 'sink',
    daysAgo: 2,
    photoNames: ['sinkPipe', 'wetCabinet'],
    preferredTime: 'Mornings are best',
    events: [
      ['acknowledged'],
      ['tenant', 'I’ve put a bucket under it for now.'],
      ['scheduled'],
      ['manager', 'The plumber will call first.'],
    ],
  },
  {
    id: 'radiator',
    daysAgo: 1,
    photoNames: ['radiator'],
    category: 'heating_cooling',
    title: 'Bedroom radiator is cold',
    description: 'It stays cold with the valve fully open. The other rooms are warm.',
    entryAllowed: false,
    preferredTime: 'After 3 on weekdays',
    events: [['tenant', 'My preferred time is now: After 3 on weekdays']],
  },
];

export const CLOSED_REPAIRS = [
  {
    daysAgo: 38,
    category: 'electrical',
    title: 'Hall light flickers',
    description: 'It flickers for a minute after I switch it on, even with a new bulb.',
    events: RESOLUTION_EVENTS,
  },
  {
    daysAgo: 96,
    category: 'appliance',
    title: 'Dishwasher won’t drain',
    description: 'There is an inch of water in the bottom after every cycle.',
    events: RESOLUTION_EVENTS,
  },
  {
    daysAgo: 171,
    category: 'pest',
    title: 'Ants in the kitchen',
    description: 'A line of ants is coming in under the window.',
    events: RESOLUTION_EVENTS,
  },
  {
    daysAgo: 240,
    category: 'other',
    title: 'Mailbox key sticks',
    description: 'The key needs a lot of wiggling before it turns.',
    events: [['cancelled']],
  },
  {
    daysAgo: 322,
    category: 'plumbing',
    title: 'Shower drains slowly',
    description: 'The water is ankle deep by the end of a shower.',
    events: RESOLUTION_EVENTS,
  },
];

const QUESTION_FIELDS = { isQuestion: true, category: 'other', entryAllowed: false };

export const PET_QUESTION = {
  ...QUESTION_FIELDS,
  daysAgo: 20,
  title: 'Can I get a cat?',
  description: 'I’d like to adopt an indoor cat. Is there a pet deposit?',
  events: [['manager', 'One cat is fine, and there’s no deposit.'], ['resolved']],
};

export const createChargeQuestion = ({ id, label, dueDate }) => ({
  ...QUESTION_FIELDS,
  daysAgo: 9,
  chargeId: id,
  title: `Question about ${label} (due ${formatMonthDay(dueDate)})`,
  description: 'The old lock was already sticking when I moved in. Do I owe all of this?',
  events: [['acknowledged'], ['manager', 'I’ll check the move-in report and get back to you.']],
});

/** Writes a request as the triggers would have left it after `events`. */
export async function seedRepair(
  manager,
  tenant,
  { id = randomUUID(), daysAgo, photoNames = [], events, ...fields },
) {
  const now = manager.getCurrentTime();
  const createdAt = set(addDays(now, -daysAgo), { hours: 8, minutes: 12 });
  const visitTime = set(addDays(now, 2), { hours: 10, minutes: 0, seconds: 0, milliseconds: 0 });
  const state = { createdAt, statusTimes: {} };
  for (const [index, [event, body]] of events.entries()) {
    const time = addMinutes(createdAt, 95 + index * 23 + Math.floor(index / 2) * 24 * 60);
    const statusEvent = {
      type: 'status-changed',
      status: event,
      isQuestion: Boolean(fields.isQuestion),
      visitTime: event === 'scheduled' ? format(visitTime, "yyyy-MM-dd'T'HH:mm") : null,
    };
    const senderRole = body ? event : 'system';
    const isUnread = index === events.length - 1;
    await manager.sendMessage(id, body ?? formatMessageEvent(statusEvent), {
      ...(!body && { event: statusEvent }),
      senderRole,
      senderId: event === 'tenant' ? tenant.uid : senderRole,
      createdAt: time,
      readAt: isUnread ? null : time,
    });
    state.updatedAt = time;
    if (body) state.lastMessage = { senderRole, body, createdAt: time };
    else Object.assign(state, { status: event, statusTimes: { ...state.statusTimes, [event]: time } });
  }
  const photos = await Promise.all(photoNames.map((name) => uploadPhoto(manager, tenant, name)));
  return manager.addRequest(tenant, {
    id,
    ...fields,
    ...state,
    photos,
    scheduledFor: state.status === 'scheduled' ? visitTime : null,
  });
}
