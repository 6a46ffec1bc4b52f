import { REPORT_LIMITS } from '../../functions/domain/conditionReports';
import { DAILY_LIMITS } from '../../functions/domain/dailyLimits';
import { LIMITS } from '../../functions/domain/schemas';
import { t } from '../../functions/domain/translation';
import { isBug } from './errors';

const TIMEOUT_MESSAGE = 'This is taking too long. Check your connection and try again.';
const BUG_MESSAGE = 'Something went wrong on our side. We’ve been told about it.';

const describeDailyLimit = (kind, noun) =>
  `You’ve reached the limit of ${DAILY_LIMITS[kind].maxCount} ${noun} in 24 hours`;

function describeSkippedPhotos({ photoNumbers, photoCount }) {
  if (photoNumbers.length === photoCount) return t('None of those photos could be read. Try other ones.');
  return photoNumbers.length === 1
    ? `Photo ${photoNumbers[0]} of the ${photoCount} you chose couldn’t be read. The rest were added.`
    : `Photos ${photoNumbers.join(', ')} of the ${photoCount} you chose couldn’t be read. The rest were added.`;
}

export const ERROR_MESSAGES = {
  offline: "You're offline",
  timeout: TIMEOUT_MESSAGE,
  'deadline-exceeded': TIMEOUT_MESSAGE,
  unavailable: 'We couldn’t reach Porchlight. Check your connection and try again.',
  'not-signed-in': 'Sign in again to continue.',
  'access-denied': 'Sign in again to continue.',
  forbidden: 'That’s no longer available on your account.',
  'permission-denied': 'That’s no longer available on your account.',
  'invalid-input': 'Something you entered wasn’t accepted. Check it and try again.',
  'provider-not-configured': 'This isn’t available in Porchlight yet.',
  'storage-full': 'Your phone is out of storage. Free some space and try again.',

  'wrong-credentials': 'Incorrect email or password',
  'email-in-use': 'That email already has an account.',
  'invalid-email': 'We can’t send email to that address. Check it for typos.',
  'password-change-unconfirmed':
    'We couldn’t confirm the change. If your current password stops working, use the new one.',
  'session-not-renewed': 'Your password was changed. You’ll need to sign in again with the new one.',
  'weak-password': 'Choose a longer password that’s harder to guess.',
  'rate-limited': 'Too many tries. Wait 15 minutes and try again.',

  'not-found': 'Code not recognised',
  expired: 'Ask your manager for a new invite',
  'already-used': 'Invite already used',
  'tenancy-already-owned':
    'This invite is for a tenancy that someone has already joined. Ask your manager to set up a new tenancy for you. If it was you who joined, sign in first.',
  'invite-tenancy-ended':
    'You’ve already used this invite, and that tenancy has ended. Ask your manager for a new invite.',
  'invite-not-in-image':
    'We couldn’t find an invite’s QR code in that picture. Choose another one, or type the code.',
  'tenancy-ended': 'This tenancy has ended, so it can’t be changed.',

  // The first three have no full stop, because they are part of a queued item's caption.
  'request-limit-reached': `${describeDailyLimit('requests', 'requests')}. Try again later`,
  'message-limit-reached': `${describeDailyLimit('messages', 'messages')}. Try again later`,
  'report-limit-reached': `${describeDailyLimit('reports', 'reports')}. Try again later`,
  'policy-limit-reached': `${describeDailyLimit('policies', 'insurance uploads')}. Try again later.`,
  'payment-limit-reached': `${describeDailyLimit('payments', 'payment attempts')}. Nothing was charged.`,

  'invalid-transition':
    'Your manager has just picked this up, so it wasn’t cancelled. Send them a message instead.',
  'request-closed': 'This request has been closed, so it can’t be changed. Send a message instead.',
  'visit-changed': 'Your manager has just changed this visit, so this wasn’t sent. Check the request first.',
  'camera-denied': 'Porchlight can’t use your camera. Allow it in Settings.',
  'library-denied': 'Porchlight can’t open your photos. Allow it in Settings.',
  'calendar-denied': 'Porchlight can’t open your calendar. Allow it in Settings.',
  'camera-unavailable': 'This device has no camera app. Choose a photo from your library instead.',
  'calendar-unavailable': 'This device has no calendar app.',
  'share-in-progress': 'Finish or close the share that’s already open, then try again.',
  'attachment-limit-reached': 'That’s the most photos you can add. Remove one first.',
  'photo-unreadable': 'That photo couldn’t be read. Try another one.',
  'photo-too-large': 'That photo is over 10 MB even after resizing. Try another one.',

  'online-payments-off': "Your landlord doesn't accept online payments",
  'landlord-data-invalid':
    'Your landlord needs to correct some details of your tenancy first. Nothing was charged.',
  'charge-unavailable': 'One of these charges has changed or is already being paid. Nothing was charged.',
  'amount-changed': 'The amount has changed. Nothing was charged. Check the new total.',
  'part-payments-off': 'Your landlord doesn’t accept part payments. Pay the full amount instead.',
  'too-many-charges': `One payment covers up to ${LIMITS.chargeCount} charges. Select fewer. Nothing was charged.`,
  'method-unavailable': 'That payment method can’t be used. Choose another one.',
  'payment-abandoned': 'That payment took too long to start. Nothing was charged.',
  'too-many-methods': `You can save up to ${LIMITS.paymentMethodCount} payment methods. Remove one first.`,
  'schedule-changed': 'The date of your next payment has changed. Check it and try again.',

  'file-type-unsupported': 'That file isn’t a PDF, JPEG or PNG. Choose another one.',
  'file-too-large': 'That file is over 15 MB. Choose a smaller one, or take a photo.',
  'upload-failed': 'That didn’t upload. Check your connection and try again.',
  'file-unreadable': 'That file couldn’t be read. Save it to your phone and choose it again.',
  'file-missing': 'That file is no longer there. Choose it again.',
  'outcome-unknown':
    'We couldn’t confirm that this went through. Check your connection. It’s safe to try again.',
  'policy-replaced': 'This policy has since been replaced or removed, so your changes weren’t saved.',

  'too-many-rooms': `A report can have up to ${REPORT_LIMITS.roomCount} rooms. Remove one first.`,
  'too-many-photos': `A report can have up to ${REPORT_LIMITS.photoCount} photos. Remove one first.`,
  'too-many-items': `A room can have up to ${REPORT_LIMITS.itemCountPerRoom} items. Remove one first.`,
  'too-many-meters': `A report can have up to ${REPORT_LIMITS.meterCount} meters. Remove one first.`,
  'too-many-keys': `A report can have up to ${REPORT_LIMITS.keyCount} kinds of key. Remove one first.`,

  'wrong-code': 'That code isn’t right.',
  'code-already-used': 'That code was already used. Wait for the next one.',
  'account-locked': 'Too many wrong codes. Try again in 15 minutes.',
  'two-factor-state-changed':
    'Two-factor authentication was changed on another phone. Go back and try again.',
};

/** Returns the tenant's words for an error. `overrides` rewords codes for one screen. */
export function getErrorMessage(error, overrides = {}) {
  if (isBug(error)) return BUG_MESSAGE;
  if (error.code === 'photos-skipped') return describeSkippedPhotos(error);
  return overrides[error.code] ?? ERROR_MESSAGES[error.code] ?? t('That didn’t work. Please try again.');
}
