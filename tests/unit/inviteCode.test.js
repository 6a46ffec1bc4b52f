import { parseInviteCode } from '../../functions/domain/inviteCode';

test.each([
  ' k7m2-qx9p ',
  'K7M2 QX9P',
  'k7m2–qx9p',
  'Ｋ７Ｍ２ＱＸ９Ｐ',
  'porchlight://invite/K7M2QX9P',
  'Join: porchlight://invite/k7m2qx9p?from=sms',
])('%j is read as K7M2QX9P', (input) => expect(parseInviteCode(input)).toBe('K7M2QX9P'));

test('0 and 1 are read as O and I', () => {
  expect(parseInviteCode('R00M1234')).toBe('ROOMI234');
});

test.each(['', 'K7M2QX9', 'K7M2QX9PP', 'K7M2/X9P', 'https://example.com/menu', null])(
  '%j is not a code',
  (input) => {
    expect(parseInviteCode(input)).toBeNull();
  },
);
