import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  getRemainingCents,
  isChargePayable,
  sumProcessingCents,
  sumRemainingCents,
} from '../../../functions/domain/charges';
import { formatMoney } from '../../../functions/domain/money';
import { formatCount } from '../../../functions/domain/text';
import { AutopayRow } from '../../components/AutopayRow';
import { BalanceCard } from '../../components/BalanceCard';
import { PayButton } from '../../components/PayButton';
import { Banner, Icon, ListRow, RowGroup, SectionHeading } from '../../components/ui';
import { useTenancy } from '../../context/AppContext';
import { useAutopay } from '../../hooks/useAutopay';
import { useToday } from '../../hooks/useClock';
import { ERROR_MESSAGES } from '../../utils/errorMessages';
import { describeCharge } from '../../utils/paymentPresentation';

function ChargeRow({ charge, isSelectable, isSelected, onToggle }) {
  const { currency } = useTenancy();
  const { detail, tone } = describeCharge(charge, currency, useToday());
  const content = {
    title: charge.label,
    subtitle: detail,
    subtitleTone: tone,
    amount: formatMoney(getRemainingCents(charge), currency),
  };
  if (charge.activePaymentId) {
    return <ListRow {...content} leading={<Icon name="time-outline" size={24} tone="info" />} />;
  }
  if (!isSelectable) return <ListRow {...content} />;
  const checkbox = (
    <Icon
      name={isSelected ? 'checkbox' : 'square-outline'}
      size={24}
      color={isSelected ? 'primary' : 'inputBorder'}
    />
  );
  return (
    <ListRow {...content} role="checkbox" isChecked={isSelected} leading={checkbox} onPress={onToggle} />
  );
}

/** The balance card and the charges behind it. Every payable charge starts selected. */
export function BalanceSection({ charges, isOnlineEnabled }) {
  const navigation = useNavigation();
  const tenancy = useTenancy();
  const autopay = useAutopay().data;
  const [deselectedIds, setDeselectedIds] = useState([]);
  const owedCharges = charges.filter((charge) => getRemainingCents(charge) > 0);
  const payableCharges = owedCharges.filter(isChargePayable);
  const selectedCharges = payableCharges.filter(({ id }) => !deselectedIds.includes(id));
  const processingCents = sumProcessingCents(charges);
  const toggleCharge = (id) =>
    setDeselectedIds((ids) => (ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]));

  return (
    <>
      <BalanceCard
        caption="Balance due"
        amount={formatMoney(sumRemainingCents(payableCharges), tenancy.currency)}
        badge={{
          label: payableCharges.length > 0 ? formatCount(payableCharges.length, 'charge') : 'Nothing due',
        }}
        notes={processingCents > 0 ? [`${formatMoney(processingCents, tenancy.currency)} is processing`] : []}
      >
        {isOnlineEnabled && payableCharges.length > 0 && (
          <PayButton
            charges={selectedCharges}
            onPress={(chargeIds) => navigation.navigate('PaymentMethods', { chargeIds })}
          />
        )}
      </BalanceCard>
      {!isOnlineEnabled && (
        <Banner
          tone="info"
          title={ERROR_MESSAGES['online-payments-off']}
          message="Ask them how they’d like to be paid."
        />
      )}
      {tenancy.status === 'active' && (isOnlineEnabled || autopay?.enabled) && (
        <AutopayRow autopay={autopay} />
      )}
      {owedCharges.length > 0 && (
        <>
          <SectionHeading title="Charges" />
          <RowGroup>
            {owedCharges.map((charge) => (
              <ChargeRow
                key={charge.id}
                charge={charge}
                isSelectable={isOnlineEnabled}
                isSelected={selectedCharges.includes(charge)}
                onToggle={() => toggleCharge(charge.id)}
              />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}
