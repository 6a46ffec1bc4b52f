import { INVITE_CODE_LENGTH, parseInviteCode } from './inviteCode.js';

// Each unknown candidate costs one request and counts toward the address's lookup limit.
const MAX_CANDIDATE_COUNT = 3;
const CONTEXT_LENGTH = 200;
const GROUP = `[A-Z0-9]{${INVITE_CODE_LENGTH / 2}}`;

// The lookahead lets matches overlap: "code K7M2 QX9P" contains both "code K7M2" and "K7M2 QX9P".
const CANDIDATE_PATTERN = new RegExp(`\\b(?=(${GROUP}[ \\u2010-\\u2015-]?${GROUP})\\b)\\w`, 'gi');
// The manager's language is independent of the app's, so the labels of every language apply.
const LABEL_PATTERN = /\b(code|invite|c[oó]digo(\s+de\s+acceso)?|invitaci[oó]n)(\s+(is|es))?[^\w.!?]*$/i;
const URL_OR_EMAIL_PATTERN = /\w\/|:\/\/|@/;

/** Scores how much `token` resembles a code. Ordinary words, dates and phone numbers score 0 or less. */
function scoreCandidate(token, precedingText, followingText) {
  const enclosingWord = precedingText.split(/\s/).at(-1) + token + followingText.split(/\s/)[0];
  const hasUppercaseOnly = /[A-Z]/.test(token) && !/[a-z]/.test(token);
  const hasLettersAndDigits = /[a-z]\d|\d[a-z]/i.test(token);
  const weightedSignals = [
    [LABEL_PATTERN.test(precedingText), 4],
    [hasUppercaseOnly, 2],
    [hasLettersAndDigits, 2],
    [/[01]/.test(token), -1],
    [URL_OR_EMAIL_PATTERN.test(enclosingWord), -3],
  ];
  return weightedSignals.reduce((score, [isPresent, weight]) => score + (isPresent ? weight : 0), 0);
}

/** Returns the possible invite codes in a typed code, an invite link or a whole message, most likely first. */
export function findInviteCodes(input) {
  const exactCode = parseInviteCode(input);
  if (exactCode) return [exactCode];
  const text = input.normalize('NFKC').replace(/_/g, ' ');
  const codes = [...text.matchAll(CANDIDATE_PATTERN)]
    .map(({ 1: token, index }) => {
      const precedingText = text.slice(Math.max(0, index - CONTEXT_LENGTH), index);
      const followingText = text.slice(index + token.length, index + CONTEXT_LENGTH);
      return { token, index, score: scoreCandidate(token, precedingText, followingText) };
    })
    .filter(({ score }) => score > 0)
    .sort((left, right) => right.score - left.score || left.index - right.index)
    .map(({ token }) => parseInviteCode(token));
  return [...new Set(codes)].slice(0, MAX_CANDIDATE_COUNT);
}
