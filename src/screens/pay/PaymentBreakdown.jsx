import { formatChargeLabel } from '../../../functions/domain/chargeLabels';
import { formatMoney } from '../../../functions/domain/money';
import { t } from '../../../functions/domain/translation';
import { DetailRow } from '../../components/DetailRow';
import { Column, RowGroup, Text } from '../../components/ui';
import { SPACING } from '../../theme/tokens';

export function AmountHeading({ caption, amount, children }) {
  return (
    <Column gap="xs" style={{ alignItems: 'center', paddingVertical: SPACING.md }}>
      <Text variant="secondary" isCentered>
        {caption}
      </Text>
      <Text variant="display">{amount}</Text>
      {children}
    </Column>
  );
}

/** A payment that the landlord recorded has no surcharge, and its negative items are not credit that it used. */
export function PaymentBreakdown({ items, surchargeCents, surchargeRate, totalCents, currency, isRecorded }) {
  const cardSurchargeTerm = surchargeRate
    ? t('Card surcharge ({{rate}})', { rate: surchargeRate })
    : t('Card surcharge');
  const surchargeTerm = surchargeCents > 0 ? cardSurchargeTerm : t('Surcharge');
  return (
    <RowGroup>
      {items.map(({ chargeId, amountCents, ...labelFields }) => (
        <DetailRow
          key={chargeId}
          term={formatChargeLabel(labelFields)}
          value={formatMoney(amountCents, currency)}
          valueTone={amountCents < 0 && !isRecorded ? 'success' : undefined}
        />
      ))}
      {!isRecorded && <DetailRow term={surchargeTerm} value={formatMoney(surchargeCents, currency)} />}
      <DetailRow term={t('Total')} value={formatMoney(totalCents, currency)} isTotal />
    </RowGroup>
  );
}
