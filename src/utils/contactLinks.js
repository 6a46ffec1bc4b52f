const KEYPAD_LETTERS = ['ABC', 'DEF', 'GHI', 'JKL', 'MNO', 'PQRS', 'TUV', 'WXYZ'];
// The digits in a remark such as "(24 hours)" or "24/7" are not part of the number.
const REMARK_PATTERN = /\((?!ext|x)[^)]*[a-z][^)]*\)|\b24 ?(\/ ?7|h)/gi;
const PHONE_PATTERN = /(\+?[\d(][\dA-Z\s().-]*[\dA-Z])(?![a-z])(?:[\s,]*(?:[Ee]xt\.?|x|#)\s*(\d+))?/;

const toKeypadDigit = (letter) => KEYPAD_LETTERS.findIndex((letters) => letters.includes(letter)) + 2;

/** Returns a `tel:` URL for the first number in `phone`, or null. An extension is dialled after a pause. */
export function toPhoneUrl(phone) {
  const match = PHONE_PATTERN.exec(
    phone
      .replace(REMARK_PATTERN, ';')
      .replace(/[\u2010-\u2015]/g, '-')
      .replace(/\s(EXT|X)\b/, ' x'),
  );
  if (!match) return null;
  const [, number, extension] = match;
  return `tel:${number.replace(/[A-Z]/g, toKeypadDigit).replace(/[^+\d]/g, '')}${extension ? `,${extension}` : ''}`;
}

export const getEmergencyPhone = (contact) => contact?.emergencyPhone ?? contact?.phone;

/** Encodes the address, so that it cannot add headers such as `?bcc=` to the URL. */
export const toEmailUrl = (email) => `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
