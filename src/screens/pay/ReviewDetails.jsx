import { useState } from 'react';
import { View } from 'react-native';
import { sumLines } from '../../../functions/domain/balance';
import { formatMoney } from '../../../functions/domain/money';
import { t } from '../../../functions/domain/translation';
import { DetailRow } from '../../components/DetailRow';
import { Banner, Button, ErrorBanner, ListRow, RowGroup, SectionHeading } from '../../components/ui';
import { useParties } from '../../hooks/useParties';
import { formatMethodName, getMethodIcon, getMethodTypeLabel } from '../../utils/paymentPresentation';
import { MethodNotes } from './MethodNotes';
import { PartAmountField } from './PartAmountField';
import { AmountHeading, PaymentBreakdown } from './PaymentBreakdown';

/** Reports a difference from the amounts of its first render, so its key must change with each edit by the tenant. */
function ChangeBanner({ review: { quote, owedCents, partText, currency }, errorMessage }) {
  const [initial] = useState({ totalCents: quote?.totalCents, owedCents });
  const owedMessage =
    partText !== null &&
    owedCents !== initial.owedCents &&
    t('What you owe changed from {{amount}}. Check it before you confirm.', {
      amount: formatMoney(initial.owedCents, currency),
    });
  const totalMessage =
    quote &&
    initial.totalCents &&
    quote.totalCents !== initial.totalCents &&
    t('The total changed from {{amount}}. Check it before you confirm.', {
      amount: formatMoney(initial.totalCents, currency),
    });
  return <ErrorBanner message={errorMessage || owedMessage || totalMessage} />;
}

function Remainders({ remainders, currency }) {
  if (remainders.length === 0) return null;
  return (
    <>
      <SectionHeading title={t('Left after this payment')} />
      <RowGroup>
        {remainders.map(({ chargeId, label, amountCents }) => (
          <DetailRow key={chargeId} term={label} value={formatMoney(amountCents, currency)} />
        ))}
        {remainders.length > 1 && (
          <DetailRow term={t('Left to pay')} value={formatMoney(sumLines(remainders), currency)} isTotal />
        )}
      </RowGroup>
    </>
  );
}

function formatCaption(quote, landlordName) {
  if (!landlordName) return quote ? t('Total to your landlord') : t('Owed to your landlord');
  return quote
    ? t('Total to {{landlordName}}', { landlordName })
    : t('Owed to {{landlordName}}', { landlordName });
}

export function ReviewDetails({ review, errorMessage, onChangePartText, onChangeMethod, onSelectMethod }) {
  const { quote, owedCents, partText, currency, paymentMethod, bankAccount } = review;
  const { landlordName } = useParties();
  return (
    <>
      <ChangeBanner key={`${paymentMethod.id}/${partText}`} review={review} errorMessage={errorMessage} />
      <AmountHeading
        caption={formatCaption(quote, landlordName)}
        amount={formatMoney(quote?.totalCents ?? owedCents, currency)}
      />
      <PartAmountField review={review} onChange={onChangePartText} />
      {quote && <PaymentBreakdown {...quote} surchargeRate={review.surchargeRate} currency={currency} />}
      <Remainders remainders={review.remainders} currency={currency} />
      <SectionHeading title={t('Paying with')} />
      <RowGroup>
        <View>
          <ListRow
            icon={getMethodIcon(paymentMethod)}
            title={formatMethodName(paymentMethod)}
            subtitle={getMethodTypeLabel(paymentMethod)}
            trailing={
              <Button
                label={t('Change')}
                aria-label={t('Change payment method')}
                variant="plain"
                onPress={onChangeMethod}
              />
            }
          />
          <MethodNotes method={paymentMethod} />
        </View>
      </RowGroup>
      {quote?.surchargeCents > 0 && (
        <Banner
          tone="success"
          icon="business-outline"
          title={t('Save {{amount}} by paying from your bank', {
            amount: formatMoney(quote.surchargeCents, currency),
          })}
          actionLabel={
            bankAccount
              ? t('Use {{method}}', { method: formatMethodName(bankAccount) })
              : t('Add a bank account')
          }
          onPress={bankAccount ? () => onSelectMethod(bankAccount.id) : onChangeMethod}
        />
      )}
    </>
  );
}
