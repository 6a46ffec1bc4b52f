import * as v from 'valibot';
import { isCalendarDate } from './calendarDate.js';
import { isKnownCurrency } from './money.js';

// Schemas that reject a malformed value.

export const requiredInteger = v.pipe(v.number(), v.safeInteger());
export const requiredDate = v.pipe(v.string(), v.check(isCalendarDate));
export const requiredDayOfMonth = v.pipe(requiredInteger, v.minValue(1), v.maxValue(28));
export const requiredCurrency = v.pipe(v.string(), v.toUpperCase(), v.check(isKnownCurrency));

/** Checks only the shape of an IANA name, because Hermes rejects valid zones. The server also asks Intl. */
export const requiredTimeZone = v.pipe(v.string(), v.regex(/^[A-Za-z][\w+-]*(\/[\w+-]+)*$/));

/** Firestore refuses an id that is empty, `.`, `..` or `__…__`, or has a slash. 500 characters fit its 1,500 bytes. */
export const requiredId = v.pipe(v.string(), v.regex(/^(?!\.\.?$|__.*__$)[^/]+$/), v.maxLength(500));

/** Converts a Firestore timestamp to epoch milliseconds. */
export const requiredInstant = v.pipe(
  v.any(),
  v.transform((value) => value?.toMillis?.() ?? value),
  v.number(),
  v.minValue(1),
  v.check((milliseconds) => !Number.isNaN(new Date(milliseconds).getTime())),
);

// Schemas that replace a malformed value with a fallback.

export const createTextSchema = (fallback) =>
  v.fallback(v.pipe(v.string(), v.trim(), v.nonEmpty()), fallback);
export const createListSchema = (itemSchema) => v.fallback(v.array(itemSchema), []);
export const createOptionalSchema = (entries) => v.fallback(v.object(entries), null);

export const text = createTextSchema('');
export const optionalText = createTextSchema(null);
export const id = v.fallback(requiredId, '');
export const optionalId = v.fallback(requiredId, null);
export const flag = v.fallback(v.boolean(), false);
export const integer = v.fallback(requiredInteger, 0);
export const optionalInteger = v.fallback(requiredInteger, null);
export const optionalDate = v.fallback(requiredDate, null);
export const instant = v.fallback(requiredInstant, 0);
export const optionalInstant = v.fallback(requiredInstant, null);
