import { formatWeekdayDate } from '../../../../functions/domain/calendarDate';
import { formatMoney } from '../../../../functions/domain/money';
import { BalanceCard } from '../../../components/BalanceCard';
import { Banner } from '../../../components/ui';
import { useTenancy } from '../../../context/AppContext';
import { useNextDebit } from '../../../hooks/useNextDebit';
import { describeSurcharge } from '../../../utils/paymentPresentation';

export function NextDebitCard({ autopay }) {
  const { currency } = useTenancy();
  const debit = useNextDebit({ ...autopay, runDate: autopay.nextRunDate });
  if (autopay.isPaused) {
    return (
      <Banner
        tone="warning"
        icon="pause-circle-outline"
        title="Autopay is paused"
        message="Your landlord turned off online payments. It resumes when they turn them back on."
      />
    );
  }
  if (!debit) return null;
  return (
    <>
      <BalanceCard
        caption={`Next payment · ${formatWeekdayDate(autopay.nextRunDate)} at 6:00 AM`}
        badge={debit.isEstimate ? { label: 'Expected' } : undefined}
        amount={formatMoney(debit.totalCents, currency)}
        notes={[`${debit.summary} · ${describeSurcharge(debit.surchargeCents, currency)}`]}
      />
      {debit.isOverLimit && (
        <Banner
          tone="warning"
          icon="hand-left-outline"
          message="This is above your limit, so nothing will be taken. Raise the limit or pay it yourself."
        />
      )}
    </>
  );
}
