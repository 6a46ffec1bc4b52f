import { Secret, TOTP } from 'otpauth';
import { normalizeTypedCode } from '../../domain/inviteCode.js';
import { hashValue } from '../hashing.js';

const RECOVERY_CODE_COUNT = 8;

const createTotp = (secret, label) => new TOTP({ issuer: 'Porchlight', label, secret });

export function createTotpSecret(email) {
  const secret = new Secret({ size: 20 }).base32;
  return { secret, uri: createTotp(secret, email).toString() };
}

/** Returns the time step that `code` is valid for, allowing one step of clock drift, or null. */
export function findTotpStep({ secret, code, now }) {
  const token = normalizeTypedDigits(code);
  if (!/^\d{6}$/.test(token)) return null;
  const totp = createTotp(secret);
  const timestamp = now.getTime();
  const stepOffset = totp.validate({ token, timestamp, window: 1 });
  return stepOffset === null ? null : totp.counter({ timestamp }) + stepOffset;
}

function normalizeTypedDigits(code) {
  return code.normalize('NFKC').replace(/[\s-]/g, '');
}

/** Each code has 60 random bits, written as three groups of four characters. */
export function createRecoveryCodes() {
  const createCode = () => new Secret({ size: 10 }).base32.slice(0, 12).match(/.{4}/g).join('-');
  return Array.from({ length: RECOVERY_CODE_COUNT }, createCode);
}

export const hashRecoveryCode = (uid, code) => hashValue(`${uid}:${normalizeTypedCode(code)}`);
