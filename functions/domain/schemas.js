import * as v from 'valibot';
import { isCalendarDate } from './calendarDate.js';
import { REQUEST_CATEGORIES } from './requests.js';
import { countCharacters } from './text.js';

// Input rules that forms and callables share. firestore.rules repeats the limits for direct writes.

export const LIMITS = {
  titleLength: 80,
  descriptionLength: 2000,
  preferredTimeLength: 200,
  messageLength: 2000,
  photoCount: 6,
  chargeCount: 100,
  paymentMethodCount: 10,
};

function createTextSchema({ minLength = 0, maxLength, tooShortMessage }) {
  return v.pipe(
    v.string(),
    v.trim(),
    v.check((text) => countCharacters(text) >= minLength, tooShortMessage),
    v.check(
      (text) => countCharacters(text) <= maxLength,
      ({ input }) => `Keep this to ${maxLength} characters. You have ${countCharacters(input)}.`,
    ),
  );
}

export const createDateSchema = (message) => v.pipe(v.string(message), v.check(isCalendarDate, message));

export const emailSchema = v.pipe(
  v.string(),
  v.trim(),
  v.toLowerCase(),
  v.rfcEmail('Enter an email address, like name@example.com.'),
);

export const newPasswordSchema = v.pipe(
  v.string(),
  v.minLength(8, 'Use at least 8 characters.'),
  v.maxLength(256, 'Use at most 256 characters.'),
);

export const currentPasswordSchema = v.pipe(v.string(), v.nonEmpty('Enter your password.'));

export const fullNameSchema = createTextSchema({
  minLength: 1,
  maxLength: 100,
  tooShortMessage: 'Enter your name.',
});

export const profileSchema = v.object({
  fullName: fullNameSchema,
  phone: v.pipe(
    createTextSchema({ maxLength: 30 }),
    v.check(
      (phone) =>
        phone === '' ||
        /^\+?\d{7,15}((x|ext)\d+)?$/i.test(phone.replace(/[\s()./\u2010-\u2015\u202a-\u202e-]/g, '')),
      'Enter a phone number with its area code.',
    ),
  ),
});

export const requestFormSchema = v.object({
  category: v.picklist(REQUEST_CATEGORIES, 'Choose what needs fixing.'),
  title: createTextSchema({
    minLength: 3,
    maxLength: LIMITS.titleLength,
    tooShortMessage: 'Give it a title of at least 3 characters.',
  }),
  description: createTextSchema({
    minLength: 10,
    maxLength: LIMITS.descriptionLength,
    tooShortMessage: 'Describe the problem in at least 10 characters.',
  }),
  preferredTime: createTextSchema({ maxLength: LIMITS.preferredTimeLength }),
  entryAllowed: v.boolean(),
  isUrgent: v.boolean(),
});

export const messageBodySchema = createTextSchema({ maxLength: LIMITS.messageLength });

export function createPolicySchema(extraEntries = {}) {
  return v.pipe(
    v.object({
      insurer: createTextSchema({
        minLength: 1,
        maxLength: 100,
        tooShortMessage: 'Enter your insurer’s name.',
      }),
      policyNumber: createTextSchema({
        minLength: 1,
        maxLength: 60,
        tooShortMessage: 'Enter the policy number.',
      }),
      startDate: createDateSchema('Choose the start date.'),
      expiryDate: createDateSchema('Choose the expiry date.'),
      ...extraEntries,
    }),
    v.forward(
      v.partialCheck(
        [['startDate'], ['expiryDate']],
        ({ startDate, expiryDate }) => expiryDate > startDate,
        'Choose an expiry date after the start date.',
      ),
      ['expiryDate'],
    ),
  );
}
