import { formatFullDate } from '../../../functions/domain/calendarDate';
import { t } from '../../../functions/domain/translation';
import { useToday } from '../../hooks/useClock';
import { useConfirm } from '../../hooks/useConfirm';

/** Returns `confirmExpiry(expiryDate, replacedPolicy)`, which resolves to true without a prompt unless the date is past. */
export function useConfirmExpiry() {
  const askConfirmation = useConfirm();
  const today = useToday();
  return async function confirmExpiry(expiryDate, replacedPolicy) {
    if (expiryDate >= today) return true;
    const date = formatFullDate(expiryDate);
    return askConfirmation({
      title: t('This policy has expired'),
      message:
        replacedPolicy?.expiryDate >= today
          ? t('It ended {{date}}. Saving it replaces your {{insurer}} policy, which hasn’t expired.', {
              date,
              insurer: replacedPolicy.insurer,
            })
          : t('It ended {{date}}, so your insurance will show as expired.', { date }),
      confirmLabel: t('Save anyway'),
      cancelLabel: t('Check the dates'),
    });
  };
}
