import { memo } from 'react';
import { formatMoney } from '../../../functions/domain/money';
import { BalanceCard } from '../../components/BalanceCard';
import { PayButton } from '../../components/PayButton';
import { useTenancy } from '../../context/AppContext';
import { useToday } from '../../hooks/useClock';
import { useStartPayment } from '../../hooks/useStartPayment';
import { summarizeRent } from '../../utils/rentSummary';

export const RentCard = memo(function RentCard({ charges, latestRent, isOnlineEnabled }) {
  const tenancy = useTenancy();
  const startPayment = useStartPayment();
  const { caption, amountCents, badge, notes, dueCharges } = summarizeRent({
    tenancy,
    charges,
    latestRent,
    today: useToday(),
  });
  return (
    <BalanceCard
      caption={caption}
      amount={formatMoney(amountCents, tenancy.currency)}
      badge={badge}
      notes={isOnlineEnabled ? notes : [...notes, 'Pay your landlord directly']}
    >
      {isOnlineEnabled && dueCharges.length > 0 && <PayButton charges={dueCharges} onPress={startPayment} />}
    </BalanceCard>
  );
});
