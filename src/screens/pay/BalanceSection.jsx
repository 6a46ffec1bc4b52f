import { useNavigation } from '@react-navigation/native';
import { Children, useState } from 'react';
import { allocatePayment } from '../../../functions/domain/paymentQuote';
import { LIMITS } from '../../../functions/domain/schemas';
import { t } from '../../../functions/domain/translation';
import { AutopaySummary } from '../../components/AutopaySummary';
import { BalanceCard } from '../../components/BalanceCard';
import { InvalidDataBanner } from '../../components/InvalidDataBanner';
import { PayButton } from '../../components/PayButton';
import { Banner, RowGroup, SectionHeading } from '../../components/ui';
import { useTenancy } from '../../context/AppContext';
import { useInvalidData } from '../../hooks/useInvalidData';
import { describeBalance, listPreselectedChargeIds } from '../../utils/balancePresentation';
import { ERROR_MESSAGES } from '../../utils/errorMessages';
import { ChargeRow, CreditRow, ProcessingRow } from './ChargeRows';

function LineGroup({ title, children }) {
  if (Children.toArray(children).length === 0) return null;
  return (
    <>
      <SectionHeading title={title} />
      <RowGroup>{children}</RowGroup>
    </>
  );
}

/** The balance card and the lines behind it. */
export function BalanceSection({ balance, isOnlineEnabled }) {
  const navigation = useNavigation();
  const tenancy = useTenancy();
  const invalidData = useInvalidData(balance);
  const [choicesById, setChoicesById] = useState(new Map());

  const canPay = isOnlineEnabled && !invalidData.isPaymentBlocked;
  const lines = [...balance.due, ...balance.upcoming];
  const preselectedIds = listPreselectedChargeIds(balance);
  const chargeIds = lines
    .map(({ charge }) => charge.id)
    .filter((id) => choicesById.get(id) ?? preselectedIds.includes(id))
    .slice(0, LIMITS.chargeCount);
  const { owedCents } = allocatePayment({ balance, chargeIds });
  const isPaying = canPay && owedCents > 0;
  const isAtLimit = chargeIds.length === LIMITS.chargeCount;

  function renderCharge(line) {
    const { id } = line.charge;
    const isSelected = chargeIds.includes(id);
    return (
      <ChargeRow
        key={id}
        line={line}
        // A payment takes all open credit, so it leaves none for a charge that is not selected.
        isCovered={line.uncoveredCents === 0 && (isSelected || !isPaying)}
        isSelected={isSelected}
        isDisabled={isAtLimit && !isSelected}
        onToggle={canPay ? () => setChoicesById(new Map(choicesById).set(id, !isSelected)) : undefined}
      />
    );
  }

  return (
    <>
      <BalanceCard {...describeBalance(balance, tenancy.currency)}>
        {canPay && lines.some(({ uncoveredCents }) => uncoveredCents > 0) && (
          <PayButton
            owedCents={owedCents}
            isEarly={balance.balanceDueCents === 0}
            onPress={() => navigation.navigate('PaymentMethods', { chargeIds })}
          />
        )}
      </BalanceCard>
      <InvalidDataBanner {...invalidData} />
      {!isOnlineEnabled && !invalidData.isPaymentBlocked && (
        <Banner
          tone="info"
          title={ERROR_MESSAGES['online-payments-off']()}
          message={t('Ask them how they’d like to be paid.')}
        />
      )}
      <AutopaySummary isOffered={canPay} isPauseExplained />
      <LineGroup title={balance.due.length > 0 ? t('Due', { context: 'charges' }) : t('Credit')}>
        {balance.due.map(renderCharge)}
        {balance.credits.map((line) => (
          <CreditRow key={line.charge.id} line={line} isApplied={isPaying} />
        ))}
      </LineGroup>
      <LineGroup title={t('Upcoming', { context: 'charges' })}>
        {balance.upcoming.map(renderCharge)}
      </LineGroup>
      <LineGroup title={t('Processing')}>
        {balance.processing.map((line) => (
          <ProcessingRow key={line.charge.id} line={line} />
        ))}
      </LineGroup>
    </>
  );
}
