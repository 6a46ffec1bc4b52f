import { describeCheckoutResult } from '../../src/utils/checkoutPresentation';
import { describeCardExpiry, describeLastDecline } from '../../src/utils/paymentPresentation';

test.each([
  ['2027-03-01', { label: 'Expires 03/27', tone: 'neutral' }],
  ['2027-03-02', { label: 'Expires soon, 03/27', tone: 'warning' }],
  ['2027-03-31', { label: 'Expires soon, 03/27', tone: 'warning' }],
  ['2027-04-01', { label: 'Expired 03/27', tone: 'danger' }],
])('on %s, a card that expires in March 2027 is %j', (today, expected) => {
  expect(describeCardExpiry({ expiryMonth: '2027-03' }, today)).toEqual(expected);
});

test('a method with no known expiry has no expiry note', () => {
  expect(describeCardExpiry({ expiryMonth: null }, '2027-03-01')).toBeNull();
});

test('a later payment with the same method ends its decline note', () => {
  const payments = [
    { methodId: 'card', status: 'succeeded' },
    { methodId: 'card', status: 'failed', isDeclined: true, failureReason: 'Your card was declined.' },
  ];
  expect(describeLastDecline({ id: 'card' }, payments)).toBeNull();
});

test.each([
  ['bank', true],
  ['card', false],
])('whether a processing %s payment is called a bank payment is %s', (kind, expected) => {
  const { message } = describeCheckoutResult({ status: 'processing', method: { kind } });
  expect(message.includes('Bank payments')).toBe(expected);
});
