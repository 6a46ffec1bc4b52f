import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTenancy } from '../context/AppContext';
import { useToday } from '../hooks/useClock';
import { useInsurancePolicy } from '../hooks/useInsurancePolicy';
import { getInsuranceStatus } from '../utils/insuranceStatus';
import { ListRow, RowGroup } from './ui';

export const InsuranceRow = memo(function InsuranceRow() {
  const navigation = useNavigation();
  const hasEnded = useTenancy().status === 'ended';
  const policy = useInsurancePolicy().data;
  const status = getInsuranceStatus(policy, useToday());
  if (policy === undefined || (policy === null && hasEnded)) return null;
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
});
