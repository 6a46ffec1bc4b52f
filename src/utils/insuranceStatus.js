import { countDaysBetween, formatFullDate, formatMonthDay } from '../../functions/domain/calendarDate';
import { getCoverageGap } from '../../functions/domain/insurance';
import { t } from '../../functions/domain/translation';

const EXPIRING_SOON_DAYS = 30;

export function getInsuranceStatus(policy, today) {
  if (!policy?.expiryDate) return { label: t('None on file'), tone: 'neutral', detail: t('Add your policy') };
  const daysLeft = countDaysBetween(today, policy.expiryDate);
  const date = formatFullDate(policy.expiryDate);
  const detail = daysLeft < 0 ? t('Ended {{date}}', { date }) : t('Until {{date}}', { date });
  if (daysLeft < 0) return { label: t('Expired', { context: 'policy' }), tone: 'danger', detail };
  if (policy.startDate > today) {
    return { label: t('Starts {{date}}', { date: formatMonthDay(policy.startDate) }), tone: 'info', detail };
  }
  if (daysLeft > EXPIRING_SOON_DAYS) {
    return { label: t('Active', { context: 'policy' }), tone: 'success', detail };
  }
  return {
    label:
      daysLeft === 0 ? t('Ends today', { context: 'policy' }) : t('{{count}} days left', { count: daysLeft }),
    tone: 'warning',
    detail,
  };
}

/** Returns the status of the current policy and its renewal together. */
export function getCoverageStatus(policies, today) {
  const { current, renewal } = policies;
  const status = getInsuranceStatus(current, today);
  if (!renewal || current.startDate > today) return status;
  const gap = getCoverageGap(policies);
  if (!gap) {
    return {
      label: t('Renewed', { context: 'policy' }),
      tone: 'success',
      detail: t('Covered until {{date}}', { date: formatFullDate(renewal.expiryDate) }),
    };
  }
  const detail =
    gap.firstDate === gap.lastDate
      ? t('No cover on {{date}}', { date: formatMonthDay(gap.firstDate) })
      : t('No cover from {{firstDate}} to {{lastDate}}', {
          firstDate: formatMonthDay(gap.firstDate),
          lastDate: formatMonthDay(gap.lastDate),
        });
  return current.expiryDate < today
    ? { ...status, detail }
    : { label: t('Gap in cover'), tone: 'warning', detail };
}

/** Returns the props of the banner above the policies. `policies.current` must not be null. */
export function getCoverageNotice(policies, today, hasTenancyEnded) {
  const { current, renewal } = policies;
  if (hasTenancyEnded) {
    return { message: t('This tenancy has ended, so we no longer send insurance reminders for it.') };
  }
  if (getCoverageGap(policies)) {
    const message = t(
      'There’s a gap in your cover. This policy’s last day is {{expiryDate}}, and your renewal starts {{startDate}}.',
      { expiryDate: formatFullDate(current.expiryDate), startDate: formatFullDate(renewal.startDate) },
    );
    return { tone: 'warning', icon: 'warning-outline', message };
  }
  if (renewal) {
    const message = t('Your renewal takes over on {{date}}, with no gap in your cover.', {
      date: formatFullDate(renewal.startDate),
    });
    return { tone: 'success', icon: 'checkmark-circle-outline', message };
  }
  if (current.expiryDate < today) {
    return {
      tone: 'danger',
      icon: 'warning-outline',
      message: t('This policy has ended. Add your new one once you’ve renewed.'),
    };
  }
  return {
    tone: 'accent',
    icon: 'notifications-outline',
    message: t('We remind you 30 days and 7 days before it expires.'),
  };
}
