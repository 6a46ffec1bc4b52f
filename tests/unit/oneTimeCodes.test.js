import { Secret } from 'otpauth';
import { findTotpStep, hashRecoveryCode } from '../../functions/services/accounts/oneTimeCodes';

const secret = Secret.fromLatin1('12345678901234567890').base32;

const findStep = (code, seconds) => findTotpStep({ secret, code, now: new Date(seconds * 1000) });

// RFC 6238, appendix B. A 6-digit code is the last six digits of the 8-digit vector.
test.each([
  [59, '287082'],
  [1111111109, '081804'],
  [1111111111, '050471'],
  [1234567890, '005924'],
  [2000000000, '279037'],
  [20000000000, '353130'],
])('the SHA-1 vector at %d seconds is accepted', (seconds, code) => {
  expect(findStep(code, seconds)).toBe(Math.floor(seconds / 30));
});

test('a code with a leading zero and a space is accepted', () => {
  expect(findStep('005 924', 1234567890)).not.toBeNull();
});

test('a code from two steps ago is refused', () => {
  expect(findStep('005924', 1234567890 + 60)).toBeNull();
});

test('a recovery code matches whatever its case, spacing or lookalike digits', () => {
  expect(hashRecoveryCode('uid', ' ab0d efg1 ')).toBe(hashRecoveryCode('uid', 'ABOD-EFGI'));
});
