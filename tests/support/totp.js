import { TOTP } from 'otpauth';
import { TEST_TOTP_SECRET } from '../../dev/seed/logins';

export const generateCode = (time = Date.now(), secret = TEST_TOTP_SECRET) =>
  new TOTP({ secret }).generate({ timestamp: Number(time) });

/** Returns a 6-digit code that no time step near `time` accepts. */
export function generateWrongCode(time = Date.now()) {
  const nearbyCodes = [-2, -1, 0, 1, 2, 3, 4].map((step) => generateCode(Number(time) + step * 30_000));
  return ['000000', '111111', '222222'].find((code) => !nearbyCodes.includes(code));
}
