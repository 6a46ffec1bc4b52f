import { useNavigation } from '@react-navigation/native';
import { useToday } from '../hooks/useClock';
import { useInsurancePolicy } from '../hooks/useHome';
import { getInsuranceStatus } from '../utils/insuranceStatus';
import { ListRow, RowGroup } from './ui';

export function InsuranceRow() {
  const navigation = useNavigation();
  const policy = useInsurancePolicy().data;
  const status = getInsuranceStatus(policy, useToday());
  if (policy === undefined) return null;
  return (
    <RowGroup>
      <ListRow
        icon="shield-checkmark-outline"
        title="Renters insurance"
        subtitle={status.detail}
        badge={status}
        onPress={() => navigation.navigate('Insurance')}
      />
    </RowGroup>
  );
}
