import { REPORT_LIMITS } from '../../functions/domain/conditionReports';
import { DAILY_LIMITS } from '../../functions/domain/dailyLimits';
import { LIMITS } from '../../functions/domain/schemas';
import { t } from '../../functions/domain/translation';
import { isBug } from './errors';

const getTimeoutMessage = () => t('This is taking too long. Check your connection and try again.');
const getBugMessage = () => t('Something went wrong on our side. We’ve been told about it.');

function describeSkippedPhotos({ photoNumbers, photoCount }) {
  if (photoNumbers.length === photoCount) return t('None of those photos could be read. Try other ones.');
  return t('Photos {{photoNumbers}} of the {{photoCount}} you chose couldn’t be read. The rest were added.', {
    count: photoNumbers.length,
    photoNumbers: photoNumbers.join(', '),
    photoCount,
  });
}

/** Maps each error code to a function that returns its message. */
export const ERROR_MESSAGES = {
  offline: () => t("You're offline"),
  timeout: getTimeoutMessage,
  'deadline-exceeded': getTimeoutMessage,
  unavailable: () => t('We couldn’t reach Porchlight. Check your connection and try again.'),
  'not-signed-in': () => t('Sign in again to continue.'),
  'access-denied': () => t('Sign in again to continue.'),
  forbidden: () => t('That’s no longer available on your account.'),
  'permission-denied': () => t('That’s no longer available on your account.'),
  'invalid-input': () => t('Something you entered wasn’t accepted. Check it and try again.'),
  'provider-not-configured': () => t('This isn’t available in Porchlight yet.'),
  'storage-full': () => t('Your phone is out of storage. Free some space and try again.'),

  'wrong-credentials': () => t('Incorrect email or password'),
  'email-in-use': () => t('That email already has an account.'),
  'invalid-email': () => t('We can’t send email to that address. Check it for typos.'),
  'password-change-unconfirmed': () =>
    t('We couldn’t confirm the change. If your current password stops working, use the new one.'),
  'session-not-renewed': () => t('Your password was changed. You’ll need to sign in again with the new one.'),
  'weak-password': () => t('Choose a longer password that’s harder to guess.'),
  'rate-limited': () => t('Too many tries. Wait 15 minutes and try again.'),

  'not-found': () => t('Code not recognised'),
  expired: () => t('Ask your manager for a new invite'),
  'already-used': () => t('Invite already used'),
  'tenancy-already-owned': () =>
    t(
      'This invite is for a tenancy that someone has already joined. Ask your manager to set up a new tenancy for you. If it was you who joined, sign in first.',
    ),
  'invite-tenancy-ended': () =>
    t('You’ve already used this invite, and that tenancy has ended. Ask your manager for a new invite.'),
  'invite-not-in-image': () =>
    t('We couldn’t find an invite’s QR code in that picture. Choose another one, or type the code.'),
  'tenancy-ended': () => t('This tenancy has ended, so it can’t be changed.'),

  // The first three have no full stop, because they are part of a queued item's caption.
  'request-limit-reached': () =>
    t('You’ve reached the limit of {{maxCount}} requests in 24 hours. Try again later', {
      maxCount: DAILY_LIMITS.requests.maxCount,
    }),
  'message-limit-reached': () =>
    t('You’ve reached the limit of {{maxCount}} messages in 24 hours. Try again later', {
      maxCount: DAILY_LIMITS.messages.maxCount,
    }),
  'report-limit-reached': () =>
    t('You’ve reached the limit of {{maxCount}} reports in 24 hours. Try again later', {
      maxCount: DAILY_LIMITS.reports.maxCount,
    }),
  'policy-limit-reached': () =>
    t('You’ve reached the limit of {{maxCount}} insurance uploads in 24 hours. Try again later.', {
      maxCount: DAILY_LIMITS.policies.maxCount,
    }),
  'payment-limit-reached': () =>
    t('You’ve reached the limit of {{maxCount}} payment attempts in 24 hours. Nothing was charged.', {
      maxCount: DAILY_LIMITS.payments.maxCount,
    }),

  'invalid-transition': () =>
    t('Your manager has just picked this up, so it wasn’t cancelled. Send them a message instead.'),
  'request-closed': () => t('This request has been closed, so it can’t be changed. Send a message instead.'),
  'visit-changed': () =>
    t('Your manager has just changed this visit, so this wasn’t sent. Check the request first.'),
  'camera-denied': () => t('Porchlight can’t use your camera. Allow it in Settings.'),
  'library-denied': () => t('Porchlight can’t open your photos. Allow it in Settings.'),
  'calendar-denied': () => t('Porchlight can’t open your calendar. Allow it in Settings.'),
  'camera-unavailable': () => t('This device has no camera app. Choose a photo from your library instead.'),
  'calendar-unavailable': () => t('This device has no calendar app.'),
  'share-in-progress': () => t('Finish or close the share that’s already open, then try again.'),
  'attachment-limit-reached': () => t('That’s the most photos you can add. Remove one first.'),
  'photo-unreadable': () => t('That photo couldn’t be read. Try another one.'),
  'photo-too-large': () => t('That photo is over 10 MB even after resizing. Try another one.'),

  'online-payments-off': () => t("Your landlord doesn't accept online payments"),
  'landlord-data-invalid': () =>
    t('Your landlord needs to correct some details of your tenancy first. Nothing was charged.'),
  'charge-unavailable': () =>
    t('One of these charges has changed or is already being paid. Nothing was charged.'),
  'amount-changed': () => t('The amount has changed. Nothing was charged. Check the new total.'),
  'part-payments-off': () => t('Your landlord doesn’t accept part payments. Pay the full amount instead.'),
  'too-many-charges': () =>
    t('One payment covers up to {{maxCount}} charges. Select fewer. Nothing was charged.', {
      maxCount: LIMITS.chargeCount,
    }),
  'method-unavailable': () => t('That payment method can’t be used. Choose another one.'),
  'payment-abandoned': () => t('That payment took too long to start. Nothing was charged.'),
  'too-many-methods': () =>
    t('You can save up to {{maxCount}} payment methods. Remove one first.', {
      maxCount: LIMITS.paymentMethodCount,
    }),
  'schedule-changed': () => t('The date of your next payment has changed. Check it and try again.'),

  'file-type-unsupported': () => t('That file isn’t a PDF, JPEG or PNG. Choose another one.'),
  'file-too-large': () => t('That file is over 15 MB. Choose a smaller one, or take a photo.'),
  'upload-failed': () => t('That didn’t upload. Check your connection and try again.'),
  'file-unreadable': () => t('That file couldn’t be read. Save it to your phone and choose it again.'),
  'file-missing': () => t('That file is no longer there. Choose it again.'),
  'outcome-unknown': () =>
    t('We couldn’t confirm that this went through. Check your connection. It’s safe to try again.'),
  'policy-replaced': () =>
    t('This policy has since been replaced or removed, so your changes weren’t saved.'),

  'too-many-rooms': () =>
    t('A report can have up to {{maxCount}} rooms. Remove one first.', { maxCount: REPORT_LIMITS.roomCount }),
  'too-many-photos': () =>
    t('A report can have up to {{maxCount}} photos. Remove one first.', {
      maxCount: REPORT_LIMITS.photoCount,
    }),
  'too-many-items': () =>
    t('A room can have up to {{maxCount}} items. Remove one first.', {
      maxCount: REPORT_LIMITS.itemCountPerRoom,
    }),
  'too-many-meters': () =>
    t('A report can have up to {{maxCount}} meters. Remove one first.', {
      maxCount: REPORT_LIMITS.meterCount,
    }),
  'too-many-keys': () =>
    t('A report can have up to {{maxCount}} kinds of key. Remove one first.', {
      maxCount: REPORT_LIMITS.keyCount,
    }),

  'wrong-code': () => t('That code isn’t right.'),
  'code-already-used': () => t('That code was already used. Wait for the next one.'),
  'account-locked': () => t('Too many wrong codes. Try again in 15 minutes.'),
  'two-factor-state-changed': () =>
    t('Two-factor authentication was changed on another phone. Go back and try again.'),
};

/** Returns the tenant's words for an error. `overrides` maps codes to one screen's own translated strings. */
export function getErrorMessage(error, overrides = {}) {
  if (isBug(error)) return getBugMessage();
  if (error.code === 'photos-skipped') return describeSkippedPhotos(error);
  return overrides[error.code] ?? ERROR_MESSAGES[error.code]?.() ?? t('That didn’t work. Please try again.');
}
