import * as v from 'valibot';
import { isCalendarDate } from './calendarDate.js';
import { countCharacters } from './text.js';
import { t } from './translation.js';

// Input rules that forms and callables share.

export const LIMITS = {
  titleLength: 80,
  descriptionLength: 2000,
  preferredTimeLength: 200,
  messageLength: 2000,
  photoCount: 6,
  chargeCount: 100,
  paymentMethodCount: 10,
  amountCents: 100_000_000_000,
};

/** `tooShortMessage` is a function, so that a schema at module scope follows the language. */
export function createTextSchema({ minLength = 0, maxLength, tooShortMessage }) {
  return v.pipe(
    v.string(),
    v.trim(),
    v.check((text) => countCharacters(text) >= minLength, tooShortMessage),
    v.check(
      (text) => countCharacters(text) <= maxLength,
      ({ input }) =>
        t('Keep this to {{maxLength}} characters. You have {{length}}.', {
          maxLength,
          length: countCharacters(input),
        }),
    ),
  );
}

export const createDateSchema = (message) => v.pipe(v.string(message), v.check(isCalendarDate, message));

export const fullNameSchema = createTextSchema({
  minLength: 1,
  maxLength: 100,
  tooShortMessage: () => t('Enter your name.'),
});

/** The fields that a tenant can change on an open repair. An empty `preferredTime` becomes null. */
export const REQUEST_CHANGE_ENTRIES = {
  entryAllowed: v.boolean(),
  isUrgent: v.boolean(),
  preferredTime: v.pipe(
    v.nullable(createTextSchema({ maxLength: LIMITS.preferredTimeLength })),
    v.transform((text) => text || null),
  ),
};

export const availableTimesSchema = createTextSchema({
  minLength: 1,
  maxLength: LIMITS.preferredTimeLength,
  tooShortMessage: () => t('Tell your manager which times suit you.'),
});

export function createPolicySchema(extraEntries = {}) {
  return v.pipe(
    v.object({
      insurer: createTextSchema({
        minLength: 1,
        maxLength: 100,
        tooShortMessage: () => t('Enter your insurer’s name.'),
      }),
      policyNumber: createTextSchema({
        minLength: 1,
        maxLength: 60,
        tooShortMessage: () => t('Enter the policy number.'),
      }),
      startDate: createDateSchema(() => t('Choose the start date.')),
      expiryDate: createDateSchema(() => t('Choose the expiry date.')),
      ...extraEntries,
    }),
    v.forward(
      v.partialCheck(
        [['startDate'], ['expiryDate']],
        ({ startDate, expiryDate }) => expiryDate > startDate,
        () => t('Choose an expiry date after the start date.'),
      ),
      ['expiryDate'],
    ),
  );
}
