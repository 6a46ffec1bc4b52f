import { formatFullDate } from '../../functions/domain/calendarDate';
import { getRequestStatusLabel } from '../../functions/domain/requests';
import { t } from '../../functions/domain/translation';
import { compareReports } from './reportComparison';

/**
 * @typedef {object} EntryView An item, meter or key, as a screen and a PDF show it.
 * @property {string} id
 * @property {string} name
 * @property {{label: string, tone: string}} state Its condition, reading or count.
 * @property {string} [note]
 * @property {object[]} photos
 */

export const getReportTitle = (kind) => (kind === 'move_in' ? t('Move-in report') : t('Move-out report'));

export function describeCondition(condition) {
  const states = {
    good: { label: t('Good'), tone: 'success' },
    worn: { label: t('Worn'), tone: 'warning' },
    damaged: { label: t('Damaged'), tone: 'danger' },
  };
  return states[condition] ?? { label: t('Not checked'), tone: 'neutral' };
}

function describeOutcome(outcome) {
  const badges = {
    same: { label: t('Same'), tone: 'success' },
    noted: { label: t('Noted at move-in'), tone: 'success' },
    improved: { label: t('Improved'), tone: 'success' },
    changed: { label: t('Changed'), tone: 'warning' },
    not_checked: { label: t('Not checked'), tone: 'neutral' },
    move_in_only: { label: t('Only at move-in'), tone: 'neutral' },
    move_out_only: { label: t('Only at move-out'), tone: 'neutral' },
  };
  return badges[outcome];
}

const describeItem = (item) => ({ ...item, state: describeCondition(item.condition) });

const describeMeter = (meter) => ({
  ...meter,
  state: {
    label: meter.reading ? t('Reading: {{reading}}', { reading: meter.reading }) : t('No reading'),
    tone: 'neutral',
  },
});

const describeKey = (key) => ({
  ...key,
  photos: [],
  state: { label: t('{{count}} keys', { count: key.count }), tone: 'neutral' },
});

/** `viewEntry(entry, describeEntry)` maps each entry. A room is a section even when it has no items. */
function listSections({ rooms, meters, keys }, viewEntry) {
  const createSection = (id, title, entries, describeEntry) => ({
    id,
    title,
    entries: entries.map((entry) => viewEntry(entry, describeEntry)),
  });
  return [
    ...rooms.map((room) => ({
      ...createSection(`room/${room.id}`, room.name, room.items, describeItem),
      note: describeRoomDifference(room),
    })),
    ...(meters.length > 0 ? [createSection('meters', t('Meters'), meters, describeMeter)] : []),
    ...(keys.length > 0 ? [createSection('keys', t('Keys'), keys, describeKey)] : []),
  ];
}

function describeRename({ moveIn, name }) {
  return moveIn && moveIn.name !== name ? t('Called “{{name}}” at move-in.', { name: moveIn.name }) : null;
}

function describeRoomDifference(room) {
  if (room.outcome === 'move_in_only') return t('This room is only in the move-in report.');
  if (room.outcome === 'move_out_only') return t('This room is only in the move-out report.');
  return describeRename(room);
}

/** Returns `{ id, title, entries }` for each room, the meters and the keys. Each entry is an `EntryView`. */
export const listReportSections = (report) =>
  listSections(report, (entry, describeEntry) => describeEntry(entry));

/** Like `listReportSections`, but an entry has a `badge`, and an `EntryView` for each report that has it. */
export function listComparisonSections(moveIn, moveOut) {
  return listSections(compareReports(moveIn, moveOut), (pair, describeEntry) => ({
    id: pair.id,
    name: pair.name,
    note: describeRename(pair),
    badge: describeOutcome(pair.outcome),
    moveIn: pair.moveIn && describeEntry(pair.moveIn),
    moveOut: pair.moveOut && describeEntry(pair.moveOut),
  }));
}

export function describeRepairDates({ status, statusTimes, createdAt }, clock) {
  const formatDate = (instant) => formatFullDate(clock.getDate(instant));
  const reportedText = t('Reported {{date}}', { date: formatDate(createdAt) });
  if (status === 'reported') return `${reportedText} · ${t('Still open')}`;
  const isResolutionDated = status === 'resolved' && statusTimes.resolved;
  return `${reportedText} · ${isResolutionDated ? t('Resolved {{date}}', { date: formatDate(statusTimes.resolved) }) : getRequestStatusLabel(status)}`;
}
