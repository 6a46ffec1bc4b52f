import { findPhoneNumbersInText, parseIncompletePhoneNumber } from 'libphonenumber-js/min';

const DEFAULT_COUNTRY = 'US';
// libphonenumber-js would read the digits in "312-555-0142, 24 hours" as an extension.
const LIST_SEPARATOR_PATTERN = /[,;](?=\s+\d)/g;
// A field of nothing but digit groups, such as "911" or another country's "020 7946 0000".
const DIGIT_GROUPS_PATTERN = /^\(?\d{2,}(?:[\s().-]+\d{2,})*$/;
const EMAIL_ADDRESS_PATTERN = /(?!')[^\s<>()[\]",;:@]+@[^\s<>()[\]"',;:@?]*[^\s<>()[\]"',;:@?!.]/;

/** A valid number takes precedence over one that only has a possible length. */
function findFirstMatch(text) {
  const searchText = text.replace(LIST_SEPARATOR_PATTERN, '|');
  const matches = findPhoneNumbersInText(searchText, { defaultCountry: DEFAULT_COUNTRY, extended: true });
  return matches.find(({ number }) => number.isValid()) ?? matches[0];
}

/** A national number is dialled as written, because its country may not be `DEFAULT_COUNTRY`. */
function toPhoneUrl(label, { number, ext: extension = '' }) {
  const characters = parseIncompletePhoneNumber(label);
  const digits = characters.includes('+')
    ? number
    : characters.slice(0, characters.length - extension.length);
  return extension ? `tel:${digits},${extension}` : `tel:${digits}`;
}

/**
 * Returns `{ label, url }` for the first phone number in `text`, or null. `label` is the number as written, and
 * `url` dials its extension after a pause.
 */
export function findPhoneNumber(text) {
  if (!text) return null;
  const match = findFirstMatch(text);
  if (match) {
    const label = text.slice(match.startsAt, match.endsAt);
    return { label, url: toPhoneUrl(label, match.number) };
  }
  const label = text.trim();
  return DIGIT_GROUPS_PATTERN.test(label) ? { label, url: `tel:${parseIncompletePhoneNumber(label)}` } : null;
}

export const findEmergencyPhoneNumber = (contact) =>
  findPhoneNumber(contact?.emergencyPhone) ?? findPhoneNumber(contact?.phone);

/** Returns `{ label, url }` for the first email address in `text`, or null. */
export function findEmailAddress(text) {
  const label = text?.match(EMAIL_ADDRESS_PATTERN)?.[0];
  if (!label) return null;
  // Encoding keeps the address from adding a header such as `?bcc=` to the URL.
  return { label, url: `mailto:${label.split('@').map(encodeURIComponent).join('@')}` };
}
