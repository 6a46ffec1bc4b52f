export const INVITE_CODE_LENGTH = 8;

const INVITE_LINK_PREFIX = 'porchlight://invite/';
const INVITE_LINK_PATTERN = /porchlight:\/\/invite\/([A-Z0-9-]*)/i;

/** Uppercases a typed code, removes spaces and dashes, and maps 0 and 1, which the alphabet lacks, to O and I. */
export function normalizeTypedCode(input) {
  return input
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\u200b\u2010-\u2015-]/g, '')
    .replace(/0/g, 'O')
    .replace(/1/g, 'I');
}

/** Returns the 8-character code in a typed value or an invite link, or null. */
export function parseInviteCode(input) {
  if (typeof input !== 'string') return null;
  const code = normalizeTypedCode(INVITE_LINK_PATTERN.exec(input)?.[1] ?? input);
  return code.length === INVITE_CODE_LENGTH && /^[A-Z2-9]+$/.test(code) ? code : null;
}

export const formatInviteLink = (code) => `${INVITE_LINK_PREFIX}${code}`;
