import { allocatePayment } from '../../../functions/domain/paymentQuote';
import { t } from '../../../functions/domain/translation';
import { BalanceCard } from '../../components/BalanceCard';
import { InvalidDataBanner } from '../../components/InvalidDataBanner';
import { PayButton } from '../../components/PayButton';
import { withLanguageUpdates } from '../../components/withLanguageUpdates';
import { useTenancy } from '../../context/AppContext';
import { useToday } from '../../hooks/useClock';
import { useInvalidData } from '../../hooks/useInvalidData';
import { useStartPayment } from '../../hooks/useStartPayment';
import { describeHomeBalance, listPreselectedChargeIds } from '../../utils/balancePresentation';

export const RentCard = withLanguageUpdates(function RentCard({ balance, isOnlineEnabled }) {
  const { currency } = useTenancy();
  const startPayment = useStartPayment();
  const invalidData = useInvalidData(balance);
  const { notes, ...card } = describeHomeBalance(balance, currency, useToday());
  const chargeIds = listPreselectedChargeIds(balance);
  const { owedCents } = allocatePayment({ balance, chargeIds });
  const isPaidDirectly = !isOnlineEnabled && !invalidData.isPaymentBlocked;
  return (
    <>
      <BalanceCard {...card} notes={isPaidDirectly ? [...notes, t('Pay your landlord directly')] : notes}>
        {isOnlineEnabled && !invalidData.isPaymentBlocked && owedCents > 0 && (
          <PayButton
            owedCents={owedCents}
            isEarly={balance.balanceDueCents === 0}
            onPress={() => startPayment(chargeIds)}
          />
        )}
      </BalanceCard>
      <InvalidDataBanner {...invalidData} />
    </>
  );
});
