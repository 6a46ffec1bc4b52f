import * as v from 'valibot';
import { AppError } from './errors.js';
import { MAX_PHOTO_EDGE_PIXELS } from './media.js';
import { createTextSchema } from './schemas.js';
import { t } from './translation.js';

export const REPORT_KINDS = ['move_in', 'move_out'];
export const ITEM_CONDITIONS = ['good', 'worn', 'damaged'];

/** A report at every limit, in 4-byte characters, stays under Firestore's 1 MiB document limit. */
export const REPORT_LIMITS = {
  roomCount: 30,
  photoCount: 150,
  itemCountPerRoom: 20,
  meterCount: 20,
  keyCount: 20,
  copiesPerKey: 99,
  nameLength: 40,
  noteLength: 300,
  readingLength: 40,
};

const createIntegerSchema = (min, max) => v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));

/** The comparison pairs entries by `id`, so an id is unique within its list. */
const createEntryListSchema = (entries) =>
  v.pipe(
    v.array(v.object({ id: v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/)), ...entries })),
    v.check((list) => new Set(list.map(({ id }) => id)).size === list.length),
  );

export const reportNameSchema = createTextSchema({
  minLength: 1,
  maxLength: REPORT_LIMITS.nameLength,
  tooShortMessage: () => t('Enter a name.'),
});
export const reportNoteSchema = createTextSchema({ maxLength: REPORT_LIMITS.noteLength });
export const meterReadingSchema = createTextSchema({ maxLength: REPORT_LIMITS.readingLength });

const photosSchema = createEntryListSchema({
  fileUrl: v.string(),
  width: createIntegerSchema(1, MAX_PHOTO_EDGE_PIXELS),
  height: createIntegerSchema(1, MAX_PHOTO_EDGE_PIXELS),
});

/** The input schema of a report's content. `validateReportSize` checks the counts, so that each has its own code. */
export const REPORT_INPUT_ENTRIES = {
  kind: v.picklist(REPORT_KINDS),
  rooms: createEntryListSchema({
    name: reportNameSchema,
    items: createEntryListSchema({
      name: reportNameSchema,
      condition: v.nullable(v.picklist(ITEM_CONDITIONS)),
      note: reportNoteSchema,
      photos: photosSchema,
    }),
  }),
  meters: createEntryListSchema({
    name: reportNameSchema,
    reading: meterReadingSchema,
    photos: photosSchema,
  }),
  keys: createEntryListSchema({
    name: reportNameSchema,
    count: createIntegerSchema(0, REPORT_LIMITS.copiesPerKey),
  }),
};

/** Returns the photos of every item in order, then those of the meters. */
export const listReportPhotos = ({ rooms, meters }) =>
  [...rooms.flatMap(({ items }) => items), ...meters].flatMap(({ photos }) => photos);

/** Throws the refusal for the first count that exceeds `REPORT_LIMITS`. */
export function validateReportSize(report) {
  const counts = [
    ['roomCount', report.rooms.length, 'too-many-rooms'],
    ['photoCount', listReportPhotos(report).length, 'too-many-photos'],
    ...report.rooms.map(({ items }) => ['itemCountPerRoom', items.length, 'too-many-items']),
    ['meterCount', report.meters.length, 'too-many-meters'],
    ['keyCount', report.keys.length, 'too-many-keys'],
  ];
  for (const [limitName, count, errorCode] of counts) {
    if (count > REPORT_LIMITS[limitName]) {
      throw new AppError(errorCode, `${limitName} ${count} exceeds ${REPORT_LIMITS[limitName]}`);
    }
  }
}

export const sortReportsByAge = (reports) =>
  [...reports].sort((left, right) => left.createdAt - right.createdAt);

/** Returns the earliest move-in report and the latest move-out report. Each is null if there is none. */
export function selectComparedReports(reports) {
  const sortedReports = sortReportsByAge(reports);
  return {
    moveIn: sortedReports.find(({ kind }) => kind === 'move_in') ?? null,
    moveOut: sortedReports.filter(({ kind }) => kind === 'move_out').at(-1) ?? null,
  };
}
