import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { formatMoney } from '../../../functions/domain/money';
import { getCreditLabel } from '../../../functions/domain/paymentQuote';
import { t } from '../../../functions/domain/translation';
import { Icon, IconButton, ListRow, Row } from '../../components/ui';
import { useTenancy } from '../../context/AppContext';
import { useToday } from '../../hooks/useClock';
import { SIZES, SPACING } from '../../theme/tokens';
import { describeChargeLine } from '../../utils/paymentPresentation';

const CHEVRON_SIZE = 18;

function useOpenCharge(charge) {
  const navigation = useNavigation();
  return () => navigation.navigate('ChargeDetail', { chargeId: charge.id });
}

/** A row without a checkbox, which opens its charge as a whole. */
function ChargeLinkRow({ charge, ...content }) {
  const chevron = (
    <View style={styles.chevron}>
      <Icon name="chevron-forward" size={CHEVRON_SIZE} color="textSecondary" />
    </View>
  );
  return <ListRow {...content} trailing={chevron} onPress={useOpenCharge(charge)} style={styles.link} />;
}

/** A due or upcoming line. Without `onToggle` it has no checkbox. */
export function ChargeRow({ line, isCovered, isSelected, isDisabled, onToggle }) {
  const { charge, amountCents } = line;
  const { currency } = useTenancy();
  const openCharge = useOpenCharge(charge);
  const content = {
    title: charge.label,
    amount: formatMoney(amountCents, currency),
    ...describeChargeLine({ charge, isCovered, currency, today: useToday() }),
  };
  if (!onToggle) return <ChargeLinkRow charge={charge} {...content} />;
  const checkbox = (
    <Icon
      name={isSelected ? 'checkbox' : 'square-outline'}
      size={24}
      color={isSelected ? 'primary' : 'inputBorder'}
    />
  );
  return (
    <Row style={styles.splitRow}>
      <ListRow
        {...content}
        role="checkbox"
        isChecked={isSelected}
        isDisabled={isDisabled}
        leading={checkbox}
        onPress={onToggle}
        style={styles.checkboxRow}
      />
      <IconButton
        icon="chevron-forward"
        size={CHEVRON_SIZE}
        label={t('Details of {{charge}}', { charge: charge.label })}
        onPress={openCharge}
        style={styles.chevronButton}
      />
    </Row>
  );
}

export function CreditRow({ line: { charge, amountCents }, isApplied }) {
  const { currency } = useTenancy();
  return (
    <ChargeLinkRow
      charge={charge}
      leading={<Icon name="pricetag-outline" size={24} tone="success" />}
      title={getCreditLabel(charge)}
      subtitle={isApplied ? t('Applied to this payment') : t('Comes off what you owe')}
      amount={formatMoney(-amountCents, currency)}
      amountTone="success"
    />
  );
}

export function ProcessingRow({ line: { charge, amountCents } }) {
  const { currency } = useTenancy();
  const isCredit = amountCents < 0;
  return (
    <ChargeLinkRow
      charge={charge}
      leading={<Icon name="time-outline" size={24} tone="info" />}
      title={isCredit ? getCreditLabel(charge) : charge.label}
      subtitle={isCredit ? t('Used by a payment in progress') : t('Payment processing')}
      subtitleTone="info"
      amount={formatMoney(amountCents, currency)}
    />
  );
}

const styles = StyleSheet.create({
  splitRow: { columnGap: 0 },
  checkboxRow: { flex: 1, paddingRight: 0 },
  chevronButton: { alignSelf: 'stretch' },
  link: { paddingRight: 0 },
  // The negative margin cancels the row's gap, so amounts align with those of the checkbox rows.
  chevron: { width: SIZES.touchTarget, marginLeft: -SPACING.md, alignItems: 'center' },
});
