import { findInviteCodes } from '../../functions/domain/inviteMessage';

test.each([
  ['k7m2 qx9p', 'K7M2QX9P'],
  ['Open porchlight://invite/K7M2QX9P. Thanks!', 'K7M2QX9P'],
  ['Your landlord invited you. Code: K7M2QX9P, valid until February 15.', 'K7M2QX9P'],
  ['Call 5550-0142 by 2027-02-15 (ref 20270215).\nUse K7M2-QX9P', 'K7M2QX9P'],
  ['Get the app at https://short.example/3XK7M2QA and enter K7M2QX9P', 'K7M2QX9P'],
  ['Ask OFFICE22@alder.example about “K7M2QX9P”', 'K7M2QX9P'],
  ['YOUR CODE K7M2 QX9P ENDS SATURDAY', 'K7M2QX9P'],
  ['REMINDER: your invite code is qwhzkmpx', 'QWHZKMPX'],
  ['Saturday is move-in. Enter QWHZKMPX in the app.', 'QWHZKMPX'],
  ['Call 555-010-0142. Your code is 23456789', '23456789'],
  ['RECUERDE: su código es qwhzkmpx', 'QWHZKMPX'],
  ['Llame al 555-010-0142. Su código de invitación es 23456789', '23456789'],
  ['Su codigo de acceso: qwhzkmpx. ¡Gracias!', 'QWHZKMPX'],
  ['Join at https://alder.example/join?code=K7M2QX9P', 'K7M2QX9P'],
])('the first candidate in %j is %s', (message, expected) => {
  expect(findInviteCodes(message)[0]).toBe(expected);
});

test.each([
  '',
  'K7M2QX9PP',
  'Your landlord will call 5550-0142 on Saturday 20270215',
  'https://example.com/products',
])('%j has no candidate', (message) => expect(findInviteCodes(message)).toEqual([]));

test('a message yields at most 3 distinct candidates', () => {
  expect(findInviteCodes('AAAAAAAA, AAAAAAAA, BBBBBBBB, CCCCCCCC, DDDDDDDD')).toEqual([
    'AAAAAAAA',
    'BBBBBBBB',
    'CCCCCCCC',
  ]);
});
