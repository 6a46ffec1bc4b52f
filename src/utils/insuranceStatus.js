import {
  countDaysBetween,
  formatDayCount,
  formatFullDate,
  formatMonthDay,
} from '../../functions/domain/calendarDate';

const EXPIRING_SOON_DAYS = 30;

export function getInsuranceStatus(policy, today) {
  if (!policy?.expiryDate) return { label: 'None on file', tone: 'neutral', detail: 'Add your policy' };
  const daysLeft = countDaysBetween(today, policy.expiryDate);
  const detail = `${daysLeft < 0 ? 'Ended' : 'Until'} ${formatFullDate(policy.expiryDate)}`;
  if (daysLeft < 0) return { label: 'Expired', tone: 'danger', detail };
  if (policy.startDate > today) {
    return { label: `Starts ${formatMonthDay(policy.startDate)}`, tone: 'info', detail };
  }
  if (daysLeft > EXPIRING_SOON_DAYS) return { label: 'Active', tone: 'success', detail };
  return {
    label: daysLeft === 0 ? 'Ends today' : `${formatDayCount(daysLeft)} left`,
    tone: 'warning',
    detail,
  };
}
