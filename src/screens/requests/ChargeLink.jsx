import { useNavigation } from '@react-navigation/native';
import { formatChargeLabel } from '../../../functions/domain/chargeLabels';
import { t } from '../../../functions/domain/translation';
import { Banner, ListRow, RowGroup } from '../../components/ui';
import { useLinkedCharge } from './useLinkedCharge';

export function ChargeLink({ chargeId }) {
  const navigation = useNavigation();
  const { charge, isRemoved } = useLinkedCharge(chargeId);
  if (isRemoved) return <Banner message={t('Your landlord has removed this charge.')} />;
  return (
    <RowGroup>
      <ListRow
        icon="receipt-outline"
        title={t('See the charge')}
        subtitle={charge ? formatChargeLabel(charge) : undefined}
        onPress={() => navigation.navigate('ChargeDetail', { chargeId }, { pop: true })}
      />
    </RowGroup>
  );
}
