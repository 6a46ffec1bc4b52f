import * as v from 'valibot';
import { validateInsuranceFile } from '../../functions/domain/media';
import { withLanguage } from '../../functions/domain/translation';
import { searchDocuments } from '../../src/utils/documentPresentation';
import { toFileName } from '../../src/utils/fileName';
import { emailSchema, profileSchema, requestFormSchema } from '../../src/utils/formSchemas';
import { JPEG_BYTES, OVERSIZED_PDF_BYTES, PDF_BYTES, PNG_BYTES } from '../support/files';

const validateFile = (bytes) => validateInsuranceFile({ header: bytes, byteCount: bytes.length });

test.each([
  ['application/pdf', PDF_BYTES],
  ['application/pdf', Buffer.concat([Buffer.from('\ufeff\r\n'), PDF_BYTES])],
  ['image/jpeg', JPEG_BYTES],
  ['image/png', PNG_BYTES],
])('%s is recognised by content', (expected, bytes) => expect(validateFile(bytes)).toBe(expected));

test.each([
  ['file-type-unsupported', Buffer.from('my policy')],
  ['file-type-unsupported', Buffer.alloc(0)],
  ['file-too-large', OVERSIZED_PDF_BYTES],
])('a file is refused with %s', (code, bytes) => {
  expect(() => validateFile(bytes)).toThrow(expect.objectContaining({ code }));
});

test.each([
  [`${'a'.repeat(77)}💧💧💧`, true],
  [`${'a'.repeat(78)}💧💧💧`, false],
  ['   ', false],
])('the form’s answer for the title %j is %s', (title, expected) => {
  expect(v.is(requestFormSchema.entries.title, title)).toBe(expected);
});

test('an email is trimmed and lowercased', () => {
  expect(v.parse(emailSchema, " O'Neil+rent@Example.COM ")).toBe("o'neil+rent@example.com");
});

test.each(['', '(555) 010-0142', '+44 20 7946 0958', '555.010.0142 ext. 4'])(
  'the phone number %j is accepted',
  (phone) => {
    expect(v.is(profileSchema.entries.phone, phone)).toBe(true);
  },
);

test.each([
  ['../../etc/passwd', 'etc passwd.pdf'],
  ['Lease.PDF', 'Lease.PDF'],
  ['100% #1?', '100 1.pdf'],
  ['...', 'Document.pdf'],
])('the title %j is shared as %j', (title, expected) => expect(toFileName(title, 'pdf')).toBe(expected));

test('search ignores case, accents, spacing and word order', () => {
  const documents = [{ title: 'Résumé of the lease' }, { title: 'Lease' }];
  expect(searchDocuments(documents, '  LEASE  resume ')).toEqual([documents[0]]);
});

test.each([
  ['RECIBO', ['receipt']],
  ['poliza', ['insurance']],
  ['PÓLIZA de seguro', ['insurance']],
  ['contrato', ['lease']],
  ['compartido', ['notice', 'lease']],
  ['receipt', []],
])('in Spanish, a search for "%s" matches the kinds %j', (searchText, expectedIds) => {
  const documents = [
    { id: 'receipt', kind: 'receipt', title: '2026' },
    { id: 'insurance', kind: 'insurance', title: '2026' },
    { id: 'notice', kind: 'shared', title: '2026' },
    { id: 'lease', kind: 'shared', title: '2026' },
  ];
  const matches = withLanguage('es', () => searchDocuments(documents, searchText, 'lease'));
  expect(matches.map(({ id }) => id)).toEqual(expectedIds);
});
