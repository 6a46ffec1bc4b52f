import { createClock } from '../../src/utils/homeClock';
import { isInMoveInPeriod } from '../../src/utils/moveInPeriod';

const TOKYO_CLOCK = createClock([{ startsAt: 0, offsetMinutes: 540, name: 'JST' }]);
const TENANCY = { status: 'active', startDate: '2027-03-01', joinedAt: Date.parse('2027-02-10T03:00Z') };
const LATE_JOIN = { joinedAt: Date.parse('2027-04-01T20:00Z') };

test.each([
  ['the day before the start date', {}, '2027-02-28', false],
  ['the start date', {}, '2027-03-01', true],
  ['the 14th day', {}, '2027-03-14', true],
  ['the 15th day', {}, '2027-03-15', false],
  ['the 14th day after a later join, at the property', LATE_JOIN, '2027-04-15', true],
  ['the 15th day after a later join', LATE_JOIN, '2027-04-16', false],
  ['the start date without joinedAt', { joinedAt: null }, '2027-03-01', true],
  ['the day of joining without startDate', { startDate: null }, '2027-02-10', true],
  ['a tenancy with neither date', { startDate: null, joinedAt: null }, '2027-03-01', false],
  ['an ended tenancy', { status: 'ended' }, '2027-03-01', false],
])('isInMoveInPeriod for %s', (description, fields, today, expected) => {
  expect(isInMoveInPeriod({ ...TENANCY, ...fields }, TOKYO_CLOCK, today)).toBe(expected);
});
