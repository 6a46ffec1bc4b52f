import { useState } from 'react';
import { formatMoney } from '../../../functions/domain/money';
import { formatPaymentMethod } from '../../../functions/domain/payments';
import { Banner, Button, ErrorBanner, ListRow, RowGroup, SectionHeading } from '../../components/ui';
import { useParties } from '../../hooks/useParties';
import { getMethodIcon, getMethodTypeLabel } from '../../utils/paymentPresentation';
import { AmountHeading, PaymentBreakdown } from './PaymentBreakdown';

export function ReviewDetails({ review, errorMessage, onChangeMethod, onSelectMethod }) {
  const { totalCents, surchargeCents, currency, paymentMethod, bankAccount } = review;
  const { landlordName } = useParties();
  const [firstTotalCents] = useState(totalCents);
  const changeMessage =
    totalCents !== firstTotalCents &&
    `The total changed from ${formatMoney(firstTotalCents, currency)}. Check it before you confirm.`;
  return (
    <>
      <ErrorBanner message={errorMessage || changeMessage} />
      <AmountHeading
        caption={`Total to ${landlordName || 'your landlord'}`}
        amount={formatMoney(totalCents, currency)}
      />
      <PaymentBreakdown {...review} />
      <SectionHeading title="Paying with" />
      <RowGroup>
        <ListRow
          icon={getMethodIcon(paymentMethod)}
          title={formatPaymentMethod(paymentMethod)}
          subtitle={getMethodTypeLabel(paymentMethod)}
          trailing={
            <Button
              label="Change"
              aria-label="Change payment method"
              variant="plain"
              onPress={onChangeMethod}
            />
          }
        />
      </RowGroup>
      {surchargeCents > 0 && (
        <Banner
          tone="success"
          icon="business-outline"
          title={`Save ${formatMoney(surchargeCents, currency)} by paying from your bank`}
          actionLabel={bankAccount ? `Use ${formatPaymentMethod(bankAccount)}` : 'Add a bank account'}
          onPress={bankAccount ? () => onSelectMethod(bankAccount.id) : onChangeMethod}
        />
      )}
    </>
  );
}
