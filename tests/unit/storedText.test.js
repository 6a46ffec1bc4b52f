import { createOverpaymentLabelFields, formatChargeLabel } from '../../functions/domain/chargeLabels';
import { formatDocumentTitle } from '../../functions/domain/documentTitles';
import { FAILURE_REASONS, formatFailureReason } from '../../functions/domain/failureReasons';
import { formatMessageBody } from '../../functions/domain/messageEvents';
import { parseRecord } from '../../functions/domain/records';
import { withLanguage } from '../../functions/domain/translation';

const formatInSpanish = (formatValue, value) => withLanguage('es', () => formatValue(value));

describe('a message', () => {
  const formatStoredMessage = (fields) =>
    formatInSpanish(
      formatMessageBody,
      parseRecord('messages', { id: 'message', body: 'Received', ...fields }),
    );

  test('shows its event in the reader’s language, with typed text unchanged', () => {
    const event = { type: 'visit-declined', visitTime: null, availableTimes: 'Friday' };
    expect(formatStoredMessage({ event })).toBe(
      'No puedo estar en la visita programada.\nHorarios que me convienen: Friday',
    );
  });

  test('of release 1.0.1 shows its body', () => expect(formatStoredMessage({})).toBe('Received'));

  test.each([
    ['an unknown type', { type: 'inspected' }],
    ['a malformed time', { type: 'visit-rescheduled', visitTime: 'soon' }],
    ['an impossible date', { type: 'visit-rescheduled', visitTime: '2027-02-31T10:00' }],
    ['an unknown change', { type: 'request-changed', changes: { hasPets: true } }],
  ])('whose event has %s shows its body', (_, event) => {
    expect(formatStoredMessage({ event })).toBe('Received');
  });
});

describe('a failure reason', () => {
  test('of the server is translated', () => {
    expect(formatInSpanish(formatFailureReason, FAILURE_REASONS.notCompleted)).toBe(
      'El pago no se completó.',
    );
  });

  test('of the provider is unchanged', () => {
    expect(formatInSpanish(formatFailureReason, 'Account frozen.')).toBe('Account frozen.');
  });
});

describe('a document’s title', () => {
  const formatStoredTitle = (fields) =>
    formatInSpanish(
      formatDocumentTitle,
      parseRecord('documents', { id: 'document', title: 'Acme policy 7', ...fields }),
    );

  test('derives from its policy', () => {
    expect(formatStoredTitle({ policy: { insurer: 'Acme', policyNumber: '7' } })).toBe('Póliza 7 de Acme');
  });

  test('derives from a receipt’s items', () => {
    const items = ['Rent', 'Water'].map((label) => ({ label, amountCents: 100 }));
    expect(formatStoredTitle({ items })).toBe('Rent y Water');
  });

  test('is the stored one without such data', () => expect(formatStoredTitle({})).toBe('Acme policy 7'));
});

test('an overpayment credit that a manager renamed keeps the manager’s label', () => {
  const credit = { ...createOverpaymentLabelFields('Rent'), label: 'Goodwill' };
  expect(formatInSpanish(formatChargeLabel, credit)).toBe('Goodwill');
});
