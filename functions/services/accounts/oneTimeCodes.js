import { createHmac } from 'node:crypto';
import { Secret, TOTP } from 'otpauth';
import { normalizeTypedCode } from '../../domain/inviteCode.js';
import { hashValue } from '../hashing.js';

const RECOVERY_CODE_COUNT = 8;

// eslint-disable-next-line no-restricted-syntax -- A brand name.
const createTotp = (secret, label) => new TOTP({ issuer: 'Porchlight', label, secret });

export const createTotpSecret = () => new Secret({ size: 20 }).base32;

export const getTotpUri = (secret, email) => createTotp(secret, email).toString();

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

/**
 * Each code has 60 bits, written as three groups of four characters. A repeated `idempotencyKey` gives the same
 * codes. Only its hash is stored, so the database alone does not reveal them.
 */
export function deriveRecoveryCodes(secret, idempotencyKey) {
  return Array.from({ length: RECOVERY_CODE_COUNT }, (_, index) => {
    const digest = createHmac('sha256', secret).update(`${idempotencyKey}:${index}`).digest('hex');
    return Secret.fromHex(digest).base32.slice(0, 12).match(/.{4}/g).join('-');
  });
}

export const hashRecoveryCode = (uid, code) => hashValue(`${uid}:${normalizeTypedCode(code)}`);
