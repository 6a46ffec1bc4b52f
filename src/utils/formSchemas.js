import * as v from 'valibot';
import { REQUEST_CATEGORIES } from '../../functions/domain/requests';
import {
  availableTimesSchema,
  createTextSchema,
  fullNameSchema,
  LIMITS,
  REQUEST_CHANGE_ENTRIES,
} from '../../functions/domain/schemas';
import { t } from '../../functions/domain/translation';

// The rules of forms that no callable receives. firestore.rules repeats the limits of direct writes.

export const emailSchema = v.pipe(
  v.string(),
  v.trim(),
  v.toLowerCase(),
  v.rfcEmail(() => t('Enter an email address, like name@example.com.')),
);

export const newPasswordSchema = v.pipe(
  v.string(),
  v.minLength(8, () => t('Use at least 8 characters.')),
  v.maxLength(256, () => t('Use at most 256 characters.')),
);

export const currentPasswordSchema = v.pipe(
  v.string(),
  v.nonEmpty(() => t('Enter your password.')),
);

export const profileSchema = v.object({
  fullName: fullNameSchema,
  phone: v.pipe(
    createTextSchema({ maxLength: 30 }),
    v.check(
      (phone) =>
        phone === '' ||
        /^\+?\d{7,15}((x|ext)\d+)?$/i.test(phone.replace(/[\s()./\u2010-\u2015\u202a-\u202e-]/g, '')),
      () => t('Enter a phone number with its area code.'),
    ),
  ),
});

const createTitleSchema = (tooShortMessage) =>
  createTextSchema({ minLength: 3, maxLength: LIMITS.titleLength, tooShortMessage });

const createDescriptionSchema = (tooShortMessage) =>
  createTextSchema({ minLength: 10, maxLength: LIMITS.descriptionLength, tooShortMessage });

export const questionFormSchema = v.object({
  title: createTitleSchema(() => t('Give it a subject of at least 3 characters.')),
  description: createDescriptionSchema(() => t('Write a message of at least 10 characters.')),
});

export const requestFormSchema = v.object({
  category: v.picklist(REQUEST_CATEGORIES, () => t('Choose what needs fixing.')),
  title: createTitleSchema(() => t('Give it a title of at least 3 characters.')),
  description: createDescriptionSchema(() => t('Describe the problem in at least 10 characters.')),
  preferredTime: createTextSchema({ maxLength: LIMITS.preferredTimeLength }),
  entryAllowed: v.boolean(),
  isUrgent: v.boolean(),
});

export const requestChangeFormSchema = v.object(REQUEST_CHANGE_ENTRIES);

export const declineVisitFormSchema = v.object({ availableTimes: availableTimesSchema });

export const messageBodySchema = createTextSchema({ maxLength: LIMITS.messageLength });
