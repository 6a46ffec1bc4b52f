import { getStatusLabel } from '../../functions/domain/requests';
import { PHONE_CLOCK } from '../../src/utils/homeClock';
import { describeRequestActivity, describeRequestState } from '../../src/utils/requestPresentation';

test.each(['acknowledged', 'scheduled', 'in_progress', 'unknown'])(
  'a question in status %s is Received',
  (status) => {
    expect(describeRequestState({ isQuestion: true, status }).label).toBe('Received');
  },
);

test('a question that a console schedules shows no visit', () => {
  const now = Date.UTC(2027, 0, 11, 12);
  const question = { isQuestion: true, status: 'scheduled', scheduledFor: now + 1, updatedAt: now };
  expect(describeRequestActivity(question, now, PHONE_CLOCK)).toMatch(/^Updated /);
});

test.each([
  ['in_progress', 'Received'],
  ['resolved', 'Closed'],
  ['cancelled', 'Withdrawn'],
])('the thread entry of a question with the status %s say %s', (status, expectedLabel) => {
  expect(getStatusLabel({ isQuestion: true, status })).toBe(expectedLabel);
});
