import { findEmailAddress, findEmergencyPhoneNumber, findPhoneNumber } from '../../src/utils/contactLinks';

test.each([
  ['(312) 555-0142', 'tel:3125550142'],
  ['After 5 PM call 312-555-0199', 'tel:3125550199'],
  ['Unit 12 office: 312-555-0142', 'tel:3125550142'],
  ['312-555-0142 M-F 9-5', 'tel:3125550142'],
  ['312-555-0142 (24 hours)', 'tel:3125550142'],
  ['312-555-0142, 24 hours', 'tel:3125550142'],
  ['312-555-0142, 312-555-0143', 'tel:3125550142'],
  ['Office: 312-555-0142 or 312-555-0143', 'tel:3125550142'],
  ['Ref 1234567890, call 312-555-0142', 'tel:3125550142'],
  ['+44 (0)20 7946 0000', 'tel:+442079460000'],
  ['+1 312–555–0142 x7', 'tel:+13125550142,7'],
  ['312-555-0142 extension 12', 'tel:3125550142,12'],
  ['312-555-0142, ext. 12', 'tel:3125550142,12'],
  ['Office: (555) 010-0142', 'tel:5550100142'],
  ['55 1234 5678', 'tel:5512345678'],
  ['020 7946 0000', 'tel:02079460000'],
  ['555-0142', 'tel:5550142'],
  ['911', 'tel:911'],
])('%j dials %s', (text, expected) => expect(findPhoneNumber(text).url).toBe(expected));

test.each(['Call the super', 'Unit 12', '9-5', '24/7', '1-800-FIX-LEAK', '', null])(
  '%j has no phone number',
  (text) => expect(findPhoneNumber(text)).toBeNull(),
);

test('a number’s label leaves out the text around it', () => {
  expect(findPhoneNumber('After 5 PM call 312-555-0199 x2, thanks').label).toBe('312-555-0199 x2');
});

test('the office number replaces an emergency line that has no number', () => {
  const contact = { emergencyPhone: 'Call the super', phone: '312-555-0142' };
  expect(findEmergencyPhoneNumber(contact).url).toBe('tel:3125550142');
});

test.each([
  ['Office <office@alder.example>', 'mailto:office@alder.example'],
  ["'office@alder.example'", 'mailto:office@alder.example'],
  ['Write to office@alder.example.', 'mailto:office@alder.example'],
  ['office@alder.example, al@alder.example', 'mailto:office@alder.example'],
  ["o'neil+rent@alder.example", "mailto:o'neil%2Brent@alder.example"],
  ['office@alder.example?bcc=x', 'mailto:office@alder.example'],
  ['?bcc=al@alder.example', 'mailto:%3Fbcc%3Dal@alder.example'],
])('%j writes to %s', (text, expected) => expect(findEmailAddress(text).url).toBe(expected));

test.each(['Use the portal', null])('%j has no email address', (text) => {
  expect(findEmailAddress(text)).toBeNull();
});
