import { ITEM_CONDITIONS } from '../../functions/domain/conditionReports';
import { t } from '../../functions/domain/translation';
import { hasFindings, isRoomDone, listEntryPhotos } from './reportContent';
import { describeCondition, getReportTitle } from './sentReportPresentation';

export const getConditionLabel = (condition) => describeCondition(condition).label;

export const listConditionOptions = () =>
  ITEM_CONDITIONS.map((value) => ({ value, label: getConditionLabel(value) }));

export const isProblem = ({ condition }) => condition === 'worn' || condition === 'damaged';

export const joinDetails = (details) => details.filter(Boolean).join(' · ');

export const describePhotoCount = (photoCount) =>
  photoCount > 0 ? t('{{count}} photos', { count: photoCount }) : '';

export const describeProgress = (rooms) =>
  t('{{doneCount}} of {{count}} rooms done', {
    doneCount: rooms.filter(isRoomDone).length,
    count: rooms.length,
  });

/** Returns the `icon`, `tone` and `subtitle` of a room's row. */
export function describeRoom(room, attachments) {
  const { items } = room;
  if (!hasFindings(items, attachments)) {
    return { icon: 'camera-outline', tone: 'neutral', subtitle: t('Not started') };
  }
  const describeWithPhotos = (detail) =>
    joinDetails([describePhotoCount(listEntryPhotos(attachments, items).length), detail]);
  if (!isRoomDone(room)) {
    const checkedCount = items.filter(({ condition }) => condition).length;
    const subtitle = describeWithPhotos(
      t('{{checkedCount}} of {{total}} checked', { checkedCount, total: items.length }),
    );
    return { icon: 'ellipsis-horizontal', tone: 'info', subtitle };
  }
  const problemCount = items.filter(isProblem).length;
  return problemCount > 0
    ? {
        icon: 'alert',
        tone: 'warning',
        subtitle: describeWithPhotos(t('{{count}} problems', { count: problemCount })),
      }
    : { icon: 'checkmark', tone: 'success', subtitle: describeWithPhotos(t('All good')) };
}

export function describeMetersAndKeys({ meters, keys }, attachments) {
  const meterCount = meters.filter((meter) => hasFindings([meter], attachments)).length;
  const keyCount = keys.reduce((total, { count }) => total + (Number(count) || 0), 0);
  const summary = joinDetails([
    meterCount > 0 && t('{{count}} meters', { count: meterCount }),
    keyCount > 0 && t('{{count}} keys', { count: keyCount }),
  ]);
  return summary || t('Optional');
}

/** Returns the findings of a queued report as plain text, one entry a line. */
export function formatReportText({ kind, rooms, meters, keys }) {
  const listFilled = (entries) => entries.filter((entry) => hasFindings([entry], []));
  return [
    getReportTitle(kind),
    ...rooms.flatMap((room) =>
      listFilled(room.items).map(
        ({ name, condition, note }) =>
          `${room.name}, ${name}: ${joinDetails([getConditionLabel(condition), note])}`,
      ),
    ),
    ...listFilled(meters).map(({ name, reading }) => t('{{name}} meter: {{reading}}', { name, reading })),
    ...listFilled(keys).map(({ name, count }) => t('{{name}} keys: {{keyCount}}', { name, keyCount: count })),
  ].join('\n');
}

export const describeUploads = (uploadedCount, photoCount) =>
  t('{{uploadedCount}} of {{count}} photos uploaded', { uploadedCount, count: photoCount });
