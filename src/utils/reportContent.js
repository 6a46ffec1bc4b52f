import * as v from 'valibot';
import { meterReadingSchema, REPORT_LIMITS, reportNoteSchema } from '../../functions/domain/conditionReports';
import { t } from '../../functions/domain/translation';

/**
 * A report's draft holds its content as `fields`. An entry is an item, a meter or a key. An `id` is unique only
 * within its list, so an attachment refers to its item or meter by `entryPath`.
 *
 * @typedef {object} ReportContent
 * @property {{id: string, name: string, items: {id: string, path: string, name: string, condition: ?string, note: string}[]}[]} rooms
 * @property {{id: string, path: string, name: string, reading: string}[]} meters
 * @property {{id: string, name: string, count: string}[]} keys `count` is the typed text.
 */

export const createItem = (roomId, { id, name }) => ({
  id,
  path: `rooms/${roomId}/${id}`,
  name,
  condition: null,
  note: '',
});
export const createMeter = ({ id, name }) => ({ id, path: `meters/${id}`, name, reading: '' });
export const createKey = ({ id, name }) => ({ id, name, count: '' });

const listNamedEntries = (namesById) => Object.entries(namesById).map(([id, name]) => ({ id, name }));

export function createRoom({ id, name }, extraNamesById = {}) {
  const namesById = {
    walls: t('Walls and ceiling'),
    floor: t('Floor'),
    doors: t('Doors and windows'),
    lights: t('Lights and outlets'),
    ...extraNamesById,
  };
  return { id, name, items: listNamedEntries(namesById).map((entry) => createItem(id, entry)) };
}

/**
 * The names are in the current language, and are stored like typed text. The ids are constant, so two reports that
 * start from this content pair in the comparison, whatever their languages.
 */
export const createDefaultContent = () => ({
  rooms: [
    createRoom({ id: 'living-room', name: t('Living room') }),
    createRoom(
      { id: 'kitchen', name: t('Kitchen') },
      { countertop: t('Countertop'), cabinets: t('Cabinets'), sink: t('Sink'), appliances: t('Appliances') },
    ),
    createRoom({ id: 'bedroom', name: t('Bedroom') }, { closet: t('Closet') }),
    createRoom(
      { id: 'bathroom', name: t('Bathroom') },
      { sink: t('Sink', { context: 'bathroom' }), toilet: t('Toilet'), tub: t('Tub or shower') },
    ),
    createRoom({ id: 'hall', name: t('Hall') }, { alarm: t('Smoke alarm') }),
  ],
  meters: listNamedEntries({ electricity: t('Electricity'), gas: t('Gas'), water: t('Water') }).map(
    createMeter,
  ),
  keys: listNamedEntries({ door: t('Front door'), mailbox: t('Mailbox') }).map(createKey),
});

/** Keeps the ids and names of `report` and none of its findings. */
export function createContentFromReport({ rooms, meters, keys }) {
  const defaults = createDefaultContent();
  return {
    rooms: rooms.map(({ id, name, items }) => ({
      id,
      name,
      items: items.map((item) => createItem(id, item)),
    })),
    meters: meters.length > 0 ? meters.map(createMeter) : defaults.meters,
    keys: keys.length > 0 ? keys.map(createKey) : defaults.keys,
  };
}

export const updateById = (entries, id, changes) =>
  entries.map((entry) => (entry.id === id ? { ...entry, ...changes } : entry));

export const removeById = (entries, id) => entries.filter((entry) => entry.id !== id);

export const listEntryPhotos = (attachments, entries) =>
  attachments.filter(({ entryPath }) => entries.some(({ path }) => path === entryPath));

export const hasFindings = (entries, attachments) =>
  entries.some(({ condition, note, reading, count }) => (condition || note || reading || count)?.trim()) ||
  listEntryPhotos(attachments, entries).length > 0;

export const isRoomDone = ({ items }) => items.length > 0 && items.every(({ condition }) => condition);

const getSchemaError = (schema, text) => v.safeParse(schema, text).issues?.[0].message;

export const getNoteError = ({ note }) => getSchemaError(reportNoteSchema, note);
export const getReadingError = ({ reading }) => getSchemaError(meterReadingSchema, reading);
export const getKeyCountError = ({ count }) =>
  /^\d*$/.test(count.trim()) && Number(count) <= REPORT_LIMITS.copiesPerKey
    ? undefined
    : t('Enter a number from 0 to {{maxCount}}.', { maxCount: REPORT_LIMITS.copiesPerKey });

/** Returns the message for the first reason that the content cannot be sent, or undefined. */
export function getContentError({ rooms, meters, keys }, attachments) {
  if (!rooms.some(({ items }) => hasFindings(items, attachments))) {
    return t('Check at least one item in a room before you send.');
  }
  const room = rooms.find(({ items }) => items.some(getNoteError));
  if (room) {
    return t('Shorten the note for {{item}} in {{room}}.', {
      item: room.items.find(getNoteError).name,
      room: room.name,
    });
  }
  const meter = meters.find(getReadingError);
  if (meter) return t('Shorten the meter reading for {{name}}.', { name: meter.name });
  const key = keys.find(getKeyCountError);
  return (
    key &&
    t('Enter a number from 0 to {{maxCount}} for the {{name}} keys.', {
      maxCount: REPORT_LIMITS.copiesPerKey,
      name: key.name,
    })
  );
}

/** Returns the `rooms`, `meters` and `keys` of the stored report, without the meters and keys that were left blank. */
export function toReportFields({ rooms, meters, keys }, attachments) {
  const listPhotos = (entry) =>
    listEntryPhotos(attachments, [entry]).map(({ id, fileUrl, width, height }) => ({
      id,
      fileUrl,
      width,
      height,
    }));
  const isFilled = (entry) => hasFindings([entry], attachments);
  return {
    rooms: rooms.map((room) => ({
      ...room,
      items: room.items.map((item) => ({
        id: item.id,
        name: item.name,
        condition: item.condition,
        note: item.note.trim(),
        photos: listPhotos(item),
      })),
    })),
    meters: meters.filter(isFilled).map((meter) => ({
      id: meter.id,
      name: meter.name,
      reading: meter.reading.trim(),
      photos: listPhotos(meter),
    })),
    keys: keys.filter(isFilled).map((key) => ({ ...key, count: Number(key.count) })),
  };
}
